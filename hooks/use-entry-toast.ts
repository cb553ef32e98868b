import { navigationRef } from "@/app/navigation/navigation-ref";
import { newOverrun } from "@/lib/engine/categories/standings";
import type { EntryInput } from "@/lib/engine/entries/entries";
import { mayBeCovered } from "@/lib/engine/entries/matching";
import { entryEffect, isWarning } from "@/lib/engine/limits/entry-effect";
import { isIncomeDue } from "@/lib/engine/periods/period";
import { overdraft } from "@/lib/engine/periods/savings";
import { actions } from "@/lib/store";
import type { Toast } from "@/lib/store/overlay-slice";
import type { Budget, Day } from "@/types";

import { useCopy } from "./use-copy";
import { useEffectWords } from "./use-effect-words";
import { useMoney } from "./use-money";

/** Says what was saved, and offers the one next step that may be needed. */
export function useEntryToast(): (
  entry: EntryInput,
  before: Budget,
  after: Budget,
  today: Day
) => void {
  const copy = useCopy();
  const text = copy.expense;
  const money = useMoney();
  const describe = useEffectWords();

  function nextStep(
    entry: EntryInput,
    before: Budget,
    after: Budget,
    today: Day
  ): Toast | undefined {
    if (mayBeCovered(after.open, entry.date)) {
      const action = {
        label: copy.match.again,
        run: () => navigationRef.navigate("Match"),
      };
      return {
        message: copy.match.mayBeCovered,
        action: isIncomeDue(after.open.period, today) ? undefined : action,
      };
    }
    if (entry.type === "received" || overdraft(after.open)) return undefined;
    const { category } = entry;
    const overrun = newOverrun(before.open, after.open, category);
    const run = () => {
      navigationRef.navigate("Category", { category });
      actions.showSheet({ name: "move", category });
    };
    const message = text.categoryOver(
      copy.categories[category],
      money.won(overrun)
    );
    return overrun > 0
      ? { message, action: { label: copy.category.move, run } }
      : undefined;
  }

  return (entry, before, after, today) => {
    const effect =
      entry.type === "bill" && entryEffect(before, after, today, entry.id);
    const warning = effect && isWarning(effect) && describe(effect);
    const step = nextStep(entry, before, after, today);
    const sentences = [
      text.recorded[entry.type](money.won(entry.amount)),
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
