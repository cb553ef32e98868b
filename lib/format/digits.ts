// By hand, because Intl formatters are slow to construct on Android.
export const groupDigits = (amount: number): string =>
  String(amount).replace(/\B(?=(\d{3})+$)/g, ",");

const MILLION = 1_000_000;

/**
 * An amount for a narrow cell, in the largest of `units` that it reaches.
 * Cut, not rounded, so that it never overstates.
 */
export function shortDigits(
  amount: number,
  units: readonly (readonly [size: number, suffix: string])[]
): string {
  if (amount < 0) return `-${shortDigits(-amount, units)}`;
  const unit = units.find(([size]) => amount >= size);
  if (!unit || amount < MILLION) return groupDigits(amount);
  const [size, suffix] = unit;
  const step = amount < 100 * size ? 100 : 1;
  return `${groupDigits(Math.floor((amount * step) / size) / step)}${suffix}`;
}
