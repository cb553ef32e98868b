import { useState, type ReactElement } from "react";

import { returnToToday } from "@/app/navigation/navigation-ref";
import type { ScreenProps } from "@/app/navigation/routes";
import { ExportButton } from "@/components/data/export-buttons";
import { FormFooter } from "@/components/form/form-footer";
import {
  ReportDetails,
  ReportOutcome,
} from "@/components/periods/report-cards";
import { UndoCloseButton } from "@/components/periods/undo-close-button";
import { HistoryPending } from "@/components/recovery/history-pending";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { CardStack } from "@/components/ui/card-stack";
import { Screen } from "@/components/ui/screen";
import { palette } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useClosedLedgers } from "@/hooks/use-closed-ledgers";
import { useCopy } from "@/hooks/use-copy";
import { isExportDue } from "@/lib/engine/periods/history";
import { isIncomeDue } from "@/lib/engine/periods/period";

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
        {offersExport && (
          <TitledCard icon="content-save" title={copy.backup.title}>
            <AppText color={palette.muted}>{copy.backup.overdue}</AppText>
            <ExportButton />
          </TitledCard>
        )}
        {ledger && <ReportDetails ledger={ledger} />}
        <UndoCloseButton periodId={periodId} />
      </CardStack>
    </Screen>
  );
}
