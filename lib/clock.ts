import dayjs from "dayjs";

import type { Day, Moment } from "@/types";

export const localDayOf = (instant: Date | string): Day =>
  dayjs(instant).format("YYYY-MM-DD");

/** The instant at which the phone's clock shows this day and time. */
export const localInstant = (day: Day, time: string): Date =>
  dayjs(`${day}T${time}`).toDate();

export function readClock(): Moment {
  const now = new Date();
  return { today: localDayOf(now), now: now.toISOString() };
}

export const millisecondsToMidnight = (): number =>
  dayjs().endOf("day").diff() + 1;
