import { type NavigationProp, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { navigate } from "@/app/navigation/routes";
import {
  dayTitle,
  MarksKey,
  marksOf,
  MonthGrid,
} from "@/components/calendar/month-grid";
import { EntryRow } from "@/components/expenses/entry-row";
import { GapNotice, HistoryPending } from "@/components/periods/period-rows";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { FoldedList } from "@/components/ui/lists";
import { MonthSwitcher } from "@/components/ui/month-switcher";
import { AmountRow, ValueRow } from "@/components/ui/row";
import { CardStack, Screen, useRevealed } from "@/components/ui/screen";
import { space } from "@/constants/theme";
import { useDeferredBudget, useToday } from "@/hooks/use-budget";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { useBrowsedMonth } from "@/hooks/use-history";
import { isWithin, monthRange } from "@/lib/engine/basics/dates";
import { withWaiting } from "@/lib/engine/entries/expenses";
import { entriesOn, type Entry } from "@/lib/engine/entries/lists";
import { monthsWithPlans } from "@/lib/engine/periods/history";
import { heldRange } from "@/lib/engine/periods/period";
import {
  type CalendarDay,
  calendarDays,
} from "@/lib/engine/summaries/calendar";
import type { Day } from "@/types";

export function CalendarScreen(): ReactElement {
  const copy = useCopy();
  const { budget, today } = useDeferredBudget();
  const span = monthsWithPlans(budget, today);
  const { month, select, closed } = useBrowsedMonth(
    budget.history,
    span,
    today,
    monthRange
  );
  // A new object for each tap, so that each brings the day's figures into view.
  const [picked, setPicked] = useState<{ date: Day }>();
  const days = calendarDays(budget, closed.ledgers, monthRange(month), today);
  const day =
    days.find(({ date }) => date === picked?.date) ??
    days.find(({ date }) => date === today);

  const navigation =
    useNavigation<NavigationProp<{ Calendar: { date?: Day } }>>();
  const dateToAdd =
    day && day.date === picked?.date && day.date >= budget.open.period.startDate
      ? day.date
      : undefined;
  useEffect(
    () => navigation.setParams({ date: dateToAdd }),
    [navigation, dateToAdd]
  );

  return (
    <Screen>
      <CardStack>
        <View style={styles.month}>
          <MonthSwitcher
            name="calendar"
            month={month}
            title={copy.dates.month(month)}
            span={span}
            onChange={select}
          />
          {!closed.isLoading && (
            <MonthGrid
              days={days}
              today={today}
              selected={day?.date}
              onSelect={(date) => setPicked({ date })}
            />
          )}
        </View>
        <HistoryPending closed={closed} />
        <GapNotice range={monthRange(month)} />
        {day && !closed.isLoading && (
          <DayCard
            day={day}
            entries={entriesOn(
              [...closed.ledgers, withWaiting(budget)],
              day.date
            )}
            canAdd={isWithin(day.date, heldRange(budget.open.period, today))}
            tap={picked}
          />
        )}
      </CardStack>
    </Screen>
  );
}

interface DayCardProps {
  day: CalendarDay;
  entries: Entry[];
  canAdd: boolean;
  /** Each new one scrolls the figures into view. */
  tap?: unknown;
}

function DayCard({ day, entries, canAdd, tap }: DayCardProps): ReactElement {
  const copy = useCopy();
  const text = copy.calendar;
  const money = useMoney();
  const figures = useRevealed(tap);
  const { date, isTracked, limit, spent, left, bills } = day;
  const isAhead = date > useToday();
  const marks = marksOf(day);
  return (
    <>
      <View ref={figures} collapsable={false}>
        <TitledCard
          icon="calendar-today"
          title={dayTitle(date, copy)}
          action={
            canAdd && (
              <IconButton
                icon="plus-circle"
                color="primary"
                label={text.addFor(copy.dates.short(date))}
                onPress={() => navigate("Entry", { date })}
                testID="day-add"
              />
            )
          }
          testID="day-card"
        >
          {marks.length > 0 && <MarksKey marks={marks} />}
          {isTracked ? (
            (limit !== undefined || !isAhead) && (
              <ValueRow
                label={isAhead ? text.projectedLimit : copy.limit}
                value={limit === undefined ? text.noLimit : money.won(limit)}
                testID="day-limit"
              />
            )
          ) : (
            <AppText color="onSurfaceVariant">{text.outside}</AppText>
          )}
          {isTracked && !isAhead && (
            <AmountRow label={copy.spent} amount={spent} testID="day-spent" />
          )}
          {!isAhead && left !== undefined && (
            <ValueRow
              isTotal
              label={text.difference}
              value={
                left < 0
                  ? copy.category.overAmount(money.won(-left))
                  : text.underBy(money.won(left))
              }
              color={left < 0 ? "error" : "primary"}
              testID="day-difference"
            />
          )}
          <AmountRow
            isOptional
            label={isAhead ? copy.flow.billsToCome : copy.bills.title}
            amount={bills}
          />
        </TitledCard>
      </View>
      <FoldedList
        key={date}
        items={entries}
        renderItem={(entry) => <EntryRow key={entry.record.id} entry={entry} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Seven columns need all the width there is.
  month: { marginHorizontal: -space.sm, marginTop: -space.sm },
});
