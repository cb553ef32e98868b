const paper = require("react-native-paper/lib/mappings.json");

// Paper's own list leaves its themes out, so importing one would bundle all of Paper.
const MD3DarkTheme = { path: "lib/module/styles/themes", name: "MD3DarkTheme" };

module.exports = { ...paper, mappings: { ...paper.mappings, MD3DarkTheme } };
