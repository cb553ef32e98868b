import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/use-colors";

import type { SheetFrameProps } from "./sheet-frame";
import { shielded } from "./touchable";

export { TextInput as SheetInput } from "react-native";

/** A browser slides it in by itself, so a sheet waits for no library. */
export function SheetFrame({
  onClose,
  children,
}: SheetFrameProps): ReactElement {
  return (
    <View style={[styles.frame, { backgroundColor: useColors().backdrop }]}>
      <View
        style={styles.backdrop}
        onStartShouldSetResponder={() => true}
        onResponderRelease={shielded(onClose)}
        testID="sheet-backdrop"
      />
      <div className="sheet">{children}</div>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: StyleSheet.absoluteFill,
  backdrop: { flex: 1 },
});
