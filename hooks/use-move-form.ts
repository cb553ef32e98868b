import { useState } from "react";

import { attempt } from "@/lib/engine/basics/refusal";
import { pacedStandings } from "@/lib/engine/categories/standings";
import {
  moveBudget,
  moveShortcuts,
  suggestRoute,
  type TransferInput,
} from "@/lib/engine/categories/transfers";
import { readAmount } from "@/lib/input/read-amount";
import { newId } from "@/lib/new-id";
import { actions } from "@/lib/store";
import type { Category } from "@/types";

import { previewMoment, useBudget } from "./use-budget";
import { useCopy } from "./use-copy";
import { useDraft } from "./use-draft";
import { useForm } from "./use-form";
import { useMoney } from "./use-money";

export function useMoveForm(category: Category) {
  const copy = useCopy();
  const money = useMoney();
  const { budget, today } = useBudget();
  const [id] = useState(newId);
  const [opening] = useState(() => {
    const route = suggestRoute(budget.open, category);
    const { cover } = moveShortcuts(budget.open, route);
    return { ...route, amount: cover > 0 ? String(cover) : "" };
  });
  const draft = useDraft(opening);
  const { values } = draft;

  const readInput = (): TransferInput => ({
    ...values,
    id,
    amount: readAmount("amount", values.amount),
  });
  const preview = attempt(() =>
    moveBudget(budget, readInput(), previewMoment(today))
  );
  const form = useForm(preview.refusal);

  const save = () =>
    form.submit(async () => {
      const input = readInput();
      await actions.moveBudget(input);
      actions.showSheet(undefined);
      const target = copy.categories[input.toCategory];
      actions.showToast({
        message: copy.category.moved(money.won(input.amount), target),
      });
    });

  return {
    draft,
    form,
    now: pacedStandings(budget, today),
    afterMove: pacedStandings(preview.value ?? budget, today),
    shortcuts: moveShortcuts(budget.open, values),
    save,
  };
}
