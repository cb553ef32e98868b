import type { ReactElement } from "react";

import { Notice } from "@/components/ui/notice";
import { useCopy } from "@/hooks/use-copy";
import { useEffectWords } from "@/hooks/use-effect-words";
import { isWarning, type EntryEffect } from "@/lib/engine/limits/entry-effect";

interface EffectLineProps {
  effect: EntryEffect;
  isBill?: boolean;
}

export function EffectLine({ effect, isBill }: EffectLineProps): ReactElement {
  const text = useCopy().expense.effect;
  const words = useEffectWords()(effect);
  return (
    <Notice
      tone={isWarning(effect) ? "warning" : "info"}
      icon={isBill ? "pin" : undefined}
      text={isBill ? `${text.isBill} ${words}` : words}
      testID="expense-effect"
    />
  );
}
