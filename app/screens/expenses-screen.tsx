import { useState, type ReactElement } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import {
  AddEntryButton,
  NoExpensesYet,
} from "@/components/expenses/add-expense";
import { ExpenseFilters } from "@/components/expenses/expense-filters";
import { ExpenseList } from "@/components/expenses/expense-list";
import { FormFooter } from "@/components/form/form-footer";
import { HistoryPending } from "@/components/recovery/history-pending";
import { Button } from "@/components/ui/button";
import { EmptyList } from "@/components/ui/empty-list";
import { Screen } from "@/components/ui/screen";
import { ValueRow } from "@/components/ui/value-row";
import { useBudget } from "@/hooks/use-budget";
import { useClosedLedgers } from "@/hooks/use-closed-ledgers";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { totalOf } from "@/lib/engine/basics/money";
import { monthRange } from "@/lib/engine/basics/months";
import {
  findExpenses,
  type ExpenseFilter,
} from "@/lib/engine/entries/expense-groups";
import { closedWithin } from "@/lib/engine/periods/history";

export function ExpensesScreen({
  route: { params },
}: ScreenProps<"Expenses">): ReactElement {
  const copy = useCopy();
  const text = copy.expense;
  const money = useMoney();
  const { open, history } = useBudget().budget;
  const range = params && monthRange(params.month);
  const { ledgers, failure } = useClosedLedgers(
    range ? closedWithin(history, range) : []
  );
  const [filter, setFilter] = useState<ExpenseFilter>({
    category: params?.category,
  });
  const sources = ledgers ? [...ledgers, open] : [];
  const expenses = findExpenses(sources, { ...filter, range });

  let empty = <NoExpensesYet />;
  if (!ledgers) empty = <HistoryPending failure={failure} />;
  else if (findExpenses(sources, { range }).length > 0) {
    empty = (
      <EmptyList icon="filter-off-outline" title={text.noMatch}>
        <Button
          look="outlined"
          title={text.clearFilters}
          onPress={() => setFilter({})}
        />
      </EmptyList>
    );
  }

  return (
    <Screen
      footer={
        !params && (
          <FormFooter>
            <AddEntryButton
              start={{ category: filter.category }}
              testID="list-add"
            />
          </FormFooter>
        )
      }
    >
      <ExpenseList expenses={expenses} empty={empty}>
        <ExpenseFilters filter={filter} onChange={setFilter} />
        {expenses.length > 0 && (
          <ValueRow
            isTotal
            label={text.total(
              filter.category && copy.categories[filter.category]
            )}
            value={money.won(totalOf(expenses))}
            testID="list-total"
          />
        )}
      </ExpenseList>
    </Screen>
  );
}
