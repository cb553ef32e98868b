import type { ReactElement } from "react";
import { ActivityIndicator, Keyboard, StyleSheet } from "react-native";
import { IconButton as PaperIconButton } from "react-native-paper";

import {
  type ColorRole,
  type IconName,
  radius,
  space,
  tintBorder,
  TOUCH_SIZE,
} from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";
import { useAmountsHidden, useCopy } from "@/hooks/use-copy";
import { actions } from "@/lib/store";

import { AppText, Icon } from "./app-text";
import { shielded, Touchable } from "./touchable";

interface ButtonProps {
  title: string;
  onPress(): void;
  /** Where the title alone does not say enough out of context. */
  label?: string;
  look?: "filled" | "outlined" | "plain";
  accent?: ColorRole;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares a row with other buttons. */
  grows?: boolean;
  testID?: string;
}

/** Paper's button cuts a long title to one line; this one wraps it. */
export function Button({
  title,
  label = title,
  look = "filled",
  accent = "primary",
  icon,
  isBusy,
  grows,
  ...rest
}: ButtonProps): ReactElement {
  const colors = useColors();
  const color = look === "filled" ? "onPrimary" : accent;
  return (
    <Touchable
      {...rest}
      label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        grows && styles.growing,
        look === "plain" && styles.plain,
        look === "filled" && { backgroundColor: colors[accent] },
        look === "outlined" && { borderColor: tintBorder(colors[accent]) },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator size={18} color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText kind="strong" color={color} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorRole;
  disabled?: boolean;
  repeats?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  color = "onSurface",
  label,
  onPress,
  repeats,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <PaperIconButton
      {...rest}
      icon={() => (
        <Icon name={icon} color={rest.disabled ? "outline" : color} />
      )}
      accessibilityLabel={label}
      onPress={repeats ? () => onPress() : shielded(onPress)}
      style={styles.square}
    />
  );
}

interface EyeButtonProps {
  color?: ColorRole;
}

export function EyeButton({ color }: EyeButtonProps): ReactElement {
  const text = useCopy().today;
  const isHidden = useAmountsHidden();

  const toggle = () => {
    // A toast may still be showing an amount.
    actions.showToast(undefined);
    Keyboard.dismiss();
    actions.hideAmounts(!isHidden);
  };
  return (
    <IconButton
      icon={isHidden ? "eye-off" : "eye"}
      label={isHidden ? text.show : text.hide}
      color={color}
      onPress={toggle}
      testID="toggle-amounts"
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    maxWidth: "100%",
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: "transparent",
  },
  plain: { paddingHorizontal: space.sm, minWidth: TOUCH_SIZE },
  growing: { flexGrow: 1 },
  title: { textAlign: "center", fontWeight: "700" },
  square: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    margin: 0,
  },
});
