import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";

import { useMoney } from "@/hooks/use-money";
import { attempt } from "@/lib/engine/basics/refusal";
import { readSignedAmount } from "@/lib/input/read-amount";

import { TextField, type TextFieldProps } from "./text-field";

// The number pad has no minus key.
const SIGNED_KEYS =
  Platform.OS === "ios" ? "numbers-and-punctuation" : "default";

interface AmountFieldProps extends TextFieldProps {
  value: string;
  allowsMinus?: boolean;
}

/** Keeps the text exactly as typed, and echoes the amount that it reads as. */
export function AmountField({
  allowsMinus,
  ...field
}: AmountFieldProps): ReactElement {
  const money = useMoney();
  const amount = attempt(() => readSignedAmount("amount", field.value)).value;
  return (
    <TextField
      placeholder={money.won(0)}
      keyboardType={allowsMinus ? SIGNED_KEYS : "number-pad"}
      style={styles.amount}
      echo={amount === undefined ? undefined : money.won(amount)}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  amount: { fontWeight: "700" },
});
