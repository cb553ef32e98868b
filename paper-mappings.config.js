const paper = require("react-native-paper/lib/mappings.json");

// Paper's own list leaves its themes out, so importing one would bundle all of Paper.
const themes = ["MD3DarkTheme", "MD3LightTheme"].map((name) => [
  name,
  { path: "lib/module/styles/themes", name },
]);

module.exports = {
  ...paper,
  mappings: { ...paper.mappings, ...Object.fromEntries(themes) },
};
