import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { ErrorNotice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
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
  const message = error ? (
    <ErrorNotice text={error} testID="form-error" />
  ) : (
    note
  );
  return (
    <View style={styles.footer}>
      {message && (
        <ScrollView style={styles.message} keyboardShouldPersistTaps="handled">
          {message}
        </ScrollView>
      )}
      <Row wraps style={styles.buttons}>
        {children}
      </Row>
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
  // Or in large text it would push the form off the screen.
  message: { maxHeight: 84, flexGrow: 0 },
  buttons: { rowGap: space.sm },
});
