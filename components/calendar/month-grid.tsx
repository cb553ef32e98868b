import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, Icon } from "@/components/ui/app-text";
import { Row } from "@/components/ui/row";
import { Touchable } from "@/components/ui/touchable";
import type { Copy } from "@/constants/copy";
import { space, tint } from "@/constants/theme";
import { themedStyles, useColors } from "@/hooks/use-colors";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { dayOfMonth, DAYS_IN_WEEK, weekdayOf } from "@/lib/engine/basics/dates";
import { holidayOn } from "@/lib/engine/basics/holidays";
import type { CalendarDay } from "@/lib/engine/summaries/calendar";
import type { Day } from "@/types";

/** A day, with its name if it is a holiday. */
export function dayTitle(date: Day, { dates, calendar }: Copy): string {
  const holiday = holidayOn(date);
  return (
    dates.withWeekday(date) +
    (holiday ? ` · ${calendar.holidays[holiday]}` : "")
  );
}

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
  const styles = useStyles();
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

/** A cell has no room for more; the day's card has its figures at full size. */
const MOST_ENLARGED = 1.1;

interface DayCellProps {
  day: CalendarDay;
  today: Day;
  isSelected: boolean;
  onSelect(date: Day): void;
}

function DayCell({
  day,
  today,
  isSelected,
  onSelect,
}: DayCellProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const copy = useCopy();
  const money = useMoney();
  const { date, spent, limit, isNoSpend } = day;
  const mark = verdictMark(day);
  const verdict = mark && MARKS[mark];
  const hasHappened = day.isTracked && date <= today;
  const limitName = date > today ? copy.calendar.projectedLimit : copy.limit;
  const label = [
    dayTitle(date, copy),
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
        verdict && { backgroundColor: tint(colors[verdict.color]) },
        isSelected && styles.selected,
      ]}
      testID={`calendar-day-${date}`}
    >
      <Row wraps style={styles.top}>
        <AppText
          kind="caption"
          color={
            holidayOn(date)
              ? "secondary"
              : day.isTracked
                ? "onSurface"
                : undefined
          }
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

/** Each colour has a shape too, so that colour is never the only sign. */
const MARKS = {
  within: { icon: "check", color: "primary" },
  over: { icon: "alert", color: "error" },
  noSpend: { icon: "star", color: "primary" },
  bill: { icon: "pin", color: "secondary" },
} as const;

export type MarkName = keyof typeof MARKS;

const verdictMark = ({ verdict }: CalendarDay): MarkName | undefined =>
  verdict === "within" || verdict === "over" ? verdict : undefined;

export const marksOf = (day: CalendarDay): MarkName[] =>
  [
    verdictMark(day),
    day.isNoSpend ? ("noSpend" as const) : undefined,
    day.bills > 0 ? ("bill" as const) : undefined,
  ].filter((mark) => mark !== undefined);

interface MarksKeyProps {
  marks: MarkName[];
}

export function MarksKey({ marks }: MarksKeyProps): ReactElement {
  const styles = useStyles();
  const text = useCopy().calendar;
  return (
    <Row wraps style={styles.key}>
      {marks.map((name) => (
        <Row key={name} style={styles.item}>
          <Icon name={MARKS[name].icon} color={MARKS[name].color} size={14} />
          <AppText kind="caption">{text[name]}</AppText>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  key: { columnGap: space.md, rowGap: space.xs },
  item: { columnGap: space.xs },
  grid: { gap: 2 },
  week: { flexDirection: "row", gap: 2 },
  name: { flex: 1, textAlign: "center" },
  blank: { flex: 1, borderWidth: 1, borderColor: "transparent" },
  cell: {
    flex: 1,
    minHeight: 56,
    justifyContent: "flex-start",
    paddingVertical: 2,
    borderRadius: space.sm,
    borderWidth: 1,
    borderColor: "transparent",
  },
  inPeriod: { backgroundColor: colors.card },
  selected: { borderColor: colors.onSurface },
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
}));
