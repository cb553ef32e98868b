import { useState } from "react";

import { attempt } from "@/lib/engine/basics/refusal";
import {
  correctionFor,
  matchBank,
  type MatchInput,
} from "@/lib/engine/entries/matching";
import { entryEffect } from "@/lib/engine/limits/entry-effect";
import {
  readAmount,
  readAmountOrZero,
  readSignedAmount,
} from "@/lib/input/read-amount";
import { newId } from "@/lib/new-id";
import { actions } from "@/lib/store";

import { preview, useBudget } from "./use-budget";
import { useCopy } from "./use-copy";
import { useDraft } from "./use-draft";
import { useForm } from "./use-form";
import { useLeaveGuard } from "./use-leave-guard";

export function useMatchForm() {
  const text = useCopy().match;
  const { budget, today } = useBudget();
  const [id] = useState(newId);
  const [isQuick, setQuick] = useState(false);
  const draft = useDraft({
    have: "",
    elsewhere: String(budget.settings.savedElsewhere || ""),
    unpaid: "",
    unrecorded: "",
  });
  const { values } = draft;

  const readInput = (): MatchInput =>
    isQuick
      ? { id, unrecorded: readAmount("amount", values.unrecorded) }
      : {
          id,
          have: readSignedAmount("have", values.have),
          elsewhere: readAmountOrZero("elsewhere", values.elsewhere),
          unpaid: readAmountOrZero("unpaid", values.unpaid),
        };
  const previewed = attempt(() => {
    const input = readInput();
    const after = preview(budget, (b, at) => matchBank(b, input, at), today);
    return {
      difference: correctionFor(budget, input, today),
      effect: entryEffect(budget, after, today, id),
    };
  });
  const form = useForm(previewed.refusal);
  const leave = useLeaveGuard(draft.isEdited);

  const save = () =>
    form.submit(async () => {
      await actions.matchBank(readInput());
      leave();
      actions.showToast({
        message: previewed.value?.difference ? text.corrected : text.agrees,
      });
    });

  return { isQuick, setQuick, draft, form, outcome: previewed.value, save };
}
