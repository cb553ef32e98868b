import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AddExpenseButton } from "@/components/expenses/add-expense";
import { CategoriesCard } from "@/components/today/categories-card";
import { LimitCard } from "@/components/today/limit-card";
import { PeriodTiles } from "@/components/today/period-tiles";
import { TodaysExpensesCard } from "@/components/today/todays-expenses-card";
import { WeekCard } from "@/components/today/week-card";
import { Button } from "@/components/ui/button";
import { CardStack } from "@/components/ui/card-stack";
import { IconButton } from "@/components/ui/icon-button";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { todayFigures } from "@/lib/engine/limits/today";
import { actions } from "@/lib/store";

export function TodayScreen(): ReactElement {
  const copy = useCopy();
  const navigation = useNavigation();
  const { budget, today } = useBudget();
  const figures = todayFigures(budget, today);
  return (
    <ScreenFrame
      isTab
      title={copy.dates.withWeekday(today)}
      actions={
        <>
          <IconButton
            icon="history"
            label={copy.period.history}
            onPress={() => navigation.navigate("History")}
            testID="open-history"
          />
          <IconButton
            icon="cog"
            label={copy.settings.title}
            onPress={() => navigation.navigate("Settings")}
            testID="open-settings"
          />
        </>
      }
    >
      <CardStack hasAddButton>
        <LimitCard figures={figures} />
        <PeriodTiles period={budget.open.period} figures={figures} />
        <WeekCard figures={figures} today={today} />
        <CategoriesCard />
        <TodaysExpensesCard />
        <Button
          look="outlined"
          icon="cash-plus"
          title={copy.today.incomeArrived}
          onPress={() => actions.showSheet("income")}
          testID="income-arrived"
        />
      </CardStack>
      <AddExpenseButton testID="add-expense" />
    </ScreenFrame>
  );
}
