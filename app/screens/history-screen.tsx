import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ScreenProps } from "@/app/navigation/routes";
import { ClosedPeriodRow } from "@/components/periods/period-rows";
import { UndoCloseButton } from "@/components/periods/undo-close-button";
import { Button } from "@/components/ui/button";
import { EmptyList, SafeList } from "@/components/ui/lists";
import { Screen } from "@/components/ui/screen";
import { space } from "@/constants/theme";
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
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <ClosedPeriodRow digest={item} />}
        ListHeaderComponent={
          <View style={styles.undo}>
            <UndoCloseButton />
          </View>
        }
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

const styles = StyleSheet.create({
  undo: { gap: space.sm, paddingBottom: space.md },
});
