import { useRoute } from "@react-navigation/native";
import type { ReactElement } from "react";

import { navigate, type ScreenProps } from "@/app/navigation/routes";
import { EntryLine } from "@/components/expenses/entry-row";
import { AmountField } from "@/components/form/amount-field";
import { FooterFigures, FormScreen } from "@/components/form/form-screen";
import { PickerField } from "@/components/form/picker-field";
import {
  GoalFields,
  IncomeDateField,
  MakeUsualSwitch,
} from "@/components/form/plan-fields";
import { KeptLine, UnmetBillNotice } from "@/components/periods/kept-line";
import { BillsRow } from "@/components/periods/period-rows";
import { RedateButton } from "@/components/periods/undo-close-button";
import { Button, EyeButton } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { FoldedList } from "@/components/ui/lists";
import { Notice } from "@/components/ui/notice";
import { AmountRow, ValueRow } from "@/components/ui/row";
import { useBudget, useToday } from "@/hooks/use-budget";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { type PaydayPartProps, usePaydayForm } from "@/hooks/use-payday-form";
import { daysBetween } from "@/lib/engine/basics/dates";
import { findEntries } from "@/lib/engine/entries/lists";
import { planToday } from "@/lib/engine/limits/daily-limits";
import { arrivalRange } from "@/lib/engine/periods/closing";
import { postponementsLeft } from "@/lib/engine/periods/payday";
import { dueDayOf, remaining } from "@/lib/engine/periods/period";
import type { ClosePreview } from "@/lib/engine/periods/report";
import { goalValues } from "@/lib/input/plan-values";
import type { Budget } from "@/types";

/** Takes Today's place while the income is due, and opens over it for an early pay. */
export function PaydayScreen(): ReactElement {
  const copy = useCopy();
  const payday = usePaydayForm(
    useRoute<ScreenProps<"Payday">["route"]>().params
  );
  const { form, opening, varies } = payday;
  const closes = !varies || opening !== undefined;
  const otherwise =
    form.values.amount === "" ? copy.period.lastLonger : copy.save;
  return (
    <FormScreen
      form={form}
      title={closes ? copy.period.confirm : otherwise}
      testID="income-confirm"
      note={
        form.after && <PaydayOutcome after={form.after} opening={opening} />
      }
      buttons={<PaydayButtons payday={payday} />}
    >
      <IncomeCard payday={payday} />
      {varies && <NextPaydayCard payday={payday} />}
      <ClosingPeriodCard payday={payday} />
      {!varies && <NextPaydayCard payday={payday} />}
      {closes && (
        <TitledCard icon="piggy-bank" title={copy.savingsGoal}>
          <GoalFields form={form} name="income" />
        </TitledCard>
      )}
      {opening && <NewPeriodCard opening={opening} />}
    </FormScreen>
  );
}

function PaydayButtons({ payday }: PaydayPartProps): ReactElement {
  const text = useCopy().period;
  const { period } = useBudget().budget.open;
  const { isDue, varies, form, opening } = payday;
  const notYets = postponementsLeft(period);
  const lowerGoal = opening?.lowerGoal;

  return (
    <>
      {lowerGoal && (
        <Button
          look="outlined"
          grows
          title={text.lowerGoal}
          onPress={() => form.set(goalValues(lowerGoal))}
          testID="income-lower-goal"
        />
      )}
      {isDue && varies && form.values.amount === "" && (
        <Button
          look="outlined"
          grows
          title={text.noPay}
          onPress={() => form.set({ amount: "0" })}
          testID="income-no-pay"
        />
      )}
      {isDue && !varies && notYets > 0 && (
        <Button
          look="outlined"
          grows
          title={text.notYet}
          onPress={payday.postpone}
          testID="income-not-yet"
        />
      )}
    </>
  );
}

function PaydayOutcome({
  after,
  opening,
}: {
  after: Budget;
  opening?: ClosePreview;
}): ReactElement {
  const copy = useCopy();
  const text = copy.period;
  const money = useMoney();
  const limit = planToday(after, useToday())?.limit;
  const { isEmpty = false, skippedPaydays = [] } = opening ?? {};
  return (
    <>
      <FooterFigures
        figures={[
          ...(opening
            ? [
                {
                  label: text.newBalance,
                  value: money.won(opening.startBalance),
                  testID: "income-new-balance",
                },
              ]
            : []),
          {
            label: copy.today.limit,
            value: limit === undefined ? copy.noAmount : money.won(limit),
            color: isEmpty ? "error" : "primary",
            testID: "income-first-limit",
          },
        ]}
      />
      <KeptLine period={after.open.period} testID="income-kept" />
      <UnmetBillNotice budget={after} />
      {limit === undefined && <Notice text={text.nextIsDue} />}
      {isEmpty && <Notice tone="warning" text={text.nothingToSpend} />}
      {skippedPaydays.length > 0 &&
        !opening?.closed.period.choices.skippedPay && (
          <Notice
            tone="warning"
            text={text.skipsCount(skippedPaydays.length)}
          />
        )}
    </>
  );
}

/** Past this, the year is shown too, since it may be the clock that is wrong. */
const LONG_OVERDUE_DAYS = 45;
const WRONG_YEAR_DAYS = 300;

