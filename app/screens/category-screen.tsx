import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import { LimitOriginCard } from "@/components/categories/limit-origin-card";
import { MoveSheet } from "@/components/categories/move-sheet";
import { StandingCard } from "@/components/categories/standing-card";
import { TransfersCard } from "@/components/categories/transfers-card";
import {
  AddExpenseButton,
  NoExpensesYet,
} from "@/components/expenses/add-expense";
import { ExpenseList } from "@/components/expenses/expense-list";
import { Inert } from "@/components/ui/inert";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { pacedStandings } from "@/lib/engine/categories/standings";
import { findExpenses } from "@/lib/engine/entries/expense-groups";
import { daysUntilIncome } from "@/lib/engine/periods/period";

export function CategoryScreen({
  route,
  navigation,
}: ScreenProps<"Category">): ReactElement {
  const copy = useCopy();
  const { category, isMoving = false } = route.params;
  const { budget, today } = useBudget();
  const { open } = budget;
  const standing = pacedStandings(budget, today)[category];
  return (
    <>
      <Inert isInert={isMoving}>
        <ScreenFrame
          title={copy.categories[category]}
          onBack={navigation.goBack}
        >
          <ExpenseList
            expenses={findExpenses([open], { category })}
            empty={<NoExpensesYet category={category} />}
          >
            <StandingCard
              standing={standing}
              daysLeft={daysUntilIncome(open.period, today)}
              onMove={() => navigation.setParams({ isMoving: true })}
            />
            <LimitOriginCard standing={standing} period={open.period} />
            <TransfersCard ledger={open} category={category} />
          </ExpenseList>
          <AddExpenseButton category={category} testID="category-add" />
        </ScreenFrame>
      </Inert>
      {isMoving && (
        <MoveSheet
          category={category}
          onClose={() => navigation.setParams({ isMoving: false })}
        />
      )}
    </>
  );
}
