import { periodSpan } from "@/lib/engine/periods/period";
import type {
  DayRange,
  Expense,
  PerCategory,
  PeriodDigest,
  Receipt,
} from "@/types";

/** A record's memo, or else what kind of record it is. */
export const nameOf = (
  record: Pick<Expense, "memo" | "category"> | Receipt,
  words: {
    categories: PerCategory<string>;
    receiptKinds: Record<Receipt["kind"], string>;
  }
): string =>
  record.memo ||
  ("kind" in record
    ? words.receiptKinds[record.kind]
    : words.categories[record.category]);

export const periodNames = (
  digests: readonly PeriodDigest[],
  dates: { range(range: DayRange): string }
): string =>
  digests.map(({ period }) => dates.range(periodSpan(period))).join(", ");
