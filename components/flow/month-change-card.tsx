import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { ValueRow } from "@/components/ui/value-row";
import { CATEGORIES } from "@/constants/categories";
import { categoryLook, palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { MonthChange } from "@/lib/engine/summaries/month-summary";

interface MonthChangeCardProps {
  change: MonthChange | undefined;
}

export function MonthChangeCard({
  change,
}: MonthChangeCardProps): ReactElement | null {
  const copy = useCopy();
  const text = copy.flow;
  const money = useMoney();
  if (!change) return null;
  const figure = (amount: number) => {
    if (amount === 0) return { value: text.unchanged, color: palette.muted };
    const color = amount > 0 ? palette.peach : palette.green;
    return { value: money.signed(amount), color };
  };
  return (
    <TitledCard icon="compare-horizontal" title={text.change}>
      <AppText kind="caption" testID="month-compared">
        {text.compared(
          copy.dates.daysOfMonth(change.current),
          copy.dates.daysOfMonth(change.previous)
        )}
      </AppText>
      {change.trackedFrom && (
        <Notice
          text={text.comparedPartly(copy.dates.short(change.trackedFrom))}
        />
      )}
      {CATEGORIES.map((name) => (
        <ValueRow
          key={name}
          icon={categoryLook[name].icon}
          iconColor={categoryLook[name].color}
          label={copy.categories[name]}
          {...figure(change.perCategory[name])}
        />
      ))}
      <ValueRow
        isTotal
        label={text.changeTotal}
        {...figure(change.total)}
        testID="month-change"
      />
    </TitledCard>
  );
}
