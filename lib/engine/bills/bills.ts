import {
  MAX_EXPENSE,
  MAX_INSTALMENTS,
  MIN_INSTALMENTS,
} from "@/constants/bounds";
import {
  addMonths,
  dayOfMonth,
  monthOf,
  monthsBetween,
} from "@/lib/engine/basics/dates";
import { sumBy, totalOf } from "@/lib/engine/basics/money";
import {
  Refusal,
  requireAmount,
  requireCount,
} from "@/lib/engine/basics/refusal";
import {
  addExpense,
  editExpense,
  type ExpenseInput,
  liveExpenses,
  requireExpense,
  reviseExpenses,
} from "@/lib/engine/entries/expenses";
import { oldestFirst } from "@/lib/engine/entries/lists";
import { datedAfter, isBill, withPeriod } from "@/lib/engine/periods/period";
import type { BillSeries, Budget, Day, Expense, Moment } from "@/types";

import {
  amountOfOccurrence,
  dateOfOccurrence,
  EDITABLE,
  hasOccurrence,
  makeOccurrence,
  nextWaiting,
  seriesOf,
} from "./series";

export type Repeat = Pick<BillSeries, "everyMonths" | "instalments">;

export interface BillInput extends ExpenseInput {
  /** Missing for a one-off. With instalments, the amount is their total. */
  repeat?: Repeat;
}

/** Whether a bill is `from`, or a later payment of its series, whether or not its day has passed. */
const isFrom = (from: Expense, bill: Expense): boolean =>
  bill.id === from.id ||
  (from.seriesId !== undefined &&
    bill.seriesId === from.seriesId &&
    (bill.occurrence ?? 0) > (from.occurrence ?? 0));

const differences = (a: Expense, b: Expense) =>
  EDITABLE.filter((name) => a[name] !== b[name]);

/** What a payment has that its series would not give it. An instalment's amount is its own. */
export function ownFields(
  budget: Budget,
  bill: Expense
): (typeof EDITABLE)[number][] {
  const series = seriesOf(budget, bill);
  const own = series
    ? differences(bill, makeOccurrence(series, bill.occurrence ?? 1))
    : [];
  return own.filter((name) => name !== "amount" || !bill.instalments);
}

/** Edits a payment, and gives its later ones what was changed: now or, failing that, before. */
export function editThisAndLater(
  budget: Budget,
  input: ExpenseInput,
  moment: Moment
): Budget {
  const edited = editExpense(budget, input, moment);
  const bill = requireExpense(edited, input.id);
  const changed = differences(bill, requireExpense(budget, input.id));
  if (bill.instalments && changed.includes("amount"))
    throw new Refusal("amount", { kind: "instalmentsAreFixed" });
  const names = changed.length > 0 ? changed : ownFields(edited, bill);
  const { date, ...fields }: Partial<Pick<Expense, (typeof EDITABLE)[number]>> =
    Object.fromEntries(names.map((name) => [name, bill[name]]));
  const { occurrence = 1, everyMonths = 1 } = bill;
  const moved = date
    ? {
        firstMonth: addMonths(monthOf(date), (1 - occurrence) * everyMonths),
        dayOfMonth: dayOfMonth(date),
        everyMonths,
      }
    : undefined;
  return {
    ...reviseExpenses(edited, (each) =>
      each === bill || !isFrom(bill, each)
        ? each
        : {
            ...each,
            ...fields,
            date: moved
              ? dateOfOccurrence(moved, each.occurrence ?? 1)
              : each.date,
            updatedAt: moment.now,
          }
    ),
    billSeries: budget.billSeries.map((each) =>
      each.id === bill.seriesId ? { ...each, ...fields, ...moved } : each
    ),
  };
}

export interface StopInput {
  /** The first payment to go. */
  fromId: string;
  /** For instalments that were paid off: those dated after today become one bill with this id, today. */
  payOffId?: string;
}

