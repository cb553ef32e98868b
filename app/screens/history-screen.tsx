import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import { ClosedPeriodRow } from "@/components/periods/closed-period-row";
import { Button } from "@/components/ui/button";
import { EmptyList } from "@/components/ui/empty-list";
import { SafeList } from "@/components/ui/safe-list";
import { Screen } from "@/components/ui/screen";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";

export function HistoryScreen({
  navigation,
}: ScreenProps<"History">): ReactElement {
  const text = useCopy().period;
  const { history } = useBudget().budget;
  return (
    <Screen>
      <SafeList
        data={[...history].reverse()}
        keyExtractor={({ period }) => period.id}
        renderItem={({ item }) => <ClosedPeriodRow digest={item} />}
        ListEmptyComponent={
          <EmptyList
            icon="history"
            title={text.noHistory}
            body={text.noHistoryBody}
          >
            <Button
              look="outlined"
              title={text.backToToday}
              onPress={navigation.goBack}
            />
          </EmptyList>
        }
      />
    </Screen>
  );
}
