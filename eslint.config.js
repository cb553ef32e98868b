const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const SOURCE = ["*.ts", "{app,components,constants,hooks,lib,types}/**"];
const NO_NETWORK = "Nothing leaves the phone.";
const NETWORK_GLOBALS = [
  "fetch",
  "XMLHttpRequest",
  "WebSocket",
  "WebTransport",
  "EventSource",
  "RTCPeerConnection",
];
const NETWORK_METHODS = [
  ...NETWORK_GLOBALS,
  "sendBeacon",
  "openURL",
  "downloadFileAsync",
  "createDownloadTask",
  "createUploadTask",
  "upload",
  "getExpoPushTokenAsync",
  "getDevicePushTokenAsync",
  "subscribeToTopicAsync",
];
const MISSING_IN_HERMES = ["toSorted", "groupBy", "randomUUID"];

const NO_TEXT = {
  regex: "/copy(/|$)",
  message: "Give a problem code; only the edge has words.",
};

const restrictedImports = (...patterns) => [
  "error",
  {
    patterns: [
      { group: ["expo/fetch", "axios"], message: NO_NETWORK },
      {
        group: ["expo-*"],
        importNames: NETWORK_METHODS,
        allowTypeImports: true,
        message: NO_NETWORK,
      },
      { regex: "^@expo/vector-icons$", message: "It bundles every icon font." },
      ...patterns,
    ],
  },
];

module.exports = defineConfig([
  { ignores: ["dist", "build", "android", "ios", ".expo", "test-results"] },
  expoConfig,
  {
    files: SOURCE,
    rules: {
      "no-console": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "JSXText[value=/\\S/], :matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal",
          message:
            "Words come from a catalogue, and even a space outside <Text> is an error on a phone.",
        },
      ],
      "import/no-cycle": ["error", { ignoreExternal: true, disableScc: true }],
      // Naming a field beside `...rest` is how it is left out.
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
      "no-restricted-globals": [
        "error",
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NO_NETWORK })),
      ],
      "no-restricted-properties": [
        "error",
        ...NETWORK_METHODS.map((property) => ({
          property,
          message: NO_NETWORK,
        })),
        ...MISSING_IN_HERMES.map((property) => ({
          property,
          message: "Hermes lacks it.",
        })),
      ],
      "no-restricted-imports": restrictedImports(),
    },
  },
  {
    files: ["types/**"],
    rules: {
      "no-restricted-imports": restrictedImports(NO_TEXT, {
        regex: "^@/(app|components|hooks|lib)/",
        message: "Everything else builds on the schemas.",
      }),
    },
  },
  {
    files: ["lib/{storage,recovery}/**"],
    rules: { "no-restricted-imports": restrictedImports(NO_TEXT) },
  },
  {
    files: ["lib/engine/**"],
    rules: {
      "no-restricted-imports": restrictedImports(NO_TEXT, {
        regex: "^(react|expo|zustand|@/(app|components|hooks|lib(?!/engine))/)",
        message: "The engine is pure.",
      }),
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.name='dayjs'], MemberExpression[object.name='Date'][property.name='now']",
          message: "The engine is given the day.",
        },
      ],
    },
  },
  {
    files: ["*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
]);
