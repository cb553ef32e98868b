import { z } from "zod";

import { dayOfMonth } from "@/lib/engine/basics/dates";
import { perCategory } from "@/lib/engine/basics/money";
import type { Shares } from "@/lib/engine/categories/shares";
import { lastPays } from "@/lib/engine/periods/payday";
import { savingsLeft } from "@/lib/engine/periods/savings";
import type { Category, ClosedLedger, ClosedPeriod, Period } from "@/types";
import { field } from "@/types/fields";
import { closedPeriodSchema } from "@/types/records";

// A period as backups and storage formats 1 and 2 hold it. What they may leave out is filled in here, once.

const { schedule, shares, dueOn, arrivedOn, pay, choices, ...sameInBoth } =
  closedPeriodSchema.shape;

export const flatPeriodSchema = z.strictObject({
  ...sameInBoth,
  status: z.enum(["open", "closed"]),
  recentPays: sameInBoth.recentPays.optional(),
  savedSoFar: sameInBoth.savedSoFar.optional(),
  postponements: sameInBoth.postponements.optional(),
  ...schedule.omit({ businessDayBefore: true }).partial().shape,
  fridayBefore: field.flag,
  firstDueDate: dueOn.optional(),
  /** Once it is closed, `nextIncomeDate` is the arrival, and this is the plan. */
  plannedIncomeDate: arrivedOn.optional(),
  actualIncome: pay.optional(),
  closeChoices: choices.optional(),
});

export type FlatPeriod = z.infer<typeof flatPeriodSchema>;

export interface FlatShare {
  category: Category;
  share: number;
}

/** A share that is missing or given twice is NaN, which no check lets through. */
const toShares = (records: FlatShare[]): Shares =>
  perCategory((name) => {
    const [only, another] = records.filter((each) => each?.category === name);
    return only && !another ? Math.round(only.share * 100) : NaN;
  });

export function unflattenPeriod(
  flat: FlatPeriod,
  shareRecords: FlatShare[],
  history: ClosedLedger[] = []
): Period | ClosedPeriod {
  const {
    status,
    rhythm = "monthly",
    usualPayDate = flat.nextIncomeDate,
    payday = dayOfMonth(String(flat.nextIncomeDate)),
    fridayBefore = false,
    plannedIncomeDate = flat.nextIncomeDate,
    firstDueDate = plannedIncomeDate,
    actualIncome = 0,
    closeChoices = {},
    ...same
  } = flat;
  const before = history.at(-1);
  const savedBefore = before
    ? savingsLeft(before.period.savingsGoal, before.report.savedVsPlan)
    : 0;
  const { closedAt, payHeldBy, ...period } = {
    ...same,
    nextIncomeDate: plannedIncomeDate,
    dueOn: firstDueDate,
    postponements: flat.postponements ?? 0,
    recentPays:
      flat.recentPays ??
      lastPays([
        flat.expectedIncome,
        ...history.map(({ period }) => period.pay),
      ]),
    savedSoFar: Math.min(flat.savingsGoal, flat.savedSoFar ?? savedBefore),
    schedule: { rhythm, payday, usualPayDate, businessDayBefore: fridayBefore },
    shares: toShares(shareRecords),
  };
  return status === "open"
    ? period
    : {
        ...period,
        arrivedOn: flat.nextIncomeDate,
        pay: actualIncome,
        closedAt,
        payHeldBy,
        choices: closeChoices,
      };
}

export function flattenPeriod(
  period: Period & Partial<ClosedPeriod>
): FlatPeriod {
  const { schedule, shares, dueOn, arrivedOn, pay, choices, ...same } = period;
  const { businessDayBefore, ...usual } = schedule;
  return {
    ...same,
    ...usual,
    fridayBefore: businessDayBefore,
    status: arrivedOn ? "closed" : "open",
    nextIncomeDate: arrivedOn ?? period.nextIncomeDate,
    firstDueDate: dueOn,
    plannedIncomeDate: arrivedOn && period.nextIncomeDate,
    actualIncome: pay,
    closeChoices: choices,
  };
}
