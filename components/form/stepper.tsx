import type { ReactElement, ReactNode } from "react";
import { StyleSheet, TextInput, useWindowDimensions, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { toHalfWidth } from "@/lib/input/read-amount";

import { inputBox } from "./field-frame";

interface StepperProps {
  label: string;
  value: number;
  max: number;
  onChange(value: number): void;
  /** What stands before the controls. */
  children: ReactNode;
  testID: string;
}

/** A whole number from 0 to `max`, stepped or typed. */
export function Stepper({
  label,
  value,
  max,
  onChange,
  children,
  testID,
}: StepperProps): ReactElement {
  const copy = useCopy();
  const { fontScale } = useWindowDimensions();
  const type = (text: string) => {
    const digits = toHalfWidth(text);
    if (/^\d*$/.test(digits) && Number(digits) <= max) onChange(Number(digits));
  };
  return (
    <Row wraps style={styles.row}>
      <View style={styles.title}>{children}</View>
      <Row style={styles.controls}>
        <IconButton
          repeats
          icon="minus"
          label={copy.less(label)}
          disabled={value <= 0}
          onPress={() => onChange(value - 1)}
        />
        <TextInput
          aria-label={label}
          value={String(value)}
          onChangeText={type}
          keyboardType="number-pad"
          keyboardAppearance="dark"
          selectTextOnFocus
          style={[inputBox(false), styles.input, { width: 56 * fontScale }]}
          testID={testID}
        />
        <IconButton
          repeats
          icon="plus"
          label={copy.more(label)}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "flex-end", columnGap: 0 },
  title: { flexGrow: 1, maxWidth: "100%" },
  controls: { columnGap: 0 },
  input: {
    padding: 0,
    color: palette.text,
    fontSize: 16,
    fontWeight: "700",
    textAlign: "center",
  },
});
