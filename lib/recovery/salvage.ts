import { compareDates, earlier, later } from "@/lib/engine/basics/dates";
import { periodSpan } from "@/lib/engine/periods/period";
import { DEFAULT_SETTINGS } from "@/lib/engine/periods/plan";
import { buildReport, isReportTrue } from "@/lib/engine/periods/report";
import { linksSchema } from "@/lib/storage/document-schemas";
import { type Dump, HEAD, isDocumentKey } from "@/lib/storage/documents";
import { PAGE_LENGTH } from "@/lib/storage/snapshot";
import { isObject, type Json } from "@/lib/storage/stored-format";
import type { Archive, Budget, ClosedLedger, Day } from "@/types";
import { budgetSchema, ledgerSchema } from "@/types/budget";
import { isDay } from "@/types/fields";
import { lastingLists, periodLists } from "@/types/lists";
import {
  closedPeriodSchema,
  openPeriodSchema,
  reportSchema,
  settingsSchema,
} from "@/types/records";

import { mendArchive } from "./mend";
import {
  listAt,
  type Loss,
  objectAt,
  periodAfter,
  periodIn,
  readFields,
  readLists,
  type Remains,
  remainsOf,
} from "./remains";

export interface Salvage {
  archive: Archive;
  /** Empty only where checksums prove that nothing is lost. */
  losses: Loss[];
  /** Where the periods that need no mending are stored. */
  keys: Map<ClosedLedger, string>;
}

type Stored = Map<unknown, Remains>;

const remainsIn = (dump: Dump): Stored =>
  new Map(
    Object.entries(dump).flatMap(([key, text]) =>
      isDocumentKey(key) && typeof text === "string"
        ? [[key, remainsOf(key, text)]]
        : []
    )
  );

const openIn = ({ json }: Remains): Json => objectAt(json.open);
const serialOf = ({ json }: Remains): number => Number(json.serial) || 0;

/** Formats 1 and 2 have no serial, so there the latest record decides. */
const lastStampOf = (root: Remains): string =>
  Object.values(openIn(root))
    .flatMap(listAt)
    .map(objectAt)
    .map(({ updatedAt, computedAt }) => String(updatedAt ?? computedAt ?? ""))
    .reduce(later, "");

export const lastSerial = (dump: Dump): number =>
  Math.max(
    0,
    ...[...remainsIn(dump).values()]
      .filter(({ isWhole }) => isWhole)
      .map(serialOf)
  );

/** The root that the head names, else the newest whole one; and a whole one to mend it from. */
function chooseRoot(
  stored: Stored,
  head: unknown,
  losses: Loss[]
): (Remains | undefined)[] {
  const roots = [...stored.values()]
    .filter((each) => isObject(each.json.open))
    .sort(
      (a, b) =>
        Number(b.isWhole) - Number(a.isWhole) ||
        serialOf(b) - serialOf(a) ||
        compareDates(lastStampOf(b), lastStampOf(a))
    );
  const [newest] = roots;
  const named = roots.find(({ key }) => key === head);
  if (named?.isWhole) return [named];
  if (named && (named === newest || isObject(openIn(named).period))) {
    const isPrevious =
      newest?.isWhole &&
      !newest.isOld &&
      newest.json.indexKey === named.json.indexKey &&
      !listAt(named.json.setAsideKeys).includes(newest.key);
    if (isPrevious) losses.push({ kind: "lastChange" });
    return [named, isPrevious ? newest : undefined];
  }
  // Only the latest root still has its previous one beside it.
  const isLatest =
    !stored.has(head) &&
    roots.every(({ isWhole }) => isWhole) &&
    stored.has(listAt(newest?.json.previousKeys)[0]);
  if (!isLatest) losses.push({ kind: "lastChange" });
  return [newest];
}

/** All that can be read of stored data, in any format and however it is damaged. Undefined if nothing can. */
export function salvage(dump: Dump, today: Day): Salvage | undefined {
  const stored = remainsIn(dump);
  const losses: Loss[] = [];
  const [root, previous] = chooseRoot(stored, dump[HEAD], losses);
  const { closed, keys } = salvageHistory(stored, root, today, losses);
  const hasPages = [...stored.values()].some(
    ({ json }) => listAt(json.expenses).length > 0
  );
  if (!root && closed.length === 0 && !hasPages) return undefined;

  const spare = previous && salvageBudget(stored, previous, closed, today, []);
  const budget = salvageBudget(stored, root, closed, today, losses, spare);
  const gaps = losses.flatMap(
    (loss) =>
      ("range" in loss && loss.kind !== "changed" && (loss.range ?? [])) || []
  );
  const archive = mendArchive(
    { ...budget, closed, gaps: [...budget.gaps, ...gaps] },
    () => {
      losses.push({
        kind: "changed",
        range: {
          first: (closed[0] ?? budget.open).period.startDate,
          last: budget.open.period.nextIncomeDate,
        },
      });
    }
  );
  if (root?.isOld) losses.push({ kind: "unproved" });
  return {
    archive,
    losses: [
      ...new Map(losses.map((loss) => [JSON.stringify(loss), loss])).values(),
    ],
    keys,
  };
}

