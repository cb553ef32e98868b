import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { cardFrame, TitledCard } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { ValueRow } from "@/components/ui/value-row";
import { methodIcons, palette, space } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { totalsByMethod } from "@/lib/engine/summaries/method-totals";

export function MethodsCard(): ReactElement {
  const copy = useCopy();
  const text = copy.flow;
  const money = useMoney();
  const { open, history } = useBudget().budget;
  const totals = totalsByMethod(open.expenses);
  const last = history.at(-1);
  return (
    <TitledCard icon="credit-card-multiple" title={text.methods}>
      <View style={[cardFrame(palette.orange), styles.bill]}>
        <Row>
          <Icon name={methodIcons.credit} color={palette.orange} size={20} />
          <AppText kind="strong">{text.cardBill}</AppText>
        </Row>
        <Figure size={28} color={palette.orange} testID="method-total-credit">
          {money.won(totals.credit)}
        </Figure>
        {last && (
          <AppText kind="caption">
            {text.lastCardBill(money.won(last.creditTotal))}
          </AppText>
        )}
        <AppText kind="caption">{text.cardBillHint}</AppText>
      </View>
      {(["check", "cash"] as const).map((method) => (
        <ValueRow
          key={method}
          icon={methodIcons[method]}
          label={copy.methods[method]}
          value={money.won(totals[method])}
          testID={`method-total-${method}`}
        />
      ))}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  bill: { padding: space.md, gap: space.xs },
});
