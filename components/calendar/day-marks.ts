import { copy } from "@/constants/copy";
import { palette, type IconName } from "@/constants/theme";
import type { CalendarDay } from "@/lib/engine/summaries/calendar";

interface Mark {
  icon: IconName;
  color: string;
  text: string;
}

const text = copy.calendar;

/** Each colour has a shape too, so that colour is never the only sign. */
export const MARKS = {
  within: { icon: "check", color: palette.green, text: text.within },
  over: { icon: "alert", color: palette.red, text: text.over },
  noSpend: { icon: "star", color: palette.green, text: text.noSpend },
  bill: { icon: "pin", color: palette.blue, text: text.bill },
} satisfies Record<string, Mark>;

export const verdictMark = ({ verdict }: CalendarDay): Mark | undefined =>
  verdict === "within" || verdict === "over" ? MARKS[verdict] : undefined;

export const marksOf = (day: CalendarDay): Mark[] =>
  [
    verdictMark(day),
    day.isNoSpend ? MARKS.noSpend : undefined,
    day.bills > 0 ? MARKS.bill : undefined,
  ].filter((mark) => mark !== undefined);
