import type { ReactElement, ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { ButtonRow } from "@/components/ui/button-row";
import { ErrorNotice } from "@/components/ui/notice";
import { palette, space } from "@/constants/theme";

interface FormFooterProps {
  error?: string;
  /** What saving would do; an error takes its place. */
  note?: ReactNode;
  /** The buttons. */
  children: ReactNode;
}

export function FormFooter({
  error,
  note,
  children,
}: FormFooterProps): ReactElement {
  const { height } = useWindowDimensions();
  const message = error ? (
    <ErrorNotice text={error} testID="form-error" />
  ) : (
    note
  );
  return (
    <View style={styles.footer}>
      {message && (
        <ScrollView
          // Or in large text it would push the form off the screen.
          style={[styles.message, { maxHeight: height / 5 }]}
          contentContainerStyle={styles.lines}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
        >
          {message}
        </ScrollView>
      )}
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  message: { flexGrow: 0 },
  lines: { gap: space.xs },
});
