import { z } from "zod";

import { MAX_BACKUP_MEGABYTES } from "@/constants/bounds";
import { CATEGORIES } from "@/constants/categories";
import { compareDates } from "@/lib/engine/basics/dates";
import { standings } from "@/lib/engine/categories/standings";
import { buildReport } from "@/lib/engine/periods/report";
import { mendArchive } from "@/lib/recovery/mend";
import type {
  Archive,
  Budget,
  ClosedLedger,
  Expense,
  Ledger,
  PeriodReport,
} from "@/types";
import { budgetPartsOf } from "@/types/budget";
import { field } from "@/types/fields";
import { lastingLists, mapValues, periodLists, schemasOf } from "@/types/lists";
import {
  coachAnswersSchema,
  expenseSchema,
  reportSchema,
  settingsSchema,
} from "@/types/records";

import {
  type FlatPeriod,
  flatPeriodSchema,
  type FlatShare,
  flattenPeriod,
  unflattenPeriod,
} from "./flat-period";
import { type BackupFault, InvalidBackup } from "./invalid-backup";

const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** Lists that the spec does not name. A file has one only if it is not empty. */
const isOptionalList = (name: string): boolean =>
  ![
    "periods",
    "expenses",
    "transfers",
    "categoryBudgets",
    "dayLimits",
    "reports",
  ].includes(name);

type Owned<Item> = Item & { periodId: string };

/** In a file, each record names its period. */
function owned(schema: z.ZodType): z.ZodType {
  const periodId = field.id;
  return schema instanceof z.ZodDiscriminatedUnion
    ? z.discriminatedUnion(
        "kind",
        (schema.options as z.ZodObject[]).map(owned) as [z.ZodObject]
      )
    : (schema as z.ZodObject).safeExtend({ periodId });
}

const categoryBudgetSchema = z.strictObject({
  id: field.id,
  periodId: field.id,
  category: field.category,
  share: field.share,
  limit: field.signedWon,
});

type Backup = Pick<
  Budget,
  "settings" | "coachAnswers" | keyof typeof lastingLists
> & {
  [Name in keyof typeof periodLists]: Owned<Ledger[Name][number]>[];
} & {
  version: typeof BACKUP_VERSION;
  periods: FlatPeriod[];
  categoryBudgets: z.infer<typeof categoryBudgetSchema>[];
  reports: Owned<PeriodReport>[];
  waitingBills: Owned<Expense>[];
};

const lists = {
  periods: z.array(flatPeriodSchema),
  ...mapValues(periodLists, (list) => z.array(owned(list().element))),
  categoryBudgets: z.array(categoryBudgetSchema),
  reports: z.array(owned(reportSchema)),
  ...schemasOf(lastingLists),
  waitingBills: z.array(owned(expenseSchema)),
};

export const backupSchema = z.strictObject({
  version: z.literal(BACKUP_VERSION),
  settings: settingsSchema,
  coachAnswers: coachAnswersSchema.optional(),
  ...mapValues(lists, (list, name) =>
    isOptionalList(name) ? (list as z.ZodType).default([]) : list
  ),
}) as unknown as z.ZodType<Backup>;

/** Passes through the schema, so equal data always gives an equal file. */
export function writeBackup({ closed, ...budget }: Archive): string {
  const { open, exportedOn, ...lasting } = budgetPartsOf(budget);
  const ledgers: (Ledger & { report?: PeriodReport })[] = [...closed, open];
  const gather = (recordsOf: (ledger: (typeof ledgers)[number]) => object[]) =>
    ledgers.flatMap((ledger) =>
      recordsOf(ledger).map((record) => ({
        ...record,
        periodId: ledger.period.id,
      }))
    );
  const backup = z.compile(backupSchema).parse({
    version: BACKUP_VERSION,
    ...lasting,
    waitingBills: lasting.waitingBills.map((bill) => ({
      ...bill,
      periodId: open.period.id,
    })),
    periods: ledgers.map(({ period }) => flattenPeriod(period)),
    ...mapValues(periodLists, (_list, name) =>
      gather((ledger) => ledger[name])
    ),
    categoryBudgets: gather(({ period, report }) =>
      CATEGORIES.map((category) => ({
        id: `${period.id}-${category}`,
        category,
        share: period.shares[category] / 100,
        limit: (report?.perCategory ?? standings(open))[category].limit,
      }))
    ),
    reports: gather(({ report }) => (report ? [report] : [])),
  });
  const parts = Object.entries(backup).filter(
    ([name, part]) =>
      !(isOptionalList(name) && Array.isArray(part) && part.length === 0)
  );
  return JSON.stringify(Object.fromEntries(parts));
}

function refuse(fault: BackupFault): never {
  throw new InvalidBackup(fault);
}

/** Sorts a backup's records into periods, and checks that they fit together. */
export function toArchive(backup: Backup): Archive {
  const periods = [...backup.periods].sort(
    (a, b) =>
      compareDates(a.startDate, b.startDate) ||
      compareDates(a.nextIncomeDate, b.nextIncomeDate) ||
      compareDates(a.status, b.status)
  );
  const count = periods.filter(({ status }) => status === "open").length;
  if (count !== 1) refuse({ kind: "openCount", count });

  function byPeriod<Item>(records: Owned<Item>[]): Map<string, Item[]> {
    const groups = new Map(periods.map(({ id }) => [id, [] as Item[]]));
    for (const { periodId, ...record } of records)
      (
        groups.get(periodId) ?? refuse({ kind: "unknownPeriod", id: periodId })
      ).push(record as Item);
    return groups;
  }
  const grouped = mapValues(periodLists, (_list, name) =>
    byPeriod<object>(backup[name])
  );
  const shares = byPeriod<FlatShare>(backup.categoryBudgets);
  const reports = byPeriod<PeriodReport>(backup.reports);

  const waitingBills = [
    ...byPeriod<Expense>(backup.waitingBills).values(),
  ].flat();
  const closed: ClosedLedger[] = [];
  for (const flat of periods) {
    const period = unflattenPeriod(flat, shares.get(flat.id) ?? [], closed);
    const ledger = {
      period,
      ...mapValues(grouped, (groups) => groups.get(flat.id)),
    } as Ledger;
    const [report, another] = reports.get(flat.id) ?? [];
    if (another) refuse({ kind: "repeated", list: "reports", id: flat.id });
    if ("arrivedOn" in period)
      closed.push({ ...ledger, period, report: report ?? buildReport(ledger) });
    else if (flat !== periods.at(-1)) break;
    else if (report) refuse({ kind: "reportOnOpen" });
    else
      return mendArchive(
        { ...budgetPartsOf({ ...backup, waitingBills, open: ledger }), closed },
        refuse
      );
  }
  return refuse({ kind: "openNotLast" });
}
