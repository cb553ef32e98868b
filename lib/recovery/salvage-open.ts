import { earlier, later } from "@/lib/engine/basics/days";
import {
  scheduleOf,
  suggestFirstIncomeDate,
  suggestNextIncomeDate,
} from "@/lib/engine/periods/payday";
import { datedAfter, heldRange, remaining } from "@/lib/engine/periods/period";
import { DEFAULT_SETTINGS } from "@/lib/engine/periods/plan";
import { savingsKept } from "@/lib/engine/periods/savings";
import { newId } from "@/lib/new-id";
import type { Budget, ClosedLedger, Day, Period } from "@/types";
import {
  billSeriesSchema,
  coachAnswersSchema,
  periodSchema,
  settingsSchema,
} from "@/types/records";

import {
  hasEntries,
  intact,
  noteDamage,
  takeLists,
  type Loss,
  type Texts,
} from "./remains";
import { scrapeFields, scrapeRecords } from "./scrape";

/** What an open period is taken to be where its own record cannot be read. */
function periodAfter(
  before: ClosedLedger | undefined,
  firstDay: Day,
  today: Day
): Period {
  const startDate = before?.period.nextIncomeDate ?? firstDay;
  const schedule = before && scheduleOf(before.period);
  const kept = before ? savingsKept(before) : 0;
  return {
    id: newId(),
    status: "open",
    startDate,
    nextIncomeDate: schedule
      ? suggestNextIncomeDate(schedule, startDate, today)
      : suggestFirstIncomeDate(later(startDate, today), "monthly"),
    startBalance: before
      ? remaining(before) +
        before.period.savingsGoal +
        (before.period.actualIncome ?? 0)
      : 0,
    savingsGoal: kept,
  };
}

const PLAN_FIELDS = [
  "startDate",
  "nextIncomeDate",
  "startBalance",
  "savingsGoal",
];

export function salvageOpen(
  texts: Texts,
  rootText: string,
  before: ClosedLedger | undefined,
  today: Day,
  losses: Loss[]
): Budget | undefined {
  const pages = [...texts.values()].filter(
    (text) => text !== rootText && /^\{"format":\d+,"expenses"/.test(text)
  );
  const parts = [
    ...(intact("root", rootText)?.pageKeys.map((key) => texts.get(key)) ??
      pages),
    rootText,
  ];
  // A page whose key is garbled is still among the others.
  const scraps = scrapeRecords(
    [...(parts.includes(undefined) ? [...pages, rootText] : parts)].join("\n")
  );
  const lists = takeLists(scraps);
  const billSeries = scraps.take(billSeriesSchema);
  const [coachAnswers] = scraps.take(coachAnswersSchema);
  const fields = scrapeFields(
    rootText.slice(Math.max(0, rootText.indexOf('"period":'))),
    periodSchema.shape
  );
  if (!before && !hasEntries(lists) && fields.startBalance === undefined)
    return undefined;

  const firstDay = lists.expenses.reduce(
    (first, { date }) => earlier(first, date),
    today
  );
  const fallback = periodAfter(before, firstDay, today);
  const open = {
    period: {
      ...fallback,
      ...fields,
      id: lists.categoryBudgets[0]?.periodId ?? fallback.id,
    },
    ...lists,
  };
  const { last } = heldRange(open.period, today);
  const waitingBills = datedAfter(last, open.expenses);
  open.expenses = open.expenses.filter(({ date }) => date <= last);
  noteDamage(open, parts, scraps, losses);
  if (!PLAN_FIELDS.every((name) => name in fields))
    losses.push({ kind: "plan" });

  const found = scrapeFields(rootText, settingsSchema.shape);
  if (!settingsSchema.safeParse(found).success)
    losses.push({ kind: "settings" });
  const settings = settingsSchema.safeParse({
    ...DEFAULT_SETTINGS,
    billsAsked: undefined,
    ...found,
  }).data;

  return {
    settings: settings ?? DEFAULT_SETTINGS,
    coachAnswers,
    billSeries,
    waitingBills,
    open,
  };
}