function salvageHistory(
  stored: Stored,
  root: Remains | undefined,
  today: Day,
  losses: Loss[]
) {
  const { indexKey, closedCount, setAsideKeys } = root?.json ?? {};
  const index = stored.get(indexKey);
  const entries = index?.isWhole
    ? listAt(index.json.entries).map(objectAt)
    : [];
  const isListed = index?.isWhole
    ? entries.length === (closedCount ?? entries.length) &&
      entries.every(({ key }) => !index.isOld || stored.has(key))
    : root?.isWhole && indexKey === null;
  // The index only repeats what the periods hold, so they can do without it.
  const openId = root && objectAt(openIn(root).period).id;
  const wanted: Json[] = isListed
    ? entries
    : [...stored.values()]
        .map(({ key, json }) => ({ key, period: objectAt(json.period) }))
        .filter(
          ({ key, period }) =>
            period.id &&
            period.id !== openId &&
            !listAt(setAsideKeys).includes(key)
        )
        .sort((a, b) => compareDates(orderOf(a.period), orderOf(b.period)));

  const closed: ClosedLedger[] = [];
  const keys = new Map<ClosedLedger, string>();
  for (const entry of wanted) {
    const remains = stored.get(entry.key);
    const ledger = salvageClosed(
      remains,
      objectAt(entry.period),
      closed,
      today,
      losses
    );
    if (ledger) closed.push(ledger);
    if (ledger && remains?.isWhole && !remains.isOld)
      keys.set(ledger, remains.key);
  }
  if (
    !isListed &&
    wanted.length !==
      (closedCount ?? (root?.isOld && !indexKey ? 0 : entries.length || NaN))
  )
    losses.push({ kind: "history" });
  return { closed, keys };
}

const orderOf = ({
  startDate,
  arrivedOn,
  nextIncomeDate,
  closedAt,
}: Json): string => [startDate, arrivedOn ?? nextIncomeDate, closedAt].join();

function salvageClosed(
  remains: Remains | undefined,
  outline: Json,
  history: ClosedLedger[],
  today: Day,
  losses: Loss[]
): ClosedLedger | undefined {
  const { json = {}, isWhole = false } = remains ?? {};
  const guess = periodAfter(history, today);
  const fallback = readFields(
    closedPeriodSchema,
    { arrivedOn: outline.nextIncomeDate, ...outline },
    { ...guess, arrivedOn: guess.nextIncomeDate, pay: 0, choices: {} },
    () => {}
  );
  let isChanged = !isWhole;
  const period = readFields(
    closedPeriodSchema,
    periodIn(json, history),
    fallback,
    () => (isChanged = true)
  );
  const range = periodSpan(period);
  if (!isObject(json.period) && listAt(json.expenses).length === 0)
    return void losses.push({ kind: "period", range });

  const ledger = {
    period,
    ...readLists(
      periodLists,
      { found: json, counts: objectAt(json.counts), range },
      losses
    ),
  };
  const { periodId, ...written } = objectAt(json.report);
  const report = readFields(
    reportSchema,
    written,
    buildReport(ledger),
    () => (isChanged = true)
  );
  if (isChanged) losses.push({ kind: "changed", range });
  // The report of a period that is known to have changed is simply written again.
  return {
    ...ledger,
    report:
      isChanged && !isReportTrue({ ...ledger, report })
        ? buildReport(ledger)
        : report,
  };
}

function salvageBudget(
  stored: Stored,
  root: Remains | undefined,
  history: ClosedLedger[],
  today: Day,
  losses: Loss[],
  spare?: Budget
): Budget {
  const { json = {}, isWhole = false } = root ?? {};
  const found = objectAt(json.open);
  const counts = objectAt(json.counts);
  const isPage = ({ json: each }: Remains) =>
    "expenses" in each && !("period" in each || "report" in each);
  const pages = root
    ? listAt(json.pageKeys).map((key) => stored.get(key))
    : [...stored.values()].filter(isPage);
  const expenses = [...pages.map((page) => page?.json), found].flatMap((part) =>
    listAt(part?.expenses)
  );
  const expected =
    Number(counts.expenses ?? listAt(found.expenses).length) +
    PAGE_LENGTH * Number(counts.pageKeys ?? pages.length);

  const firstDay = expenses
    .map((each) => String(objectAt(each).date))
    .filter(isDay)
    .reduce(earlier, today);
  const period = readFields(
    openPeriodSchema,
    periodIn(found, history),
    spare?.open.period ?? periodAfter(history, firstDay),
    () => spare ?? losses.push({ kind: "plan" })
  );
  const range = periodSpan(period);
  const open = {
    period,
    ...readLists(
      periodLists,
      {
        found: { ...found, expenses },
        counts: { ...counts, expenses: expected },
        spare: spare?.open,
        range,
      },
      losses
    ),
  };
  const onSettingsLoss = () => spare ?? losses.push({ kind: "settings" });
  const strays = Object.keys({ ...json, ...found }).filter(
    (name) => !KNOWN_PARTS.has(name)
  );
  if (
    !isWhole ||
    strays.length > 0 ||
    pages.some((page) => page && !page.isWhole)
  )
    losses.push({ kind: "changed", range });
  const { coachAnswers, exportedOn } = budgetSchema.shape;
  if (!coachAnswers.safeParse(json.coachAnswers).success) onSettingsLoss();
  return {
    settings: readFields(
      settingsSchema,
      json.settings,
      spare?.settings ?? DEFAULT_SETTINGS,
      onSettingsLoss
    ),
    coachAnswers:
      coachAnswers.safeParse(json.coachAnswers).data ?? spare?.coachAnswers,
    exportedOn: exportedOn.safeParse(json.exportedOn).data,
    ...readLists(lastingLists, { found: json, counts, spare }, losses),
    open,
  };
}

/** Any other name in a root is a garbled one, and hides what it held. */
const KNOWN_PARTS = new Set([
  ...["checksum", "format", "counts", "categoryBudgets"],
  ...Object.keys({
    ...linksSchema.shape,
    ...budgetSchema.shape,
    ...ledgerSchema.shape,
  }),
]);
