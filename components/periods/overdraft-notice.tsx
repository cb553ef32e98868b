import type { ReactElement } from "react";

import { Notice } from "@/components/ui/notice";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { overdraft } from "@/lib/engine/periods/savings";

/** The same words on every screen, once the period has spent more than it had. */
export function OverdraftNotice(): ReactElement | null {
  const text = useCopy().today;
  const money = useMoney();
  const over = overdraft(useBudget().budget.open);
  if (!over) return null;
  const savings =
    over.goal > 0
      ? ` ${text.savingsLeft(money.won(over.savingsLeft), money.won(over.goal))}`
      : "";
  return (
    <Notice
      tone="warning"
      text={text.overdrawn(money.won(over.by)) + savings}
      testID="overdraft"
    />
  );
}
