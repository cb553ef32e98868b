import type { ReactElement } from "react";

import { LimitBar } from "@/components/charts/limit-bar";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { Notice } from "@/components/ui/notice";
import { ValueRow } from "@/components/ui/value-row";
import { categoryLook, palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { PacedStanding } from "@/lib/engine/categories/standings";

import { BarKey } from "./bar-key";
import { describeStanding } from "./category-progress";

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
  const { category, limit, spent, left, allotted, pace, aheadOfPace } =
    standing;
  const isOver = left < 0;
  const accent = isOver ? palette.red : palette.green;
  const perDay = text.perDay(money.won(standing.perDay), copy.days(daysLeft));
  const pacing = aheadOfPace ? text.ahead(money.won(aheadOfPace)) : text.onPace;
  return (
    <TitledCard
      icon={categoryLook[category].icon}
      title={text.remaining}
      accent={accent}
    >
      <Figure size={36} color={accent} testID="detail-left">
        {money.leftOrOver(left)}
      </Figure>
      <LimitBar
        limit={limit}
        spent={spent}
        allotted={allotted}
        pace={pace}
        label={describeStanding(standing, copy, money)}
        testID="detail-bar"
      />
      <BarKey standings={[standing]} />
      <ValueRow
        label={copy.spent}
        value={money.won(spent)}
        testID="detail-spent"
      />
      <ValueRow
        label={copy.limit}
        value={money.won(limit)}
        testID="detail-limit"
      />
      {left > 0 && daysLeft > 0 && (
        <Notice text={`${perDay} ${pacing}`} testID="detail-pace" />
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
