import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { CategoriesCard } from "@/components/today/categories-card";
import { LimitCard } from "@/components/today/limit-card";
import { PeriodTiles } from "@/components/today/period-tiles";
import { TodaysExpensesCard } from "@/components/today/todays-expenses-card";
import { WeekCard } from "@/components/today/week-card";
import { Button } from "@/components/ui/button";
import { CardStack } from "@/components/ui/card-stack";
import { Screen } from "@/components/ui/screen";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { todayFigures } from "@/lib/engine/limits/today";
import { isIncomeDue } from "@/lib/engine/periods/period";

import { PaydayScreen } from "./payday-screen";

export function TodayScreen(): ReactElement {
  const copy = useCopy();
  const navigation = useNavigation();
  const { budget, today } = useBudget();
  const figures = todayFigures(budget, today);
  if (isIncomeDue(budget.open.period, today))
    return <PaydayScreen key={budget.open.period.id} />;
  return (
    <Screen>
      <CardStack>
        <LimitCard figures={figures} />
        <PeriodTiles period={budget.open.period} figures={figures} />
        <WeekCard figures={figures} today={today} />
        <CategoriesCard />
        <TodaysExpensesCard />
        <Button
          look="outlined"
          icon="cash-plus"
          title={copy.today.incomeArrived}
          onPress={() => navigation.navigate("Payday")}
          testID="income-arrived"
        />
      </CardStack>
    </Screen>
  );
}
