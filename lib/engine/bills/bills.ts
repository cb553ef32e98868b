import {
  MAX_BILL_SERIES,
  MAX_EXPENSE,
  MAX_INSTALMENTS,
  MIN_INSTALMENTS,
} from "@/constants/bounds";
import { dayOfMonth } from "@/lib/engine/basics/days";
import { totalOf } from "@/lib/engine/basics/money";
import { addMonths, monthOf } from "@/lib/engine/basics/months";
import {
  Refusal,
  requireAmount,
  requireCount,
} from "@/lib/engine/basics/refusal";
import {
  addExpense,
  editExpense,
  liveExpenses,
  requireExpense,
  reviseExpenses,
  type ExpenseInput,
} from "@/lib/engine/entries/expenses";
import type { BillSeries, Budget, Day, Expense, Moment } from "@/types";

import {
  amountOfOccurrence,
  dateOfOccurrence,
  EDITABLE,
  seriesOf,
} from "./series";

/** Once, every month, or a number of instalments of which the amount is the total. */
export type Repeat = "once" | "monthly" | number;

export interface BillInput extends ExpenseInput {
  repeat: Repeat;
}

/** What a change of series sets. A missing key is left as is. */
type SeriesChange = Partial<
  Pick<
    BillSeries,
    "amount" | "category" | "method" | "memo" | "firstMonth" | "dayOfMonth"
  >
>;

export function addBill(
  budget: Budget,
  { repeat, ...input }: BillInput,
  moment: Moment
): Budget {
  const added = addExpense(budget, { ...input, fixed: true }, moment);
  return repeat === "once"
    ? added
    : repeatBill(added, input.id, repeat, moment);
}

/** Makes an expense the first of a series, which takes its id. */
export function repeatBill(
  budget: Budget,
  id: string,
  repeat: Exclude<Repeat, "once">,
  { now }: Moment
): Budget {
  const first = requireExpense(budget, id);
  const { date, amount, category, method, memo } = first;
  const instalments = repeat === "monthly" ? undefined : repeat;
  if (instalments !== undefined) {
    requireCount("instalments", instalments, MIN_INSTALMENTS, MAX_INSTALMENTS);
    requireAmount("amount", amount, instalments, MAX_EXPENSE);
  }
  const known = seriesOf(budget, first);
  if (!known && budget.billSeries.length >= MAX_BILL_SERIES) {
    throw new Refusal("form", { kind: "tooManySeries" });
  }
  const series: BillSeries = known ?? {
    // Told apart from any series that this bill has led before.
    id: first.seriesId ? `${id}-${Date.parse(now)}` : id,
    firstMonth: monthOf(date),
    dayOfMonth: dayOfMonth(date),
    amount,
    instalments,
    category,
    method,
    memo,
    made: 1,
    createdAt: now,
  };
  const marked = {
    ...first,
    amount: amountOfOccurrence(series, 1),
    fixed: true,
    seriesId: series.id,
    occurrence: 1,
    instalments,
  };
  return {
    ...reviseExpenses(budget, (each) => (each === first ? marked : each)),
    billSeries: known ? budget.billSeries : [...budget.billSeries, series],
  };
}

function requireSeries(
  { billSeries }: Budget,
  id: string | undefined
): BillSeries {
  const series = billSeries.find((each) => each.id === id);
  if (!series) throw new Refusal("form", { kind: "notInOpenPeriod" });
  return series;
}

/** Those that a change of series reaches: dated after today, from a number on. */
const laterOnes =
  (series: BillSeries, today: Day, from: number) =>
  ({ seriesId, date, occurrence = 0 }: Expense): boolean =>
    seriesId === series.id && date > today && occurrence >= from;

function changeSeries(
  budget: Budget,
  id: string,
  change: SeriesChange,
  { today, now }: Moment,
  from: number
): Budget {
  const before = requireSeries(budget, id);
  const { firstMonth, dayOfMonth: day, ...fields } = change;
  if (change.amount !== undefined) {
    if (before.instalments)
      throw new Refusal("amount", { kind: "instalmentsAreFixed" });
    requireAmount("amount", change.amount, 1, MAX_EXPENSE);
  }
  const series = { ...before, ...change };
  const isLater = laterOnes(series, today, from);
  const revised = reviseExpenses(budget, (each) => {
    if (!isLater(each)) return each;
    const date = day
      ? dateOfOccurrence(series, each.occurrence ?? 1)
      : each.date;
    return { ...each, ...fields, date, updatedAt: now };
  });
  return {
    ...revised,
    billSeries: budget.billSeries.map((each) =>
      each === before ? series : each
    ),
  };
}

/** Edits an occurrence, and gives its later ones whatever was changed. */
export function editThisAndLater(
  budget: Budget,
  input: ExpenseInput,
  moment: Moment
): Budget {
  const before = requireExpense(budget, input.id);
  const edited = editExpense(budget, input, moment);
  const {
    seriesId = "",
    occurrence = 1,
    ...after
  } = requireExpense(edited, input.id);
  const { date, ...fields }: Partial<Pick<Expense, (typeof EDITABLE)[number]>> =
    Object.fromEntries(
      EDITABLE.filter((name) => after[name] !== before[name]).map((name) => [
        name,
        after[name],
      ])
    );
  const moved = date && {
    firstMonth: addMonths(monthOf(date), 1 - occurrence),
    dayOfMonth: dayOfMonth(date),
  };
  return changeSeries(
    edited,
    seriesId,
    { ...fields, ...moved },
    moment,
    occurrence + 1
  );
}

export interface StopInput {
  seriesId: string;
  /** The occurrence to delete with the later ones. Without it, today's and earlier stay. */
  fromId?: string;
  /** For instalments: what is removed becomes one bill with this id, today. */
  payOffId?: string;
}

export function stopSeries(
  budget: Budget,
  { seriesId, fromId, payOffId }: StopInput,
  moment: Moment
): Budget {
  const series = requireSeries(budget, seriesId);
  const from =
    fromId === undefined ? undefined : requireExpense(budget, fromId);
  const isLater = laterOnes(series, moment.today, from?.occurrence ?? 1);
  const goes = (each: Expense) => each === from || isLater(each);
  const stopped = {
    ...reviseExpenses(budget, (each) => (goes(each) ? undefined : each)),
    billSeries: budget.billSeries.filter((each) => each !== series),
  };

  const { category, method, memo, instalments, made } = series;
  if (!payOffId || !instalments) return stopped;
  const unmade = (instalments - made) * amountOfOccurrence(series, instalments);
  const amount = totalOf(liveExpenses(budget).filter(goes)) + unmade;
  const rest = {
    id: payOffId,
    date: moment.today,
    amount,
    category,
    method,
    memo,
    fixed: true,
  };
  return amount > 0 ? addExpense(stopped, rest, moment) : stopped;
}
