import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Row } from "@/components/ui/row";
import { SafeList } from "@/components/ui/safe-list";
import { palette, space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { groupByDay, type DayGroup } from "@/lib/engine/entries/expense-groups";
import type { Expense } from "@/types";

import { ExpenseRow } from "./expense-row";

type Item = DayGroup | Expense;

const isHeading = (item: Item): item is DayGroup => "expenses" in item;
const keyOf = (item: Item) =>
  isHeading(item) ? `day ${item.date}` : `id ${item.id}`;
const typeOf = (item: Item) => (isHeading(item) ? "heading" : "expense");
const renderItem = ({ item }: { item: Item }) =>
  isHeading(item) ? <DayHeading group={item} /> : <ExpenseRow expense={item} />;

interface ExpenseListProps {
  expenses: Expense[];
  /** Cards that scroll away above the list. */
  children: ReactNode;
  empty?: ReactElement;
}

/** Grouped by day, newest first. */
export function ExpenseList({
  expenses,
  children,
  empty,
}: ExpenseListProps): ReactElement {
  const items = groupByDay(expenses).flatMap<Item>((group) => [
    group,
    ...group.expenses,
  ]);
  return (
    <SafeList
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={empty}
    />
  );
}

function DayHeading({ group }: { group: DayGroup }): ReactElement {
  const copy = useCopy();
  const money = useMoney();
  return (
    <Row spread wraps style={styles.heading}>
      <AppText
        kind="strong"
        color={palette.muted}
        role="heading"
        aria-level={2}
        testID="day-heading"
      >
        {copy.dates.withWeekday(group.date)}
      </AppText>
      <AppText color={palette.muted}>{money.won(group.total)}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.sm },
  heading: { paddingVertical: space.sm, paddingHorizontal: space.xs },
});