export function stopSeries(
  budget: Budget,
  { fromId, payOffId }: StopInput,
  moment: Moment
): Budget {
  const from = requireExpense(budget, fromId);
  const series = seriesOf(budget, from);
  const goes = (each: Expense) =>
    isFrom(from, each) && (!payOffId || each.date > moment.today);
  const stopped = {
    ...reviseExpenses(budget, (each) => (goes(each) ? undefined : each)),
    billSeries: budget.billSeries.filter((each) => each !== series),
  };
  const unmade = series?.instalments
    ? (series.instalments - series.made) *
      amountOfOccurrence(series, series.instalments)
    : 0;
  const amount = totalOf(liveExpenses(budget).filter(goes)) + unmade;
  const { category, method, memo } = from;
  return payOffId && amount > 0
    ? addExpense(
        stopped,
        {
          id: payOffId,
          date: moment.today,
          amount,
          category,
          method,
          memo,
          fixed: true,
        },
        moment
      )
    : stopped;
}

export function addBill(
  budget: Budget,
  { repeat, ...input }: BillInput,
  moment: Moment
): Budget {
  const added = addExpense(budget, { ...input, fixed: true }, moment);
  return repeat ? repeatBill(added, input.id, repeat, moment) : added;
}

/** Makes an expense the first of a series, which takes its id. */
export function repeatBill(
  budget: Budget,
  id: string,
  { everyMonths, instalments }: Repeat,
  { today, now }: Moment
): Budget {
  const first = requireExpense(budget, id);
  const { date, amount, category, method, memo } = first;

  if (instalments !== undefined) {
    requireCount("instalments", instalments, MIN_INSTALMENTS, MAX_INSTALMENTS);
    requireAmount("amount", amount, instalments, MAX_EXPENSE);
  }
  const known = seriesOf(budget, first);

  const series: BillSeries = known ?? {
    // Told apart from any series that this bill has led before.
    id: first.seriesId ? `${id}-${Date.parse(now)}` : id,
    firstMonth: monthOf(date),
    dayOfMonth: dayOfMonth(date),
    amount,
    everyMonths,
    instalments,
    category,
    method,
    memo,
    made: 1,
    createdAt: now,
  };
  // Later payments that a stopped series has left behind take their places in this one, or they would be made twice.
  const placeOf = (bill: Expense) =>
    1 + monthsBetween(series.firstMonth, monthOf(bill.date)) / everyMonths;
  const members = known
    ? [first]
    : liveExpenses(budget).filter(
        (each) =>
          each === first ||
          (isFrom(first, each) &&
            Number.isInteger(placeOf(each)) &&
            placeOf(each) > 1 &&
            hasOccurrence(series, placeOf(each)))
      );
  const revised = reviseExpenses(budget, (each) =>
    members.includes(each)
      ? {
          ...each,
          amount: instalments
            ? amountOfOccurrence(series, placeOf(each))
            : each.amount,
          fixed: true,
          byDate: undefined,
          seriesId: series.id,
          occurrence: placeOf(each),
          instalments,
          everyMonths,
        }
      : each
  );
  return {
    ...withPeriod(revised, { plannedOn: today }),
    billSeries: known
      ? budget.billSeries
      : [
          ...budget.billSeries,
          { ...series, made: Math.max(...members.map(placeOf)) },
        ],
  };
}

export interface BillsOverview {
  /** Each oldest first. */
  paid: Expense[];
  toCome: Expense[];
  waiting: Expense[];
  next?: Expense;
  /** What the bills that still repeat take in a month. */
  monthlyTotal: number;
}

export function billsOverview(budget: Budget, today: Day): BillsOverview {
  const bills = oldestFirst(
    budget.open.expenses.filter((each) => isBill(each, today))
  );
  const toCome = datedAfter(today, bills);
  const waiting = nextWaiting(budget);
  const ahead = new Set(
    [...toCome, ...waiting].map(({ seriesId }) => seriesId)
  );

  return {
    paid: bills.filter(({ date }) => date <= today),
    toCome,
    waiting,
    next: toCome[0] ?? waiting[0],
    monthlyTotal: sumBy(
      budget.billSeries.filter(
        ({ id, everyMonths }) => ahead.has(id) && everyMonths === 1
      ),
      (series) => amountOfOccurrence(series, 2)
    ),
  };
}
