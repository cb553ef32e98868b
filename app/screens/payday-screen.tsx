import type { ReactElement } from "react";

import { GoalFields } from "@/components/form/goal-fields";
import { ClosingPeriodCard } from "@/components/payday/closing-period-card";
import { IncomeCard } from "@/components/payday/income-card";
import { NewPeriodCard } from "@/components/payday/new-period-card";
import { NextPaydayCard } from "@/components/payday/next-payday-card";
import { PaydayFooter } from "@/components/payday/payday-footer";
import { TitledCard } from "@/components/ui/card";
import { CardStack } from "@/components/ui/card-stack";
import { Screen } from "@/components/ui/screen";
import { useCopy } from "@/hooks/use-copy";
import { usePaydayForm } from "@/hooks/use-payday-form";

/** Takes Today's place while the income is due, and opens over it for an early pay. */
export function PaydayScreen(): ReactElement {
  const copy = useCopy();
  const payday = usePaydayForm();
  const { plan, form, opening } = payday;
  return (
    <Screen footer={<PaydayFooter payday={payday} />}>
      <CardStack>
        <IncomeCard payday={payday} />
        <ClosingPeriodCard payday={payday} />
        <NextPaydayCard payday={payday} />
        <TitledCard icon="piggy-bank" title={copy.savingsGoal}>
          <GoalFields draft={plan} form={form} name="income" />
        </TitledCard>
        {opening && <NewPeriodCard opening={opening} />}
      </CardStack>
    </Screen>
  );
}
