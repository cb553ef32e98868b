import type { ReactElement } from "react";

import { BalanceCard } from "@/components/flow/balance-card";
import { MethodsCard } from "@/components/flow/methods-card";
import { MonthlySummary } from "@/components/flow/monthly-summary";
import { BelowTheFold } from "@/components/ui/below-the-fold";
import { CardStack } from "@/components/ui/card-stack";
import { Screen } from "@/components/ui/screen";

export function FlowScreen(): ReactElement {
  return (
    <Screen>
      <CardStack>
        <BalanceCard />
        <MethodsCard />
        <BelowTheFold>
          <MonthlySummary />
        </BelowTheFold>
      </CardStack>
    </Screen>
  );
}
