import { TabActions, useNavigation } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";

import { Later } from "@/app/later";
import { BillsQuestionCard } from "@/components/today/bills-question-card";
import { BillsRow } from "@/components/today/bills-row";
import { CatchUpCard } from "@/components/today/catch-up-card";
import { CategoriesCard } from "@/components/today/categories-card";
import { ClockCard } from "@/components/today/clock-card";
import { IncomeArrivedButton } from "@/components/today/income-arrived-button";
import { LimitCard } from "@/components/today/limit-card";
import { PeriodTiles } from "@/components/today/period-tiles";
import { TodaysExpensesCard } from "@/components/today/todays-expenses-card";
import { WeekCard } from "@/components/today/week-card";
import { BelowTheFold } from "@/components/ui/below-the-fold";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { CardStack } from "@/components/ui/card-stack";
import { Screen } from "@/components/ui/screen";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { todayFigures } from "@/lib/engine/limits/today";
import { isIncomeDue } from "@/lib/engine/periods/period";
import { actions } from "@/lib/store";

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const { budget, today } = useBudget();
  const { period } = budget.open;
  const isDue = isIncomeDue(period, today);

  useEffect(() => {
    if (!isDue) return;
    actions.showSheet(undefined);
    navigation.dispatch(TabActions.jumpTo("Today"));
  }, [isDue, navigation]);

  return isDue ? <Later.Payday key={period.id} /> : <TodayCards />;
}

function TodayCards(): ReactElement {
  const text = useCopy().match;
  const navigation = useNavigation();
  const { budget, today } = useBudget();
  const figures = todayFigures(budget, today);
  return (
    <Screen>
      <CardStack>
        <ClockCard />
        <LimitCard figures={figures} />
        <TodaysExpensesCard />
        <CatchUpCard />
        <BillsQuestionCard />
        <PeriodTiles figures={figures} />
        <BillsRow />
        <BelowTheFold>
          <WeekCard figures={figures} today={today} />
          <CategoriesCard />
          <ButtonRow>
            <Button
              look="outlined"
              grows
              icon="bank"
              title={text.title}
              onPress={() => navigation.navigate("Match")}
              testID="open-match"
            />
            <IncomeArrivedButton />
          </ButtonRow>
        </BelowTheFold>
      </CardStack>
    </Screen>
  );
}
