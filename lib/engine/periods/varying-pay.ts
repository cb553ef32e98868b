import { addDays, daysBetween, later } from "@/lib/engine/basics/dates";
import { billsBefore } from "@/lib/engine/bills/series";
import { addReceipt, type ReceiptInput } from "@/lib/engine/entries/receipts";
import { planToday } from "@/lib/engine/limits/daily-limits";
import type {
  Budget,
  BudgetWithHistory,
  Day,
  Expense,
  Moment,
  Period,
  Revision,
} from "@/types";

import { closePeriod } from "./closing";
import { lastingUntil, payVaries } from "./payday";
import { daysUntilIncome } from "./period";
import { changePlan } from "./plan";
import type { GoalParts } from "./savings";
import { settle } from "./settle";

/** A payment closes a period this old, so that savings are put by about once a month. */
const DAYS_TO_CLOSE = 28;
const DAYS_OF_WARNING = 14;
const DAYS_LOOKED_AHEAD = 31;

export interface Payment extends Pick<
  ReceiptInput,
  "id" | "date" | "amount" | "memo"
> {
  goal?: Partial<GoalParts>;
}

const paymentCloses = (period: Period, today: Day): boolean =>
  daysBetween(period.startDate, today) >= DAYS_TO_CLOSE;

export function receivePayment(
  budget: BudgetWithHistory,
  { goal, ...payment }: Payment,
  nextIncomeDate: Day,
  moment: Moment
): Revision {
  const { period } = budget.open;
  const { id, date, amount } = payment;
  if (amount > 0 && !paymentCloses(period, moment.today))
    return changePlan(
      addReceipt(budget, { ...payment, kind: "income" }, moment),
      { nextIncomeDate },
      moment
    );
  return closePeriod(
    budget,
    {
      periodId: period.id,
      newPeriodId: id,
      actualIncome: amount,
      arrivedOn: date,
      choices: { ...goal, nextIncomeDate },
    },
    moment
  );
}

/**
 * Makes a change that needs a day for the money to last until. Unless the user
 * has picked one, that is two months off, or one where two would give a limit of 0.
 */
export function makeLast<Result extends Budget>(
  picked: Day | undefined,
  atLeast: Day,
  moment: Moment,
  change: (until: Day) => Result
): Result {
  if (picked !== undefined) return change(picked);
  const lasting = (months: number) =>
    change(later(atLeast, lastingUntil(moment.today, months)));
  const hasLimit = (budget: Budget) =>
    Boolean(planToday(settle(budget, moment), moment.today)?.limit);
  const long = lasting(2);
  if (hasLimit(long)) return long;
  const short = lasting(1);
  return hasLimit(short) ? short : long;
}

/** The bills that follow the money's last day, once that is near. */
export function billsAfterLastDay(
  budget: Budget,
  today: Day
): Expense[] | undefined {
  const { period } = budget.open;
  if (!payVaries(period) || daysUntilIncome(period, today) > DAYS_OF_WARNING)
    return undefined;
  const horizon = addDays(period.nextIncomeDate, DAYS_LOOKED_AHEAD);
  return billsBefore(budget.waitingBills, budget.billSeries, horizon);
}
