import type { ReactElement } from "react";

import { RHYTHMS } from "@/constants/categories";
import { useCopy } from "@/hooks/use-copy";
import type { Rhythm } from "@/types";

import { ChoiceChips } from "./choice-chips";

interface RhythmChipsProps {
  value: Rhythm;
  onChange(value: Rhythm): void;
}

export function RhythmChips(chips: RhythmChipsProps): ReactElement {
  const text = useCopy().schedule;
  return (
    <ChoiceChips
      {...chips}
      label={text.question}
      columns={2}
      choices={RHYTHMS.map((value) => ({
        value,
        title: text.rhythms[value],
        testID: `pay-${value}`,
      }))}
    />
  );
}
