import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { FooterFigures } from "@/components/form/footer-figures";
import { FormFooter } from "@/components/form/form-footer";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { palette } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { ClosePreview } from "@/lib/engine/periods/close-preview";
import { postponementsLeft, scheduleOf } from "@/lib/engine/periods/payday";
import { goalValues } from "@/lib/input/goal-values";

import type { PaydayPartProps } from "./income-card";

export function PaydayFooter({ payday }: PaydayPartProps): ReactElement {
  const text = useCopy().period;
  const navigation = useNavigation();
  const { period } = useBudget().budget.open;
  const { isDue, form, opening } = payday;
  const notYets = postponementsLeft(period);
  const varies = scheduleOf(period).rhythm === "varies";
  const lowerGoal = opening?.lowerGoal;

  return (
    <FormFooter
      error={form.error}
      note={opening && <Outcome opening={opening} />}
    >
      {lowerGoal && (
        <Button
          look="outlined"
          grows
          title={text.lowerGoal}
          onPress={() => payday.plan.set(goalValues(lowerGoal))}
          testID="income-lower-goal"
        />
      )}
      {isDue && varies && (
        <Button
          look="outlined"
          grows
          title={text.lastLonger}
          onPress={() => navigation.navigate("Plan")}
          testID="income-last-longer"
        />
      )}
      {isDue && !varies && notYets > 0 && (
        <Button
          look="outlined"
          grows
          title={text.notYet(notYets)}
          onPress={payday.postpone}
          testID="income-not-yet"
        />
      )}
      <Button
        grows
        title={text.confirm}
        isBusy={form.isBusy}
        onPress={payday.close}
        testID="income-confirm"
      />
    </FormFooter>
  );
}

function Outcome({ opening }: { opening: ClosePreview }): ReactElement {
  const copy = useCopy();
  const text = copy.period;
  const money = useMoney();
  const { limit, isEmpty, skippedPaydays } = opening;
  return (
    <>
      <FooterFigures
        figures={[
          {
            label: text.newBalance,
            value: money.won(opening.startBalance),
            testID: "income-new-balance",
          },
          {
            label: copy.today.limit,
            value: limit === undefined ? copy.noAmount : money.won(limit),
            color: isEmpty ? palette.red : palette.green,
            testID: "income-first-limit",
          },
        ]}
      />
      {limit === undefined && <Notice text={text.nextIsDue} />}
      {isEmpty && <Notice tone="warning" text={text.nothingToSpend} />}
      {skippedPaydays.length > 0 && (
        <Notice tone="warning" text={text.skipsCount(skippedPaydays.length)} />
      )}
    </>
  );
}
