import { palette } from "@/constants/theme";
import type { CalendarDay } from "@/lib/engine/summaries/calendar";

/** Each colour has a shape too, so that colour is never the only sign. */
export const MARKS = {
  within: { icon: "check", color: palette.green },
  over: { icon: "alert", color: palette.red },
  noSpend: { icon: "star", color: palette.green },
  bill: { icon: "pin", color: palette.blue },
} as const;

export type MarkName = keyof typeof MARKS;

export const verdictMark = ({ verdict }: CalendarDay): MarkName | undefined =>
  verdict === "within" || verdict === "over" ? verdict : undefined;

export const marksOf = (day: CalendarDay): MarkName[] =>
  [
    verdictMark(day),
    day.isNoSpend ? ("noSpend" as const) : undefined,
    day.bills > 0 ? ("bill" as const) : undefined,
  ].filter((mark) => mark !== undefined);
