import { totalOf } from "@/lib/engine/basics/money";
import { costsOf } from "@/lib/engine/entries/costs";
import type { Day, Ledger, Method } from "@/types";

/** What each purchase put on the card, and, negative, what went back to it. */
export function cardCharges({
  expenses,
  receipts,
}: Ledger): { date: Day; amount: number }[] {
  const toCard = receipts.filter((each) => each.toCard);
  const purchases = expenses.filter(({ method }) => method === "credit");
  return [
    ...costsOf({ expenses: purchases, receipts: toCard }),
    ...toCard
      .filter(({ expenseId }) => !expenseId)
      .map(({ date, amount }) => ({ date, amount: -amount })),
  ];
}

/** What was paid by each method: money that came back to the user lowers none. */
export function totalsByMethod(ledger: Ledger): Record<Method, number> {
  const paidBy = (wanted: Method) =>
    totalOf(ledger.expenses.filter(({ method }) => method === wanted));
  return {
    check: paidBy("check"),
    credit: totalOf(cardCharges(ledger)),
    cash: paidBy("cash"),
  };
}
