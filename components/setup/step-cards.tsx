import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CategoryIcon } from "@/components/categories/category-progress";
import { EntryLine } from "@/components/expenses/entry-row";
import { AmountField } from "@/components/form/amount-field";
import { ChoiceChips } from "@/components/form/choices";
import { PickerField } from "@/components/form/picker-field";
import {
  GoalFields,
  IncomeDateField,
  RhythmChips,
} from "@/components/form/plan-fields";
import { Stepper } from "@/components/form/stepper";
import { KeptLine, UnmetBillNotice } from "@/components/periods/kept-line";
import { AppText } from "@/components/ui/app-text";
import { Button, IconButton } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { Notice } from "@/components/ui/notice";
import { AmountRow, ButtonRow, Row, ValueRow } from "@/components/ui/row";
import { MAX_MEALS_OUT, MAX_MEETUPS } from "@/constants/bounds";
import {
  CATEGORIES,
  CULTURE_ANSWERS,
  SHOPPING_ANSWERS,
  TRANSPORT_ANSWERS,
} from "@/constants/categories";
import { useCopy, useMoney } from "@/hooks/use-copy";
import type { StepProps } from "@/hooks/use-setup-form";
import { perCategory, sumOfCategories } from "@/lib/engine/basics/money";
import { allot, type Answers } from "@/lib/engine/categories/shares";
import { standings } from "@/lib/engine/categories/standings";
import { liveExpenses } from "@/lib/engine/entries/expenses";
import { planToday } from "@/lib/engine/limits/daily-limits";
import { unmetBill } from "@/lib/engine/limits/kept";
import { incomeDateRange } from "@/lib/engine/periods/payday";
import { leftToSpend, remaining, spendable } from "@/lib/engine/periods/period";
import { nameOf } from "@/lib/format";
import type { EntryValues } from "@/lib/input/entry-values";
import { cardDateOf } from "@/lib/input/setup-values";

export function BalanceStep({ setup }: StepProps): ReactElement {
  const copy = useCopy();
  const text = copy.setup;
  const { form, startedOn } = setup;
  return (
    <TitledCard
      icon="wallet"
      title={startedOn ? text.replayBalanceTitle : text.balanceTitle}
    >
      <AmountField
        label={
          startedOn ? text.balanceOn(copy.dates.full(startedOn)) : text.balance
        }
        hint={startedOn ? text.replayBalanceHint : text.balanceHint}
        takes={startedOn ? "minus" : undefined}
        {...form.field("startBalance")}
        onSubmitEditing={setup.next}
        testID="setup-balance"
      />
    </TitledCard>
  );
}

export function DateStep({ setup }: StepProps): ReactElement {
  const text = useCopy().setup;
  const { form, today, startedOn } = setup;
  const { rhythm } = form.values;
  return (
    <TitledCard icon="calendar-clock" title={text.dateTitle}>
      {!startedOn && <RhythmChips {...form.field("rhythm")} />}
      <IncomeDateField
        form={form}
        rhythm={rhythm}
        range={incomeDateRange(today, today, startedOn ? rhythm : undefined)}
        testID="setup-income-date"
      />
    </TitledCard>
  );
}

export function IncomeStep({ setup }: StepProps): ReactElement {
  const text = useCopy().setup;
  const { form } = setup;
  return (
    <TitledCard icon="cash-plus" title={text.incomeTitle}>
      <AmountField
        autoFocus
        label={form.values.rhythm === "monthly" ? text.income : text.usualPay}
        hint={text.incomeHint}
        {...form.field("expectedIncome")}
        onSubmitEditing={setup.next}
        testID="setup-expected-income"
      />
    </TitledCard>
  );
}

export function GoalStep({ setup }: StepProps): ReactElement {
  const text = useCopy().setup;
  const { form, planned } = setup;
  return (
    <TitledCard icon="piggy-bank" title={text.goalTitle}>
      <AppText kind="caption">{text.goalHint}</AppText>
      <GoalFields form={form} name="setup" />
      {planned && (
        <AmountRow
          isTotal
          label={text.toSpend}
          amount={spendable(planned.open)}
        />
      )}
    </TitledCard>
  );
}

export function QuestionsStep({ setup: { form } }: StepProps): ReactElement {
  const text = useCopy().setup;
  const { answers } = form.values;
  const answer = (name: keyof Answers, value: string | number) =>
    form.set({ answers: { ...answers, [name]: value } });

  const count = (name: "mealsOut" | "meetups", max: number) => (
    <Stepper
      label={text[name]}
      value={answers[name]}
      max={max}
      onChange={(value) => answer(name, value)}
      error={form.errorFor(name)}
      testID={`coach-${name}`}
    />
  );
  const choice = <Name extends "transport" | "shopping" | "culture">(
    name: Name,
    options: readonly Answers[Name][]
  ) => (
    <ChoiceChips
      label={text[name]}
      columns={3}
      value={answers[name]}
      onChange={(value) => answer(name, value)}
      choices={options.map((value) => ({
        value,
        title: text.answers[value],
        testID: `coach-${name}-${value}`,
      }))}
    />
  );

  return (
    <TitledCard icon="chat-question" title={text.questionsTitle}>
      <AppText kind="caption">{text.questionsHint}</AppText>
      {count("mealsOut", MAX_MEALS_OUT)}
      {choice("transport", TRANSPORT_ANSWERS)}
      {count("meetups", MAX_MEETUPS)}
      {choice("shopping", SHOPPING_ANSWERS)}
      {choice("culture", CULTURE_ANSWERS)}
    </TitledCard>
  );
}

