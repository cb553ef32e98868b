import type { ReactElement } from "react";

import { AddEntryButton } from "@/components/expenses/add-expense";
import { EntryRow } from "@/components/expenses/entry-row";
import { FormFooter } from "@/components/form/form-footer";
import { TitledCard } from "@/components/ui/card";
import { CardStack } from "@/components/ui/card-stack";
import { EmptyList } from "@/components/ui/empty-list";
import { Figure } from "@/components/ui/figure";
import { FoldedList } from "@/components/ui/folded-list";
import { Screen } from "@/components/ui/screen";
import { palette } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { billsOverview } from "@/lib/engine/bills/overview";
import { expenseEntries } from "@/lib/engine/entries/lists";

const SECTIONS = [
  ["toCome", "calendar-clock"],
  ["paid", "check"],
  ["waiting", "timer-sand"],
] as const;

export function BillsScreen(): ReactElement {
  const text = useCopy().bills;
  const money = useMoney();
  const { budget, today } = useBudget();
  const overview = billsOverview(budget, today);
  const sections = SECTIONS.filter(([name]) => overview[name].length > 0);
  return (
    <Screen
      footer={
        <FormFooter>
          <AddEntryButton
            title={text.add}
            start={{ type: "bill", repeat: "monthly" }}
            testID="bills-add"
          />
        </FormFooter>
      }
    >
      <CardStack>
        {sections.length === 0 ? (
          <EmptyList
            icon="pin-outline"
            title={text.none}
            body={text.setupHint}
          />
        ) : (
          <TitledCard
            icon="repeat"
            title={text.monthlyTotal}
            accent={palette.blue}
          >
            <Figure size={28} color={palette.blue} testID="bills-monthly-total">
              {money.won(overview.monthlyTotal)}
            </Figure>
          </TitledCard>
        )}
        {sections.map(([name, icon]) => (
          <TitledCard
            key={name}
            icon={icon}
            title={text.sections[name]}
            testID={`bills-${name}`}
          >
            <FoldedList
              items={expenseEntries(budget.open, overview[name])}
              renderItem={(entry) => (
                <EntryRow
                  key={entry.record.id}
                  entry={entry}
                  isBare
                  showsDate
                  testID="bill-row"
                />
              )}
            />
          </TitledCard>
        ))}
      </CardStack>
    </Screen>
  );
}
