import {
  type ReactElement,
  startTransition,
  useContext,
  useEffect,
  useRef,
  useState,
} from "react";
import { StyleSheet, TextInput } from "react-native";

import { MAX_STORED_AMOUNT } from "@/constants/bounds";
import { useAmountsHidden, useCopy } from "@/hooks/use-copy";
import { attempt } from "@/lib/engine/basics/refusal";
import { groupDigits } from "@/lib/format";
import { readSignedAmount, readSum } from "@/lib/input/read-amount";
import { regroup, shownAmount } from "@/lib/input/regroup";

import { type KeyName, KeysContext } from "./amount-keys";
import { TextField, type TextFieldProps } from "./text-field";

interface AmountFieldProps extends TextFieldProps {
  /** What it takes besides one amount. */
  takes?: "sum" | "minus";
}

const KEY_NAMES: Record<"sum" | "minus" | "one", KeyName[]> = {
  one: ["thousand", "man"],
  sum: ["thousand", "man", "plus", "split"],
  minus: ["thousand", "man", "minus"],
};

/**
 * Groups digits as they are typed, and gives the result of anything else beside it.
 * While amounts are hidden, it shows only what the user is typing.
 */
export function AmountField({
  takes,
  value,
  onChange,
  ...field
}: AmountFieldProps): ReactElement {
  const { amounts } = useCopy();
  const { setKeys } = useContext(KeysContext);
  const input = useRef<TextInput>(null);
  const tail = useRef(0);
  const [typed, setTyped] = useState("");
  const [isTyping, setTyping] = useState(false);
  const [caret, setCaret] = useState<number>();
  const isMasked =
    useAmountsHidden() && value !== "" && !(isTyping && value === typed);
  const shown = isMasked ? "" : shownAmount(value);
  const amount = attempt(() =>
    (takes === "sum" ? readSum : readSignedAmount)("amount", shown)
  ).value;
  const hasResult =
    amount !== undefined &&
    Math.abs(amount) <= MAX_STORED_AMOUNT &&
    shown !== groupDigits(amount);

  function edit(text: string, following: number) {
    const next = regroup(shown, text, following);
    tail.current = next.text.length - next.caret;
    setCaret(next.text !== text && tail.current > 0 ? next.caret : undefined);
    setTyped(next.text);
    onChange(next.text);
  }
  const latest = useRef<(sign: string) => void>(null);
  useEffect(() => {
    latest.current = (sign) => {
      edit(sign === "-" ? `-${shown}`.replace(/^--/, "") : shown + sign, 0);
      input.current?.focus();
    };
  });
  const [keys] = useState(() => ({
    names: KEY_NAMES[takes ?? "one"],
    press: (sign: string) => latest.current?.(sign),
  }));
  useEffect(
    () => () => setKeys((now) => (now === keys ? undefined : now)),
    [keys, setKeys]
  );

  return (
    <TextField
      ref={input}
      placeholder={isMasked ? amounts.hidden : amounts.won(0)}
      keyboardType="number-pad"
      style={styles.amount}
      echo={hasResult ? `= ${amounts.won(amount)}` : undefined}
      value={shown}
      selection={caret === undefined ? undefined : { start: caret, end: caret }}
      onSelectionChange={({ nativeEvent }) => {
        tail.current = Math.max(0, shown.length - nativeEvent.selection.end);
        setCaret(undefined);
      }}
      onChange={(text) => edit(text, tail.current)}
      onFocusChange={(isFocused) => {
        setTyping(isFocused);
        // They go with the number pad, which takes longer to rise.
        if (isFocused) startTransition(() => setKeys(keys));
      }}
      {...field}
    />
  );
}

const styles = StyleSheet.create({ amount: { fontWeight: "700" } });
