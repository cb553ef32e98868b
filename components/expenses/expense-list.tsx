import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { navigate, type Routes } from "@/app/navigation/routes";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { EmptyList, SafeList } from "@/components/ui/lists";
import { Row } from "@/components/ui/row";
import { space } from "@/constants/theme";
import { useToday } from "@/hooks/use-budget";
import { useCopy, useMoney } from "@/hooks/use-copy";
import {
  type DayGroup,
  type Entry,
  groupByDay,
} from "@/lib/engine/entries/lists";
import { yearOf } from "@/lib/format";
import type { Category } from "@/types";

import { EntryRow } from "./entry-row";

type Item = DayGroup | Entry;

const keyOf = (item: Item) =>
  `${item.type} ${item.type === "day" ? item.date : item.record.id}`;
const typeOfItem = (item: Item) => item.type;
const renderItem = ({ item }: { item: Item }) =>
  item.type === "day" ? <DayHeading group={item} /> : <EntryRow entry={item} />;

interface ExpenseListProps {
  /** Newest first. */
  entries: Entry[];
  /** Cards that scroll away above the list. */
  children: ReactNode;
  empty?: ReactElement;
  /** Each new one starts at the top. */
  query?: string;
}

export function ExpenseList({
  entries,
  children,
  empty,
  query,
}: ExpenseListProps): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);
  return (
    <SafeList
      ref={list}
      data={groupByDay(entries).flatMap<Item>((group) => [
        group,
        ...group.entries,
      ])}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOfItem}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={empty}
    />
  );
}

function DayHeading({
  group: { date, total },
}: {
  group: DayGroup;
}): ReactElement {
  const { dates } = useCopy();
  const money = useMoney();
  const isThisYear = yearOf(date) === yearOf(useToday());
  return (
    <Row spread wraps style={styles.heading}>
      <AppText
        kind="strong"
        color="onSurfaceVariant"
        role="heading"
        aria-level={2}
        testID="day-heading"
      >
        {isThisYear ? dates.withWeekday(date) : dates.fullWithWeekday(date)}
      </AppText>
      {total > 0 && (
        <AppText color="onSurfaceVariant">{money.won(total)}</AppText>
      )}
    </Row>
  );
}

interface AddEntryButtonProps {
  /** What the form starts with. */
  start: Routes["Entry"];
  title?: string;
  look?: "filled" | "outlined";
  testID: string;
}

export function AddEntryButton({
  start,
  title,
  ...button
}: AddEntryButtonProps): ReactElement {
  const copy = useCopy();
  return (
    <Button
      {...button}
      grows
      icon="plus"
      title={title ?? copy.expense.add}
      onPress={() => navigate("Entry", start)}
    />
  );
}

interface NoExpensesYetProps {
  category?: Category;
}

export function NoExpensesYet({ category }: NoExpensesYetProps): ReactElement {
  return (
    <EmptyList icon="receipt-text-outline" title={useCopy().expense.empty}>
      <AddEntryButton start={{ category }} testID="empty-add" />
    </EmptyList>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.sm },
  heading: { paddingVertical: space.sm, paddingHorizontal: space.xs },
});
