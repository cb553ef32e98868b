import { create } from "zustand";

import { loadSkia } from "@/lib/load-skia";

/** Empty until the drawing engine has loaded. Each drawing has a box of its final size, so nothing moves when it does. */
export const useDrawings = create<
  Partial<typeof import("@/components/charts/drawings")>
>(() => ({}));

/** If it fails, the bars stay plain views, and the charts' figures are all in words. */
export const loadDrawings = (): Promise<void> =>
  loadSkia()
    .then(() => import("@/components/charts/drawings"))
    .then(({ BalanceDrawing, BarDrawing, DonutDrawing }) =>
      useDrawings.setState({ BalanceDrawing, BarDrawing, DonutDrawing })
    )
    .catch(() => undefined);
