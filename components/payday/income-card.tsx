import type { ReactElement } from "react";

import { AmountField } from "@/components/form/amount-field";
import { PickerField } from "@/components/form/picker-field";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { EyeButton } from "@/components/ui/eye-button";
import { Notice } from "@/components/ui/notice";
import { palette } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import type { PaydayForm } from "@/hooks/use-payday-form";
import { daysBetween } from "@/lib/engine/basics/days";
import { arrivalRange } from "@/lib/engine/periods/closing";
import { postponementsLeft } from "@/lib/engine/periods/payday";

/** Past this, the year is shown too, since it may be the clock that is wrong. */
const LONG_OVERDUE_DAYS = 45;

export interface PaydayPartProps {
  payday: PaydayForm;
}

export function IncomeCard({ payday }: PaydayPartProps): ReactElement {
  const copy = useCopy();
  const { dates, period: text } = copy;
  const { budget, today } = useBudget();
  const { period } = budget.open;
  const { isDue, income, form } = payday;
  const overdue = daysBetween(period.nextIncomeDate, today);
  return (
    <TitledCard
      icon="cash-plus"
      title={isDue ? text.dueTitle : text.regularPay}
      accent={palette.green}
      action={isDue && <EyeButton color={palette.green} />}
    >
      {overdue > LONG_OVERDUE_DAYS ? (
        <Notice
          tone="warning"
          text={text.longOverdue(
            dates.full(period.nextIncomeDate),
            dates.full(today)
          )}
          testID="income-due"
        />
      ) : (
        overdue > 0 && (
          <Notice
            text={text.wasDue(dates.withWeekday(period.nextIncomeDate))}
            testID="income-due"
          />
        )
      )}
      {isDue && postponementsLeft(period) === 0 && (
        <Notice text={text.noNotYets} />
      )}
      <AmountField
        label={text.amount}
        value={income.values.amount}
        onChangeText={(amount) => income.set({ amount })}
        error={form.errorFor("amount")}
        testID="income-amount"
      />
      <PickerField
        mode="date"
        label={text.arrivedOn}
        value={income.values.arrivedOn}
        range={arrivalRange(period, today)}
        onChange={(arrivedOn) => income.set({ arrivedOn })}
        error={form.errorFor("date")}
        testID="income-arrived-on"
      />
      <Button
        look="plain"
        title={text.notRegularPay}
        onPress={payday.recordAsExtra}
        testID="income-extra"
      />
    </TitledCard>
  );
}
