import { useNavigation } from "@react-navigation/native";
import { selectionAsync } from "expo-haptics";
import { useState } from "react";

import { attempt } from "@/lib/engine/basics/refusal";
import { newOverrun } from "@/lib/engine/categories/standings";
import {
  addExpense,
  editExpense,
  expenseDateRange,
  type ExpenseInput,
} from "@/lib/engine/entries/expenses";
import { expenseEffect } from "@/lib/engine/limits/expense-effect";
import { mustBeBill } from "@/lib/engine/periods/period";
import { readAmount } from "@/lib/input/read-amount";
import { newId } from "@/lib/new-id";
import { actions } from "@/lib/store";
import type { Budget, Category, Expense } from "@/types";

import { previewMoment, useBudget } from "./use-budget";
import { useCopy } from "./use-copy";
import { useDraft } from "./use-draft";
import { useForm } from "./use-form";
import { useLeaveGuard } from "./use-leave-guard";
import { useMoney } from "./use-money";
import { useTask } from "./use-task";

export function useExpenseForm(existing?: Expense, startIn?: Category) {
  const copy = useCopy();
  const navigation = useNavigation();
  const money = useMoney();
  const { budget, today } = useBudget();
  const [id] = useState(() => existing?.id ?? newId());
  const { lastCategory, lastMethod } = budget.settings;
  const draft = useDraft({
    amount: existing ? String(existing.amount) : "",
    category: existing?.category ?? startIn ?? lastCategory ?? "food",
    method: existing?.method ?? lastMethod,
    date: existing?.date ?? today,
    memo: existing?.memo ?? "",
    fixed: existing?.fixed ?? false,
  });
  const { values } = draft;

  const readInput = (): ExpenseInput => ({
    ...values,
    id,
    amount: readAmount("amount", values.amount),
  });
  const preview = attempt(() => {
    const change = existing ? editExpense : addExpense;
    const after = change(budget, readInput(), previewMoment(today));
    return expenseEffect(budget, after, today);
  });
  const form = useForm(preview.refusal);
  const removal = useTask();
  const leave = useLeaveGuard(draft.isEdited);

  const announce = ({ category, amount }: ExpenseInput, saved: Budget) => {
    const overrun = newOverrun(budget.open, saved.open, category);
    if (overrun === 0) {
      return actions.showToast({
        message: copy.expense.saved(money.won(amount)),
      });
    }
    actions.showToast({
      message: copy.expense.savedAndOver(
        copy.categories[category],
        money.won(overrun)
      ),
      action: {
        label: copy.category.move,
        run() {
          navigation.navigate("Category", { category });
          actions.showSheet({ name: "move", category });
        },
      },
    });
  };

  const save = () =>
    form.submit(async () => {
      const input = readInput();
      const store = existing ? actions.editExpense : actions.addExpense;
      const saved = await store(input);
      leave();
      announce(input, saved);
      selectionAsync().catch(() => undefined);
    });

  const remove = async ({ amount, date }: Expense) => {
    const isSure = await actions.confirm({
      title: copy.expense.deleteTitle,
      body: copy.expense.deleteBody(
        money.won(amount),
        copy.dates.withWeekday(date)
      ),
      yes: copy.expense.deleteYes,
      isDestructive: true,
    });
    if (!isSure) return;
    removal.run(async () => {
      await actions.deleteExpense(id);
      leave();
      actions.showToast({ message: copy.expense.deleted });
    });
  };

  return {
    draft,
    form,
    error: removal.error ?? (removal.isBusy ? undefined : form.error),
    effect: preview.value,
    dateRange: expenseDateRange(budget.open.period, today),
    isForcedBill: mustBeBill(values.date, today),
    save,
    remove,
  };
}
