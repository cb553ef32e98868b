import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Row } from "@/components/ui/row";
import { SafeList } from "@/components/ui/safe-list";
import { palette, space } from "@/constants/theme";
import { useToday } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import {
  groupByDay,
  type DayGroup,
  type Entry,
} from "@/lib/engine/entries/lists";
import { yearOf } from "@/lib/format/dates";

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
}

export function ExpenseList({
  entries,
  children,
  empty,
}: ExpenseListProps): ReactElement {
  return (
    <SafeList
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
        color={palette.muted}
        role="heading"
        aria-level={2}
        testID="day-heading"
      >
        {isThisYear ? dates.withWeekday(date) : dates.fullWithWeekday(date)}
      </AppText>
      {total > 0 && <AppText color={palette.muted}>{money.won(total)}</AppText>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.sm },
  heading: { paddingVertical: space.sm, paddingHorizontal: space.xs },
});
