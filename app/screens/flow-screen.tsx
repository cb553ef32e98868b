import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { navigate } from "@/app/navigation/routes";
import { useMeasuredWidth } from "@/components/charts/limit-bar";
import { MonthlySummary } from "@/components/flow/monthly-summary";
import { KeptLine } from "@/components/periods/kept-line";
import {
  HistoryPending,
  OverdraftNotice,
} from "@/components/periods/period-rows";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { AmountRow, Row } from "@/components/ui/row";
import { CardStack, Screen } from "@/components/ui/screen";
import { Segments } from "@/components/ui/segments";
import { METHODS } from "@/constants/categories";
import { methodIcons, space } from "@/constants/theme";
import { useDeferredBudget } from "@/hooks/use-budget";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { useDrawings } from "@/hooks/use-drawings";
import { isComplete, useClosedLedgers } from "@/hooks/use-history";
import { totalsByMethod } from "@/lib/engine/entries/costs";
import { periodLeft } from "@/lib/engine/periods/closing";
import { mayOweOnCard } from "@/lib/engine/periods/history";
import { payVaries } from "@/lib/engine/periods/payday";
import { dueDayOf, isIncomeDue } from "@/lib/engine/periods/period";
import { overdraft } from "@/lib/engine/periods/savings";
import {
  balanceFlow,
  type BalanceFlow,
} from "@/lib/engine/summaries/balance-flow";
import {
  cardBillsAhead,
  cardDatesOf,
  cardStatements,
  periodsOnStatements,
} from "@/lib/engine/summaries/statements";

export function FlowScreen(): ReactElement {
  const { views } = useCopy().flow;
  const [view, setView] = useState<keyof typeof views>("balance");
  return (
    <Screen>
      <CardStack>
        <Segments<typeof view>
          value={view}
          onChange={setView}
          options={(["balance", "months"] as const).map((value) => ({
            value,
            label: views[value],
            testID: `flow-${value}`,
          }))}
        />
        {view === "months" ? (
          <MonthlySummary />
        ) : (
          <>
            <BalanceCard />
            <MethodsCard />
          </>
        )}
      </CardStack>
    </Screen>
  );
}

function BalanceCard(): ReactElement {
  const copy = useCopy();
  const text = copy.flow;
  const money = useMoney();
  const { budget, today } = useDeferredBudget();
  const { startBalance, startDate, nextIncomeDate } = budget.open.period;
  const flow = balanceFlow(budget, today);
  return (
    <TitledCard icon="chart-line" title={text.balance} accent="secondary">
      <BalanceLine
        flow={flow}
        label={text.chartLabel(
          money.won(startBalance),
          copy.dates.short(startDate),
          money.won(flow.goal)
        )}
      />
      {isIncomeDue(budget.open.period, today) ? (
        <AppText testID="balance-summary">
          {(payVaries(budget.open.period) ? text.ranOut : text.overdue)(
            copy.dates.short(dueDayOf(budget.open.period)),
            money.won(periodLeft(budget, today))
          )}
        </AppText>
      ) : overdraft(budget.open) ? (
        <OverdraftNotice />
      ) : (
        <AppText testID="balance-summary">
          {text.chartSummary(
            mayOweOnCard(budget, today),
            money.won(flow.now),
            money.won(flow.atEnd),
            copy.dates.short(nextIncomeDate)
          )}
        </AppText>
      )}
      <AmountRow
        isOptional
        icon="minus"
        iconColor="primary"
        label={copy.savingsGoal}
        amount={flow.goal}
      />
      <KeptLine period={budget.open.period} testID="flow-kept" />
    </TitledCard>
  );
}

const HEIGHT = 150;

interface BalanceLineProps {
  flow: BalanceFlow;
  label: string;
}

function BalanceLine({ flow, label }: BalanceLineProps): ReactElement {
  const copy = useCopy();
  const money = useMoney();
  const { BalanceDrawing } = useDrawings();
  const [width, onLayout] = useMeasuredWidth();
  const { points, lowest, highest } = flow;
  const ends = [points[0], points.at(-1)].flatMap((point) => point ?? []);

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.amounts}>
        {[highest, flow.middle, lowest].map((amount, index) => (
          <AppText key={index} kind="caption" maxFontSizeMultiplier={1.4}>
            {money.short(amount, Math.max(highest, -lowest))}
          </AppText>
        ))}
      </View>
      <View style={styles.plot}>
        <View onLayout={onLayout} style={styles.canvas} testID="balance-chart">
          {BalanceDrawing && width > 0 && (
            <BalanceDrawing flow={flow} width={width} height={HEIGHT} />
          )}
        </View>
        <Row spread>
          {ends.map(({ date }) => (
            <AppText key={date} kind="caption">
              {copy.dates.short(date)}
            </AppText>
          ))}
        </Row>
      </View>
    </View>
  );
}

function MethodsCard(): ReactElement {
  const copy = useCopy();
  const text = copy.card;
  const money = useMoney();
  const { budget, today } = useDeferredBudget();
  const totals = totalsByMethod(budget.open);
  const last = budget.history.at(-1);
  const hasDates = cardDatesOf(budget.settings) !== undefined;
  return (
    <TitledCard icon="credit-card-multiple" title={text.expected}>
      {cardBillsAhead(budget, today).map((bill) => (
        <AmountRow
          key={bill.id}
          label={text.fromBefore(copy.dates.withWeekday(bill.date))}
          amount={bill.amount}
          testID="card-bill-before"
        />
      ))}
      {hasDates ? (
        <Statements />
      ) : (
        <View>
          <Figure size={28} color="secondary" testID="method-total-credit">
            {money.won(totals.credit)}
          </Figure>

          {last && (
            <AppText kind="caption">
              {text.last(money.won(last.creditTotal))}
            </AppText>
          )}
        </View>
      )}

      <Button
        look="outlined"
        title={hasDates ? text.change : text.set}
        onPress={() => navigate("CardDates")}
        testID="open-card-dates"
      />
      <AppText kind="strong">{text.methods}</AppText>
      {METHODS.filter((method) => hasDates || method !== "credit").map(
        (method) => (
          <AmountRow
            key={method}
            icon={methodIcons[method]}
            label={copy.methods[method]}
            amount={totals[method]}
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
          <Figure size={24} color="secondary" testID="statement-amount">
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

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: space.sm },
  amounts: {
    height: HEIGHT,
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  plot: { flex: 1, gap: space.xs },
  canvas: { height: HEIGHT, pointerEvents: "none" },
});
