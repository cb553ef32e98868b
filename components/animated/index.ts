import type { TextInputProps } from "react-native";

import { deferModule } from "@/lib/deferred";
import { loadSkia } from "@/lib/load-skia";

/** Each is given a box of its final size, so nothing moves when it arrives. */
export const animated = deferModule(async () => {
  await loadSkia();
  return import("./all");
});

export const Balance = animated.component((all) => all.BalanceDrawing);
export const Bar = animated.component((all) => all.BarDrawing);
export const Donut = animated.component((all) => all.DonutDrawing);
export const Sheet = animated.component((all) => all.SheetFrame);
export const SheetTextInput = animated.component<TextInputProps>(
  (all) => all.SheetInput
);
