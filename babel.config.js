const paper = [
  "react-native-paper/babel",
  { mappings: require.resolve("./paper-mappings.config") },
];

module.exports = {
  presets: ["babel-preset-expo"],
  // Bundles only the Paper components that are imported.
  env: { production: { plugins: [paper] } },
};
