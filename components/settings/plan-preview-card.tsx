import type { ReactElement } from "react";

import { TitledCard } from "@/components/ui/card";
import { AppText } from "@/components/ui/app-text";
import { ValueRow } from "@/components/ui/value-row";
import { copy } from "@/constants/copy";
import { palette } from "@/constants/theme";
import type { SampleLimits } from "@/lib/engine/periods/plan";
import { won } from "@/lib/format/won";

const text = copy.settings;
const SAMPLES = ["today", "weekday", "weekend"] as const;

const show = (limit?: number) =>
  limit === undefined ? copy.noAmount : won(limit);

interface PlanPreviewCardProps {
  now: SampleLimits;
  /** Missing while the form cannot be saved. */
  after?: SampleLimits;
}

export function PlanPreviewCard({
  now,
  after,
}: PlanPreviewCardProps): ReactElement {
  return (
    <TitledCard icon="wallet" title={text.preview} accent={palette.green}>
      {SAMPLES.map((name) => {
        const isChanged = after !== undefined && after[name] !== now[name];
        return (
          <ValueRow
            key={name}
            label={text.samples[name]}
            value={
              isChanged
                ? text.becomes(show(now[name]), show(after[name]))
                : show(now[name])
            }
            color={isChanged ? palette.green : undefined}
            testID={`plan-preview-${name}`}
          />
        );
      })}
      <AppText kind="caption">{text.pastStays}</AppText>
    </TitledCard>
  );
}
