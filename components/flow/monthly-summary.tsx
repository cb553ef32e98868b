import type { ReactElement } from "react";

import {
  ClosedPeriodRow,
  DayCountRows,
  ExtrasRows,
  GapNotice,
  HistoryPending,
} from "@/components/periods/period-rows";
import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { FigureTiles } from "@/components/ui/figure";
import { FoldedList, ListRow } from "@/components/ui/lists";
import { MonthSwitcher } from "@/components/ui/month-switcher";
import { Notice } from "@/components/ui/notice";
import { AmountRow, ValueRow } from "@/components/ui/row";
import { CATEGORIES } from "@/constants/categories";
import { categoryIcons } from "@/constants/theme";
import { useDeferredBudget } from "@/hooks/use-budget";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { isComplete, useBrowsedMonth } from "@/hooks/use-history";
import { monthOf, monthRange } from "@/lib/engine/basics/dates";
import {
  closedWithin,
  gapsWithin,
  monthsWithData,
} from "@/lib/engine/periods/history";
import { periodSpan } from "@/lib/engine/periods/period";
import {
  type MonthChange,
  type MonthSummary,
  summariseMonth,
  summaryRange,
} from "@/lib/engine/summaries/month-summary";
import { nameOf } from "@/lib/format";

import { SpendingCard, TrendCard } from "./month-charts";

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

  // A damaged period of the month before spoils only the comparison.
  const isSound =
    !closed.isLoading &&
    closedWithin(closed.unreadable, monthRange(month)).length === 0;
  const summary = isSound
    ? summariseMonth(budget, closed.ledgers, month, today)
    : undefined;
  const name = copy.dates.month(month);

  const change =
    isComplete(closed) && gapsWithin(budget, summaryRange(month)).length === 0
      ? summary?.change
      : undefined;
  return (
    <>
      <MonthSwitcher
        name="month"
        month={month}
        title={month === monthOf(today) ? text.soFar(name) : name}
        span={span}
        onChange={select}
      />
      <GapNotice range={monthRange(month)} />
      {summary ? (
        <>
          <Headline summary={summary} change={change} />
          <SpendingCard summary={summary} />
          <MonthTotals summary={summary} />
          <MonthChangeCard change={change} />
        </>
      ) : (
        <HistoryPending closed={closed} />
      )}
      {span.first < span.last && (
        <TrendCard selected={month} onSelect={select} />
      )}
      {summary && (
        <>
          <DayByDayCard summary={summary} />
          <MonthPeriodsCard summary={summary} />
        </>
      )}
    </>
  );
}

function Headline({
  summary: { stage, dayToDay },
  change,
}: {
  summary: MonthSummary;
  change?: MonthChange;
}): ReactElement {
  const { headline } = useCopy().flow;
  const money = useMoney();
  const words =
    change && !change.trackedFrom
      ? headline.compared(
          Math.sign(change.total),
          money.won(Math.abs(change.total)),
          stage === "over"
        )
      : headline.alone(money.won(dayToDay));
  return (
    <AppText kind="screen" testID="month-headline">
      {words}
    </AppText>
  );
}

interface DayByDayCardProps {
  summary: MonthSummary;
}

function DayByDayCard({ summary }: DayByDayCardProps): ReactElement {
  const copy = useCopy();
  const text = copy.flow;
  return (
    <TitledCard icon="calendar-check" title={text.habits}>
      <AmountRow
        label={text.dailyAverage}
        amount={summary.dailyAverage}
        testID="month-average"
      />
      <DayCountRows counts={summary.days} name="month" />
    </TitledCard>
  );
}

interface MonthChangeCardProps {
  change: MonthChange | undefined;
}

function MonthChangeCard({
  change,
}: MonthChangeCardProps): ReactElement | null {
  const copy = useCopy();
  const text = copy.flow;
  const money = useMoney();
  if (!change) return null;
  const figure = (amount: number) => ({
    value: amount === 0 ? text.unchanged : money.signed(amount),
  });
  return (
    <TitledCard icon="compare-horizontal" title={text.change}>
      <AppText kind="caption" testID="month-compared">
        {text.compared(
          copy.dates.daysOfMonth(change.current),
          copy.dates.daysOfMonth(change.previous)
        )}
      </AppText>
      {change.trackedFrom && (
        <Notice
          text={text.comparedPartly(copy.dates.short(change.trackedFrom))}
        />
      )}
      {CATEGORIES.filter((name) => change.perCategory[name] !== 0).map(
        (name) => (
          <ValueRow
            key={name}
            icon={categoryIcons[name]}
            iconColor={name}
            label={copy.categories[name]}
            {...figure(change.perCategory[name])}
          />
        )
      )}
      <ValueRow
        isTotal
        label={text.changeTotal}
        {...figure(change.total)}
        testID="month-change"
      />
    </TitledCard>
  );
}

