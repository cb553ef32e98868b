import type { ColorRole } from "@/constants/theme";
import { isOver } from "@/lib/engine/limits/daily-limits";

export const BAR = { height: 12, thickness: 6, tick: 2 };

export interface BarFigures {
  limit: number;
  spent: number;
  /** Where spending would be tonight at an even pace. */
  pace?: number;
}

/** Places along the bar, from 0 to 1. */
export interface BarGeometry {
  spentAt: number;
  paceAt?: number;
  color: ColorRole;
}

export function barGeometry({ limit, spent, pace }: BarFigures): BarGeometry {
  if (isOver({ spent, limit })) return { spentAt: 1, color: "error" };
  if (limit <= 0) return { spentAt: 0, color: "primary" };
  return {
    spentAt: spent / limit,
    paceAt: pace === undefined ? undefined : pace / limit,
    color: spent > (pace ?? limit) ? "warning" : "primary",
  };
}
