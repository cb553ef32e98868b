import type { ComponentProps, ReactElement } from "react";

import { ChartKey } from "@/components/charts/chart-key";
import { copy } from "@/constants/copy";
import { palette } from "@/constants/theme";
import type { Standing } from "@/lib/engine/categories";

const text = copy.category;

interface BarKeyProps {
  standings: Standing[];
}

/** Explains only the marks that these categories' bars have. */
export function BarKey({ standings }: BarKeyProps): ReactElement {
  const items: ComponentProps<typeof ChartKey>["items"] = [];
  if (standings.some(({ limit, left }) => limit > 0 && left >= 0)) {
    items.push({ icon: "power-on", color: palette.text, text: text.paceKey });
  }
  if (standings.some(({ limit, allotted }) => limit > allotted)) {
    items.push({ icon: "minus", color: palette.blue, text: text.movedIn });
  }
  if (standings.some(({ limit, allotted }) => limit < allotted)) {
    items.push({
      icon: "dots-horizontal",
      color: palette.blue,
      text: text.movedOut,
    });
  }
  return <ChartKey items={items} />;
}
