import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import { FormFooter } from "@/components/form/form-footer";
import { ReportCards } from "@/components/periods/report-cards";
import { HistoryPending } from "@/components/recovery/history-pending";
import { Button } from "@/components/ui/button";
import { CardStack } from "@/components/ui/card-stack";
import { Screen } from "@/components/ui/screen";
import { useBudget } from "@/hooks/use-budget";
import { useClosedLedgers } from "@/hooks/use-closed-ledgers";
import { useCopy } from "@/hooks/use-copy";

export function ReportScreen({
  route,
  navigation,
}: ScreenProps<"Report">): ReactElement {
  const copy = useCopy();
  const { periodId, isFresh } = route.params;
  const { history } = useBudget().budget;
  const { ledgers, failure } = useClosedLedgers(
    history.filter(({ period }) => period.id === periodId)
  );
  const ledger = ledgers?.[0];
  return (
    <Screen
      footer={
        isFresh && (
          <FormFooter>
            <Button
              grows
              title={copy.period.continue}
              onPress={() => navigation.popTo("Tabs", { screen: "Today" })}
              testID="report-continue"
            />
          </FormFooter>
        )
      }
    >
      <CardStack>
        {ledger ? (
          <ReportCards ledger={ledger} />
        ) : (
          <HistoryPending failure={failure} />
        )}
      </CardStack>
    </Screen>
  );
}
