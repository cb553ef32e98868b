import { newId } from "@/lib/new-id";
import { actions } from "@/lib/store";
import type { BillSeries, Expense, Receipt } from "@/types";

import { useCopy } from "./use-copy";
import { useMoney } from "./use-money";

/** Each asks first, and resolves to whether anything was removed. */
export function useRemoval() {
  const copy = useCopy();
  const text = copy.bills;
  const money = useMoney();

  const done = (message: string) => {
    actions.showToast({ message });
    return true;
  };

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
    await ("kind" in record ? actions.deleteReceipt : actions.deleteExpense)(
      record.id
    );
    return done(copy.expense.deleted);
  }

  async function stop(series: BillSeries, from?: Expense): Promise<boolean> {
    const question = series.instalments
      ? {
          title: text.stopInstalments,
          body: text.stopInstalmentsBody,
          yes: text.paidOff,
          other: text.cancelled,
        }
      : {
          title: text.stopTitle,
          body: text.stopBody,
          yes: text.stop,
          isDestructive: true,
        };
    const answer =
      from && !series.instalments ? "yes" : await actions.ask(question);
    if (!answer) return false;
    const payOffId =
      series.instalments && answer === "yes" ? newId() : undefined;
    await actions.stopSeries({
      seriesId: series.id,
      fromId: from?.id,
      payOffId,
    });
    return done(text.stopped);
  }

  async function deleteOccurrence(
    bill: Expense,
    series: BillSeries
  ): Promise<boolean> {
    const answer = await actions.ask({
      title: text.deleteWhich,
      yes: text.onlyThis,
      other: text.thisAndLater,
      isDestructive: true,
    });
    if (!answer) return false;
    return answer === "yes" ? deleteOne(bill, true) : stop(series, bill);
  }

  return { deleteOne, deleteOccurrence, stop };
}
