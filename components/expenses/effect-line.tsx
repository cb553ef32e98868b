import type { ReactElement } from "react";

import { Notice } from "@/components/ui/notice";
import { copy } from "@/constants/copy";
import type { ExpenseEffect } from "@/lib/engine/limits/expense-effect";
import { won } from "@/lib/format/won";

const text = copy.expense.effect;

function describe(effect: ExpenseEffect): string {
  switch (effect.kind) {
    case "leftToday":
      return text.leftToday(won(effect.left));
    case "periodLeft":
      return text.periodLeft(won(effect.left));
    case "newLimit":
      return text.newLimit(won(effect.from), won(effect.to));
    case "overdrawn":
      return text.overdrawn(won(effect.by));
    case "overToday":
      return [
        text.overToday(won(effect.by)),
        effect.weekDrop > 0 && text.weekDrop(won(effect.weekDrop)),
        effect.laterDrop > 0 && text.laterDrop(won(effect.laterDrop)),
      ]
        .filter(Boolean)
        .join(" ");
  }
}

interface EffectLineProps {
  effect: ExpenseEffect;
}

export function EffectLine({ effect }: EffectLineProps): ReactElement {
  const isOver = effect.kind === "overToday" || effect.kind === "overdrawn";
  return (
    <Notice
      tone={isOver ? "warning" : "info"}
      text={describe(effect)}
      testID="expense-effect"
    />
  );
}
