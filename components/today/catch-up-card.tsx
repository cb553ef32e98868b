import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { TitledCard } from "@/components/ui/card";
import { palette } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useFailureToast } from "@/hooks/use-explain";
import { nothingRecordedSince } from "@/lib/engine/entries/habits";
import { actions } from "@/lib/store";

export function CatchUpCard(): ReactElement | null {
  const copy = useCopy();
  const text = copy.match;
  const navigation = useNavigation();
  const toastFailure = useFailureToast();
  const { budget, today } = useBudget();
  const since = nothingRecordedSince(budget, today);
  if (!since) return null;
  return (
    <TitledCard
      icon="calendar-question"
      title={text.quietTitle}
      testID="catch-up"
    >
      <AppText color={palette.muted}>
        {text.quietSince(copy.dates.withWeekday(since))}
      </AppText>
      <ButtonRow>
        <Button
          look="outlined"
          grows
          title={text.catchUp}
          onPress={() => navigation.navigate("Match")}
          testID="catch-up-match"
        />
        <Button
          look="outlined"
          grows
          title={text.spentNothing}
          onPress={() =>
            void actions
              .setPreferences({ caughtUpOn: today })
              .catch(toastFailure)
          }
          testID="catch-up-nothing"
        />
      </ButtonRow>
    </TitledCard>
  );
}