const USUAL_BILLS = [
  ["rent", "living"],
  ["utilities", "living"],
  ["phone", "living"],
  ["insurance", "other"],
  ["subscriptions", "culture"],
] as const;

interface BillsStepProps extends StepProps {
  onAddBill(start: Partial<EntryValues>): void;
}

export function BillsStep({
  setup: { form, planned, today },
  onAddBill,
}: BillsStepProps): ReactElement {
  const copy = useCopy();
  const { bills: text, setup } = copy;
  const { bills } = form.values;
  const made = planned ? liveExpenses(planned) : [];
  return (
    <>
      <TitledCard icon="pin" title={setup.billsTitle}>
        {bills.map((bill) => (
          <Row key={bill.id}>
            <View style={styles.bill}>
              <EntryLine
                record={made.find(({ id }) => id === bill.id) ?? bill}
              />
              <AppText kind="caption">
                {bill.repeat
                  ? bill.repeat.instalments
                    ? text.repeats.instalments
                    : text.every[bill.repeat.everyMonths]
                  : text.repeats.once}
              </AppText>
            </View>
            <IconButton
              icon="close"
              label={text.remove(nameOf(bill, copy))}
              onPress={() =>
                form.set({ bills: bills.filter((each) => each !== bill) })
              }
              testID="setup-remove-bill"
            />
          </Row>
        ))}
        <ButtonRow>
          {USUAL_BILLS.map(([name, category]) => (
            <Button
              key={name}
              look="outlined"
              grows
              title={setup.usualBills[name]}
              onPress={() =>
                onAddBill({ memo: setup.usualBills[name], category })
              }
              testID={`setup-bill-${name}`}
            />
          ))}
          <Button
            look="outlined"
            grows
            icon="plus"
            title={setup.otherBill}
            onPress={() => onAddBill({})}
            testID="setup-add-bill"
          />
        </ButtonRow>
      </TitledCard>
      <TitledCard icon="credit-card-clock-outline" title={setup.cardTitle}>
        <AmountField
          label={setup.cardAmount}
          {...form.field("cardAmount")}
          testID="setup-card-amount"
        />
        <PickerField
          mode="date"
          label={setup.cardDate}
          {...form.field("cardDate")}
          value={cardDateOf(form.values, today)}
          testID="setup-card-date"
        />
        <AmountField
          label={setup.cardSince}
          {...form.field("cardSince")}
          testID="setup-card-since"
        />
      </TitledCard>
    </>
  );
}

export function SharesStep({ setup }: StepProps): ReactElement {
  const copy = useCopy();
  const text = copy.setup;
  const money = useMoney();
  const { form, planned, today } = setup;
  const { shares, answers } = form.values;
  const day = planned && planToday(planned, today);
  const accent =
    planned && (leftToSpend(planned.open) <= 0 || unmetBill(planned, today))
      ? "error"
      : "primary";
  const readable = perCategory((name) => Math.min(100, shares[name] || 0));
  const amounts =
    planned && allot(standings(planned.open).food.shared, readable);
  return (
    <>
      {day && (
        <TitledCard icon="wallet" title={copy.today.limit} accent={accent}>
          <Figure size={36} color={accent} testID="setup-first-limit">
            {money.won(day.limit)}
          </Figure>
          {planned && remaining(planned.open) < 0 ? (
            <Notice
              tone="warning"
              text={text.billsExceed(money.won(-remaining(planned.open)))}
              testID="setup-short"
            />
          ) : (
            planned && <UnmetBillNotice budget={planned} />
          )}
          {planned && (
            <KeptLine period={planned.open.period} testID="setup-kept" />
          )}
        </TitledCard>
      )}
      <TitledCard icon="chart-donut" title={text.sharesTitle}>
        {CATEGORIES.map((name) => (
          <Stepper
            key={name}
            label={text.shareOf(copy.categories[name])}
            value={shares[name]}
            max={100}
            onChange={(share) =>
              form.set({
                shares: { ...shares, [name]: share },
                sharesEditedFor: answers,
              })
            }
            testID={`setup-share-${name}`}
          >
            <Row>
              <CategoryIcon category={name} />
              <View style={styles.name}>
                <AppText kind="strong">{copy.categories[name]}</AppText>
                {amounts && (
                  <Figure size={12} color="onSurfaceVariant">
                    {money.won(amounts[name])}
                  </Figure>
                )}
              </View>
            </Row>
          </Stepper>
        ))}
        <ValueRow
          isTotal
          label={text.sharesTotal}
          value={copy.percent(sumOfCategories(readable))}
          color={form.errorFor("shares") ? "error" : "primary"}
        />
      </TitledCard>
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  bill: { flex: 1 },
});
