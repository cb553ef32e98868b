import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { ErrorNotice } from "@/components/ui/notice";
import { type Palette, radius, space, TOUCH_SIZE } from "@/constants/theme";

export interface FieldProps {
  label: string;
  /** Where the card's title already says it; screen readers still get it. */
  hidesLabel?: boolean;
  hint?: string;
  error?: string;
}

export const inputBox = (colors: Palette, hasError: boolean) =>
  ({
    minHeight: TOUCH_SIZE,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: hasError ? colors.error : colors.outline,
    backgroundColor: colors.background,
  }) satisfies ViewStyle;

/** A control with its label above, and its error or hint beneath. */
export function FieldFrame({
  label,
  hidesLabel,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      {!hidesLabel && <AppText kind="caption">{label}</AppText>}
      {children}
      <ErrorNotice text={error} testID="field-error" />
      {!error && hint && <AppText kind="caption">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
});
