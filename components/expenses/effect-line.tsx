import type { ReactElement } from "react";

import { KeptLine, UnmetBillNotice } from "@/components/periods/kept-line";
import { Notice } from "@/components/ui/notice";
import { useToday } from "@/hooks/use-budget";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { newlyOver } from "@/lib/engine/categories/standings";
import type { EntryInput } from "@/lib/engine/entries/entries";
import { liveExpenses } from "@/lib/engine/entries/expenses";
import {
  entryEffect,
  type EntryEffect,
  isWarning,
} from "@/lib/engine/limits/entry-effect";
import { keptBy } from "@/lib/engine/periods/period";
import { overdraft } from "@/lib/engine/periods/savings";
import { actions } from "@/lib/store";
import type { Toast } from "@/lib/store/overlay-slice";
import type { Budget } from "@/types";

interface EffectLineProps {
  before: Budget;
  after: Budget;
  /** The record that is being saved. */
  id: string;
}

/** What saving would do. */
export function EffectLine({
  before,
  after,
  id,
}: EffectLineProps): ReactElement {
  const today = useToday();
  const effect = entryEffect(before, after, today, id);
  const words = useEffectWords()(effect);
  const isBillAdded = liveExpenses(after).some(
    (each) => each.id === id && each.fixed
  );
  return (
    <>
      {keptBy(after.open) !== keptBy(before.open) && (
        <KeptLine period={after.open.period} testID="expense-kept" />
      )}
      <Notice
        tone={isWarning(effect) ? "warning" : "info"}
        icon={isBillAdded ? "pin" : undefined}
        text={words}
        testID="expense-effect"
      />
      {isBillAdded && <UnmetBillNotice budget={after} />}
    </>
  );
}

/** Puts what a change would do into sentences. */
function useEffectWords(): (effect: EntryEffect) => string {
  const copy = useCopy();
  const text = copy.expense.effect;
  const { won } = useMoney();

  const sentences = (effect: EntryEffect): (string | false)[] => {
    switch (effect.kind) {
      case "waits":
        return [text.waits(copy.dates.short(effect.date))];
      case "matched":
        return [text.matched(copy.dates.short(effect.date))];
      case "leftToday":
        return [text.leftToday(won(effect.left))];
      case "periodLeft":
        return [text.periodLeft(won(effect.left))];
      case "overdrawn":
        return [text.overdrawn(won(effect.by))];
      case "newLimit":
        return [
          text.newLimit(won(effect.from), won(effect.to)),
          effect.overBy > 0 && text.overToday(won(effect.overBy)),
        ];
      case "overToday":
        return [
          (effect.wasOver ? text.furtherOver : text.overToday)(won(effect.by)),
          effect.weekDrop > 0 && text.weekDrop(won(effect.weekDrop)),
          effect.laterDrop > 0 && text.laterDrop(won(effect.laterDrop)),
        ];
    }
  };
  return (effect) => sentences(effect).filter(Boolean).join(" ");
}

/** Says what was saved, and offers the one next step that may be needed. */
export function useEntryToast(): (
  entry: EntryInput,
  before: Budget,
  after: Budget,
  isEdit: boolean
) => void {
  const today = useToday();
  const copy = useCopy();
  const text = copy.expense;
  const money = useMoney();
  const describe = useEffectWords();

  function nextStep(before: Budget, after: Budget): Toast | undefined {
    const over = !overdraft(after.open) && newlyOver(before.open, after.open);
    if (!over) return undefined;
    const { category, left } = over;
    const run = () => actions.showSheet({ name: "move", category });
    return {
      message: text.categoryOver(copy.categories[category], money.won(-left)),
      action: { label: copy.category.move, run },
    };
  }

  return (entry, before, after, isEdit) => {
    const effect =
      entry.type === "bill" && entryEffect(before, after, today, entry.id);
    const warning = effect && isWarning(effect) && describe(effect);
    const step = nextStep(before, after);
    const sentences = [
      (isEdit ? text.changed : text.recorded[entry.type])(
        money.won(
          liveExpenses(after).find(({ id }) => id === entry.id)?.amount ??
            entry.amount
        ),
        entry.date === today ? undefined : copy.dates.short(entry.date)
      ),
      warning,
      step?.message,
    ];
    actions.showToast({
      ...step,
      message: sentences.filter(Boolean).join(" "),
      isWarning: Boolean(warning),
    });
  };
}
