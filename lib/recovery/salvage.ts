import { badRefunds, comparePeriods } from "@/lib/backup/soundness";
import { earlier, later } from "@/lib/engine/basics/days";
import {
  scheduleOf,
  suggestFirstIncomeDate,
  suggestNextIncomeDate,
} from "@/lib/engine/periods/payday";
import {
  datedAfter,
  heldRange,
  periodSpan,
  remaining,
} from "@/lib/engine/periods/period";
import { DEFAULT_SETTINGS } from "@/lib/engine/periods/plan";
import { savingsKept } from "@/lib/engine/periods/savings";
import { newId } from "@/lib/new-id";
import { HEAD, isDocumentKey, type Dump } from "@/lib/storage/documents";
import {
  parseDocument,
  type Content,
  type DocumentKind,
} from "@/lib/storage/stored-format";
import type {
  Archive,
  Budget,
  ClosedLedger,
  Day,
  DayRange,
  Ledger,
  Period,
  PeriodDigest,
} from "@/types";
import { LIST_NAMES, periodLists, type ListName } from "@/types/budget";
import { field } from "@/types/fields";
import {
  billSeriesSchema,
  coachAnswersSchema,
  periodSchema,
  settingsSchema,
} from "@/types/records";

import { mendArchive, withNewReport } from "./mend";
import {
  jsonOrNothing,
  scrapeFields,
  scrapeRecords,
  type Scraps,
} from "./scrape";

/** What the user is told before keeping the rest. */
export type Loss =
  | { kind: "period"; range: DayRange }
  /** `lost` is missing where the damage hides how many records there were. */
  | { kind: "partOfPeriod"; range: DayRange; kept: number; lost?: number }
  | { kind: "plan" | "settings" | "history" };

export interface Salvage {
  archive: Archive;
  losses: Loss[];
  /** Where the periods that need no mending are stored. */
  keys: Map<ClosedLedger, string>;
}

type Texts = Map<string, string>;

function intact<Kind extends DocumentKind>(
  kind: Kind,
  text = ""
): Content<Kind> | undefined {
  try {
    return parseDocument(kind, text);
  } catch {
    return undefined;
  }
}

/** All that can be read of stored data, however it is damaged. Undefined if nothing can. */
export function salvage(dump: Dump, today: Day): Salvage | undefined {
  const texts: Texts = new Map(
    Object.entries(dump).flatMap(([key, text]) =>
      isDocumentKey(key) && typeof text === "string" ? [[key, text]] : []
    )
  );
  // Any other root was left by a change that was cut off.
  const rootText =
    texts.get(dump[HEAD] ?? "") ??
    [...texts.values()].find((text) => text.includes('"open":{')) ??
    "";
  const losses: Loss[] = [];
  const { closed, keys } = salvageClosed(texts, rootText, losses);
  const budget = salvageOpen(texts, rootText, closed.at(-1), today, losses);
  if (!budget) return undefined;
  const earlierOnes = closed.filter(
    ({ period }) => period.id !== budget.open.period.id
  );
  return {
    archive: mendArchive({ ...budget, closed: earlierOnes }),
    losses,
    keys,
  };
}

function salvageClosed(texts: Texts, rootText: string, losses: Loss[]) {
  const byKey = new Map<string, ClosedLedger>();
  for (const [key, text] of texts) {
    const ledger = text.includes('"report"') && intact("closed", text);
    if (ledger) byKey.set(key, ledger);
  }
  const keys = new Map([...byKey].map(([key, ledger]) => [ledger, key]));
  const byId = new Map(
    [...byKey.values()].map((ledger) => [ledger.period.id, ledger])
  );

  const root = intact("root", rootText);
  const { indexKey, closedCount } = scrapeFields(rootText, {
    indexKey: field.id,
    closedCount: field.won,
  });
  const entries = intact("index", texts.get(indexKey ?? ""))?.entries;
  if (!entries || entries.length !== (closedCount ?? entries.length)) {
    // The index only repeats what the periods hold, so they can do without it.
    const found =
      root?.indexKey === null && closedCount === 0 ? [] : [...byId.values()];
    if (found.length < (closedCount ?? 0)) losses.push({ kind: "history" });
    return {
      closed: found.sort((a, b) => comparePeriods(a.period, b.period)),
      keys,
    };
  }
  const closed = entries.flatMap(
    (entry) =>
      byKey.get(entry.key) ??
      byId.get(entry.period.id) ??
      scrapeClosed(texts.get(entry.key) ?? "", entry, losses)
  );
  return { closed, keys };
}

function takeLists(scraps: Scraps): Pick<Ledger, ListName> {
  const lists = LIST_NAMES.map((name) => [
    name,
    scraps.take<unknown>(periodLists[name].element),
  ]);
  return Object.fromEntries(lists) as Pick<Ledger, ListName>;
}

/** Whether any of it was entered by the user, and not worked out by the app. */
const hasEntries = (lists: Pick<Ledger, ListName>): boolean =>
  [lists.expenses, lists.receipts, lists.transfers].some(
    (list) => list.length > 0
  );

function noteDamage(
  ledger: Ledger,
  parts: (string | undefined)[],
  scraps: Scraps,
  losses: Loss[]
): void {
  const isCounted = parts.every(
    (text) => jsonOrNothing(text ?? "") !== undefined
  );
  const lost = isCounted
    ? scraps.leftOver() + badRefunds(ledger).length
    : undefined;
  if (lost === 0) return;
  losses.push({
    kind: "partOfPeriod",
    range: periodSpan(ledger.period),
    kept: ledger.expenses.length,
    lost,
  });
}

function scrapeClosed(
  text: string,
  digest: PeriodDigest,
  losses: Loss[]
): ClosedLedger[] {
  const scraps = scrapeRecords(text);
  const lists = takeLists(scraps);
  const { startBalance, ...fields } = scrapeFields(text, periodSchema.shape);
  if (!hasEntries(lists) && startBalance === undefined) {
    losses.push({ kind: "period", range: periodSpan(digest.period) });
    return [];
  }
  const ledger: Ledger = {
    period: { ...fields, ...digest.period, status: "closed", startBalance: 0 },
    ...lists,
  };
  ledger.period.startBalance =
    startBalance ?? digest.savedVsPlan - remaining(ledger);
  noteDamage(ledger, [text], scraps, losses);
  return [withNewReport(ledger)];
}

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

function salvageOpen(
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
