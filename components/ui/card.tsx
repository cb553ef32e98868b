import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import {
  palette,
  radius,
  space,
  tint,
  tintBorder,
  type IconName,
} from "@/constants/theme";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Row } from "./row";

export const cardFrame = (accent?: string): ViewStyle => ({
  backgroundColor: accent ? tint(accent) : palette.card,
  borderColor: accent ? tintBorder(accent) : palette.hairline,
  borderWidth: 1,
  borderRadius: radius.card,
});

interface TitledCardProps {
  icon: IconName;
  title: string;
  /** Tints the card, which makes it a figure card. */
  accent?: string;
  /** A figure at the end of the title's line. */
  aside?: ReactNode;
  /** A control at the end of the title's line. */
  action?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function TitledCard({
  icon,
  title,
  accent,
  aside,
  action,
  children,
  testID,
}: TitledCardProps): ReactElement {
  return (
    <View style={[cardFrame(accent), styles.card]} testID={testID}>
      <Row spread wraps>
        <Row style={styles.title}>
          <Icon name={icon} color={accent} />
          <AppText kind="heading" role="heading" aria-level={2}>
            {title}
          </AppText>
        </Row>
        {aside}
        {action && <View style={styles.action}>{action}</View>}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md },
  title: { flexGrow: 1, flexBasis: "55%" },
  // The touch area reaches into the padding, so the title stays in line.
  action: { marginVertical: -space.md, marginRight: -space.sm },
});
