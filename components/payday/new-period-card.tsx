import type { ReactElement } from "react";

import { EntryLine } from "@/components/expenses/entry-line";
import { TitledCard } from "@/components/ui/card";
import { FoldedList } from "@/components/ui/folded-list";
import { ValueRow } from "@/components/ui/value-row";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { ClosePreview } from "@/lib/engine/periods/close-preview";

interface NewPeriodCardProps {
  opening: ClosePreview;
}

export function NewPeriodCard({ opening }: NewPeriodCardProps): ReactElement {
  const text = useCopy().period;
  const money = useMoney();
  const { leftOver, bills } = opening;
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
      />
      {bills.length > 0 && (
        <>
          <ValueRow
            isTotal
            label={text.newBills}
            value={money.won(opening.billTotal)}
            testID="income-bills"
          />
          <FoldedList
            items={bills}
            renderItem={(bill) => <EntryLine key={bill.id} record={bill} />}
          />
        </>
      )}
    </TitledCard>
  );
}
