import type { ReactElement } from "react";
import { View } from "react-native";

import { CategoryProgress } from "@/components/categories/category-progress";
import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { FigureTiles } from "@/components/ui/figure-tiles";
import { Notice } from "@/components/ui/notice";
import { ValueRow } from "@/components/ui/value-row";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { extrasOf, totalPaidBack } from "@/lib/engine/entries/costs";
import { periodSpan } from "@/lib/engine/periods/period";
import { reportOutcomes } from "@/lib/engine/periods/report";
import { lateBills, savingsKept } from "@/lib/engine/periods/savings";
import { countClosedDays } from "@/lib/engine/summaries/calendar";
import type { ClosedLedger } from "@/types";

import { DayCountRows } from "./day-count-rows";
import { ExtrasRows } from "./extras-rows";

interface ReportCardsProps {
  ledger: ClosedLedger;
}

export function ReportOutcome({ ledger }: ReportCardsProps): ReactElement {
  const copy = useCopy();
  const text = copy.period;
  const money = useMoney();
  const { period, report } = ledger;
  const { goalMet, savedVsPlan } = report;
  const accent = goalMet ? palette.green : palette.red;
  const late = lateBills(ledger);
  const goal = money.won(period.savingsGoal);
  return (
    <>
      <AppText kind="heading">{copy.dates.range(periodSpan(period))}</AppText>
      <TitledCard
        icon={goalMet ? "check-decagram" : "alert-circle"}
        title={goalMet ? text.goalMet : text.goalMissed}
        accent={accent}
      >
        <View>
          <Figure size={36} color={accent} testID="report-margin">
            {money.won(Math.abs(savedVsPlan))}
          </Figure>
          <AppText color={palette.muted}>
            {goalMet ? text.underPlanBy(goal) : text.overPlanBy(goal)}
          </AppText>
        </View>
        {late > 0 && (
          <Notice
            text={text.lateBills(money.won(late))}
            testID="report-late-bills"
          />
        )}
      </TitledCard>
      <FigureTiles
        tiles={[
          {
            icon: "bullseye-arrow",
            title: text.planned,
            value: money.won(report.plannedSpend),
            accent: palette.blue,
            testID: "report-planned",
          },
          {
            icon: "cart",
            title: text.actual,
            value: money.won(report.actualSpend),
            accent: palette.violet,
            testID: "report-actual",
          },
        ]}
      />
    </>
  );
}

export function ReportDetails({ ledger }: ReportCardsProps): ReactElement {
  const copy = useCopy();
  const text = copy.period;
  const money = useMoney();
  const { period, report } = ledger;
  const paidBack = totalPaidBack(ledger.receipts);
  return (
    <>
      <TitledCard icon="shape" title={text.byCategory}>
        <View>
          {reportOutcomes(report).map((outcome) => (
            <CategoryProgress
              key={outcome.category}
              standing={outcome}

              name="report"
            />
          ))}
        </View>
      </TitledCard>
      <TitledCard icon="calendar-check" title={text.inShort}>
        <DayCountRows counts={countClosedDays(ledger)} name="report" />
        <ExtrasRows extras={extrasOf(ledger.receipts)} name="report" />
        {paidBack > 0 && (
          <ValueRow
            label={text.paidBack}
            value={money.signed(paidBack)}
            testID="report-paid-back"
          />
        )}
        <ValueRow
          label={text.kept}
          value={money.won(savingsKept(ledger))}
          testID="report-kept"
        />
        <ValueRow
          label={text.incomeOn(copy.dates.short(period.nextIncomeDate))}
          value={money.won(period.actualIncome ?? 0)}
        />
      </TitledCard>
    </>
  );
}
