import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { HeaderHeightContext } from "@react-navigation/elements";
import { useContext, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palette } from "@/constants/theme";

interface ScreenProps {
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** What lies under the navigator's header, clear of the keyboard and home bar. */
export function Screen({ footer, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = isTab ? 0 : insets.bottom;
  return (
    // Android draws edge to edge, so it no longer resizes for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - bottom}
      style={styles.screen}
    >
      <View style={styles.content}>{children}</View>
      <View style={[Boolean(footer) && styles.bar, { paddingBottom: bottom }]}>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
  bar: { backgroundColor: palette.surface },
  content: { flex: 1 },
});
