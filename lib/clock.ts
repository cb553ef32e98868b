import { addDays } from "@/lib/engine/basics/dates";
import type { Day, Moment } from "@/types";

import { offsetAt, refreshTimeZone } from "./time-zone";

const MINUTE_MS = 60_000;

/** `YYYY-MM-DDTHH:mm…`, as the phone's clock shows an instant. */
function wallTime(instant: Date | string): string {
  const time = new Date(instant).getTime();
  return new Date(time + offsetAt(time) * MINUTE_MS).toISOString();
}

export const localDayOf = (instant: Date | string): Day =>
  wallTime(instant).slice(0, 10);

export const localTimeOf = (instant: Date): string =>
  wallTime(instant).slice(11, 16);

/** The instant at which the phone's clock shows this day and time. */
export function localInstant(day: Day, time: string): Date {
  const asUtc = Date.parse(`${day}T${time}Z`);
  // Twice, since the clocks may change between the first guess and the answer.
  const guess = asUtc - offsetAt(asUtc) * MINUTE_MS;
  return new Date(asUtc - offsetAt(guess) * MINUTE_MS);
}

export function readClock(): Moment {
  refreshTimeZone();
  const now = new Date();
  return { today: localDayOf(now), now: now.toISOString() };
}

export const millisecondsToMidnight = (): number =>
  localInstant(addDays(readClock().today, 1), "00:00").getTime() - Date.now();
