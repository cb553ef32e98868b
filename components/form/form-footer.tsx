import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/ui/notice";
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
  return (
    <View style={styles.footer}>
      {error ? <Notice tone="error" text={error} testID="form-error" /> : note}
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
  buttons: { rowGap: space.sm },
});
