import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import {
  palette,
  radius,
  space,
  tintBorder,
  type IconName,
} from "@/constants/theme";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface ButtonProps {
  title: string;
  onPress(): void;
  /** Where the title alone does not say enough out of context. */
  label?: string;
  look?: "filled" | "outlined" | "plain";
  accent?: string;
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
  accent = palette.green,
  icon,
  isBusy,
  grows,
  ...rest
}: ButtonProps): ReactElement {
  const color = look === "filled" ? palette.background : accent;
  return (
    <Touchable
      {...rest}
      label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        grows && styles.growing,
        look === "filled" && { backgroundColor: accent },
        look === "outlined" && { borderColor: tintBorder(accent) },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator size={18} color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText kind="strong" color={color} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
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
  growing: { flexGrow: 1 },
  title: { textAlign: "center", fontWeight: "700" },
});
