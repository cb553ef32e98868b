import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LimitBar } from "@/components/charts/limit-bar";
import { KeptLine, UnmetBillNotice } from "@/components/periods/kept-line";
import { OverdraftNotice } from "@/components/periods/period-rows";
import { AppText, Icon } from "@/components/ui/app-text";
import { EyeButton } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { Figure, FigureTiles } from "@/components/ui/figure";
import { Notice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { Touchable } from "@/components/ui/touchable";
import { space } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { unmetBill } from "@/lib/engine/limits/kept";
import type { TodayFigures } from "@/lib/engine/limits/today";
import { payVaries } from "@/lib/engine/periods/payday";
import { overdraft } from "@/lib/engine/periods/savings";
import { actions } from "@/lib/store";

interface LimitCardProps {
  figures: TodayFigures;
}

export function LimitCard({ figures }: LimitCardProps): ReactElement {
  const copy = useCopy();
  const text = copy.today;
  const money = useMoney();
  const { budget, today } = useBudget();
  const { limit = 0, spent = 0, left = 0, isOver = false } = figures.day ?? {};
  const isUnmet = unmetBill(budget, today) !== undefined;
  const accent =
    isOver || isUnmet || figures.periodLeft < 0 ? "error" : "primary";
  // Until something is spent, what is left is the limit, and is said once.
  const isFresh = spent === 0;
  return (
    <TitledCard
      icon="wallet"
      title={isOver ? copy.tabs.Today : text.leftToday}
      accent={accent}
      action={<EyeButton color={accent} />}
      isCompact
    >
      <Touchable
        label={[
          money.leftOrOver(left),
          `${copy.spent} ${money.won(spent)}`,
          !isFresh && `${copy.limit} ${money.won(limit)}`,
          text.why,
        ]
          .filter(Boolean)
          .join(". ")}
        onPress={() => actions.showSheet({ name: "why" })}
        style={styles.figures}
      >
        <View testID="today-left">
          <Figure
            size={isOver ? 34 : 42}
            color={accent}
            testID={isFresh ? "today-limit" : undefined}
          >
            {money.leftOrOver(left)}
          </Figure>
        </View>
        <LimitBar limit={limit} spent={spent} testID="today-bar" />
        <Row spread wraps>
          <Row wraps style={styles.pair}>
            <AppText kind="caption">{copy.spent}</AppText>
            <AppText kind="strong" testID="today-spent">
              {money.won(spent)}
            </AppText>
          </Row>
          <Row wraps style={styles.pair}>
            <AppText kind="caption">{isFresh ? text.why : copy.limit}</AppText>
            {!isFresh && (
              <AppText
                kind="strong"
                color={isOver ? "error" : undefined}
                testID="today-limit"
              >
                {money.won(limit)}
              </AppText>
            )}
            <Icon name="help-circle-outline" size={16} color={accent} />
          </Row>
        </Row>
      </Touchable>
      {isUnmet ? (
        <UnmetBillNotice budget={budget} />
      ) : (
        <Outlook figures={figures} />
      )}
      <KeptLine period={budget.open.period} testID="period-kept" />
    </TitledCard>
  );
}

/** The one thing worth saying of the days ahead. */
function Outlook({
  figures: { day, tomorrow, tomorrowRises, lowUntil },
}: LimitCardProps): ReactElement | null {
  const { today: text, kept, dates } = useCopy();
  const money = useMoney();
  if (overdraft(useBudget().budget.open)) return <OverdraftNotice />;
  if (lowUntil)
    return (
      <Notice
        text={kept.lowUntil(dates.withWeekday(lowUntil))}
        testID="low-until"
      />
    );
  if (tomorrow === undefined || !day?.spent) return null;
  return (
    <Notice
      icon="weather-sunset-up"
      text={(tomorrowRises ? text.tomorrowRises : text.tomorrow)(
        money.won(tomorrow)
      )}
      testID="tomorrow"
    />
  );
}

export function PeriodTiles({
  figures: { daysLeft, periodLeft },
}: LimitCardProps): ReactElement {
  const copy = useCopy();
  const text = copy.today;
  const money = useMoney();
  const { period } = useBudget().budget.open;
  const until = (payVaries(period) ? text.lastsUntil : text.untilPayday)(
    copy.dates.short(period.nextIncomeDate)
  );
  return (
    <FigureTiles
      tiles={[
        {
          icon: "calendar-clock",
          title: until,
          value: copy.days(daysLeft),
          accent: "secondary",
          testID: "days-left",
        },
        {
          icon: "cash-multiple",
          title:
            period.savingsGoal > 0 ? text.leftBesidesSavings : text.periodLeft,
          value: money.won(periodLeft),
          accent: periodLeft < 0 ? "error" : "primary",
          testID: "period-left",
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  figures: { gap: space.xs },
  pair: { columnGap: space.xs },
});
