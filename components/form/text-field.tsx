import {
  type ComponentType,
  type ReactElement,
  type Ref,
  useContext,
  useState,
} from "react";
import { TextInput, type TextInputProps } from "react-native";
import { useTheme } from "react-native-paper";

import { AppText } from "@/components/ui/app-text";
import { Row } from "@/components/ui/row";
import { bareInput, space } from "@/constants/theme";
import { themedStyles, useColors } from "@/hooks/use-colors";

import { KeysContext } from "./amount-keys";
import { FieldFrame, type FieldProps, inputBox } from "./field-frame";

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, "onChange"> {
  value: string;
  onChange(text: string): void;
  /** The input as it was understood, shown at the end of the box. */
  echo?: string;
  onFocusChange?(isFocused: boolean): void;
  /** A sheet needs its own kind of input, to keep clear of the keyboard. */
  as?: ComponentType<TextInputProps>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hidesLabel,
  hint,
  error,
  echo,
  as: Input = TextInput,
  onFocusChange,
  onChange,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const { setKeys } = useContext(KeysContext);
  const focus = (has: boolean) => {
    setFocused(has);
    onFocusChange?.(has);
    if (has && !onFocusChange) setKeys(undefined);
  };

  return (
    <FieldFrame label={label} hidesLabel={hidesLabel} hint={hint} error={error}>
      <Row
        wraps
        style={[
          inputBox(colors, error !== undefined),
          styles.box,
          isFocused && !error && styles.focused,
        ]}
      >
        <Input
          aria-label={label}
          onChangeText={onChange}
          autoComplete="off"
          autoCorrect={false}
          keyboardAppearance={useTheme().dark ? "dark" : "light"}
          selectionColor={colors.primary}
          placeholderTextColor={colors.onSurfaceVariant}
          onFocus={() => focus(true)}
          onBlur={() => focus(false)}
          style={[styles.input, style]}
          {...input}
        />
        {echo && <AppText kind="caption">{echo}</AppText>}
      </Row>
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { paddingHorizontal: space.md },
  focused: { borderColor: colors.primary },
  input: {
    ...bareInput,
    color: colors.onSurface,
    flexGrow: 1,
    flexBasis: "55%",
  },
}));
