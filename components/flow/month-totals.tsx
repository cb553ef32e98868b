import type { ReactElement } from "react";

import { ExtrasRows } from "@/components/periods/extras-rows";
import { AppText } from "@/components/ui/app-text";
import { FigureTiles } from "@/components/ui/figure-tiles";
import { FoldedList } from "@/components/ui/folded-list";
import { Notice } from "@/components/ui/notice";
import { ValueRow } from "@/components/ui/value-row";
import { palette } from "@/constants/theme";
import { useDeferredBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { scheduleOf } from "@/lib/engine/periods/payday";
import type { MonthSummary } from "@/lib/engine/summaries/month-summary";
import { nameOf } from "@/lib/format/names";

/** What the bare figures of this month would mislead about. */
function useNotes({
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
  const { open } = useDeferredBudget().budget;
  const expectsPay = nextPay && scheduleOf(open.period).rhythm !== "varies";
  const amount = nextPay?.amount ? money.won(nextPay.amount) : undefined;
  return [
    stage === "upcoming" && notes.upcoming,
    trackedFrom && notes.partial(dates.short(trackedFrom)),
    unusualPays.length > 0 &&
      notes.severalPays(
        unusualPays.length,
        unusualPays.map(dates.short).join(", ")
      ),
    !hasPay && expectsPay && notes.payToCome(amount, dates.short(nextPay.date)),
    income === 0 && !expectsPay && notes.noIncome,
  ].filter((note) => typeof note === "string");
}

interface MonthTotalsProps {
  summary: MonthSummary;
}

export function MonthTotals({ summary }: MonthTotalsProps): ReactElement {
  const copy = useCopy();
  const text = copy.flow;
  const money = useMoney();
  const notes = useNotes(summary);
  const { stage, incomes, corrections, earlierRefunds, saved, savedPercent } =
    summary;
  const isBeforePay = stage !== "over" && incomes.length === 0;
  let savedLabel = stage === "over" ? text.saved : text.savedSoFar;
  if (isBeforePay) savedLabel = text.beforePay;

  return (
    <>
      <FigureTiles
        tiles={[
          {
            icon: "arrow-down",
            title: text.income,
            value: money.won(summary.income),
            accent: palette.green,
            testID: "month-income",
          },
          {
            icon: "arrow-up",
            title: copy.spent,
            value: money.won(summary.spent),
            accent: palette.blue,
            testID: "month-spent",
          },
        ]}
      />
      <FoldedList
        items={[...incomes.entries()]}
        renderItem={([index, { date, amount, receipt }]) => (
          <ValueRow
            key={index}
            label={`${copy.dates.short(date)} · ${receipt ? nameOf(receipt, copy) : text.pay}`}
            value={money.signed(amount)}
            testID="month-income-line"
          />
        )}
      />
      <ExtrasRows extras={{ corrections, earlierRefunds }} name="month" />
      {/* Never red: a month below zero has broken no limit. */}
      <ValueRow
        isTotal={!isBeforePay}
        label={savedLabel}
        value={money.won(saved)}
        color={saved > 0 ? palette.green : palette.muted}
        testID="month-saved"
      />
      {savedPercent !== undefined && (
        <AppText kind="caption" testID="month-saved-share">
          {text.savedShare(savedPercent)}
        </AppText>
      )}
      {notes.map((note) => (
        <Notice key={note} text={note} testID="month-note" />
      ))}
    </>
  );
}
