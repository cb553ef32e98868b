import type { ReactElement } from "react";

import { OverdraftNotice } from "@/components/periods/overdraft-notice";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { Notice } from "@/components/ui/notice";
import { ValueRow } from "@/components/ui/value-row";
import { categoryLook, palette } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { PacedStanding } from "@/lib/engine/categories/standings";
import { remaining } from "@/lib/engine/periods/period";

import { BarKey } from "./bar-key";
import { CategoryBar } from "./category-progress";

interface StandingCardProps {
  standing: PacedStanding;
  daysLeft: number;
  onMove(): void;
}

export function StandingCard({
  standing,
  daysLeft,
  onMove,
}: StandingCardProps): ReactElement {
  const copy = useCopy();
  const text = copy.category;
  const money = useMoney();
  const { category, limit, spent, bills, left, overPace, perDay } = standing;
  const isOverdrawn = remaining(useBudget().budget.open) < 0;
  const healthy = isOverdrawn ? palette.muted : palette.green;
  const accent = left < 0 ? palette.red : healthy;
  const pacing = overPace ? text.tooFast(money.won(overPace)) : text.onPace;
  return (
    <TitledCard
      icon={categoryLook[category].icon}
      title={left < 0 ? text.overLimit : text.remaining}
      accent={accent}
    >
      <Figure size={36} color={accent} testID="detail-left">
        {money.leftOrOver(left)}
      </Figure>
      <OverdraftNotice />
      <CategoryBar standing={standing} testID="detail-bar" />
      <BarKey standings={[standing]} />
      <ValueRow
        label={bills > 0 ? text.spentWithBills : copy.spent}
        value={money.won(spent)}
        testID="detail-spent"
      />
      <ValueRow
        label={copy.limit}
        value={money.won(limit)}
        testID="detail-limit"
      />
      {perDay > 0 && (
        <Notice
          text={`${text.perDay(money.won(perDay), daysLeft)} ${pacing}`}
          testID="detail-pace"
        />
      )}
      <Button
        icon="swap-horizontal"
        title={text.move}
        onPress={onMove}
        testID="transfer-open"
      />
    </TitledCard>
  );
}
