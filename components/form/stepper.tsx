import { type ReactElement, type ReactNode, useState } from "react";
import { TextInput, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/button";
import { Row } from "@/components/ui/row";
import { themedStyles, useColors } from "@/hooks/use-colors";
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
  const colors = useColors();
  const styles = useStyles();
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
            keyboardAppearance={useTheme().dark ? "dark" : "light"}
            selectTextOnFocus
            style={[
              inputBox(colors, error !== undefined),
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

const useStyles = themedStyles((colors) => ({
  row: { justifyContent: "flex-end", columnGap: 0 },
  title: { flexGrow: 1, flexBasis: 96, maxWidth: "100%" },
  controls: { columnGap: 0 },
  input: {
    padding: 0,
    color: colors.onSurface,
    fontSize: 16,
    fontWeight: "700",
    textAlign: "center",
  },
}));
