import { selectionAsync } from "expo-haptics";
import { useState } from "react";

import { attempt } from "@/lib/engine/basics/refusal";
import { seriesOf } from "@/lib/engine/bills/series";
import {
  addEntry,
  editEntry,
  type EntryInput,
} from "@/lib/engine/entries/entries";
import { usualCategory } from "@/lib/engine/entries/habits";
import { entryEffect, gutsTheWeek } from "@/lib/engine/limits/entry-effect";
import {
  openingEntry,
  readEntry,
  typeOf,
  type EntryStart,
} from "@/lib/input/entry-values";
import { newId } from "@/lib/new-id";
import { actions } from "@/lib/store";

import { preview, useDeferredBudget } from "./use-budget";
import { useCopy } from "./use-copy";
import { useDraft } from "./use-draft";
import { useEntryToast } from "./use-entry-toast";
import { useForm } from "./use-form";
import { useLeaveGuard } from "./use-leave-guard";

export function useEntryForm(start: EntryStart) {
  const text = useCopy().bills;
  const announce = useEntryToast();
  const { budget, today } = useDeferredBudget();
  const existing = start.expense ?? start.receipt;
  const series = start.expense && seriesOf(budget, start.expense);
  const [id] = useState(() => existing?.id ?? newId());
  // Fixed as the form opens, so that midnight changes nothing unseen.
  const [opening] = useState(() =>
    openingEntry(start, today, {
      category: usualCategory(budget),
      method: budget.settings.lastMethod,
    })
  );
  const draft = useDraft(opening);
  const { values } = draft;
  const type = typeOf(values, today);

  const previewed = attempt(() => {
    const entry = readEntry(id, values, today);
    const after = preview(
      budget,
      (b, at) => (existing ? editEntry : addEntry)(b, entry, at),
      today
    );
    return {
      effect: entryEffect(budget, after, today, id),
      offersSpread: type === "spent" && gutsTheWeek(budget, after, today),
    };
  });
  const form = useForm(previewed.refusal);
  const hasInput =
    existing !== undefined || values.amount !== "" || values.memo !== "";
  const leave = useLeaveGuard(draft.isEdited && hasInput);

  /** Undefined if the user cancels. An instalment's amount is never changed as a series. */
  const withReach = async (
    entry: EntryInput
  ): Promise<EntryInput | undefined> => {
    if (!series || entry.type !== "bill" || !draft.isEdited) return entry;
    if (series.instalments && entry.amount !== existing?.amount) return entry;
    const answer = await actions.ask({
      title: text.editWhich,
      yes: text.onlyThis,
      other: text.thisAndLater,
    });
    return answer && { ...entry, andLater: answer === "other" };
  };

  const save = () =>
    form.submit(async () => {
      const entry = await withReach(readEntry(id, values, today));
      if (!entry) return;
      const saved = await (existing ? actions.editEntry : actions.addEntry)(
        entry
      );
      leave();
      announce(entry, budget, saved, today);
      selectionAsync().catch(() => undefined);
    });

  return { id, type, series, draft, form, ...previewed.value, save, leave };
}

export type EntryForm = ReturnType<typeof useEntryForm>;
