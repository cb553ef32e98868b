const paper = [
  "react-native-paper/babel",
  { mappings: require.resolve("./paper-mappings.config") },
];

module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Bundles only the Paper components that are imported.
    production: { plugins: [paper] },
    // Jest runs CommonJS, which has no `import()`.
    test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
  },
};
