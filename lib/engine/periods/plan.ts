import { LAST_DAY_OF_MONTH, MAX_BALANCE } from "@/constants/bounds";
import { addDays, ANY_DAY } from "@/lib/engine/basics/dates";
import {
  Refusal,
  requireAmount,
  requireCount,
  requireDay,
} from "@/lib/engine/basics/refusal";
import { addBill, type BillInput } from "@/lib/engine/bills/bills";
import {
  type Answers,
  DEFAULT_SHARES,
  requireAnswers,
  requireShares,
  type Shares,
} from "@/lib/engine/categories/shares";
import {
  DEFAULT_WEIGHTS,
  isDayOff,
  planDays,
  requireWeights,
} from "@/lib/engine/limits/daily-limits";
import type {
  Budget,
  BudgetWithHistory,
  Day,
  Ledger,
  Moment,
  PaySchedule,
  Period,
  Settings,
  Weights,
} from "@/types";
import { emptyLists, lastingLists, periodLists } from "@/types/lists";

import { incomeDateRange, lastPays, paydaysDiffer, usualOn } from "./payday";
import { leftToSpend, spendable, withOpen } from "./period";
import { goalFields, type GoalParts, goalParts } from "./savings";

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

export const newPeriod = (
  id: string,
  startDate: Day,
  nextIncomeDate: Day,
  startBalance: number
): Period => ({
  id,
  startDate,
  nextIncomeDate,
  dueOn: nextIncomeDate,
  postponements: 0,
  plannedOn: startDate,
  recentPays: [],
  startBalance,
  savingsGoal: 0,
  savedSoFar: 0,
  schedule: {
    rhythm: "monthly",
    businessDayBefore: false,
    ...usualOn(nextIncomeDate),
  },
  shares: DEFAULT_SHARES,
});

/** What setup starts from. */
export const blankBudget = (today: Day): BudgetWithHistory => ({
  settings: DEFAULT_SETTINGS,
  ...emptyLists(lastingLists),
  history: [],
  open: {
    ...emptyLists(periodLists),
    period: newPeriod("", today, addDays(today, 1), 0),
  },
});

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
  const bare = withOpen(blankBudget(today), {
    period: newPeriod(periodId, today, nextIncomeDate, startBalance),
  });
  const planned = changePlan(bare, plan, moment);
  return bills.reduce((budget, bill) => addBill(budget, bill, moment), planned);
}

export function changePlan(
  budget: Budget,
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
    ...goalFields(goalParts(open.period), change),
    shares: shares ?? open.period.shares,
  };
  requireSomethingToSpend(open, { ...open, period });
  if (shares) requireShares(shares);
  const settings = { ...budget.settings, ...weights };
  const isReplanned =
    planOf(settings, period) !== planOf(budget.settings, open.period);

  return {
    ...budget,
    ...(answers && { coachAnswers: { ...answers, answeredAt: now } }),
    settings,
    open: {
      ...open,
      period: isReplanned ? { ...period, plannedOn: today } : period,
    },
  };
}

/** The parts of a plan whose change moves the planning day. */
const planOf = (
  { weekdayWeight, weekendWeight, holidaysAsWeekend }: Weights,
  period: Period
): string =>
  [
    weekdayWeight,
    weekendWeight,
    !holidaysAsWeekend,
    period.savingsGoal,
    period.savedSoFar,
    period.nextIncomeDate,
    period.expectedIncome,
    ...Object.values(period.schedule),
  ].join();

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
  const expected = expectedIncome ?? undefined;
  return {
    startBalance,
    expectedIncome: expected,
    ...(expected !== period.expectedIncome && {
      recentPays: lastPays([expected]),
    }),
  };
}

function changedPayday(
  period: Period,
  change: PlanChange,
  today: Day
): Partial<Period> {
  const { nextIncomeDate = period.nextIncomeDate, makesUsual } = change;
  const schedule = { ...period.schedule, ...change.schedule };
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
  // Otherwise a later date is late pay.
  const isNewPlan =
    paydaysDiffer(period.schedule, schedule) ||
    (isMoved && schedule.rhythm === "varies");
  return {
    schedule,
    nextIncomeDate,
    dueOn: isNewPlan ? nextIncomeDate : period.dueOn,
    undone: isMoved ? undefined : period.undone,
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
      ({ date }) => date > today && isDayOff(date, budget.settings) === weekend
    )?.limit;
  return {
    today: days.find(({ date }) => date === today)?.limit,
    weekday: next(false),
    weekend: next(true),
    isEmpty: leftToSpend(budget.open) <= 0,
  };
}

/** Puts money that is left into savings, for this period alone. */
export const saveSurplus = (
  budget: Budget,
  amount: number,
  moment: Moment
): Budget =>
  changePlan(
    budget,
    { savedSoFar: budget.open.period.savedSoFar + amount },
    moment
  );
