/* eslint-disable @typescript-eslint/no-require-imports -- mock factories are hoisted above imports */
import { jest } from "@jest/globals";

// Only what needs a phone is replaced; the app's own code all runs.

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("react-native-safe-area-context", () => {
  const insets = { top: 47, bottom: 34, left: 0, right: 0 };
  const mock = require("react-native-safe-area-context/jest/mock").default;
  return { ...mock, useSafeAreaInsets: () => insets };
});
jest.mock("@gorhom/bottom-sheet", () => {
  const { useImperativeHandle } = require("react");
  return {
    ...require("@gorhom/bottom-sheet/mock"),
    __esModule: true,
    default: function BottomSheet({ ref, onClose, children }) {
      useImperativeHandle(ref, () => ({ close: onClose }));
      return children;
    },
  };
});
jest.mock("@shopify/flash-list", () => {
  const { FlatList } = require("react-native");
  return {
    FlashList: (props) => (
      <FlatList {...props} maintainVisibleContentPosition={undefined} />
    ),
  };
});
// Drawings are checked pixel by pixel in the browser tests.
jest.mock("@shopify/react-native-skia", () => ({ Canvas: () => null }));
jest.mock("victory-native", () => ({
  PolarChart: () => null,
  Pie: { Chart: () => null },
}));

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
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock("expo-font", () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
