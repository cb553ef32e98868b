import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, TextInput, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { readCount } from "@/lib/input/read-amount";

import { FieldFrame, inputBox } from "./field-frame";

interface StepperProps {
  label: string;
  /** NaN while what is typed is no number. */
  value: number;
  min?: number;
  max: number;
  onChange(value: number): void;
  error?: string;
  /** What stands before the controls, in place of the label. */
  children?: ReactNode;
  testID: string;
}

/** A whole number, stepped or typed. Typed text stays, for the form to judge. */
export function Stepper({
  label,
  value,
  min = 0,
  max,
  onChange,
  error,
  children,
  testID,
}: StepperProps): ReactElement {
  const copy = useCopy();
  const { fontScale } = useWindowDimensions();
  const [typed, setTyped] = useState<string>();
  const isTyped = typed !== undefined && Object.is(readCount(typed), value);
  const step = (by: number) =>
    onChange(Math.max(min, Math.min(max, (value || 0) + by)));
  return (
    <FieldFrame label={label} hidesLabel error={error}>
      <Row wraps style={styles.row}>
        <View style={styles.title}>
          {children ?? <AppText>{label}</AppText>}
        </View>
        <Row style={styles.controls}>
          <IconButton
            repeats
            icon="minus"
            label={copy.less(label)}
            disabled={value <= min}
            onPress={() => step(-1)}
          />
          <TextInput
            aria-label={label}
            value={isTyped ? typed : String(value || 0)}
            onChangeText={(text) => {
              setTyped(text);
              onChange(readCount(text));
            }}
            keyboardType="number-pad"
            keyboardAppearance="dark"
            selectTextOnFocus
            style={[
              inputBox(error !== undefined),
              styles.input,
              { width: 56 * fontScale },
            ]}
            testID={testID}
          />
          <IconButton
            repeats
            icon="plus"
            label={copy.more(label)}
            disabled={value >= max}
            onPress={() => step(1)}
          />
        </Row>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "flex-end", columnGap: 0 },
  title: { flexGrow: 1, flexBasis: 96, maxWidth: "100%" },
  controls: { columnGap: 0 },
  input: {
    padding: 0,
    color: palette.text,
    fontSize: 16,
    fontWeight: "700",
    textAlign: "center",
  },
});
