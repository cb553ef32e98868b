import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ExpenseRow } from "@/components/expenses/expense-row";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { palette } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { expensesOn } from "@/lib/engine/entries/expense-groups";

const MOST_ROWS = 10;

export function TodaysExpensesCard(): ReactElement {
  const text = useCopy().today;
  const navigation = useNavigation();
  const { budget, today } = useBudget();
  const expenses = expensesOn([budget.open], today);
  const unlisted = expenses.length - MOST_ROWS;
  return (
    <TitledCard icon="receipt-text" title={text.expenses}>
      {expenses.length === 0 && (
        <AppText color={palette.muted}>{text.noExpenses}</AppText>
      )}
      {expenses.slice(0, MOST_ROWS).map((expense) => (
        <ExpenseRow key={expense.id} expense={expense} isBare />
      ))}
      {unlisted > 0 && (
        <AppText kind="caption">{text.moreExpenses(unlisted)}</AppText>
      )}
      <Button
        look="outlined"
        icon="format-list-bulleted"
        title={text.allExpenses}
        onPress={() => navigation.navigate("Expenses")}
        testID="open-expenses"
      />
    </TitledCard>
  );
}
