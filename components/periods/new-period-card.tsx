import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { ValueRow } from "@/components/ui/value-row";
import { copy } from "@/constants/copy";
import type { NewPeriodPreview } from "@/hooks/use-income-form";
import { signedWon, won } from "@/lib/format/won";

const text = copy.period;

interface NewPeriodCardProps {
  opening: NewPeriodPreview;
  onLowerGoal(goal: number): void;
}

export function NewPeriodCard({
  opening,
  onLowerGoal,
}: NewPeriodCardProps): ReactElement {
  const { leftOver, isEmpty, lowerGoal } = opening;
  return (
    <TitledCard icon="calendar-start" title={text.newPeriod}>
      <ValueRow
        label={leftOver < 0 ? text.overspent : text.leftOver}
        value={won(leftOver)}
      />
      <ValueRow label={text.oldGoal} value={signedWon(opening.oldGoal)} />
      <ValueRow label={text.income} value={signedWon(opening.income)} />
      <ValueRow
        isTotal
        label={text.newBalance}
        value={won(opening.startBalance)}
        testID="income-new-balance"
      />
      {isEmpty && <Notice tone="warning" text={text.nothingToSpend} />}
      {lowerGoal !== undefined && (
        <Button
          look="outlined"
          title={text.lowerGoal(won(lowerGoal))}
          onPress={() => onLowerGoal(lowerGoal)}
          testID="income-lower-goal"
        />
      )}
    </TitledCard>
  );
}
