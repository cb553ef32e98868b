import { getCalendars } from "expo-localization";

// Hermes keeps the zone that it started in, so `Date` is wrong after travel
// until the app restarts. The system is asked instead.

const systemZone = (): string | undefined =>
  getCalendars()[0].timeZone ?? undefined;

const launchZone = systemZone();
let zone = launchZone;
/** Slow to construct on Android, so made only once the zone has changed. */
let wallClock: Intl.DateTimeFormat | undefined;

export function refreshTimeZone(): void {
  const current = systemZone();
  if (current === zone) return;
  zone = current;
  wallClock = new Intl.DateTimeFormat("en-US", {
    timeZone: zone,
    hour12: false,
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
  });
}

/** How many minutes the phone's clock is ahead of UTC at an instant. */
export function offsetAt(instant: number): number {
  if (!wallClock) return -new Date(instant).getTimezoneOffset();
  const [month = 1, day, year = 0, hour = 0, minute] = (
    wallClock.format(instant).match(/\d+/g) ?? []
  ).map(Number);
  return (
    Date.UTC(year, month - 1, day, hour % 24, minute) / 60_000 -
    Math.floor(instant / 60_000)
  );
}
