import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DayCard } from "@/components/calendar/day-card";
import { MarksKey } from "@/components/calendar/marks-key";
import { MonthGrid } from "@/components/calendar/month-grid";
import { ExpenseList } from "@/components/expenses/expense-list";
import { HistoryPending } from "@/components/recovery/history-pending";
import { AppText } from "@/components/ui/app-text";
import { MonthSwitcher } from "@/components/ui/month-switcher";
import { Screen } from "@/components/ui/screen";
import { space } from "@/constants/theme";
import { useBrowsedMonth } from "@/hooks/use-browsed-month";
import { useDeferredBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { monthRange } from "@/lib/engine/basics/months";
import { expensesOn } from "@/lib/engine/entries/expense-groups";
import { monthsWithPlans } from "@/lib/engine/periods/history";
import { calendarDays } from "@/lib/engine/summaries/calendar";
import type { Day } from "@/types";

export function CalendarScreen(): ReactElement {
  const copy = useCopy();
  const { budget, today } = useDeferredBudget();
  const span = monthsWithPlans(budget, today);
  const { month, select, ledgers, failure } = useBrowsedMonth(
    budget.history,
    span,
    today,
    monthRange
  );
  const [picked, setPicked] = useState<Day>();
  const days =
    ledgers && calendarDays(budget, ledgers, monthRange(month), today);
  const day =
    days?.find(({ date }) => date === picked) ??
    days?.find(({ date }) => date === today);

  return (
    <Screen>
      <ExpenseList
        expenses={
          ledgers && day ? expensesOn([...ledgers, budget.open], day.date) : []
        }
      >
        <View style={styles.month}>
          <MonthSwitcher
            name="calendar"
            month={month}
            title={copy.dates.month(month)}
            span={span}
            onChange={select}
          />
          {days && (
            <MonthGrid
              days={days}
              today={today}
              selected={day?.date}
              onSelect={setPicked}
            />
          )}
        </View>
        {!days && <HistoryPending failure={failure} />}
        <View style={styles.key}>
          <MarksKey />
          <AppText kind="caption">{copy.calendar.cellKey}</AppText>
        </View>
        {day && <DayCard day={day} />}
      </ExpenseList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Seven columns need all the width there is.
  month: { marginHorizontal: -space.sm, marginTop: -space.sm },
  key: { gap: space.xs },
});
