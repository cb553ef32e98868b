import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FormFooter } from "@/components/form/form-footer";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { CardStack } from "@/components/ui/card-stack";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { palette, space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useStepBack } from "@/hooks/use-step-back";
import type { BillInput } from "@/lib/engine/bills/bills";
import { STEP_COUNT } from "@/lib/input/setup-values";

import {
  BalanceStep,
  DateStep,
  GoalStep,
  IncomeStep,
  type StepProps,
} from "./amount-steps";
import { QuestionsStep } from "./questions-step";
import { SetupBillForm } from "./setup-bill-form";
import { SharesStep } from "./shares-step";

const STEP_CARDS = {
  balance: BalanceStep,
  date: DateStep,
  income: IncomeStep,
  goal: GoalStep,
  questions: QuestionsStep,
  shares: SharesStep,
};

interface SetupStepsProps extends StepProps {
  /** Shown above and below the first step. */
  introduction?: ReactNode;
  children?: ReactNode;
}

export function SetupSteps(props: SetupStepsProps): ReactElement {
  const [isAddingBill, setAddingBill] = useState(false);
  const { draft, planned } = props.setup;
  if (!isAddingBill || !planned)
    return <Step {...props} onAddBill={() => setAddingBill(true)} />;
  const finish = (bill?: BillInput) => {
    if (bill) draft.set({ bills: [...draft.values.bills, bill] });
    setAddingBill(false);
  };
  return (
    <SetupBillForm planned={planned} today={props.today} onDone={finish} />
  );
}

function Step({
  introduction,
  children,
  ...stepProps
}: SetupStepsProps & { onAddBill(): void }): ReactElement {
  const copy = useCopy();
  const text = copy.setup;
  const { step, index, form, next, skip, back } = stepProps.setup;
  const isReplay = stepProps.startedOn !== undefined;
  const isLast = step === "shares";
  const finish = isReplay ? copy.save : text.start;
  const StepCard = STEP_CARDS[step];
  useStepBack(back);

  return (
    <Screen
      footer={
        <FormFooter error={form.errorFor("shares") ?? form.error}>
          {step === "questions" && (
            <Button
              look="outlined"
              grows
              title={isReplay ? text.keepShares : text.skip}
              onPress={skip}
              testID="setup-skip"
            />
          )}
          <Button
            grows
            title={isLast ? finish : text.next}
            isBusy={isLast && form.isBusy}
            onPress={next}
            testID={isLast ? "setup-start" : "setup-next"}
          />
        </FormFooter>
      }
    >
      <CardStack key={step}>
        {index === 0 && introduction}
        {!isLast && (
          <Row style={styles.progress}>
            <AppText kind="caption">{text.step(index + 1, STEP_COUNT)}</AppText>
            {Array.from({ length: STEP_COUNT }, (_, each) => (
              <View
                key={each}
                style={[styles.segment, each <= index && styles.done]}
              />
            ))}
          </Row>
        )}
        <StepCard {...stepProps} />
        {index === 0 && children}
      </CardStack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { columnGap: space.sm },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.raised,
  },
  done: { backgroundColor: palette.green },
});
