import { stopSeries } from "@/lib/engine/bills/bills";
import { paymentsOf } from "@/lib/engine/bills/series";
import { deleteExpense } from "@/lib/engine/entries/expenses";
import { deleteReceipt } from "@/lib/engine/entries/receipts";
import { newId } from "@/lib/new-id";
import { actions, useAppStore } from "@/lib/store";
import type { Change, Expense, Receipt } from "@/types";

import { useCopy, useMoney } from "./use-copy";
import { useFailureToast } from "./use-task";

/** Each asks first, and resolves to whether anything was removed. */
export function useRemoval() {
  const copy = useCopy();
  const text = copy.bills;
  const money = useMoney();

  const toastFailure = useFailureToast();
  async function remove(change: Change, message: string): Promise<boolean> {
    const undo = await actions.commitUndoably(change);
    actions.showToast({
      message,
      action: {
        label: copy.category.undo,
        run: () => void undo().catch(toastFailure),
      },
    });
    return true;
  }

  async function deleteOne(
    record: Expense | Receipt,
    isSure = false
  ): Promise<boolean> {
    const question = {
      title: copy.expense.deleteTitle,
      body: copy.expense.deleteBody(
        money.won(record.amount),
        copy.dates.withWeekday(record.date)
      ),
      yes: copy.expense.delete,
      isDestructive: true,
    };
    if (!isSure && !(await actions.confirm(question))) return false;
    return remove(
      (budget) =>
        ("kind" in record ? deleteReceipt : deleteExpense)(budget, record.id),
      copy.expense.deleted
    );
  }

  /** "Stop repeating" spares a payment whose day has come; a deletion does not. */
  async function stop(bill: Expense, isDeletion = false): Promise<boolean> {
    const { budget } = useAppStore.getState();
    const { today } = actions.readClock();
    const from =
      (!isDeletion &&
        budget &&
        paymentsOf(budget, bill).find(
          ({ date }) => date > today && date >= bill.date
        )) ||
      bill;
    const question = bill.instalments
      ? {
          title: text.stopInstalments,
          body: text.stopInstalmentsBody,
          yes: text.paidOff,
          other: text.cancelled,
        }
      : {
          title: text.stopTitle,
          body: text.stopBody(copy.dates.full(from.date)),
          yes: text.stop,
          isDestructive: true,
        };
    const answer =
      isDeletion && !bill.instalments ? "yes" : await actions.ask(question);
    if (!answer) return false;
    const payOffId = bill.instalments && answer === "yes" ? newId() : undefined;
    return remove(
      (before, at) => stopSeries(before, { fromId: from.id, payOffId }, at),
      text.stopped
    );
  }

  async function deleteOccurrence(bill: Expense): Promise<boolean> {
    const answer = await actions.ask({
      title: text.deleteWhich,
      yes: text.onlyThis,
      other: text.thisAndLater,
      isDestructive: true,
    });
    if (!answer) return false;
    return answer === "yes" ? deleteOne(bill, true) : stop(bill, true);
  }

  return { deleteOne, deleteOccurrence, stop };
}
