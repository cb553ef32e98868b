import type { ReactElement } from "react";

import { EntryRow } from "@/components/expenses/entry-row";
import { AddEntryButton } from "@/components/expenses/expense-list";
import { FormFooter } from "@/components/form/form-screen";
import { TitledCard } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { EmptyList, FoldedList } from "@/components/ui/lists";
import { CardStack, Screen } from "@/components/ui/screen";
import { useBudget } from "@/hooks/use-budget";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { billsOverview } from "@/lib/engine/bills/bills";
import { expenseEntries } from "@/lib/engine/entries/lists";
import { provisions } from "@/lib/engine/limits/kept";

const SECTIONS = [
  ["toCome", "calendar-clock"],
  ["paid", "check"],
  ["waiting", "timer-sand"],
] as const;

export function BillsScreen(): ReactElement {
  const copy = useCopy();
  const text = copy.bills;
  const money = useMoney();
  const { budget, today } = useBudget();
  const overview = billsOverview(budget, today);
  const provided = provisions(budget, today);
  function noteFor(id: string) {
    const kept = provided.find(({ bill }) => bill.id === id)?.kept;
    return kept === undefined ? undefined : copy.kept.soFar(money.won(kept));
  }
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
            accent="secondary"
          >
            <Figure size={28} color="secondary" testID="bills-monthly-total">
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
                  note={noteFor(entry.record.id)}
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
