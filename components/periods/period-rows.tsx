import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native-paper";

import { navigate } from "@/app/navigation/routes";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/lists";
import { Notice } from "@/components/ui/notice";
import { AmountRow, ValueRow } from "@/components/ui/row";
import { useBudget, useDeferredBudget } from "@/hooks/use-budget";
import { useCopy, useMoney } from "@/hooks/use-copy";
import type { ClosedLedgers } from "@/hooks/use-history";
import { billsOverview } from "@/lib/engine/bills/bills";
import type { Extras } from "@/lib/engine/entries/costs";
import { gapsWithin } from "@/lib/engine/periods/history";
import { periodSpan } from "@/lib/engine/periods/period";
import { overdraft } from "@/lib/engine/periods/savings";
import type { DayCounts } from "@/lib/engine/summaries/calendar";
import { nameOf, periodNames } from "@/lib/format";
import type { DayRange, PeriodDigest } from "@/types";

const KINDS = ["income", "earlierRefunds", "corrections"] as const;

interface ExtrasRowsProps {
  extras: Partial<Extras>;
  /** The start of its test ids. */
  name: string;
}

/** A line for each kind of money that came in besides the pay, where there is any. */
export function ExtrasRows({ extras, name }: ExtrasRowsProps): ReactElement {
  const text = useCopy().extras;
  return (
    <>
      {KINDS.map((kind) => (
        <AmountRow
          key={kind}
          isOptional
          isSigned
          label={text[kind]}
          amount={extras[kind] ?? 0}
          testID={`${name}-extra-${kind}`}
        />
      ))}
    </>
  );
}

interface DayCountRowsProps {
  counts: DayCounts;
  /** The start of its test ids. */
  name: string;
}

export function DayCountRows({
  counts,
  name,
}: DayCountRowsProps): ReactElement {
  const copy = useCopy();
  return (
    <>
      <ValueRow
        label={copy.daysWithinLimit}
        value={copy.outOf(counts.withinLimit, counts.withLimit)}
        testID={`${name}-days-within`}
      />
      <ValueRow
        label={copy.noSpendDays}
        value={String(counts.noSpend)}
        testID={`${name}-no-spend`}
      />
    </>
  );
}

/** The same words on every screen, once the period has spent more than it had. */
export function OverdraftNotice(): ReactElement | null {
  const text = useCopy().today;
  const money = useMoney();
  const over = overdraft(useBudget().budget.open);
  if (!over) return null;

  return (
    <Notice
      tone="warning"
      text={
        over.savingsLeft > 0
          ? text.fromSavings(money.won(over.savingsLeft))
          : text.overdrawn
      }
      testID="overdraft"
    />
  );
}

interface ClosedPeriodRowProps {
  digest: PeriodDigest;
  isBare?: boolean;
}

/** Opens the period's report. */
export function ClosedPeriodRow({
  digest: { period, margin: by, goalMet: isMet },
  isBare,
}: ClosedPeriodRowProps): ReactElement {
  const copy = useCopy();
  const margin = useMoney().won(by);

  return (
    <ListRow
      icon={isMet ? "check" : "alert-circle-outline"}
      color={isMet ? "primary" : "error"}
      title={copy.dates.range(periodSpan(period))}
      detail={(isMet ? copy.period.spare : copy.period.short)(margin)}
      isBare={isBare}
      onPress={() => navigate("Report", { periodId: period.id })}
      testID={isBare ? "month-period" : "history-row"}
    />
  );
}

interface HistoryPendingProps {
  closed: ClosedLedgers;
}

/** Says that closed periods are being read, or names those that cannot be. */
export function HistoryPending({
  closed: { isLoading, unreadable },
}: HistoryPendingProps): ReactElement | null {
  const copy = useCopy();
  if (isLoading) return <ActivityIndicator aria-label={copy.loading} />;
  if (unreadable.length === 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        text={copy.recovery.historyUnreadable(
          periodNames(unreadable, copy.dates)
        )}
        testID="history-unreadable"
      />
      <Button
        look="outlined"
        title={copy.recovery.open}
        onPress={() => navigate("Recovery")}
        testID="open-recovery"
      />
    </>
  );
}

/** Says that figures for these days lack records which were lost. */
export function GapNotice({ range }: { range: DayRange }): ReactElement {
  const { recovery, dates } = useCopy();
  const gaps = gapsWithin(useDeferredBudget().budget, range);
  return (
    <Notice
      tone="warning"
      text={gaps[0] && recovery.gap(gaps.map(dates.range).join(", "))}
      testID="records-missing"
    />
  );
}

interface BillsRowProps {
  isBare?: boolean;
}

export function BillsRow({ isBare }: BillsRowProps): ReactElement {
  const copy = useCopy();
  const text = copy.bills;
  const money = useMoney();
  const { budget, today } = useBudget();
  const { next, paid } = billsOverview(budget, today);
  const nothingNext = paid.length > 0 ? text.allPaid : text.addHint;
  const detail = next
    ? text.next(
        nameOf(next, copy),
        money.won(next.amount),
        copy.dates.short(next.date)
      )
    : nothingNext;
  return (
    <ListRow
      icon="pin"
      color="secondary"
      title={text.title}
      detail={detail}
      isBare={isBare}
      onPress={() => navigate("Bills")}
      testID="open-bills"
    />
  );
}
