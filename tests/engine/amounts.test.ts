import { expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { amountCopy, won } from "@/constants/copy/en/formats";
import { readAmount, readSignedAmount } from "@/lib/input/read-amount";
import { readWeight } from "@/lib/input/read-weight";
import { problemOf } from "@/tests/support/problems";

test.each([
  "12000",
  "12,000",
  "12 000",
  "12\u00a0000",
  "12\u202f000",
  " 12000\n",
  "₩12,000",
  "₩ 12,000",
  "\\12,000",
  "12000원",
  "12,000 원",
  "１２０００",
  "￦１２，０００",
  "012000",
])("%j reads as 12,000", (text) => {
  expect(readAmount("amount", text)).toBe(12_000);
});

test.each([
  ["", "amountMissing"],
  ["₩", "amountMissing"],
  ["12.50", "amountHasDecimal"],
  ["12.000", "amountHasDecimal"],
  ["１２．５", "amountHasDecimal"],
  ["-5", "amountHasSign"],
  ["+5", "amountHasSign"],
  ["−5", "amountHasSign"],
  ["1만", "amountHasLetters"],
  ["1e3", "amountHasLetters"],
  ["$12", "amountHasLetters"],
  ["12²", "amountHasLetters"],
  ["12,50", "amountBadlyGrouped"],
  ["1,2,3", "amountBadlyGrouped"],
  ["5000 3000", "amountBadlyGrouped"],
])("%j is refused as %s", (text, kind) => {
  expect(problemOf(() => readAmount("amount", text))).toEqual({ kind });
});

test("any amount that the app shows reads back as itself", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -9_999_999_999, max: 9_999_999_999 }),
      (amount) => {
        expect(readSignedAmount("amount", won(amount))).toBe(amount);
      }
    )
  );
});

test("a weight takes a point or a comma, and nothing else", () => {
  expect(
    ["1.5", "1,5", "１．５", ".5"].map((text) =>
      readWeight("weekdayWeight", text)
    )
  ).toEqual([1.5, 1.5, 1.5, 0.5]);
  for (const text of ["", "-1", "1,000", "x"]) {
    expect(problemOf(() => readWeight("weekdayWeight", text)).kind).toBe(
      "badWeight"
    );
  }
});

test("a calendar cell's amount is short, and never rounded up", () => {
  const amounts = [
    999_999, 1_000_000, 1_259_999, 99_999_999, 100_000_000, 9_999_999_999,
  ];
  expect(amounts.map(amountCopy.short)).toEqual([
    "999,999",
    "1M",
    "1.25M",
    "99.99M",
    "100M",
    "9.99B",
  ]);
});
