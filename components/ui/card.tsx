import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import {
  type ColorRole,
  type Palette,
  type IconName,
  radius,
  space,
  tint,
  tintBorder,
} from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";

import { AppText, Icon } from "./app-text";
import { Row } from "./row";

export const cardFrame = (colors: Palette, accent?: ColorRole): ViewStyle => ({
  backgroundColor: accent ? tint(colors[accent]) : colors.card,
  borderColor: accent ? tintBorder(colors[accent]) : colors.outlineVariant,
  borderWidth: 1,
  borderRadius: radius.card,
});

interface TitledCardProps {
  icon: IconName;
  title: string;
  /** Tints the card, which makes it a figure card. */
  accent?: ColorRole;
  /** Closer spacing, for what must fit on the first screen. */
  isCompact?: boolean;
  /** A control at the end of the title's line. */
  action?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function TitledCard({
  icon,
  title,
  accent,
  isCompact,
  action,
  children,
  testID,
}: TitledCardProps): ReactElement {
  return (
    <View
      style={[
        cardFrame(useColors(), accent),
        styles.card,
        isCompact && styles.compact,
      ]}
      testID={testID}
    >
      <Row spread wraps>
        <Row style={styles.title}>
          <Icon name={icon} color={accent} />
          <AppText kind="heading" role="heading" aria-level={2}>
            {title}
          </AppText>
        </Row>

        {action && <View style={styles.action}>{action}</View>}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md },
  compact: { paddingVertical: space.md, gap: space.xs },
  title: { flexGrow: 1, flexBasis: "55%" },
  // The touch area reaches into the padding, so the title stays in line.
  action: { marginVertical: -space.md, marginRight: -space.sm },
});
