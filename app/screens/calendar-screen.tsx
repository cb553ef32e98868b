import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DayCard } from "@/components/calendar/day-card";
import { MarksKey } from "@/components/calendar/marks-key";
import { MonthGrid } from "@/components/calendar/month-grid";
import { HistoryPending } from "@/components/recovery/history-pending";
import { AppText } from "@/components/ui/app-text";
import { CardStack } from "@/components/ui/card-stack";
import { MonthSwitcher } from "@/components/ui/month-switcher";
import { Screen } from "@/components/ui/screen";
import { space } from "@/constants/theme";
import { useBrowsedMonth } from "@/hooks/use-browsed-month";
import { useDeferredBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { isWithin } from "@/lib/engine/basics/days";
import { monthRange } from "@/lib/engine/basics/months";
import { entriesOn } from "@/lib/engine/entries/lists";
import { monthsWithPlans } from "@/lib/engine/periods/history";
import { heldRange } from "@/lib/engine/periods/period";
import { calendarDays } from "@/lib/engine/summaries/calendar";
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
        {day && !closed.isLoading && (
          <DayCard
            day={day}
            entries={entriesOn([...closed.ledgers, budget.open], day.date)}
            canAdd={isWithin(day.date, heldRange(budget.open.period, today))}
            tap={picked}
          />
        )}
        <View style={styles.key}>
          <MarksKey />
          <AppText kind="caption">{copy.calendar.cellKey}</AppText>
        </View>
      </CardStack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Seven columns need all the width there is.
  month: { marginHorizontal: -space.sm, marginTop: -space.sm },
  key: { gap: space.xs },
});
