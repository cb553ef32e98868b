import { expect, test } from "@jest/globals";
import Papa from "papaparse";

import { catalogues } from "@/constants/copy";
import { writeCsv } from "@/lib/backup/csv";
import { matchBank } from "@/lib/engine/entries/matching";
import {
  changed,
  closed,
  MONDAY,
  received,
  spend,
  started,
} from "@/tests/support/budgets";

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
  const file = writeCsv(budget, catalogues.en);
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
  ]);
  expect(file).toContain("2027-01-04,Spent,1000,600,Food,Check card,김밥\r\n");
  expect(file).toContain(
    "2027-01-04,Money back,400,,Food,,\r\n2027-01-06,Correction,-7000,,,,\r\n"
  );
});

test("in Korean its headings and words are Korean", () => {
  expect(writeCsv(budget, catalogues.ko)).toContain(
    "날짜,구분,금액,실제 부담액,카테고리,결제 수단,메모\r\n2027-01-04,지출,1000,600,식비,체크카드,김밥"
  );
});
