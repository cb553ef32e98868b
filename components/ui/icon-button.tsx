import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { palette, TOUCH_SIZE, type IconName } from "@/constants/theme";

import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  disabled?: boolean;
  repeats?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  color = palette.text,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touchable style={styles.button} {...rest}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, alignItems: "center" },
});
