import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Touchable } from "@/components/ui/touchable";
import { palette, space, tint } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { dayOfMonth } from "@/lib/engine/basics/days";
import type { CalendarDay } from "@/lib/engine/summaries/calendar";
import type { Day } from "@/types";

import { MARKS, marksOf, verdictMark } from "./day-marks";

/** A cell has no room for more; the day's card has its figures at full size. */
const MOST_ENLARGED = 1.1;

interface DayCellProps {
  day: CalendarDay;
  today: Day;
  isSelected: boolean;
  onSelect(date: Day): void;
}

export function DayCell({
  day,
  today,
  isSelected,
  onSelect,
}: DayCellProps): ReactElement {
  const copy = useCopy();
  const money = useMoney();
  const { date, spent, limit, isNoSpend } = day;
  const mark = verdictMark(day);
  const verdict = mark && MARKS[mark];
  const hasHappened = day.isTracked && date <= today;
  const limitName = date > today ? copy.calendar.projectedLimit : copy.limit;
  const label = [
    copy.dates.withWeekday(date),
    hasHappened && `${copy.spent} ${money.won(spent)}`,
    limit !== undefined && `${limitName} ${money.won(limit)}`,
    ...marksOf(day).map((name) => copy.calendar[name]),
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label.filter(Boolean).join(", ")}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        day.isTracked && styles.inPeriod,
        verdict && { backgroundColor: tint(verdict.color) },
        isSelected && styles.selected,
      ]}
      testID={`calendar-day-${date}`}
    >
      <Row wraps style={styles.top}>
        <AppText
          kind="caption"
          color={day.isTracked ? palette.text : undefined}
          maxFontSizeMultiplier={1.5}
          style={date === today && styles.today}
        >
          {dayOfMonth(date)}
        </AppText>
        {verdict && !isNoSpend && (
          <Icon name={verdict.icon} color={verdict.color} size={10} />
        )}
        {day.bills > 0 && (
          <Icon name={MARKS.bill.icon} color={MARKS.bill.color} size={10} />
        )}
      </Row>
      <View style={styles.middle}>
        {isNoSpend && (
          <View testID={`no-spend-${date}`}>
            <Icon name={MARKS.noSpend.icon} size={14} />
          </View>
        )}
        {hasHappened && !isNoSpend && (
          <AppText
            maxFontSizeMultiplier={MOST_ENLARGED}
            color={verdict?.color}
            style={[styles.amount, styles.spent]}
          >
            {money.short(spent)}
          </AppText>
        )}
      </View>
      {limit !== undefined && (
        <AppText
          maxFontSizeMultiplier={MOST_ENLARGED}
          kind="caption"
          style={styles.amount}
        >
          {money.short(limit)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 56,
    justifyContent: "flex-start",
    paddingVertical: 2,
    borderRadius: space.sm,
    borderWidth: 1,
    borderColor: "transparent",
  },
  inPeriod: { backgroundColor: palette.card },
  selected: { borderColor: palette.text },
  top: { justifyContent: "center", columnGap: 1 },
  today: { fontWeight: "700", textDecorationLine: "underline" },
  middle: { minHeight: 16, alignItems: "center", justifyContent: "center" },
  amount: {
    maxWidth: "100%",
    fontSize: 10,
    lineHeight: 14,
    letterSpacing: -0.2,
    textAlign: "center",
  },
  spent: { fontWeight: "700" },
});
