import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { EntryLine } from "@/components/expenses/entry-line";
import { BillsRow } from "@/components/today/bills-row";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { FoldedList } from "@/components/ui/folded-list";
import { Notice } from "@/components/ui/notice";
import { ValueRow } from "@/components/ui/value-row";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { findEntries } from "@/lib/engine/entries/lists";
import { remaining } from "@/lib/engine/periods/period";

import type { PaydayPartProps } from "./income-card";

/** What is left of the period, the way to complete it, and what a close moves out of it. */
export function ClosingPeriodCard({ payday }: PaydayPartProps): ReactElement {
  const copy = useCopy();
  const text = copy.period;
  const money = useMoney();
  const navigation = useNavigation();
  const { open } = useBudget().budget;
  const moving = findEntries(
    [{ ...open, ...payday.outlook.moving }],
    {}
  ).reverse();
  return (
    <TitledCard icon="receipt-text" title={text.beforeClosing}>
      {payday.isDue && (
        <ValueRow
          label={copy.today.periodLeft}
          value={money.leftOrOver(remaining(open))}
          testID="period-left"
        />
      )}
      <Button
        look="outlined"
        icon="plus"
        title={text.addMissing}
        onPress={() => navigation.navigate("Expenses")}
        testID="income-add-missing"
      />
      {payday.isDue && <BillsRow isBare />}
      {moving.length > 0 && (
        <>
          <Notice text={text.moving(moving.length)} testID="income-moving" />
          <FoldedList
            items={moving}
            renderItem={(entry) => (
              <EntryLine key={entry.record.id} record={entry.record} />
            )}
          />
        </>
      )}
    </TitledCard>
  );
}
