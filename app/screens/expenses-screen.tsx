import { type ReactElement, useDeferredValue, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Searchbar } from "react-native-paper";

import type { ScreenProps } from "@/app/navigation/routes";
import { detailsOf } from "@/components/expenses/entry-row";
import {
  AddEntryButton,
  ExpenseList,
  NoExpensesYet,
} from "@/components/expenses/expense-list";
import {
  categoryChoices,
  type Choice,
  ChoiceChips,
  methodChoices,
} from "@/components/form/choices";
import { FormFooter } from "@/components/form/form-screen";
import { HistoryPending } from "@/components/periods/period-rows";
import { AppText, Icon } from "@/components/ui/app-text";
import { Button, IconButton } from "@/components/ui/button";
import { EmptyList } from "@/components/ui/lists";
import { Notice } from "@/components/ui/notice";
import { AmountRow, Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { space } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useClosedLedgers } from "@/hooks/use-history";
import { monthRange } from "@/lib/engine/basics/dates";
import { withWaiting } from "@/lib/engine/entries/expenses";
import {
  type EntryFilter,
  findEntries,
  spentIn,
} from "@/lib/engine/entries/lists";
import { closedWithin } from "@/lib/engine/periods/history";
import { nameOf } from "@/lib/format";
import { searchFor } from "@/lib/search";
import { actions } from "@/lib/store";

export function ExpensesScreen({
  route: { params },
}: ScreenProps<"Expenses">): ReactElement {
  const copy = useCopy();
  const text = copy.expense;
  const { budget } = useBudget();
  const { history } = budget;
  const [filter, setFilter] = useState<EntryFilter>({
    category: params?.category,
  });
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed);
  const search = searchFor(query, (entry) => [
    nameOf(entry.record, copy),
    ...detailsOf(entry, copy),
  ]);
  const range = params && monthRange(params.month);

  // A search goes through every period; a month's list, through its own.
  const closed = useClosedLedgers(
    range ? closedWithin(history, range) : search ? history : []
  );
  const sources = closed.isLoading
    ? []
    : [...closed.ledgers, search ? withWaiting(budget) : budget.open];
  const entries = findEntries(sources, { ...filter, range, isWanted: search });
  const { category, method } = filter;
  const filterNames = [
    category && copy.categories[category],
    method && copy.methods[method],
  ].filter(Boolean);

  const hidden =
    search && filterNames.length > 0
      ? findEntries(sources, { isWanted: search }).length - entries.length
      : 0;
  const clear = () => {
    setFilter({});
    setTyped("");
  };
  const noMatch = (
    <EmptyList
      icon="filter-off-outline"
      title={search && !hidden ? text.notFound : text.noMatch}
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
        <Searchbar
          value={typed}
          onChangeText={setTyped}
          placeholder={text.search}
          aria-label={text.search}
          searchAccessibilityLabel={text.search}
          clearAccessibilityLabel={text.clearSearch}
          icon={() => <Icon name="magnify" color="onSurfaceVariant" />}
          right={() =>
            typed !== "" && (
              <IconButton
                icon="close"
                label={text.clearSearch}
                onPress={() => setTyped("")}
              />
            )
          }
          autoCorrect={false}
          style={styles.search}
          testID="expense-search"
          onFocus={() => void actions.loadClosed(history)}
        />
      )}
      <ExpenseList
        query={query}
        entries={entries}
        empty={closed.isLoading ? undefined : empty}
      >
        {params && (
          <AppText kind="heading">{copy.dates.month(params.month)}</AppText>
        )}
        <ExpenseFilters filter={filter} onChange={setFilter} />
        <HistoryPending closed={closed} />
        {hidden > 0 && (
          <Row spread wraps>
            <Notice text={text.hidden(hidden)} testID="search-hidden" />
            <Button
              look="plain"
              title={text.clearFilters}
              onPress={() => setFilter({})}
            />
          </Row>
        )}
        {entries.length > 0 && (
          <AmountRow
            isTotal
            label={text.total(filterNames.join(" · "), search !== undefined)}
            amount={spentIn(entries)}
            testID="list-total"
          />
        )}
      </ExpenseList>
    </Screen>
  );
}

interface ExpenseFiltersProps {
  filter: EntryFilter;
  onChange(filter: EntryFilter): void;
}

function ExpenseFilters({
  filter,
  onChange,
}: ExpenseFiltersProps): ReactElement {
  const copy = useCopy();
  const text = copy.expense;
  return (
    <>
      <FilterLine
        label={text.category}
        any={text.allCategories}
        choices={categoryChoices("filter", copy)}
        value={filter.category}
        onChange={(category) => onChange({ ...filter, category })}
      />
      <FilterLine
        label={text.method}
        any={text.allMethods}
        choices={methodChoices("filter", copy)}
        value={filter.method}
        onChange={(method) => onChange({ ...filter, method })}
      />
    </>
  );
}

interface FilterLineProps<Value> {
  label: string;
  any: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function FilterLine<Value>({
  any,
  choices,
  ...chips
}: FilterLineProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      <ChoiceChips
        {...chips}
        hidesLabel
        choices={[{ value: undefined, title: any }, ...choices]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { marginHorizontal: -space.lg },
  chips: { paddingHorizontal: space.lg },
  search: { margin: space.lg, marginBottom: 0 },
});
