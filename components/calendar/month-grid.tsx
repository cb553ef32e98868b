import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { useCopy } from "@/hooks/use-copy";
import { DAYS_IN_WEEK, weekdayOf } from "@/lib/engine/basics/days";
import type { CalendarDay } from "@/lib/engine/summaries/calendar";
import type { Day } from "@/types";

import { DayCell } from "./day-cell";

interface MonthGridProps {
  days: CalendarDay[];
  today: Day;
  selected?: Day;
  onSelect(date: Day): void;
}

export function MonthGrid({
  days,
  today,
  selected,
  onSelect,
}: MonthGridProps): ReactElement {
  const copy = useCopy();
  const { weekdays } = copy.dates;
  const blanks = days[0] ? weekdayOf(days[0].date) : 0;
  const weeks = Array.from(
    { length: Math.ceil((blanks + days.length) / DAYS_IN_WEEK) },
    (_, week) =>
      weekdays.map(
        (_name, weekday) => days[week * DAYS_IN_WEEK + weekday - blanks]
      )
  );
  return (
    <View role="radiogroup" aria-label={copy.tabs.Calendar} style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weekdays.map((name) => (
          <AppText
            key={name}
            kind="caption"
            maxFontSizeMultiplier={1.5}
            style={styles.name}
          >
            {name}
          </AppText>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) =>
            day ? (
              <DayCell
                key={column}
                day={day}
                today={today}
                isSelected={day.date === selected}
                onSelect={onSelect}
              />
            ) : (
              <View key={column} style={styles.blank} />
            )
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 2 },
  week: { flexDirection: "row", gap: 2 },
  name: { flex: 1, textAlign: "center" },
  blank: { flex: 1, borderWidth: 1, borderColor: "transparent" },
});
