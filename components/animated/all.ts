// Everything that needs Skia or Reanimated, which most of the app's script is.

export { SheetInput } from "@/components/form/sheet-input";
export { BalanceDrawing } from "./balance-drawing";
export { BarDrawing } from "./bar-drawing";
export { DonutDrawing } from "./donut-drawing";
export { SheetFrame } from "./sheet-frame";
