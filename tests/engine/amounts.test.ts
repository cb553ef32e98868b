import { expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { sumBy } from "@/lib/engine/basics/money";
import { attempt } from "@/lib/engine/basics/refusal";
import { groupDigits } from "@/lib/format";
import { readWeight } from "@/lib/input/plan-values";
import { readAmount, readSignedAmount, readSum } from "@/lib/input/read-amount";
import { regroup } from "@/lib/input/regroup";
import { catalogues } from "@/tests/support/catalogues";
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
  "1만2천",
  "1만 2,000원",
  "1.2만",
  "만2천원",
  "1만 2천 원",
  "１만２천",
  "12천",
  "만 이천",
  "일만이천원",
  "\u200b12,\u2060000\u200e",
  "1만2천".normalize("NFD"),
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
  ["이삼만", "amountAmbiguous"],
  ["12000+3000", "amountIsSum"],
  ["5000-300", "amountIsSum"],
  ["2만5", "amountAmbiguous"],
  ["3천5", "amountAmbiguous"],
  ["1억2천", "amountAmbiguous"],
  ["1만2만", "amountAmbiguous"],
  ["1만20000", "amountAmbiguous"],
  ["1.2만3천", "amountAmbiguous"],
  ["1.23456만", "amountHasDecimal"],
  ["1,2만", "amountBadlyGrouped"],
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
        for (const { amounts } of Object.values(catalogues)) {
          expect(readSignedAmount("amount", amounts.won(amount))).toBe(amount);
        }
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
  expect(amounts.map((amount) => catalogues.en.amounts.short(amount))).toEqual([
    "999,999",
    "1M",
    "1.25M",
    "99.99M",
    "100M",
    "9.99B",
  ]);
});

test.each([
  ["만원", 10_000],
  ["삼만", 30_000],
  ["3만 오천", 35_000],
  ["1만500", 10_500],
  ["5천5백", 5_500],
  ["250만", 2_500_000],
  ["2천5백만", 25_000_000],
  ["1억2천만", 120_000_000],
  ["1억 2,345만 6,789원", 123_456_789],
  ["0.07만", 700],
])("%j reads as %d", (text, amount) => {
  expect(readAmount("amount", text)).toBe(amount);
});

test("in Korean, short amounts use 만 and 억, and months keep their numbers", () => {
  const { amounts, dates } = catalogues.ko;
  expect(
    [999_999, 1_259_999, 99_999_999, 125_000_000].map((amount) =>
      amounts.short(amount)
    )
  ).toEqual(["999,999", "125만", "9,999만", "1.25억"]);
  expect(
    ["2027-01", "2027-10", "2027-11", "2027-12"].map(dates.narrowMonth)
  ).toEqual(["1", "10", "11", "12"]);
  expect(dates.withWeekday("2027-01-25")).toBe("1월 25일 (월)");
});

test("a range of dates across New Year shows both years", () => {
  const range = { first: "2026-12-25", last: "2027-01-25" };
  expect(
    Object.values(catalogues).map(({ dates }) => dates.range(range))
  ).toEqual([
    "25 Dec 2026 – 25 Jan 2027",
    "2026년 12월 25일 ~ 2027년 1월 25일",
  ]);
});

test.each([
  ["50000/3", 16_666],
  ["4500+3000", 7_500],
  ["1만 + 5만÷3", 26_666],
  ["５００＋１", 501],
])("the entry form works %j out as %d", (text, amount) => {
  expect(readSum("amount", text)).toBe(amount);
});

test.each([
  ["5/0", "amountSplitByZero"],
  ["5+", "amountMissing"],
  ["+5", "amountHasSign"],
  ["12.50+1", "amountHasDecimal"],
])("the entry form refuses %j as %s", (text, kind) => {
  expect(problemOf(() => readSum("amount", text))).toEqual({ kind });
});

/** As it is spoken: 삼만 오천. */
function inHangul(
  amount,
  units = [
    [1e8, "억"],
    [1e4, "만"],
    [1e3, "천"],
    [100, "백"],
    [10, "십"],
  ]
) {
  const unit = units.find(([size]) => amount >= size);
  if (!unit) return " 일이삼사오육칠팔구"[amount].trim();
  return `${inHangul(Math.floor(amount / unit[0]))}${unit[1]} ${inHangul(amount % unit[0])}`;
}

test("however its amounts are written, a sum of splits reads as its value or is refused, and is never misread", () => {
  const anyTerm = fc.record({
    amount: fc
      .integer({ min: 1, max: 99_999 })
      .chain((digits) => fc.constantFrom(digits, digits * 100, digits * 1_000)),
    write: fc.constantFrom(
      String,
      groupDigits,
      catalogues.ko.amounts.won,
      (amount) => `\u200e₩${groupDigits(amount)}\u200b`,
      inHangul
    ),
    people: fc.integer({ min: 1, max: 9 }),
  });
  fc.assert(
    fc.property(fc.array(anyTerm, { minLength: 1, maxLength: 3 }), (terms) => {
      const text = terms
        .map(
          ({ amount, write, people }) =>
            write(amount) + (people > 1 ? `/${people}` : "")
        )
        .join("+");
      const { value, refusal } = attempt(() => readSum("amount", text));
      // In speech, 이만 오 leaves a unit out.
      if (refusal)
        expect([
          refusal.problem.kind,
          terms.some(({ write }) => write === inHangul),
        ]).toEqual(["amountAmbiguous", true]);
      else
        expect(value).toBe(
          sumBy(terms, ({ amount, people }) => Math.floor(amount / people))
        );
    })
  );
});

test.each([
  ["1,200", "1,2000", 0, "12,000|"],
  ["12,000", "152,000", 5, "15|2,000"],
  ["123,000", "1253,000", 5, "1,25|3,000"],
  ["1,234", "1,34", 2, "1|34"],
  ["", "12,50", 0, "12,50|"],
  ["12", "12,", 0, "12,|"],
  ["12,000", "12,000마", 0, "12,000마|"],
])(
  "a field that showed %j and is edited to %j, with %d after the caret, shows %j",
  (before, typed, tail, expected) => {
    const { text, caret } = regroup(before, typed, tail);
    expect(`${text.slice(0, caret)}|${text.slice(caret)}`).toBe(expected);
  }
);

test("an axis has one notation", () => {
  expect(
    [2_500_000, 1_250_000, 400_000].map((amount) =>
      catalogues.en.amounts.short(amount, 2_500_000)
    )
  ).toEqual(["2.5M", "1.25M", "0.4M"]);
});
