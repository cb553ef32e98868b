import type { EntryEffect } from "@/lib/engine/limits/entry-effect";

import { useCopy } from "./use-copy";
import { useMoney } from "./use-money";

/** Puts what a change would do into sentences. */
export function useEffectWords(): (effect: EntryEffect) => string {
  const copy = useCopy();
  const text = copy.expense.effect;
  const { won } = useMoney();

  const sentences = (effect: EntryEffect): (string | false)[] => {
    switch (effect.kind) {
      case "waits":
        return [text.waits(copy.dates.short(effect.date))];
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
          text.overToday(won(effect.by)),
          effect.weekDrop > 0 && text.weekDrop(won(effect.weekDrop)),
          effect.laterDrop > 0 && text.laterDrop(won(effect.laterDrop)),
        ];
    }
  };
  return (effect) => sentences(effect).filter(Boolean).join(" ");
}
