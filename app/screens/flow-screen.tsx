import type { ReactElement } from "react";

import { BalanceCard } from "@/components/flow/balance-card";
import { MethodsCard } from "@/components/flow/methods-card";
import { MonthlySummary } from "@/components/flow/monthly-summary";
import { CardStack } from "@/components/ui/card-stack";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { useCopy } from "@/hooks/use-copy";

export function FlowScreen(): ReactElement {
  const copy = useCopy();
  return (
    <ScreenFrame isTab title={copy.tabs.Flow}>
      <CardStack>
        <BalanceCard />
        <MethodsCard />
        <MonthlySummary />
      </CardStack>
    </ScreenFrame>
  );
}
