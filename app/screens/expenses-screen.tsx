import { useDeferredValue, useState, type ReactElement } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import {
  AddEntryButton,
  NoExpensesYet,
} from "@/components/expenses/add-expense";
import { ExpenseFilters } from "@/components/expenses/expense-filters";
import { ExpenseList } from "@/components/expenses/expense-list";
import { SearchBar } from "@/components/expenses/search-bar";
import { FormFooter } from "@/components/form/form-footer";
import { HistoryPending } from "@/components/recovery/history-pending";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { EmptyList } from "@/components/ui/empty-list";
import { Screen } from "@/components/ui/screen";
import { ValueRow } from "@/components/ui/value-row";
import { useBudget } from "@/hooks/use-budget";
import { useClosedLedgers } from "@/hooks/use-closed-ledgers";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { monthRange } from "@/lib/engine/basics/months";
import { attempt } from "@/lib/engine/basics/refusal";
import {
  findEntries,
  spentIn,
  type EntryFilter,
} from "@/lib/engine/entries/lists";
import { closedWithin } from "@/lib/engine/periods/history";
import { readAmount } from "@/lib/input/read-amount";
import { actions } from "@/lib/store";

function searchFor(typed: string): EntryFilter["search"] {
  const words = typed.trim();
  return words
    ? { words, amount: attempt(() => readAmount("amount", words)).value }
    : undefined;
}

export function ExpensesScreen({
  route: { params },
}: ScreenProps<"Expenses">): ReactElement {
  const copy = useCopy();
  const text = copy.expense;
  const money = useMoney();
  const { open, history } = useBudget().budget;
  const [filter, setFilter] = useState<EntryFilter>({
    category: params?.category,
  });
  const [typed, setTyped] = useState("");
  const search = searchFor(useDeferredValue(typed));
  const range = params && monthRange(params.month);

  // A search goes through every period; a month's list, through its own.
  const closed = useClosedLedgers(
    range ? closedWithin(history, range) : search ? history : []
  );
  const sources = closed.isLoading ? [] : [...closed.ledgers, open];
  const entries = findEntries(sources, { ...filter, range, search });
  const { category, method } = filter;
  const filterNames = [
    category && copy.categories[category],
    method && copy.methods[method],
  ].filter(Boolean);

  const clear = () => {
    setFilter({});
    setTyped("");
  };
  const noMatch = (
    <EmptyList
      icon="filter-off-outline"
      title={search ? text.notFound : text.noMatch}
    >
      <Button
        look="outlined"
        title={search ? text.clearSearch : text.clearFilters}
        onPress={clear}
      />
    </EmptyList>
  );
  const isNarrowed = search !== undefined || filterNames.length > 0;
  const empty = isNarrowed ? noMatch : <NoExpensesYet />;

  return (
    <Screen
      footer={
        !params &&
        !search && (
          <FormFooter>
            <AddEntryButton start={{ category }} testID="list-add" />
          </FormFooter>
        )
      }
    >
      {!params && (
        <SearchBar
          value={typed}
          onChange={setTyped}
          onFocus={() => void actions.loadClosed(history)}
        />
      )}
      <ExpenseList
        entries={entries}
        empty={closed.isLoading ? undefined : empty}
      >
        {params && (
          <AppText kind="heading">{copy.dates.month(params.month)}</AppText>
        )}
        <ExpenseFilters filter={filter} onChange={setFilter} />
        <HistoryPending closed={closed} />
        {entries.length > 0 && (
          <ValueRow
            isTotal
            label={text.total(filterNames.join(" · "), search !== undefined)}
            value={money.won(spentIn(entries))}
            testID="list-total"
          />
        )}
      </ExpenseList>
    </Screen>
  );
}
