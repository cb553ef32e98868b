import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { ValueRow } from "@/components/ui/value-row";
import { useCopy } from "@/hooks/use-copy";
import type { NewPeriodPreview } from "@/hooks/use-income-form";
import { useMoney } from "@/hooks/use-money";

interface NewPeriodCardProps {
  opening: NewPeriodPreview;
  onLowerGoal(goal: number): void;
}

export function NewPeriodCard({
  opening,
  onLowerGoal,
}: NewPeriodCardProps): ReactElement {
  const text = useCopy().period;
  const money = useMoney();
  const { leftOver, isEmpty, lowerGoal } = opening;
  return (
    <TitledCard icon="calendar-start" title={text.newPeriod}>
      <ValueRow
        label={leftOver < 0 ? text.overspent : text.leftOver}
        value={money.won(leftOver)}
      />
      <ValueRow label={text.oldGoal} value={money.signed(opening.oldGoal)} />
      <ValueRow label={text.income} value={money.signed(opening.income)} />
      <ValueRow
        isTotal
        label={text.newBalance}
        value={money.won(opening.startBalance)}
        testID="income-new-balance"
      />
      {isEmpty && <Notice tone="warning" text={text.nothingToSpend} />}
      {lowerGoal !== undefined && (
        <Button
          look="outlined"
          title={text.lowerGoal(money.won(lowerGoal))}
          onPress={() => onLowerGoal(lowerGoal)}
          testID="income-lower-goal"
        />
      )}
    </TitledCard>
  );
}
