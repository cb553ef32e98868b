import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { categoryLook } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { useAppStore } from "@/lib/store";
import type { Expense } from "@/types";

interface ExpenseRowProps {
  expense: Expense;
  isBare?: boolean;
}

/** Opens Edit, unless its period is closed. */
export function ExpenseRow({ expense, isBare }: ExpenseRowProps): ReactElement {
  const copy = useCopy();
  const navigation = useNavigation();
  const money = useMoney();
  const isOpen = useAppStore(
    (state) => state.budget?.open.period.id === expense.periodId
  );
  const category = copy.categories[expense.category];
  const detail = [
    expense.memo && category,
    copy.methods[expense.method],
    expense.fixed && copy.expense.fixed,
    !isOpen && copy.expense.closed,
  ];
  return (
    <ListRow
      {...categoryLook[expense.category]}
      title={expense.memo || category}
      detail={detail.filter(Boolean).join(" · ")}
      amount={money.won(expense.amount)}
      isBare={isBare}
      onPress={
        isOpen ? () => navigation.navigate("Entry", { expense }) : undefined
      }
      testID={isBare ? "today-expense" : "expense-row"}
    />
  );
}
