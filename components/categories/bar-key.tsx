import type { ReactElement } from "react";

import { ChartKey } from "@/components/charts/chart-key";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import type { Standing } from "@/lib/engine/categories/standings";

interface BarKeyProps {
  standings: Standing[];
}

/** Explains only the marks that these categories' bars have. */
export function BarKey({ standings }: BarKeyProps): ReactElement {
  const text = useCopy().category;
  const hasPace = standings.some(
    ({ dayToDay, left }) => dayToDay.limit > 0 && left >= 0
  );
  const hasMovedIn = standings.some(
    ({ movedIn, movedOut }) => movedIn > movedOut
  );
  const hasMovedOut = standings.some(
    ({ movedIn, movedOut }) => movedIn < movedOut
  );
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
