import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palette, space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";

import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { Row } from "./row";

interface ScreenFrameProps {
  title: string;
  onBack?: () => void;
  actions?: ReactNode;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  isTab?: boolean;
  children: ReactNode;
}

export function ScreenFrame({
  title,
  onBack,
  actions,
  footer,
  isTab,
  children,
}: ScreenFrameProps): ReactElement {
  const copy = useCopy();
  const insets = useSafeAreaInsets();
  const bottom = isTab ? 0 : insets.bottom;
  return (
    // Android draws edge to edge, so it no longer resizes for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={footer !== undefined}
      keyboardVerticalOffset={-bottom}
      style={styles.screen}
    >
      <View style={[styles.bar, { paddingTop: insets.top }]}>
        <Row style={styles.header}>
          {onBack && (
            <IconButton
              icon="arrow-left"
              label={copy.back}
              onPress={onBack}
              testID="back"
            />
          )}
          <AppText
            kind="screen"
            role="heading"
            aria-level={1}
            style={[styles.title, !onBack && styles.indented]}
          >
            {title}
          </AppText>
          {actions}
        </Row>
      </View>
      <View style={styles.content}>{children}</View>
      <View
        style={[footer !== undefined && styles.bar, { paddingBottom: bottom }]}
      >
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
  bar: { backgroundColor: palette.surface },
  header: { minHeight: 56, paddingHorizontal: space.xs, columnGap: 0 },
  title: { flex: 1, fontSize: 20, fontWeight: "600" },
  indented: { paddingLeft: space.md },
  content: { flex: 1 },
});
