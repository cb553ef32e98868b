import type { ReactElement } from "react";

import { FooterFigures } from "@/components/form/footer-figures";
import { AppText } from "@/components/ui/app-text";
import { Notice } from "@/components/ui/notice";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { SampleLimits } from "@/lib/engine/periods/plan";

const SAMPLES = ["today", "weekday", "weekend"] as const;

interface PlanPreviewProps {
  now: SampleLimits;
  /** Missing while the form cannot be saved. */
  after?: SampleLimits;
}

export function PlanPreview({ now, after }: PlanPreviewProps): ReactElement {
  const copy = useCopy();
  const text = copy.settings;
  const money = useMoney();
  const figures = SAMPLES.map((name) => {
    const limit = after?.[name];
    return {
      label: text.samples[name],
      value: limit === undefined ? copy.noAmount : money.won(limit),
      color:
        limit !== undefined && limit !== now[name] ? palette.green : undefined,
      testID: `plan-preview-${name}`,
    };
  });
  return (
    <>
      <FooterFigures figures={figures} />
      {after?.isEmpty && (
        <Notice tone="warning" text={text.limitsOfZero} testID="plan-warning" />
      )}
      {!after?.isEmpty &&
        now.today !== undefined &&
        after?.today !== now.today && (
          <AppText kind="caption" testID="plan-preview-now">
            {text.limitNow(money.won(now.today))}
          </AppText>
        )}
    </>
  );
}
