import type { ReactElement } from "react";

import { FoldedList } from "@/components/ui/folded-list";
import { Notice } from "@/components/ui/notice";
import { ValueRow } from "@/components/ui/value-row";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { Expense } from "@/types";

interface MovingExpensesProps {
  expenses: Expense[];
}

/** The expenses that a close would hand to the new period. */
export function MovingExpenses({
  expenses,
}: MovingExpensesProps): ReactElement | null {
  const copy = useCopy();
  const money = useMoney();
  if (expenses.length === 0) return null;
  return (
    <>
      <Notice
        text={copy.period.moving(expenses.length)}
        testID="income-moving"
      />
      <FoldedList
        items={expenses}
        renderItem={({ id, date, memo, category, amount }) => (
          <ValueRow
            key={id}
            label={copy.period.movingExpense(
              copy.dates.short(date),
              memo || copy.categories[category]
            )}
            value={money.won(amount)}
          />
        )}
      />
    </>
  );
}
