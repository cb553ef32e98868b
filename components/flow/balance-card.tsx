import type { ReactElement } from "react";

import { BalanceLine } from "@/components/charts/balance-line";
import { ChartKey } from "@/components/charts/chart-key";
import { OverdraftNotice } from "@/components/periods/overdraft-notice";
import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { palette } from "@/constants/theme";
import { useDeferredBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { remaining } from "@/lib/engine/periods/period";
import { balanceFlow } from "@/lib/engine/summaries/balance-flow";

export function BalanceCard(): ReactElement {
  const copy = useCopy();
  const text = copy.flow;
  const money = useMoney();
  const { budget, today } = useDeferredBudget();
  const { startBalance, startDate, nextIncomeDate } = budget.open.period;
  const flow = balanceFlow(budget, today);
  return (
    <TitledCard icon="chart-line" title={text.balance} accent={palette.blue}>
      <BalanceLine
        flow={flow}
        label={text.chartLabel(
          money.won(startBalance),
          copy.dates.short(startDate),
          money.won(flow.goal)
        )}
      />
      <ChartKey
        items={[
          { icon: "minus", color: palette.blue, text: text.actual },
          {
            icon: "dots-horizontal",
            color: palette.blue,
            text: text.projected,
          },
          { icon: "circle-medium", color: palette.text, text: copy.tabs.Today },
          { icon: "minus", color: palette.green, text: copy.savingsGoal },
        ]}
      />
      {remaining(budget.open) < 0 ? (
        <OverdraftNotice />
      ) : (
        <AppText testID="balance-summary">
          {text.chartSummary(
            money.won(flow.now),
            money.won(flow.atEnd),
            copy.dates.short(nextIncomeDate)
          )}
        </AppText>
      )}
    </TitledCard>
  );
}
