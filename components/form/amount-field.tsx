import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";

import { attempt } from "@/lib/engine/refusal";
import { won } from "@/lib/format/won";
import { readSignedAmount } from "@/lib/input/read-amount";

import { TextField, type TextFieldProps } from "./text-field";

/** Digits are hard to count from here on, so they are echoed with commas. */
const ECHO_FROM = 10_000;

// The number pad has no minus key.
const SIGNED_KEYS =
  Platform.OS === "ios" ? "numbers-and-punctuation" : "default";

interface AmountFieldProps extends TextFieldProps {
  value: string;
  allowsMinus?: boolean;
}

/** Keeps the text exactly as typed; the form reads it and names any fault. */
export function AmountField({
  allowsMinus,
  ...field
}: AmountFieldProps): ReactElement {
  const amount = attempt(() => readSignedAmount("amount", field.value)).value;
  const isLong = amount !== undefined && Math.abs(amount) >= ECHO_FROM;
  return (
    <TextField
      prefix="₩"
      placeholder="0"
      keyboardType={allowsMinus ? SIGNED_KEYS : "number-pad"}
      style={styles.amount}
      echo={isLong && !field.error ? won(amount) : undefined}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  amount: { fontSize: 18, fontWeight: "700" },
});
