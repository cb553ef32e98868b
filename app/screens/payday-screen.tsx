import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AmountField } from "@/components/form/amount-field";
import { FormFooter } from "@/components/form/form-footer";
import { IncomeDateField } from "@/components/form/income-date-field";
import { PickerField } from "@/components/form/picker-field";
import { MovingExpenses } from "@/components/periods/moving-expenses";
import { NewPeriodCard } from "@/components/periods/new-period-card";
import { Button } from "@/components/ui/button";
import { CardStack } from "@/components/ui/card-stack";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ValueRow } from "@/components/ui/value-row";
import { palette } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useIncomeForm } from "@/hooks/use-income-form";
import { useMoney } from "@/hooks/use-money";
import { postponementsLeft } from "@/lib/engine/periods/payday";
import { isIncomeDue } from "@/lib/engine/periods/period";

export function PaydayScreen(): ReactElement {
  const copy = useCopy();
  const text = copy.period;
  const money = useMoney();
  const navigation = useNavigation();
  const { budget, today } = useBudget();
  const sheet = useIncomeForm();
  const { income, plan, form, outlook, goalParts, opening } = sheet;
  const isDue = isIncomeDue(budget.open.period, today);
  const notYets = postponementsLeft(budget.open.period);

  return (
    <Screen
      footer={
        <FormFooter
          error={sheet.error}
          note={
            opening && (
              <ValueRow
                label={opening.startsToday ? text.firstLimit : copy.today.limit}
                value={money.won(opening.limit)}
                color={opening.isEmpty ? palette.red : palette.green}
                testID="income-first-limit"
              />
            )
          }
        >
          {isDue && notYets > 0 && (
            <Button
              look="outlined"
              grows
              title={text.notYet(notYets)}
              onPress={sheet.postpone}
              testID="income-not-yet"
            />
          )}
          <Button
            grows
            title={text.confirm}
            isBusy={form.isBusy}
            onPress={sheet.close}
            testID="income-confirm"
          />
        </FormFooter>
      }
    >
      <CardStack>
        <Button
          look="outlined"
          icon="plus"
          title={text.addMissing}
          onPress={() => navigation.navigate("Expenses")}
          testID="income-add-missing"
        />
        {isDue && notYets === 0 && <Notice text={text.noNotYets} />}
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
          range={sheet.arrivalRange}
          onChange={(arrivedOn) => income.set({ arrivedOn })}
          error={form.errorFor("date")}
          testID="income-arrived-on"
        />
        <MovingExpenses expenses={outlook.moving} />
        <IncomeDateField
          today={today}
          value={plan.values.nextIncomeDate}
          range={outlook.nextDateRange}
          onChange={(nextIncomeDate) => plan.set({ nextIncomeDate })}
          error={form.errorFor("nextIncomeDate")}
          testID="income-next-date"
        />
        <AmountField
          label={text.newGoal}
          hint={
            goalParts &&
            text.goalParts(
              money.won(goalParts.soFar),
              money.won(goalParts.thisPeriod)
            )
          }
          value={plan.values.savingsGoal}
          onChangeText={(savingsGoal) => plan.set({ savingsGoal })}
          error={form.errorFor("savingsGoal")}
          testID="income-goal"
        />
        {opening && (
          <NewPeriodCard
            opening={opening}
            onLowerGoal={(goal) => plan.set({ savingsGoal: String(goal) })}
          />
        )}
      </CardStack>
    </Screen>
  );
}
