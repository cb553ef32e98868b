/** A browser's `Date` follows the system's zone by itself. */
export function refreshTimeZone(): void {}

export const offsetAt = (instant: number): number =>
  -new Date(instant).getTimezoneOffset();
