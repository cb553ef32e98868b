import { useState, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";

import { MAX_STORED_AMOUNT } from "@/constants/bounds";
import { useCopy } from "@/hooks/use-copy";
import { useAmountsHidden } from "@/hooks/use-money";
import { attempt } from "@/lib/engine/basics/refusal";
import { readSignedAmount } from "@/lib/input/read-amount";

import { TextField, type TextFieldProps } from "./text-field";

// The number pad has no minus key.
const SIGNED_KEYS =
  Platform.OS === "ios" ? "numbers-and-punctuation" : "default";

interface AmountFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
  allowsMinus?: boolean;
}

/**
 * Keeps the text exactly as typed, and echoes the amount that it reads as.
 * While amounts are hidden, it shows only what the user has typed into it.
 */
export function AmountField({
  allowsMinus,
  value,
  onChangeText,
  ...field
}: AmountFieldProps): ReactElement {
  const { amounts } = useCopy();
  const [typed, setTyped] = useState("");
  const isMasked = useAmountsHidden() && value !== "" && value !== typed;
  const amount = attempt(() => readSignedAmount("amount", value)).value;
  const isEchoed =
    !isMasked && amount !== undefined && Math.abs(amount) <= MAX_STORED_AMOUNT;
  return (
    <TextField
      placeholder={isMasked ? amounts.hidden : amounts.won(0)}
      keyboardType={allowsMinus ? SIGNED_KEYS : "number-pad"}
      style={styles.amount}
      echo={isEchoed ? amounts.won(amount) : undefined}
      value={isMasked ? "" : value}
      onChangeText={(text) => {
        setTyped(text);
        onChangeText(text);
      }}
      {...field}
    />
  );
}

const styles = StyleSheet.create({ amount: { fontWeight: "700" } });
