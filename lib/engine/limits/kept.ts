import {
  addDays,
  daysBetween,
  earlier,
  later,
} from "@/lib/engine/basics/dates";
import { portion, totalOf } from "@/lib/engine/basics/money";
import { rememberLast } from "@/lib/engine/basics/remember";
import { billsBefore, unmadeBefore } from "@/lib/engine/bills/series";
import { costsOf } from "@/lib/engine/entries/costs";
import { oldestFirst } from "@/lib/engine/entries/lists";
import {
  payVaries,
  suggestNextIncomeDate,
  usualPay,
} from "@/lib/engine/periods/payday";
import {
  dueDayOf,
  isBill,
  isIncomeDue,
  keptBy,
  lastDayOf,
  plannedRange,
  remaining,
  spendable,
} from "@/lib/engine/periods/period";
import { goalParts } from "@/lib/engine/periods/savings";
import type {
  BillSeries,
  Budget,
  Day,
  Expense,
  PaySchedule,
  Period,
  Receipt,
} from "@/types";

// Money kept for later bills, as docs/money-rules.md gives it.

/** Where pay varies, bills this soon after the money's last day are kept for. */
const DAYS_KEPT_FOR = 7;

/** What lies beyond the income date. */
interface Outlook {
  /** The bills to save for, earliest first. */
  toSaveFor: Expense[];
  /** Every later bill up to the last payday, earliest first. */
  bills: Expense[];
  /** The paydays after the income date, to the first that follows every bill to save for. */
  paydays: Day[];
}

function outlookOf(
  { open, waitingBills, billSeries }: Budget,
  today: Day
): Outlook {
  const { schedule, nextIncomeDate, dueOn } = open.period;
  // While the income is due, the period itself holds some later bills.
  const held = open.expenses.filter(
    (each) => each.date >= nextIncomeDate && isBill(each, today)
  );
  return lookAhead(
    held.length > 0 ? [...held, ...waitingBills] : waitingBills,
    billSeries,
    open.receipts,
    schedule,
    nextIncomeDate,
    dueOn
  );
}

const lookAhead = rememberLast(
  (
    expenses: Expense[],
    billSeries: BillSeries[],
    receipts: Receipt[],
    schedule: PaySchedule,
    until: Day,
    dueOn: Day
  ): Outlook => {
    const made = costsOf({ expenses, receipts });
    if (schedule.rhythm === "varies") {
      const bills = billsBefore(
        made,
        billSeries,
        addDays(until, DAYS_KEPT_FOR)
      );
      return { toSaveFor: bills, bills, paydays: [] };
    }

    let payday = suggestNextIncomeDate(
      { schedule, dueOn, nextIncomeDate: until },
      until,
      until
    );
    // A monthly wage pays a monthly bill by itself, unless two of it fall to one pay.
    const isPaidByWage = ({ seriesId, everyMonths = 1 }: Expense) =>
      schedule.rhythm === "monthly" && seriesId && everyMonths === 1;
    const seen = new Map<string, number>();
    const toSaveFor = oldestFirst([
      ...made,
      ...(schedule.rhythm === "monthly"
        ? unmadeBefore(billSeries, payday)
        : []),
    ]).filter((bill) => {
      const key = bill.seriesId ?? `one-off ${bill.id}`;
      const place = (seen.get(key) ?? 0) + 1;
      seen.set(key, place);
      return isPaidByWage(bill)
        ? place === 2 && bill.date < payday
        : place === 1;
    });
    const paydays = [payday];
    for (
      const last = lastDayOf(toSaveFor, until);
      payday <= last;
      paydays.push(payday)
    )
      payday = suggestNextIncomeDate(
        { schedule, dueOn: payday, nextIncomeDate: payday },
        payday,
        payday
      );
    return {
      toSaveFor,
      bills: toSaveFor.length > 0 ? billsBefore(made, billSeries, payday) : [],
      paydays,
    };
  }
);

/** What each coming pay adds to the money for spending and bills. It may be negative. */
function netPay(period: Period): number | undefined {
  const pay = usualPay(period);
  return pay && pay - goalParts(period).toSave;
}

