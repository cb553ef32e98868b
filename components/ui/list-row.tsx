import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { palette, space, type IconName } from "@/constants/theme";

import { AppText } from "./app-text";
import { cardFrame } from "./card";
import { Icon } from "./icon";
import { Row } from "./row";
import { Touchable } from "./touchable";

interface ListRowProps {
  icon: IconName;
  color: string;
  title: string;
  detail: string;
  amount?: string;
  amountColor?: string;
  /** Without it the row is read-only. */
  onPress?: () => void;
  /** Inside a card, a row has no frame of its own. */
  isBare?: boolean;
  testID?: string;
}

export function ListRow({
  icon,
  color,
  title,
  detail,
  amount,
  amountColor,
  onPress,
  isBare,
  testID,
}: ListRowProps): ReactElement {
  const frame = !isBare && [cardFrame(), styles.framed];
  const content = (
    <Row style={styles.content}>
      <View style={styles.disc}>
        <Icon name={icon} color={color} size={20} />
      </View>
      <View style={styles.text}>
        <Row spread wraps>
          <AppText kind="strong" style={styles.title}>
            {title}
          </AppText>
          {amount && (
            <AppText kind="strong" color={amountColor}>
              {amount}
            </AppText>
          )}
        </Row>
        <AppText kind="caption">{detail}</AppText>
      </View>
      {onPress && !amount && (
        <Icon name="chevron-right" color={palette.muted} />
      )}
    </Row>
  );
  const label = [title, amount, detail].filter(Boolean).join(", ");
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={frame} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={frame} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  framed: { padding: space.md },
  content: { columnGap: space.md },
  disc: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.raised,
  },
  title: { flexGrow: 1, flexBasis: "45%" },
  text: { flex: 1 },
});
