import { useState } from "react";

import { navigate, type Routes } from "@/app/navigation/routes";
import type { Copy } from "@/constants/copy";
import { isWithin } from "@/lib/engine/basics/dates";
import {
  arrivalRange,
  type CloseOutlook,
  closeOutlook,
  closePeriod,
  suggestArrival,
  suggestIncome,
  undoneForm,
} from "@/lib/engine/periods/closing";
import { payVaries, postponeIncome } from "@/lib/engine/periods/payday";
import { isIncomeDue } from "@/lib/engine/periods/period";
import { changePlan } from "@/lib/engine/periods/plan";
import { describeClose } from "@/lib/engine/periods/report";
import { makeLast, receivePayment } from "@/lib/engine/periods/varying-pay";
import { type GoalValues, goalValues, readGoal } from "@/lib/input/plan-values";
import { readAmount, readOptionalAmount } from "@/lib/input/read-amount";
import { newId } from "@/lib/new-id";
import { actions } from "@/lib/store";
import type { CloseChoices, Day, Revision } from "@/types";
import { isDay } from "@/types/fields";

import { useBudget } from "./use-budget";
import { useCopy } from "./use-copy";
import { type ScreenForm, useScreenForm } from "./use-form";

interface PaydayValues extends GoalValues {
  amount: string;
  date: Day;
  /** Missing while it follows the money, where pay varies. */
  nextIncomeDate?: Day;
  makesUsual: boolean;
  skippedPay?: string;
}

/** Only what differs from the suggestions is a choice of the user's. */
function readChoices(
  values: PaydayValues,
  { suggestedGoal, suggestedNextDate }: CloseOutlook
): CloseChoices {
  const goal = readGoal(values);
  const isOwnDate = values.nextIncomeDate !== suggestedNextDate;
  return {
    ...(goal.toSave !== suggestedGoal.toSave && { toSave: goal.toSave }),
    ...(goal.savedSoFar !== suggestedGoal.savedSoFar && {
      savedSoFar: goal.savedSoFar,
    }),
    ...(values.skippedPay && {
      skippedPay: readAmount("skippedPay", values.skippedPay),
    }),
    ...(isOwnDate && {
      nextIncomeDate: values.nextIncomeDate,
      makesUsual: values.makesUsual || undefined,
    }),
  };
}

/** Asks whether money is the pay, which would count twice. Yes leads to the pay's form, and saves nothing. */
export async function isOtherMoney(
  copy: Copy,
  form: Pick<ScreenForm<object>, "leave">,
  pay?: Routes["Payday"]
): Promise<boolean> {
  const answer = await actions.ask({
    ...copy.period.isPayQuestion,
    testIDs: ["is-pay-yes", "is-pay-no"],
  });
  if (answer !== "yes") return answer === "other";
  form.leave();
  navigate("Payday", pay);
  return false;
}

export function usePaydayForm(given: Routes["Payday"]) {
  const copy = useCopy();
  const { budget, today } = useBudget();
  const { period } = budget.open;
  const isDue = isIncomeDue(period, today);
  const varies = payVaries(period);
  const [newPeriodId] = useState(newId);
  const undone = undoneForm(period, today);
  const outlookOn = (date: Day) =>
    closeOutlook(
      budget,
      isDay(date) && isWithin(date, arrivalRange(period, today))
        ? date
        : suggestArrival(period, today),
      today
    );

  const form = useScreenForm({
    // The plan follows the arrival day until the user sets it.
    defaults({
      date = given?.date ?? undone?.arrivedOn ?? suggestArrival(period, today),
    }: Partial<PaydayValues>): PaydayValues {
      const { suggestedGoal, suggestedNextDate } = outlookOn(date);
      const plan = {
        ...suggestedGoal,
        nextIncomeDate: varies ? undefined : suggestedNextDate,
        makesUsual: false,
        ...undone?.choices,
      };
      return {
        ...plan,
        ...goalValues(plan),
        date,
        skippedPay: plan.skippedPay?.toString(),
        amount:
          given?.amount ?? String(undone?.pay ?? suggestIncome(budget) ?? ""),
      };
    },
    change(values, before, at): Revision {
      const { amount, date, nextIncomeDate } = values;
      if (!varies) {
        const choices = readChoices(values, outlookOn(date));
        return closePeriod(
          before,
          {
            periodId: period.id,
            newPeriodId,
            actualIncome: readAmount("amount", amount),
            arrivedOn: date,
            choices,
          },
          at
        );
      }
      // With no payment, the money is only made to last longer.
      const pay = readOptionalAmount("amount", amount);
      return makeLast(nextIncomeDate, period.nextIncomeDate, at, (until) =>
        pay === null
          ? changePlan(before, { nextIncomeDate: until }, at)
          : receivePayment(
              before,
              { id: newPeriodId, date, amount: pay, goal: readGoal(values) },
              until,
              at
            )
      );
    },
    guards: () => !isDue,
    onSaved: ({ open }) =>
      open.period.id !== period.id &&
      navigate("Report", { periodId: period.id, isFresh: true }),
  });

  const postpone = () =>
    form.run(async () => {
      await actions.commit(postponeIncome);

      actions.showToast({ message: copy.period.postponed });
    });
  const recordAsExtra = () => {
    form.leave();
    // The usual pay was only a suggestion, and this money is not it.
    navigate("Entry", {
      type: "received",
      isNotPay: true,
      amount: form.edits.amount,
    });
  };
  const justClosed = form.after?.justClosed;
  return {
    isDue,
    varies,
    form,
    outlook: outlookOn(form.values.date),
    opening:
      form.after &&
      justClosed &&
      describeClose({ ...form.after, justClosed }, today),
    postpone,
    recordAsExtra,
  };
}

export interface PaydayPartProps {
  payday: ReturnType<typeof usePaydayForm>;
}
