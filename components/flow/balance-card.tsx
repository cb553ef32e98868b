import type { ReactElement } from "react";

import { BalanceLine } from "@/components/charts/balance-line";
import { ChartKey } from "@/components/charts/chart-key";
import { TitledCard } from "@/components/ui/card";
import { AppText } from "@/components/ui/app-text";
import { copy } from "@/constants/copy";
import { palette } from "@/constants/theme";
import { useDeferredBudget } from "@/hooks/use-budget";
import { useMoney } from "@/hooks/use-money";
import { balanceFlow } from "@/lib/engine/summaries/balance-flow";
import { shortDate } from "@/lib/format/dates";

const text = copy.flow;

export function BalanceCard(): ReactElement {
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
          shortDate(startDate),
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
      <AppText testID="balance-summary">
        {text.chartSummary(
          money.won(flow.thisMorning),
          money.won(flow.atEnd),
          shortDate(nextIncomeDate)
        )}
      </AppText>
    </TitledCard>
  );
}
