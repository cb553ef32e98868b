import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { FigureTiles } from "@/components/ui/figure-tiles";
import { Notice } from "@/components/ui/notice";
import { ValueRow } from "@/components/ui/value-row";
import type { Copy } from "@/constants/copy";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney, type MoneyText } from "@/hooks/use-money";
import type { MonthSummary } from "@/lib/engine/summaries/month-summary";

/** What the bare figures of this month would mislead about. */
function notesOn(
  summary: MonthSummary,
  copy: Copy,
  money: MoneyText
): string[] {
  const text = copy.flow;
  const { stage, pays, nextPay, trackedFrom } = summary;
  const notes: string[] = [];
  if (stage === "upcoming") notes.push(text.notes.upcoming);
  if (trackedFrom)
    notes.push(text.notes.partial(copy.dates.short(trackedFrom)));
  if (pays.length > 1) {
    const dates = pays.map(({ date }) => copy.dates.short(date)).join(", ");
    notes.push(text.notes.severalPays(pays.length, dates));
  }
  if (pays.length === 0) {
    const amount = nextPay?.amount ? money.won(nextPay.amount) : undefined;
    notes.push(
      nextPay
        ? text.notes.payToCome(amount, copy.dates.short(nextPay.date))
        : text.notes.noIncome
    );
  }
  return notes;
}

interface MonthTotalsProps {
  summary: MonthSummary;
}

export function MonthTotals({ summary }: MonthTotalsProps): ReactElement {
  const copy = useCopy();
  const text = copy.flow;
  const money = useMoney();
  const { stage, pays, saved, savedPercent } = summary;
  const isBeforePay = stage !== "over" && pays.length === 0;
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
            accent: palette.orange,
            testID: "month-spent",
          },
        ]}
      />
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
      {notesOn(summary, copy, money).map((note) => (
        <Notice key={note} text={note} testID="month-note" />
      ))}
    </>
  );
}
