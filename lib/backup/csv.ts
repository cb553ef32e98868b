import Papa from "papaparse";

import type { Copy } from "@/constants/copy";
import { findEntries, type Entry } from "@/lib/engine/entries/lists";
import type { Archive } from "@/types";

/** Every expense and receipt, oldest first, one to a row. */
export function writeCsv({ closed, open }: Archive, copy: Copy): string {
  const { columns, types } = copy.csv;
  const rowOf = (entry: Entry) => {
    const { date, amount, memo = "" } = entry.record;
    if (entry.type === "receipt") {
      const { record, paidFor } = entry;
      const category = paidFor ? copy.categories[paidFor.category] : "";
      return [
        date,
        types[record.kind],
        amount,
        "",
        category,
        record.toCard ? copy.methods.credit : "",
        memo,
      ];
    }
    const { fixed, category, method } = entry.record;
    const type = fixed ? types.bill : types.spent;
    return [
      date,
      type,
      amount,
      entry.cost,
      copy.categories[category],
      copy.methods[method],
      memo,
    ];
  };
  const data = findEntries([...closed, open], {})
    .reverse()
    .map(rowOf);
  // Excel reads a file as UTF-8 only if it starts with a byte-order mark.
  return `\ufeff${Papa.unparse([columns, ...data], { escapeFormulae: /^[=+\-@\t\r＝＋－＠]/ })}\r\n`;
}
