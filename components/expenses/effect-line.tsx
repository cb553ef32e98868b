import type { ReactElement } from "react";

import { Notice } from "@/components/ui/notice";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { ExpenseEffect } from "@/lib/engine/limits/expense-effect";

function useDescription(effect: ExpenseEffect): string {
  const text = useCopy().expense.effect;
  const money = useMoney();
  switch (effect.kind) {
    case "leftToday":
      return text.leftToday(money.won(effect.left));
    case "periodLeft":
      return text.periodLeft(money.won(effect.left));
    case "newLimit":
      return text.newLimit(money.won(effect.from), money.won(effect.to));
    case "overdrawn":
      return text.overdrawn(money.won(effect.by));
    case "overToday":
      return [
        text.overToday(money.won(effect.by)),
        effect.weekDrop > 0 && text.weekDrop(money.won(effect.weekDrop)),
        effect.laterDrop > 0 && text.laterDrop(money.won(effect.laterDrop)),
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
      text={useDescription(effect)}
      testID="expense-effect"
    />
  );
}
