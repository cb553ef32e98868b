import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { ExpenseFields } from "@/components/entry/entry-fields";
import { EffectLine } from "@/components/expenses/effect-line";
import { FormScreen } from "@/components/form/form-screen";
import { ImportButton } from "@/components/settings/data-buttons";
import {
  BalanceStep,
  BillsStep,
  DateStep,
  GoalStep,
  IncomeStep,
  QuestionsStep,
  SharesStep,
} from "@/components/setup/step-cards";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { space } from "@/constants/theme";
import { useStepBack } from "@/hooks/use-back";
import { useBudget } from "@/hooks/use-budget";
import { themedStyles } from "@/hooks/use-colors";
import { useCopy } from "@/hooks/use-copy";
import { useForm } from "@/hooks/use-form";
import { type StepProps, useSetupForm } from "@/hooks/use-setup-form";
import { addBill, type BillInput } from "@/lib/engine/bills/bills";
import { expenseDateRange } from "@/lib/engine/entries/expenses";
import {
  BILL_START,
  type EntryValues,
  openingEntry,
  readBill,
} from "@/lib/input/entry-values";
import { useInstall } from "@/lib/install";
import { newId } from "@/lib/new-id";
import { actions } from "@/lib/store";
import type { Budget, Day } from "@/types";

export function OnboardingScreen(): ReactElement {
  const text = useCopy().setup;
  const setup = useSetupForm();
  const { canOffer, prompt } = useInstall();
  return (
    <SetupSteps
      setup={setup}
      introduction={
        <TitledCard icon="shield-check" title={text.welcome} accent="primary">
          <AppText color="onSurfaceVariant">{text.welcomeBody}</AppText>
          {canOffer && (
            <Notice
              icon="cellphone-arrow-down"
              text={
                prompt
                  ? text.install.first
                  : `${text.install.first} ${text.install.how}`
              }
              testID="install-offer"
            />
          )}
          {canOffer && prompt && (
            <Button
              title={text.install.now}
              onPress={prompt}
              testID="install"
            />
          )}
        </TitledCard>
      }
    >
      <ImportButton />
    </SetupSteps>
  );
}

/** The same steps, filled in from the open period. */
export function CoachScreen(): ReactElement {
  return <SetupSteps setup={useSetupForm(useBudget().budget)} />;
}

const STEP_CARDS = {
  balance: BalanceStep,
  date: DateStep,
  income: IncomeStep,
  goal: GoalStep,
  bills: BillsStep,
  questions: QuestionsStep,
  shares: SharesStep,
};

interface SetupStepsProps extends StepProps {
  /** Shown above and below the first step. */
  introduction?: ReactNode;
  children?: ReactNode;
}

function SetupSteps(props: SetupStepsProps): ReactElement {
  const [adding, setAdding] = useState<Partial<EntryValues>>();
  const { form, planned, today } = props.setup;
  if (!adding || !planned) return <Step {...props} onAddBill={setAdding} />;
  const finish = (bill?: BillInput) => {
    if (bill) form.set({ bills: [...form.values.bills, bill] });
    setAdding(undefined);
  };
  return (
    <SetupBillForm
      start={adding}
      planned={planned}
      today={today}
      onDone={finish}
    />
  );
}

function Step({
  introduction,
  children,
  ...stepProps
}: SetupStepsProps & {
  onAddBill(start: Partial<EntryValues>): void;
}): ReactElement {
  const styles = useStyles();
  const copy = useCopy();
  const text = copy.setup;
  const { step, index, stepCount, form, next, skip, back } = stepProps.setup;
  const isReplay = stepProps.setup.startedOn !== undefined;
  const isLast = step === "shares";
  const finish = isReplay ? copy.save : text.start;
  const StepCard = STEP_CARDS[step];
  useStepBack(back);

  return (
    <FormScreen
      key={step}
      form={{ ...form, error: form.errorFor("shares") ?? form.error }}
      title={isLast ? finish : text.next}
      onSave={next}
      testID={isLast ? "setup-start" : "setup-next"}
      buttons={
        step === "questions" && (
          <Button
            look="outlined"
            grows
            title={isReplay ? text.keepShares : text.skip}
            onPress={skip}
            testID="setup-skip"
          />
        )
      }
    >
      {index === 0 && introduction}
      <Row style={styles.progress}>
        <AppText kind="caption">{text.step(index + 1, stepCount)}</AppText>
        {Array.from({ length: stepCount }, (_, each) => (
          <View
            key={each}
            style={[styles.segment, each <= index && styles.done]}
          />
        ))}
      </Row>
      <StepCard {...stepProps} />
      {index === 0 && children}
    </FormScreen>
  );
}

interface SetupBillFormProps {
  start: Partial<EntryValues>;
  /** The budget that setup would start, with the bills added so far. */
  planned: Budget;
  today: Day;
  /** Without a bill if the user goes back. */
  onDone(bill?: BillInput): void;
}

/** The bill form, before there is a budget to save it to. */
function SetupBillForm({
  start,
  planned,
  today,
  onDone,
}: SetupBillFormProps): ReactElement {
  const copy = useCopy();
  const [id] = useState(newId);
  const base = { ...planned, history: [] };
  const form = useForm({
    base,
    defaults: openingEntry(
      { type: "bill", repeat: "monthly", ...start },
      today,
      BILL_START
    ),
    change: (values, before, at) => addBill(before, readBill(id, values), at),
    commit: async () => planned,
    onSaved: (_after, values) => onDone(readBill(id, values)),
  });
  useStepBack(async () => {
    if (!form.isEdited || (await actions.confirm(copy.discard))) onDone();
  });

  return (
    <FormScreen
      form={form}
      title={copy.bills.add}
      testID="expense-save"
      note={
        form.after && <EffectLine before={planned} after={form.after} id={id} />
      }
    >
      <ExpenseFields
        form={form}
        onSubmit={() => form.save()}
        isBill
        canRepeat
        range={expenseDateRange(planned.open.period, today)}
      />
    </FormScreen>
  );
}

const useStyles = themedStyles((colors) => ({
  progress: { columnGap: space.sm },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.surfaceVariant,
  },
  done: { backgroundColor: colors.primary },
}));
