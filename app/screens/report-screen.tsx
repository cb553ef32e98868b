import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { returnToToday, type ScreenProps } from "@/app/navigation/routes";
import { CategoryProgress } from "@/components/categories/category-progress";
import { FormFooter } from "@/components/form/form-screen";
import { KeptLine } from "@/components/periods/kept-line";
import {
  DayCountRows,
  ExtrasRows,
  HistoryPending,
} from "@/components/periods/period-rows";
import { UndoCloseButton } from "@/components/periods/undo-close-button";
import { ExportButton } from "@/components/settings/data-buttons";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { Figure, FigureTiles } from "@/components/ui/figure";
import { Notice } from "@/components/ui/notice";
import { AmountRow } from "@/components/ui/row";
import { CardStack, Screen } from "@/components/ui/screen";
import { useBudget } from "@/hooks/use-budget";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { useClosedLedgers } from "@/hooks/use-history";
import { extrasOf, totalPaidBack } from "@/lib/engine/entries/costs";
import { isExportDue } from "@/lib/engine/periods/history";
import { isIncomeDue, periodSpan } from "@/lib/engine/periods/period";
import {
  goalMargin,
  keptAtClose,
  reportBills,
  reportOutcomes,
} from "@/lib/engine/periods/report";
import { lateBills, savingsKept } from "@/lib/engine/periods/savings";
import { countClosedDays } from "@/lib/engine/summaries/calendar";
import type { ClosedLedger } from "@/types";

export function ReportScreen({ route }: ScreenProps<"Report">): ReactElement {
  const copy = useCopy();
  const { periodId, isFresh } = route.params;
  const { budget, today } = useBudget();
  const closed = useClosedLedgers(
    budget.history.filter(({ period }) => period.id === periodId)
  );
  const [ledger] = closed.ledgers;
  // Decided once, so that the card stays to show how its export went.
  const [offersExport] = useState(isFresh && isExportDue(budget, today));
  const isDue = isIncomeDue(budget.open.period, today);
  return (
    <Screen
      footer={
        isFresh && (
          <FormFooter>
            <Button
              grows
              title={isDue ? copy.period.nextPay : copy.period.continue}
              onPress={returnToToday}
              testID="report-continue"
            />
          </FormFooter>
        )
      }
    >
      <CardStack>
        <HistoryPending closed={closed} />
        {ledger && <ReportOutcome ledger={ledger} />}

        {ledger && <ReportDetails ledger={ledger} />}
        {offersExport && (
          <TitledCard icon="content-save" title={copy.backup.title}>
            <AppText color="onSurfaceVariant">{copy.backup.overdue}</AppText>
            <ExportButton />
          </TitledCard>
        )}
        <UndoCloseButton periodId={periodId} />
      </CardStack>
    </Screen>
  );
}

interface ReportCardsProps {
  ledger: ClosedLedger;
}

function ReportOutcome({ ledger }: ReportCardsProps): ReactElement {
  const copy = useCopy();
  const text = copy.period;
  const money = useMoney();
  const { period, report } = ledger;
  const { goalMet } = report;
  const accent = goalMet ? "primary" : "error";
  const late = lateBills(ledger);
  const margin = goalMargin(ledger);

  return (
    <>
      <TitledCard
        icon={goalMet ? "check-decagram" : "alert-circle"}
        title={text.verdict(goalMet, period.savingsGoal > 0)}
        accent={accent}
      >
        <View>
          <Figure size={30} color={accent} testID="report-margin">
            {(goalMet ? text.spare : text.short)(money.won(margin))}
          </Figure>
          <AppText color="onSurfaceVariant">
            {copy.dates.range(periodSpan(period))}
          </AppText>
        </View>
        <KeptLine
          period={period}
          amount={keptAtClose(ledger)}
          testID="report-kept-for"
        />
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
            accent: "secondary",
            testID: "report-planned",
          },
          {
            icon: "cart",
            title: text.actual,
            value: money.won(report.actualSpend),
            accent: "secondary",
            testID: "report-actual",
          },
        ]}
      />
    </>
  );
}

function ReportDetails({ ledger }: ReportCardsProps): ReactElement {
  const copy = useCopy();
  const text = copy.period;
  const { period } = ledger;
  const paidBack = totalPaidBack(ledger.receipts);
  return (
    <>
      <TitledCard icon="shape" title={text.byCategory}>
        <View>
          {reportOutcomes(ledger).map((outcome) => (
            <CategoryProgress
              key={outcome.category}
              standing={outcome}
              name="report"
            />
          ))}
        </View>
        <AmountRow
          isOptional
          isTotal
          label={copy.bills.title}
          amount={reportBills(ledger)}
          testID="report-bills"
        />
      </TitledCard>
      <TitledCard icon="calendar-check" title={text.inShort}>
        <DayCountRows counts={countClosedDays(ledger)} name="report" />
        <ExtrasRows extras={extrasOf(ledger.receipts)} name="report" />
        <AmountRow
          isOptional
          label={text.paidBack}
          isSigned
          amount={paidBack}
          testID="report-paid-back"
        />
        <AmountRow
          isOptional
          label={copy.savingsGoal}
          amount={savingsKept(ledger)}
          testID="report-kept"
        />
        <AmountRow
          label={text.incomeOn(copy.dates.short(period.arrivedOn))}
          amount={period.pay}
        />
      </TitledCard>
    </>
  );
}
