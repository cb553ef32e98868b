// By hand, because Intl formatters are slow to construct on Android.
export const groupDigits = (amount: number): string =>
  String(amount).replace(/\B(?=(\d{3})+$)/g, ",");

export const won = (amount: number): string =>
  `${amount < 0 ? "-" : ""}₩${groupDigits(Math.abs(amount))}`;

export const signedWon = (amount: number): string =>
  `${amount > 0 ? "+" : ""}${won(amount)}`;

const MILLION = 1_000_000;
const BILLION = 1_000_000_000;

/** At most seven characters and a sign. Cut, not rounded, so it never overstates. */
export function shortDigits(amount: number): string {
  if (amount < 0) return `-${shortDigits(-amount)}`;
  if (amount < MILLION) return groupDigits(amount);
  const [unit, suffix] = amount < BILLION ? [MILLION, "M"] : [BILLION, "B"];
  const step = amount < 100 * unit ? 100 : 1;
  return `${Math.floor((amount * step) / unit) / step}${suffix}`;
}
