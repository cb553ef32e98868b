import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { space, type IconName } from "@/constants/theme";

interface ChartKeyProps {
  items: ({ icon: IconName; color: string; text: string } | false)[];
}

/** Says what the marks of a drawing mean. */
export function ChartKey({ items }: ChartKeyProps): ReactElement {
  return (
    <Row wraps style={styles.key}>
      {items
        .filter((item) => item !== false)
        .map(({ icon, color, text }) => (
          <Row key={text} style={styles.item}>
            <Icon name={icon} color={color} size={14} />
            <AppText kind="caption">{text}</AppText>
          </Row>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  key: { columnGap: space.md, rowGap: space.xs },
  item: { columnGap: space.xs },
});
