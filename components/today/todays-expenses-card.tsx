import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { EntryRow } from "@/components/expenses/entry-row";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { palette } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { entriesOn } from "@/lib/engine/entries/lists";

const MOST_ROWS = 5;

export function TodaysExpensesCard(): ReactElement {
  const text = useCopy().today;
  const navigation = useNavigation();
  const { budget, today } = useBudget();
  const entries = entriesOn([budget.open], today);
  const unlisted = entries.length - MOST_ROWS;
  return (
    <TitledCard
      icon="receipt-text"
      title={text.expenses}
      action={
        <Button
          look="plain"
          title={text.all}
          label={text.allExpenses}
          onPress={() => navigation.navigate("Expenses")}
          testID="open-expenses"
        />
      }
    >
      {entries.length === 0 && (
        <AppText color={palette.muted}>{text.noExpenses}</AppText>
      )}
      {entries.slice(0, MOST_ROWS).map((entry) => (
        <EntryRow
          key={entry.record.id}
          entry={entry}
          isBare
          testID="today-expense"
        />
      ))}
      {unlisted > 0 && (
        <AppText kind="caption">{text.moreExpenses(unlisted)}</AppText>
      )}
    </TitledCard>
  );
}
