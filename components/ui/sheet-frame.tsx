import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetView,
} from "@gorhom/bottom-sheet";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { space } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";

/** It keeps the sheet clear of the keyboard. */
export { BottomSheetTextInput as SheetInput } from "@gorhom/bottom-sheet";

// Or VoiceOver reads the whole sheet as one element, and its parts as sliders.
const UNANNOUNCED = {
  accessible: false,
  accessibilityRole: "none",
  accessibilityLabel: "",
} as const;

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop
    {...props}
    {...UNANNOUNCED}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.65}
  />
);

function Handle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: useColors().outline }]} />
    </View>
  );
}

export interface SheetFrameProps extends PropsWithChildren {
  onClose(): void;
}

export function SheetFrame({
  onClose,
  children,
}: SheetFrameProps): ReactElement {
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <BottomSheet
        {...UNANNOUNCED}
        enablePanDownToClose
        overDragResistanceFactor={0}
        enableContentPanningGesture={false}
        onClose={onClose}
        topInset={useSafeAreaInsets().top}
        keyboardBlurBehavior="restore"
        backdropComponent={Backdrop}
        backgroundComponent={null}
        handleComponent={Handle}
      >
        <BottomSheetView>{children}</BottomSheetView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  handle: { height: space.lg, alignItems: "center", justifyContent: "center" },
  grip: { width: 36, height: 4, borderRadius: 2 },
});
