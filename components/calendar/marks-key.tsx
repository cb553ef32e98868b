import type { ReactElement } from "react";

import { ChartKey } from "@/components/charts/chart-key";
import { useCopy } from "@/hooks/use-copy";

import { MARKS, type MarkName } from "./day-marks";

interface MarksKeyProps {
  marks?: MarkName[];
}

export function MarksKey({
  marks = Object.keys(MARKS) as MarkName[],
}: MarksKeyProps): ReactElement {
  const text = useCopy().calendar;
  return (
    <ChartKey
      items={marks.map((name) => ({ ...MARKS[name], text: text[name] }))}
    />
  );
}
