import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { palette, space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import type { MoneyText } from "@/hooks/use-money";

import { AppText } from "./app-text";
import { Row } from "./row";

interface AmountLeftProps {
  left: number;
  money: MoneyText;
  testID: string;
}

/** "₩5,000 left", or "Over by ₩5,000" in red. */
export function AmountLeft({
  left,
  money,
  testID,
}: AmountLeftProps): ReactElement {
  const copy = useCopy();
  return (
    <Row wraps style={styles.words}>
      <AppText
        kind="strong"
        color={left < 0 ? palette.red : undefined}
        testID={testID}
      >
        {money.leftOrOver(left)}
      </AppText>
      {left >= 0 && <AppText kind="caption">{copy.left}</AppText>}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { columnGap: space.xs, alignItems: "baseline" },
});
