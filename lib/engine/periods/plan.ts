import { LAST_DAY_OF_MONTH, MAX_BALANCE } from "@/constants/bounds";
import { ANY_DAY, isWeekend, weekdayOf } from "@/lib/engine/basics/days";
import {
  Refusal,
  requireAmount,
  requireCount,
  requireDay,
} from "@/lib/engine/basics/refusal";
import { addBill, type BillInput } from "@/lib/engine/bills/bills";
import { requireAnswers, type Answers } from "@/lib/engine/categories/coach";
import {
  DEFAULT_SHARES,
  newCategoryBudgets,
  requireShares,
  type Shares,
} from "@/lib/engine/categories/shares";
import { planDays } from "@/lib/engine/limits/daily-limits";
import { DEFAULT_WEIGHTS, requireWeights } from "@/lib/engine/limits/weights";
import type {
  Budget,
  BudgetWithHistory,
  Day,
  Ledger,
  Moment,
  Period,
  Settings,
  Weights,
} from "@/types";
import { emptyLists } from "@/types/budget";

import {
  incomeDateRange,
  scheduleOf,
  usualOn,
  type PaySchedule,
} from "./payday";
import { remaining, spendable } from "./period";
import { goalFields, goalParts, type GoalParts } from "./savings";

/** What setup, the coach and Settings can set. A missing key is left as is. */
export interface PlanChange extends Partial<GoalParts> {
  startBalance?: number;
  /** A one-off, unless `makesUsual` is set. */
  nextIncomeDate?: Day;
  makesUsual?: boolean;
  schedule?: Partial<PaySchedule>;
  /** Null removes it. */
  expectedIncome?: number | null;
  weights?: Weights;
  shares?: Shares;
  answers?: Answers;
}

export interface FirstPlan extends PlanChange {
  startBalance: number;
  nextIncomeDate: Day;
  bills?: BillInput[];
}

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_WEIGHTS,
  reminderEnabled: false,
  reminderTime: "21:00",
  lastMethod: "check",
  coachDone: true,
  billsAsked: true,
};

/** The first period, from today. Its income date sets the usual payday. */
export function startBudget(
  periodId: string,
  plan: FirstPlan,
  moment: Moment
): Budget {
  const { startBalance, nextIncomeDate, bills = [] } = plan;
  const { today } = moment;
  requireAmount("startBalance", startBalance, 0, MAX_BALANCE);
  if (startBalance === 0)
    throw new Refusal("startBalance", { kind: "noBalance" });
  requireDay("nextIncomeDate", nextIncomeDate, incomeDateRange(today, today));
  const bare: BudgetWithHistory = {
    settings: DEFAULT_SETTINGS,
    billSeries: [],
    waitingBills: [],
    history: [],
    open: {
      ...emptyLists(),
      period: {
        id: periodId,
        startDate: today,
        nextIncomeDate,
        startBalance,
        savingsGoal: 0,
        status: "open",
      },
      categoryBudgets: newCategoryBudgets(periodId, DEFAULT_SHARES),
    },
  };
  const planned = changePlan(bare, plan, moment);
  return bills.reduce((budget, bill) => addBill(budget, bill, moment), planned);
}

export function changePlan(
  budget: BudgetWithHistory,
  change: PlanChange,
  { today, now }: Moment
): Budget {
  const { open } = budget;
  const { weights, shares, answers } = change;
  if (weights) requireWeights(weights);
  if (answers) requireAnswers(answers);
  const period: Period = {
    ...open.period,
    ...changedAmounts(open.period, change),
    ...changedPayday(open.period, change, today),
    ...goalFields(goalParts(budget), change),
  };
  requireSomethingToSpend(open, { ...open, period });
  if (shares) requireShares(shares);
  const categoryBudgets = open.categoryBudgets.map((record) =>
    shares ? { ...record, share: shares[record.category] / 100 } : record
  );
  return {
    ...budget,
    ...(answers && { coachAnswers: { ...answers, answeredAt: now } }),
    settings: { ...budget.settings, ...weights },
    open: { ...open, period, categoryBudgets },
  };
}

/** An amount that is kept is not checked: carry-over may pass the maximum. */
function changedAmounts(period: Period, change: PlanChange): Partial<Period> {
  const {
    startBalance = period.startBalance,
    expectedIncome = period.expectedIncome,
  } = change;
  if (startBalance !== period.startBalance) {
    requireAmount("startBalance", startBalance, -MAX_BALANCE, MAX_BALANCE);
  }
  if (expectedIncome && expectedIncome !== period.expectedIncome) {
    requireAmount("expectedIncome", expectedIncome, 0, MAX_BALANCE);
  }
  return { startBalance, expectedIncome: expectedIncome ?? undefined };
}

function changedPayday(
  period: Period,
  change: PlanChange,
  today: Day
): Partial<Period> {
  const { nextIncomeDate = period.nextIncomeDate, makesUsual } = change;
  const schedule = { ...scheduleOf(period), ...change.schedule };
  const isMoved = nextIncomeDate !== period.nextIncomeDate;
  if (isMoved)
    requireDay(
      "nextIncomeDate",
      nextIncomeDate,
      incomeDateRange(today, today, schedule.rhythm)
    );
  if (makesUsual) Object.assign(schedule, usualOn(nextIncomeDate));
  requireCount("payday", schedule.payday, 1, LAST_DAY_OF_MONTH);
  requireDay("payday", schedule.usualPayDate, ANY_DAY);
  // A new date is planned for, so the bills before it are not late.
  return {
    ...schedule,
    nextIncomeDate,
    firstDueDate: isMoved ? undefined : period.firstDueDate,
  };
}

/** Refuses a change that lowers S to 0 or less, on the field that did it. */
function requireSomethingToSpend(before: Ledger, after: Ledger): void {
  const left = spendable(after);
  if (left > 0 || left >= spendable(before)) return;
  const isLowerBalance = after.period.startBalance < before.period.startBalance;
  throw isLowerBalance && left + after.period.savingsGoal <= 0
    ? new Refusal("startBalance", { kind: "noBalance" })
    : new Refusal("toSave", { kind: "nothingToSpend" });
}

export interface SampleLimits {
  today?: number;
  /** The next such day after today, where the period has one. */
  weekday?: number;
  weekend?: number;
  /** Whether every limit from now on is 0. */
  isEmpty: boolean;
}

export function sampleLimits(budget: Budget, today: Day): SampleLimits {
  const days = planDays(budget, today);
  const next = (weekend: boolean) =>
    days.find(
      ({ date }) => date > today && isWeekend(weekdayOf(date)) === weekend
    )?.limit;
  return {
    today: days.find(({ date }) => date === today)?.limit,
    weekday: next(false),
    weekend: next(true),
    isEmpty: remaining(budget.open) <= 0,
  };
}