interface MonthPeriodsCardProps {
  summary: MonthSummary;
}

function MonthPeriodsCard({
  summary: { closedPeriods, openPeriod },
}: MonthPeriodsCardProps): ReactElement | null {
  const copy = useCopy();
  if (closedPeriods.length === 0 && !openPeriod) return null;
  return (
    <TitledCard icon="history" title={copy.flow.periods}>
      {closedPeriods.map((digest) => (
        <ClosedPeriodRow key={digest.period.id} digest={digest} isBare />
      ))}
      {openPeriod && (
        <ListRow
          isBare
          icon="progress-clock"
          color="secondary"
          title={copy.dates.range(periodSpan(openPeriod))}
          detail={copy.period.stillOpen}
        />
      )}
    </TitledCard>
  );
}

/** What the bare figures of this month would mislead about. */
function useNotes({
  month,
  stage,
  hasPay,
  unusualPays,
  nextPay,
  trackedFrom,
  income,
}: MonthSummary): string[] {
  const { flow, dates } = useCopy();
  const { notes } = flow;
  const money = useMoney();
  const { budget } = useDeferredBudget();
  const { open } = budget;
  const hasGap = gapsWithin(budget, monthRange(month)).length > 0;
  const expectsPay = nextPay && open.period.schedule.rhythm !== "varies";
  const amount = nextPay?.amount ? money.won(nextPay.amount) : undefined;
  return [
    stage === "upcoming" && notes.upcoming,
    trackedFrom && notes.partial(dates.short(trackedFrom)),
    unusualPays.length > 0 &&
      notes.severalPays(
        unusualPays.length,
        unusualPays.map(dates.short).join(", ")
      ),
    !hasPay &&
      expectsPay &&
      !hasGap &&
      (nextPay.isOverdue
        ? notes.payOverdue(dates.short(nextPay.date))
        : notes.payToCome(amount, dates.short(nextPay.date))),
    income === 0 && !expectsPay && !hasGap && notes.noIncome,
  ].filter((note) => typeof note === "string");
}

interface MonthTotalsProps {
  summary: MonthSummary;
}

function MonthTotals({ summary }: MonthTotalsProps): ReactElement {
  const copy = useCopy();
  const text = copy.flow;
  const money = useMoney();
  const notes = useNotes(summary);
  const { stage, incomes, corrections, earlierRefunds, saved, savedPercent } =
    summary;
  // A month whose pay is still to come has lost nothing.
  const isBeforePay = stage !== "over" && !summary.hasPay && saved < 0;

  return (
    <>
      <FigureTiles
        tiles={[
          {
            icon: "arrow-down",
            title: text.income,
            value: money.won(summary.income),
            accent: "primary",
            testID: "month-income",
          },
          {
            icon: "arrow-up",
            title: copy.spent,
            value: money.won(summary.spent),
            accent: "secondary",
            testID: "month-spent",
          },
        ]}
      />
      <TitledCard icon="scale-balance" title={text.inAndOut}>
        <FoldedList
          items={[...incomes.entries()]}
          renderItem={([index, { date, amount, receipt }]) => (
            <AmountRow
              key={index}
              label={`${copy.dates.short(date)} · ${receipt ? nameOf(receipt, copy) : text.pay}`}
              isSigned
              amount={amount}
              testID="month-income-line"
            />
          )}
        />

        <ExtrasRows extras={{ corrections, earlierRefunds }} name="month" />
        {/* Never red: a month below zero has broken no limit. */}
        <AmountRow
          isTotal
          label={
            stage === "over"
              ? text.saved
              : isBeforePay
                ? text.beforePay
                : text.leftSoFar
          }
          amount={isBeforePay ? -saved : saved}
          color={saved > 0 ? "primary" : "onSurfaceVariant"}
          testID={isBeforePay ? "month-before-pay" : "month-saved"}
        />
        {savedPercent !== undefined && stage === "over" && (
          <AppText kind="caption" testID="month-saved-share">
            {text.savedShare(savedPercent)}
          </AppText>
        )}
        {notes.map((note) => (
          <Notice key={note} text={note} testID="month-note" />
        ))}
      </TitledCard>
    </>
  );
}
