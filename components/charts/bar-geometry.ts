import { palette } from "@/constants/theme";
import { isOver as isOverLimit } from "@/lib/engine/limits/daily-limits";

export const BAR_HEIGHT = 16;

export interface BarFigures {
  limit: number;
  spent: number;
  /** The limit before transfers, where there are any. */
  allotted?: number;
  pace?: number;
}

/** Places along the bar, from 0 to 1. */
export interface BarGeometry {
  limitAt: number;
  spentAt: number;
  allottedAt: number;
  paceAt?: number;
  color: string;
  isOver: boolean;
}

export function barGeometry({
  limit,
  spent,
  allotted = limit,
  pace,
}: BarFigures): BarGeometry {
  const isOver = isOverLimit({ spent, limit });
  const length = Math.max(limit, spent, allotted);
  const at = (amount: number) =>
    length > 0 ? Math.max(0, amount) / length : 0;
  const isWithinHalf = at(spent) <= at(limit) / 2;
  const usual = isWithinHalf ? palette.green : palette.orange;
  return {
    // With nothing to measure, it is an empty track, or all red if negative.
    limitAt: length > 0 || isOver ? at(limit) : 1,
    spentAt: isOver && spent === 0 ? 1 : at(spent),
    allottedAt: length > 0 || isOver ? at(allotted) : 1,
    paceAt: pace === undefined || limit <= 0 ? undefined : at(pace),
    color: isOver ? palette.red : usual,
    isOver,
  };
}
