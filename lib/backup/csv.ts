import Papa from "papaparse";

import type { Copy } from "@/constants/copy";
import { compareDates } from "@/lib/engine/basics/dates";
import { paidForId } from "@/lib/engine/entries/costs";
import { type Entry, findEntries } from "@/lib/engine/entries/lists";
import type { Archive, Day } from "@/types";

/**
 * Every pay, expense and receipt, oldest first. The third column has what each
 * adds to its month's summary, so a month's rows add up to it.
 */
export function writeCsv(
  { closed, open }: Archive,
  copy: Copy,
  today: Day
): string {
  const { columns, types } = copy.csv;
  function rowOf(entry: Entry): (string | number)[] {
    const { date, amount, memo = "" } = entry.record;
    if (entry.type === "receipt") {
      const { record, paidFor } = entry;
      const method =
        record.kind === "refund" && record.toCard ? copy.methods.credit : "";
      // Money back for an expense is counted in that expense's row.
      return [
        date,
        types[record.kind],
        paidForId(record) ? 0 : amount,
        amount,
        paidFor ? copy.categories[paidFor.category] : "",
        method,
        memo,
      ];
    }
    const { fixed, category, method } = entry.record;
    const type =
      date > today ? copy.flow.billsToCome : types[fixed ? "bill" : "spent"];
    return [
      date,
      type,
      date > today ? 0 : 0 - entry.cost,
      -amount,
      copy.categories[category],
      copy.methods[method],
      memo,
    ];
  }
  const pays = closed.flatMap(({ period: { arrivedOn, pay } }) =>
    pay > 0 ? [[arrivedOn, copy.flow.pay, pay, pay, "", "", ""]] : []
  );
  const rows = [
    ...pays,
    ...findEntries([...closed, open], {})
      .reverse()
      .map(rowOf),
  ].sort(([a], [b]) => compareDates(String(a), String(b)));
  // Excel reads a file as UTF-8 only if it starts with a byte-order mark.
  return `\ufeff${Papa.unparse([columns, ...rows], { escapeFormulae: /^[=+\-@\t\r＝＋－＠]/ })}\r\n`;
}