/** Sums of the bills before each day, for days that are asked for in order. */
function runningTotal(bills: Expense[]): (before: Day) => number {
  let [next, total] = [0, 0];
  return (before) => {
    for (let bill; (bill = bills[next]) && bill.date < before; next++)
      total += bill.amount;
    return total;
  };
}

/** K: as much of the coming bills as leaves no period before them poorer, per day, than this one. */
function keptAmount(
  budget: Budget,
  { toSaveFor, bills, paydays }: Outlook,
  today: Day
): number {
  const { period, receipts } = budget.open;
  if (payVaries(period)) return totalOf(toSaveFor);
  const pay = netPay(period);
  if (pay === undefined || toSaveFor.length === 0) return 0;

  const until = period.nextIncomeDate;
  const from = later(
    period.startDate,
    [today, plannedRange(period).last].reduce(
      earlier,
      period.plannedOn ?? today
    )
  );
  const gone = costsOf(budget.open).filter(
    (each) => each.date < (isBill(each, today) ? until : from)
  );
  const money =
    spendable({
      ...budget.open,
      receipts: receipts.filter(({ date }) => date <= from),
    }) - totalOf(gone);
  const [due, wanted] = [runningTotal(bills), runningTotal(toSaveFor)];
  return paydays.reduce((kept, payday, index) => {
    const pool = money + (index + 1) * pay - due(payday);
    const need =
      money -
      Math.min(
        pool,
        portion(pool, daysBetween(from, until), daysBetween(from, payday))
      );
    return Math.max(kept, Math.min(need, wanted(payday)));
  }, 0);
}

export interface Provision {
  bill: Expense;
  kept: number;
}

/** K, given out to the earliest bills first. */
function provide(bills: Expense[], rest: number): Provision[] {
  return bills.map((bill) => {
    const kept = Math.min(rest, bill.amount);
    rest -= kept;
    return { bill, kept };
  });
}

export const provisions = (budget: Budget, today: Day): Provision[] =>
  provide(outlookOf(budget, today).toSaveFor, keptBy(budget.open));

export function workOutKept(
  budget: Budget,
  today: Day
): Pick<Period, "kept" | "keptFor"> {
  const outlook = outlookOf(budget, today);
  const kept = keptAmount(budget, outlook, today);
  const [first, ...others] = provide(outlook.toSaveFor, kept).filter(
    (each) => each.kept > 0
  );
  if (!first) return { kept: undefined, keptFor: undefined };
  const { date, category, memo, isCardBill } = first.bill;
  return {
    kept,
    keptFor: { date, category, memo, isCardBill, others: others.length },
  };
}

/** A bill that should be saved for while no pay is known. */
export const billAwaitingPay = (
  budget: Budget,
  today: Day
): Expense | undefined =>
  payVaries(budget.open.period) || usualPay(budget.open.period)
    ? undefined
    : outlookOf(budget, today).toSaveFor[0];

export interface UnmetBill {
  bill: Expense;
  by: number;
  isPayLate: boolean;
}

/** The first bill that cannot be paid without the savings, even if nothing more is spent. */
export function unmetBill(budget: Budget, today: Day): UnmetBill | undefined {
  const { open } = budget;
  const { period } = open;
  const due = dueDayOf(period);
  const isDue = isIncomeDue(period, today);
  // On payday itself the pay is not late, and will pay that day's bills.
  if (today === due && isDue) return undefined;
  const own = oldestFirst(
    costsOf(open).filter(
      (each) => isBill(each, today) && each.date >= earlier(today, due)
    )
  );
  const { bills = [], paydays = [] } =
    keptBy(open) > 0 && !isDue ? outlookOf(budget, today) : {};
  const pay = netPay(period) ?? 0;
  let money = remaining(open) + totalOf(own);
  for (const bill of [...own, ...bills]) {
    money -= bill.amount;
    const pays = [period.nextIncomeDate, ...paydays].filter(
      (day) => day <= bill.date
    ).length;
    const by = -(money + (own.includes(bill) ? 0 : pays * pay));
    if (by > 0 && bill.amount > 0)
      return {
        bill,
        by: Math.min(by, bill.amount),
        isPayLate: own.includes(bill) && bill.date >= due,
      };
  }
  return undefined;
}
