import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { ValueRow } from "@/components/ui/value-row";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { SampleLimits } from "@/lib/engine/periods/plan";

const SAMPLES = ["today", "weekday", "weekend"] as const;

interface PlanPreviewCardProps {
  now: SampleLimits;
  /** Missing while the form cannot be saved. */
  after?: SampleLimits;
}

export function PlanPreviewCard({
  now,
  after,
}: PlanPreviewCardProps): ReactElement {
  const copy = useCopy();
  const text = copy.settings;
  const money = useMoney();
  const show = (limit?: number) =>
    limit === undefined ? copy.noAmount : money.won(limit);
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
