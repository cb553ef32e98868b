// BottomSheetTextInput throws in a browser, which needs no help with keyboards.
export { TextInput as SheetInput } from "react-native";
