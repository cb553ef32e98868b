import KoreanLunarCalendar from "korean-lunar-calendar";

import type { Day } from "@/types";

import { addDays, addMonths, dayInMonth, isWeekend, weekdayOf } from "./dates";

/** Outside these years only weekends are known. */
const [FIRST_KNOWN, LAST_KNOWN] = [2026, 2050];
const SUNDAY = 6;

/** Each holiday's date, and which clash earns it a substitute besides one with another holiday. */
const HOLIDAYS = {
  newYear: { solar: "01-01" },
  seollal: { lunar: [1, 1], isThreeDays: true, movesFrom: "sunday" },
  independence: { solar: "03-01", movesFrom: "weekend" },
  labour: { solar: "05-01", movesFrom: "weekend" },
  children: { solar: "05-05", movesFrom: "weekend" },
  buddha: { lunar: [4, 8], movesFrom: "weekend" },
  memorial: { solar: "06-06" },
  constitution: { solar: "07-17", movesFrom: "weekend" },
  liberation: { solar: "08-15", movesFrom: "weekend" },
  chuseok: { lunar: [8, 15], isThreeDays: true, movesFrom: "sunday" },
  foundation: { solar: "10-03", movesFrom: "weekend" },
  hangul: { solar: "10-09", movesFrom: "weekend" },
  christmas: { solar: "12-25", movesFrom: "weekend" },
} satisfies Record<string, Rule>;

interface Rule {
  solar?: string;
  lunar?: number[];
  isThreeDays?: boolean;
  movesFrom?: "sunday" | "weekend";
}

export type Holiday = keyof typeof HOLIDAYS | "substitute";

function daysOf(
  { solar, lunar: [month = 1, date = 1] = [], isThreeDays }: Rule,
  year: number
): Day[] {
  if (solar) return [`${year}-${solar}`];
  const calendar = new KoreanLunarCalendar();
  calendar.setLunarDate(year, month, date, false);
  const found = calendar.getSolarCalendar();
  const day = dayInMonth(addMonths(`${year}-01`, found.month - 1), found.day);
  return isThreeDays ? [addDays(day, -1), day, addDays(day, 1)] : [day];
}

function holidaysIn(year: number): Map<Day, Holiday> {
  const holidays = new Map<Day, Holiday>();
  if (year < FIRST_KNOWN || year > LAST_KNOWN) return holidays;
  const owed: Day[] = [];
  for (const [name, rule] of Object.entries<Rule>(HOLIDAYS)) {
    for (const day of daysOf(rule, year)) {
      const weekday = weekdayOf(day);
      const isLost =
        rule.movesFrom === "weekend" ? isWeekend(weekday) : weekday === SUNDAY;
      if (rule.movesFrom && (isLost || holidays.has(day))) owed.push(day);
      if (!holidays.has(day)) holidays.set(day, name as Holiday);
    }
  }
  for (let day of owed.sort()) {
    while (holidays.has(day) || isWeekend(weekdayOf(day)))
      day = addDays(day, 1);
    holidays.set(day, "substitute");
  }
  return holidays;
}

const years: Record<string, Map<Day, Holiday>> = {};

/** Korea's public holidays. Elections and one-off days cannot be known ahead. */
export const holidayOn = (day: Day): Holiday | undefined =>
  (years[day.slice(0, 4)] ??= holidaysIn(Number(day.slice(0, 4)))).get(day);

/** The day itself if it is a business day, else the nearest one in that direction. */
export function businessDayFrom(day: Day, step: 1 | -1): Day {
  return isWeekend(weekdayOf(day)) || holidayOn(day)
    ? businessDayFrom(addDays(day, step), step)
    : day;
}
