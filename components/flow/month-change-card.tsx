import type { ReactElement } from "react";

import { TitledCard } from "@/components/ui/card";
import { AppText } from "@/components/ui/app-text";
import { Notice } from "@/components/ui/notice";
import { ValueRow } from "@/components/ui/value-row";
import { CATEGORIES } from "@/constants/categories";
import { copy } from "@/constants/copy";
import { categoryLook, palette } from "@/constants/theme";
import { useMoney } from "@/hooks/use-money";
import type { MonthChange } from "@/lib/engine/summaries/month-summary";
import { daysOfMonth, shortDate } from "@/lib/format/dates";

const text = copy.flow;

interface MonthChangeCardProps {
  change: MonthChange | undefined;
}

export function MonthChangeCard({
  change,
}: MonthChangeCardProps): ReactElement | null {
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
          daysOfMonth(change.current),
          daysOfMonth(change.previous)
        )}
      </AppText>
      {change.trackedFrom && (
        <Notice text={text.comparedPartly(shortDate(change.trackedFrom))} />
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