function IncomeCard({ payday }: PaydayPartProps): ReactElement {
  const copy = useCopy();
  const { dates, period: text } = copy;
  const { budget, today } = useBudget();
  const { period } = budget.open;
  const { isDue, varies, form } = payday;
  const due = dueDayOf(period);
  const overdue = varies ? 0 : daysBetween(due, today);
  return (
    <TitledCard
      icon="cash-plus"
      title={
        isDue
          ? text.dueTitle
          : varies
            ? copy.today.incomeArrived
            : text.regularPay
      }
      accent="primary"
      action={isDue && <EyeButton color="primary" />}
    >
      {overdue > LONG_OVERDUE_DAYS ? (
        <Notice
          tone="warning"
          text={text.longOverdue(dates.full(due), dates.full(today))}
          testID="income-due"
        />
      ) : (
        overdue > 0 && (
          <Notice
            text={text.wasDue(dates.withWeekday(due))}
            testID="income-due"
          />
        )
      )}
      {daysBetween(due, today) > WRONG_YEAR_DAYS && <RedateButton />}
      {isDue && postponementsLeft(period) === 0 && (
        <Notice text={text.noNotYets} />
      )}
      <AmountField
        label={text.amount}
        {...form.field("amount")}
        testID="income-amount"
      />
      <PickerField
        mode="date"
        label={text.arrivedOn}
        {...form.field("date")}
        range={arrivalRange(period, today)}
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

/** What is left of the period, the way to complete it, and what a close moves out of it. */
function ClosingPeriodCard({ payday }: PaydayPartProps): ReactElement {
  const copy = useCopy();
  const text = copy.period;
  const money = useMoney();
  const { budget, today } = useBudget();
  const { open } = budget;
  const {
    form,
    outlook: { closing },
  } = payday;
  const moving = findEntries(
    [{ ...open, ...payday.outlook.moving }],
    {}
  ).reverse();
  return (
    <TitledCard icon="receipt-text" title={text.beforeClosing}>
      {payday.isDue && (
        <ValueRow
          label={copy.today.periodLeft}
          value={money.leftOrOver(remaining(closing))}
          testID="period-left"
        />
      )}
      {payday.isDue &&
        today > dueDayOf(open.period) &&
        form.values.date >= today && <UnmetBillNotice budget={budget} />}
      <Button
        look="outlined"
        icon="plus"
        title={text.addMissing}
        onPress={() => navigate("Expenses")}
        testID="income-add-missing"
      />
      {payday.isDue && <BillsRow isBare />}
      {moving.length > 0 && (!payday.varies || payday.opening) && (
        <>
          <Notice text={text.moving(moving.length)} testID="income-moving" />
          <FoldedList
            items={moving}
            renderItem={(entry) => (
              <EntryLine key={entry.record.id} record={entry.record} />
            )}
          />
        </>
      )}
    </TitledCard>
  );
}

const MOST_NAMED = 4;

function NextPaydayCard({ payday }: PaydayPartProps): ReactElement {
  const copy = useCopy();
  const text = copy.period;
  const { budget } = useBudget();
  const { rhythm } = budget.open.period.schedule;
  const { form, outlook, opening } = payday;
  const isOwnDate = form.values.nextIncomeDate !== outlook.suggestedNextDate;
  const skipped = (!form.values.skippedPay && opening?.skippedPaydays) || [];
  const named = skipped.slice(0, MOST_NAMED).map(copy.dates.full);
  // Pay that the arrival has passed is entered here; a later one is asked for on its own day.
  const passedPay = opening?.passedPay;
  const offersSkipped =
    passedPay === undefined
      ? skipped.length > 0
      : form.values.skippedPay === undefined;
  const enterSkipped = () =>
    form.set(
      passedPay === undefined
        ? { nextIncomeDate: outlook.suggestedNextDate }
        : { skippedPay: String(passedPay || "") }
    );
  return (
    <TitledCard icon="calendar-clock" title={copy.schedule.next}>
      <IncomeDateField
        form={form}
        rhythm={rhythm}
        range={outlook.nextDateRange}
        testID="income-next-date"
      />
      {skipped.length > 0 && (
        <Notice
          tone="warning"
          text={text.skips(named.join(", "), skipped.length - named.length)}
          testID="income-skipped"
        />
      )}
      {offersSkipped && (
        <Button
          look="outlined"
          title={text.enterSkipped}
          onPress={enterSkipped}
          testID="income-enter-skipped"
        />
      )}
      {form.values.skippedPay !== undefined && (
        <AmountField
          label={text.skippedPay}
          {...form.field("skippedPay")}
          value={form.values.skippedPay}
          testID="income-skipped-pay"
        />
      )}
      {isOwnDate && rhythm !== "varies" && (
        <MakeUsualSwitch
          {...form.field("makesUsual")}
          testID="income-make-usual"
        />
      )}
    </TitledCard>
  );
}

interface NewPeriodCardProps {
  opening: ClosePreview;
}

function NewPeriodCard({ opening }: NewPeriodCardProps): ReactElement {
  const text = useCopy().period;
  const { closed, bills } = opening;
  const leftOver = closed.report.savedVsPlan;
  return (
    <TitledCard icon="calendar-start" title={text.newPeriod}>
      <AmountRow
        label={leftOver < 0 ? text.overspent : text.leftOver}
        amount={leftOver}
      />
      <AmountRow
        label={text.oldGoal}
        isSigned
        amount={closed.period.savingsGoal}
      />
      <AmountRow label={text.income} isSigned amount={closed.period.pay} />
      <AmountRow
        isTotal
        label={text.newBalance}
        amount={opening.startBalance}
      />
      {bills.length > 0 && (
        <>
          <AmountRow
            isTotal
            label={text.newBills}
            amount={opening.billTotal}
            testID="income-bills"
          />
          <FoldedList
            items={bills}
            renderItem={(bill) => <EntryLine key={bill.id} record={bill} />}
          />
        </>
      )}
    </TitledCard>
  );
}
