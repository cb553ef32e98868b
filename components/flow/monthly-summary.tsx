import type { ReactElement } from "react";

import { DayCountRows } from "@/components/periods/day-count-rows";
import { HistoryPending } from "@/components/recovery/history-pending";
import { TitledCard } from "@/components/ui/card";
import { MonthSwitcher } from "@/components/ui/month-switcher";
import { ValueRow } from "@/components/ui/value-row";
import { useBrowsedMonth } from "@/hooks/use-browsed-month";
import { useDeferredBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { monthOf } from "@/lib/engine/basics/months";
import { monthsWithData } from "@/lib/engine/periods/history";
import {
  summariseMonth,
  summaryRange,
} from "@/lib/engine/summaries/month-summary";

import { MonthChangeCard } from "./month-change-card";
import { MonthPeriodsCard } from "./month-periods-card";
import { MonthTotals } from "./month-totals";
import { SpendingCard } from "./spending-card";
import { TrendCard } from "./trend-card";

export function MonthlySummary(): ReactElement {
  const copy = useCopy();
  const text = copy.flow;
  const money = useMoney();
  const { budget, today } = useDeferredBudget();
  const span = monthsWithData(budget, today);
  const { month, select, ledgers, failure } = useBrowsedMonth(
    budget.history,
    span,
    today,
    summaryRange
  );
  const summary = ledgers && summariseMonth(budget, ledgers, month, today);
  const name = copy.dates.month(month);

  return (
    <>
      <TitledCard icon="calendar-month" title={text.summary}>
        <MonthSwitcher
          name="month"
          month={month}
          title={month === monthOf(today) ? text.soFar(name) : name}
          span={span}
          onChange={select}
        />
        {summary ? (
          <MonthTotals summary={summary} />
        ) : (
          <HistoryPending failure={failure} />
        )}
      </TitledCard>
      {summary && <SpendingCard summary={summary} />}
      {span.first < span.last && (
        <TrendCard selected={month} onSelect={select} />
      )}
      {summary && (
        <>
          <MonthChangeCard change={summary.change} />
          <TitledCard icon="calendar-check" title={text.habits}>
            <ValueRow
              label={text.bills}
              value={money.won(summary.bills)}
              testID="month-bills"
            />
            <ValueRow
              label={text.dayToDay}
              value={money.won(summary.dayToDay)}
              testID="month-day-to-day"
            />
            <ValueRow
              label={text.dailyAverage}
              value={money.won(summary.dailyAverage)}
              testID="month-average"
            />
            <DayCountRows counts={summary.days} name="month" />
          </TitledCard>
          <MonthPeriodsCard summary={summary} />
        </>
      )}
    </>
  );
}
