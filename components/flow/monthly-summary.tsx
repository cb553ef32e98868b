import { useState, type ReactElement } from "react";

import { HistoryPending } from "@/components/recovery/history-pending";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { MonthSwitcher } from "@/components/ui/month-switcher";
import { useBrowsedMonth } from "@/hooks/use-browsed-month";
import { useDeferredBudget } from "@/hooks/use-budget";
import { isComplete } from "@/hooks/use-closed-ledgers";
import { useCopy } from "@/hooks/use-copy";
import { monthOf, monthRange } from "@/lib/engine/basics/months";
import { closedWithin, monthsWithData } from "@/lib/engine/periods/history";
import {
  summariseMonth,
  summaryRange,
} from "@/lib/engine/summaries/month-summary";

import { DayByDayCard } from "./day-by-day-card";
import { MonthChangeCard } from "./month-change-card";
import { MonthPeriodsCard } from "./month-periods-card";
import { MonthTotals } from "./month-totals";
import { SpendingCard } from "./spending-card";
import { TrendCard } from "./trend-card";

export function MonthlySummary(): ReactElement {
  const copy = useCopy();
  const text = copy.flow;
  const { budget, today } = useDeferredBudget();
  const span = monthsWithData(budget, today);
  const { month, select, closed } = useBrowsedMonth(
    budget.history,
    span,
    today,
    summaryRange
  );
  const [isUnfolded, setUnfolded] = useState(false);
  // A damaged period of the month before spoils only the comparison.
  const isSound =
    !closed.isLoading &&
    closedWithin(closed.unreadable, monthRange(month)).length === 0;
  const summary = isSound
    ? summariseMonth(budget, closed.ledgers, month, today)
    : undefined;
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
          <HistoryPending closed={closed} />
        )}
      </TitledCard>
      {summary && <SpendingCard summary={summary} />}
      <Button
        look="plain"
        icon={isUnfolded ? "chevron-up" : "chevron-down"}
        title={isUnfolded ? text.showLess : text.showMore}
        onPress={() => setUnfolded(!isUnfolded)}
        testID="month-more"
      />
      {isUnfolded && span.first < span.last && (
        <TrendCard selected={month} onSelect={select} />
      )}
      {isUnfolded && summary && (
        <>
          {isComplete(closed) && <MonthChangeCard change={summary.change} />}
          <DayByDayCard summary={summary} />
          <MonthPeriodsCard summary={summary} />
        </>
      )}
    </>
  );
}
