import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { copy } from "@/constants/copy";
import { palette, space } from "@/constants/theme";
import type { MoneyText } from "@/hooks/use-money";

import { Label } from "./label";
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
  return (
    <Row wraps style={styles.words}>
      <Label
        kind="strong"
        color={left < 0 ? palette.red : undefined}
        testID={testID}
      >
        {money.leftOrOver(left)}
      </Label>
      {left >= 0 && <Label kind="caption">{copy.left}</Label>}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { columnGap: space.xs, alignItems: "baseline" },
});
