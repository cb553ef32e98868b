/* eslint-disable @typescript-eslint/no-require-imports -- mock factories are hoisted above imports */
import { jest } from "@jest/globals";

// Only what needs a phone is replaced; the app's own code all runs.

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("react-native-safe-area-context", () => {
  const mock = require("react-native-safe-area-context/jest/mock").default;
  const { createElement } = require("react");
  const { usePhoneInsets } = require("./insets");
  const SafeAreaProvider = ({ children }) =>
    createElement(
      mock.SafeAreaInsetsContext,
      { value: usePhoneInsets() },
      children
    );
  return {
    ...mock,
    SafeAreaProvider,
    useSafeAreaInsets: () => usePhoneInsets(),
  };
});
jest.mock("@gorhom/bottom-sheet", () => {
  return {
    ...require("@gorhom/bottom-sheet/mock"),
    __esModule: true,
    default: ({ children }) => children,
  };
});
// FlashList itself runs; only the native measuring is replaced.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout"
    ),
    measureParentSize: box(700),
    measureFirstChildLayout: box(700),
    measureItemLayout: box(70),
  };
});
// Drawings are checked pixel by pixel in the browser tests.
jest.mock("@shopify/react-native-skia", () => ({ Canvas: () => null }));

jest.mock(
  "expo-notifications",
  () => require("./notifications").notificationsModule
);
jest.mock("expo-file-system", () => require("./files").fileSystemModule);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-sharing", () => ({
  shareAsync: jest.fn(async (uri) => {
    if (!require("./files").phoneFiles.get(uri))
      throw new Error("An empty file was shared");
  }),
}));
jest.mock("expo-document-picker", () => require("./files").pickerModule);
jest.mock("expo-localization", () => require("./region").localizationModule);
jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock("expo-font", () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
