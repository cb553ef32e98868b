import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import { LimitOriginCard } from "@/components/categories/limit-origin-card";
import { StandingCard } from "@/components/categories/standing-card";
import { TransfersCard } from "@/components/categories/transfers-card";
import {
  AddEntryButton,
  NoExpensesYet,
} from "@/components/expenses/add-expense";
import { ExpenseList } from "@/components/expenses/expense-list";
import { FormFooter } from "@/components/form/form-footer";
import { Screen } from "@/components/ui/screen";
import { useBudget } from "@/hooks/use-budget";
import { pacedStandings } from "@/lib/engine/categories/standings";
import { findEntries } from "@/lib/engine/entries/lists";
import { daysUntilIncome } from "@/lib/engine/periods/period";
import { actions } from "@/lib/store";

export function CategoryScreen({
  route,
}: ScreenProps<"Category">): ReactElement {
  const { category } = route.params;
  const { budget, today } = useBudget();
  const { open } = budget;
  const standing = pacedStandings(budget, today)[category];
  return (
    <Screen
      footer={
        <FormFooter>
          <AddEntryButton
            look="outlined"
            start={{ category }}
            testID="category-add"
          />
        </FormFooter>
      }
    >
      <ExpenseList
        entries={findEntries([open], { category })}
        empty={<NoExpensesYet category={category} />}
      >
        <StandingCard
          standing={standing}
          daysLeft={daysUntilIncome(open.period, today)}
          onMove={() => actions.showSheet({ name: "move", category })}
        />
        <LimitOriginCard standing={standing} />
        <TransfersCard ledger={open} category={category} />
      </ExpenseList>
    </Screen>
  );
}
