import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { palette, space, type IconName } from "@/constants/theme";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Row } from "./row";

interface ValueRowProps {
  label: string;
  value: string;
  icon?: IconName;
  iconColor?: string;
  color?: string;
  /** The result of the rows above it. */
  isTotal?: boolean;
  testID?: string;
}

export function ValueRow({
  label,
  value,
  icon,
  iconColor = palette.muted,
  color,
  isTotal,
  testID,
}: ValueRowProps): ReactElement {
  return (
    <Row wraps style={isTotal && styles.total}>
      <Row style={styles.name}>
        {icon && <Icon name={icon} color={iconColor} size={20} />}
        <AppText
          kind={isTotal ? "strong" : "body"}
          color={isTotal ? palette.text : palette.muted}
        >
          {label}
        </AppText>
      </Row>
      <AppText
        kind={isTotal ? "heading" : "strong"}
        color={color}
        testID={testID}
        style={styles.value}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexBasis: "45%" },
  value: { marginLeft: "auto", maxWidth: "100%" },
  total: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
});
