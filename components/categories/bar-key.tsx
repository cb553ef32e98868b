import type { ReactElement } from "react";

import { ChartKey } from "@/components/charts/chart-key";
import { copy } from "@/constants/copy";
import { palette } from "@/constants/theme";
import type { Standing } from "@/lib/engine/categories/standings";

const text = copy.category;

interface BarKeyProps {
  standings: Standing[];
}

/** Explains only the marks that these categories' bars have. */
export function BarKey({ standings }: BarKeyProps): ReactElement {
  const hasPace = standings.some(({ limit, left }) => limit > 0 && left >= 0);
  const hasMovedIn = standings.some(({ limit, allotted }) => limit > allotted);
  const hasMovedOut = standings.some(({ limit, allotted }) => limit < allotted);
  return (
    <ChartKey
      items={[
        hasPace && {
          icon: "power-on",
          color: palette.text,
          text: text.paceKey,
        },
        hasMovedIn && {
          icon: "minus",
          color: palette.blue,
          text: text.movedIn,
        },
        hasMovedOut && {
          icon: "dots-horizontal",
          color: palette.blue,
          text: text.movedOut,
        },
      ]}
    />
  );
}
