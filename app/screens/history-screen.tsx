import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ScreenProps } from "@/app/navigation/routes";
import { ClosedPeriodRow } from "@/components/periods/closed-period-row";
import { Button } from "@/components/ui/button";
import { EmptyList } from "@/components/ui/empty-list";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { space } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";

export function HistoryScreen({
  navigation,
}: ScreenProps<"History">): ReactElement {
  const text = useCopy().period;
  const { history } = useBudget().budget;
  return (
    <ScreenFrame title={text.history} onBack={navigation.goBack}>
      <FlashList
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
        contentContainerStyle={styles.list}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
});
