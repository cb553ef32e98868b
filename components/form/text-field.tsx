import { useState, type ComponentType, type ReactElement } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Row } from "@/components/ui/row";
import { bareInput, palette, space } from "@/constants/theme";

import { FieldFrame, inputBox, type FieldProps } from "./field-frame";

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** The input as it was understood, shown at the end of the box. */
  echo?: string;
  /** A sheet needs its own kind of input, to keep clear of the keyboard. */
  as?: ComponentType<TextInputProps>;
}

export function TextField({
  label,
  hidesLabel,
  hint,
  error,
  echo,
  as: Input = TextInput,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const [isFocused, setFocused] = useState(false);

  return (
    <FieldFrame label={label} hidesLabel={hidesLabel} hint={hint} error={error}>
      <Row
        wraps
        style={[
          inputBox(error !== undefined),
          styles.box,
          isFocused && !error && styles.focused,
        ]}
      >
        <Input
          aria-label={label}
          autoComplete="off"
          autoCorrect={false}
          keyboardAppearance="dark"
          selectionColor={palette.green}
          placeholderTextColor={palette.muted}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, style]}
          {...input}
        />
        {echo && <AppText kind="caption">{echo}</AppText>}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.md },
  focused: { borderColor: palette.green },
  input: { ...bareInput, flexGrow: 1, flexBasis: "55%" },
});
