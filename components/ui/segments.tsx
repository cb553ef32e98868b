import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SegmentedButtons } from "react-native-paper";

interface SegmentsProps<Value extends string> {
  options: { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** For labels of one short word: these do not wrap. */
export function Segments<Value extends string>({
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  return (
    <SegmentedButtons
      value={value}
      onValueChange={onChange}
      buttons={options.map((option) => ({
        ...option,
        labelStyle: styles.label,
      }))}
    />
  );
}

// Paper's own padding makes up the rest of a touch target.
const styles = StyleSheet.create({ label: { paddingVertical: 5 } });
