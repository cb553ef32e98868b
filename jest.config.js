const shared = { moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" } };

const PUBLISHED_AS_SOURCE = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@shopify",
  "@gorhom",

  "standard-navigation",
];

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/phone/*.test.ts?(x)"],
  testPathIgnorePatterns: platform === "ios" ? [".android.test"] : [],
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/phone/native-modules.tsx"],

  transformIgnorePatterns: [
    `node_modules/(?!${PUBLISHED_AS_SOURCE.join("|")})`,
  ],
});

module.exports = {
  // The first render compiles React Native, which is slow on a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: "node",
      testMatch: [
        "<rootDir>/tests/{cases,engine,storage,backup,release}/*.test.ts",
      ],
      setupFiles: ["<rootDir>/tests/support/seed.ts"],
    },
    phone("android"),
    phone("ios"),
  ],
};
