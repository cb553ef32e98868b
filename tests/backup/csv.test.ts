import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import Papa from "papaparse";

import { writeCsv } from "@/lib/backup/csv";
import { monthOf } from "@/lib/engine/basics/dates";
import { sumBy } from "@/lib/engine/basics/money";
import { matchBank } from "@/lib/engine/entries/matching";
import { summariseMonth } from "@/lib/engine/summaries/month-summary";
import {
  changed,
  closed,
  MONDAY,
  received,
  spend,
  started,
} from "@/tests/support/budgets";
import { catalogues } from "@/tests/support/catalogues";
import { anyLifetime, live } from "@/tests/support/lifetimes";

const MEMOS = ["김밥", 'a,"b"', "=1+1", "@SUM(1)", "-2\n+3"];
let budget = MEMOS.reduce(
  (before, memo) => spend(before, MONDAY, 1_000, { id: memo, memo }),
  started()
);
budget = closed(
  received(budget, MONDAY, 400, { expenseId: "김밥" }),
  "2027-01-05"
);
budget = changed(budget, "2027-01-06", (b, at) =>
  matchBank(b, { id: "c", unrecorded: 7_000 }, at)
);

test("Fault, Korean text in a spreadsheet: each memo is one cell of text, and amounts stay numbers", () => {
  const file = writeCsv(budget, catalogues.en, "2027-01-06");
  expect(file.startsWith("\ufeffDate,")).toBe(true);
  const rows = Papa.parse(file.trim(), { header: true }).data;
  expect(rows.map(({ Memo }) => Memo)).toEqual([
    "김밥",
    'a,"b"',
    "'=1+1",
    "'@SUM(1)",
    "'-2\n+3",
    "",
    "",
    "",
  ]);
  expect(file).toContain(
    "2027-01-04,Spent,-600,-1000,Food,Check card,김밥\r\n"
  );
  expect(file).toContain(
    "2027-01-04,Money back,0,400,Food,,\r\n2027-01-05,Pay,100000,100000,,,\r\n2027-01-06,Correction,-7000,-7000,,,\r\n"
  );
});

test("in Korean its headings and words are Korean", () => {
  expect(writeCsv(budget, catalogues.ko, "2027-01-06")).toContain(
    "날짜,구분,금액,원래 금액,카테고리,결제 수단,메모\r\n2027-01-04,지출,-600,-1000,식비,체크카드,김밥"
  );
});

test("Fault, a spreadsheet that does not add up: each month's rows, pay included, add up to its summary", () =>
  fc.assert(
    fc.property(anyLifetime, (events) => {
      const { budget: life, today } = live(events);
      const rows = Papa.parse(writeCsv(life, catalogues.en, today).trim(), {
        header: true,
        dynamicTyping: { Amount: true },
      }).data;
      for (const month of new Set(rows.map((row) => monthOf(row.Date))))
        expect(
          sumBy(
            rows.filter((row) => row.Date.startsWith(month)),
            (row) => row.Amount
          )
        ).toBe(summariseMonth(life, life.closed, month, today).saved);
    }),
    { numRuns: 10 }
  ));
