import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { HistoryPending } from "@/components/recovery/history-pending";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { ValueRow } from "@/components/ui/value-row";
import { METHODS } from "@/constants/categories";
import { methodIcons, palette } from "@/constants/theme";
import { useDeferredBudget } from "@/hooks/use-budget";
import { isComplete, useClosedLedgers } from "@/hooks/use-closed-ledgers";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { totalsByMethod } from "@/lib/engine/summaries/method-totals";
import {
  cardDatesOf,
  cardStatements,
  periodsOnStatements,
} from "@/lib/engine/summaries/statements";

export function MethodsCard(): ReactElement {
  const copy = useCopy();
  const text = copy.card;
  const money = useMoney();
  const navigation = useNavigation();
  const { budget } = useDeferredBudget();
  const totals = totalsByMethod(budget.open);
  const last = budget.history.at(-1);
  const hasDates = cardDatesOf(budget.settings) !== undefined;
  return (
    <TitledCard icon="credit-card-multiple" title={text.expected}>
      {hasDates ? (
        <Statements />
      ) : (
        <View>
          <Figure size={28} color={palette.violet} testID="method-total-credit">
            {money.won(totals.credit)}
          </Figure>
          <AppText kind="caption">{text.periodTotal}</AppText>
          {last && (
            <AppText kind="caption">
              {text.last(money.won(last.creditTotal))}
            </AppText>
          )}
        </View>
      )}
      <AppText kind="caption">{text.notNewExpense}</AppText>
      <Button
        look="outlined"
        title={hasDates ? text.change : text.set}
        onPress={() => navigation.navigate("CardDates")}
        testID="open-card-dates"
      />
      <AppText kind="strong">{text.methods}</AppText>
      {METHODS.filter((method) => hasDates || method !== "credit").map(
        (method) => (
          <ValueRow
            key={method}
            icon={methodIcons[method]}
            label={copy.methods[method]}
            value={money.won(totals[method])}
            testID={`method-total-${method}`}
          />
        )
      )}
    </TitledCard>
  );
}

function Statements(): ReactElement {
  const { card: text, dates } = useCopy();
  const money = useMoney();
  const { budget, today } = useDeferredBudget();
  const closed = useClosedLedgers(periodsOnStatements(budget, today));
  if (!isComplete(closed)) return <HistoryPending closed={closed} />;
  return (
    <>
      {cardStatements(budget, closed.ledgers, today).map((statement) => (
        <View key={statement.last} testID={`statement-${statement.due}`}>
          <AppText kind="strong">
            {text.due(dates.withWeekday(statement.due))}
          </AppText>
          <Figure size={24} color={palette.violet} testID="statement-amount">
            {money.won(statement.amount)}
          </Figure>
          <AppText kind="caption">
            {(statement.last >= today ? text.stillOpen : text.covers)(
              dates.range(statement)
            )}
          </AppText>
          {statement.trackedFrom && (
            <AppText kind="caption">
              {text.partial(dates.short(statement.trackedFrom))}
            </AppText>
          )}
        </View>
      ))}
    </>
  );
}
