import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { space } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";
import { useCopy, useMoney } from "@/hooks/use-copy";
import type { TodayFigures, WeekDay } from "@/lib/engine/limits/today";
import type { Day } from "@/types";

const HEIGHT = 48;

interface WeekCardProps {
  figures: TodayFigures;
  today: Day;
}

/** What was spent on each day so far, and the limit of each day to come. */
export function WeekCard({
  figures: { week },
  today,
}: WeekCardProps): ReactElement {
  const copy = useCopy();
  const text = copy.today;
  const money = useMoney();
  const colors = useColors();
  const shownOf = ({ date, plan }: WeekDay) =>
    (date > today ? plan?.limit : plan?.spent) ?? 0;
  const tallest = Math.max(1, ...week.map(shownOf));

  function column(day: WeekDay) {
    const { date, plan } = day;
    const [isToday, isAhead] = [date === today, date > today];
    const name = copy.dates.withWeekday(date);
    const soFar = plan?.isOver ? "error" : "primary";
    let label = text.weekDayOutside(name);
    if (plan)
      label = isAhead
        ? text.weekDayAhead(name, money.won(plan.limit))
        : text.weekDaySoFar(
            name,
            money.won(plan.spent),
            money.won(plan.limit),
            plan.isOver
          );
    const look = isAhead
      ? { borderWidth: 1, borderColor: colors.outline }
      : { backgroundColor: colors[soFar] };
    return (
      <View
        key={date}
        accessible
        role="img"
        aria-label={label}
        style={[
          styles.column,
          isToday && { backgroundColor: colors.outlineVariant },
        ]}
      >
        <View style={styles.gauge}>
          {plan && (
            <View
              style={[
                styles.bar,
                look,
                { height: Math.max(2, (shownOf(day) / tallest) * HEIGHT) },
              ]}
            />
          )}
        </View>
        <AppText
          kind="caption"
          color={plan?.isOver ? "error" : isAhead ? undefined : "onSurface"}
          style={styles.amount}
          testID={plan && `week-${isAhead ? "limit" : "spent"}-${date}`}
        >
          {plan ? money.digits(shownOf(day)) : copy.noAmount}
        </AppText>
        <AppText kind="caption" color={isToday ? "onSurface" : undefined}>
          {isToday ? copy.tabs.Today : copy.dates.weekday(date)}
        </AppText>
      </View>
    );
  }
  return (
    <TitledCard icon="calendar-week" title={text.week}>
      <View style={styles.columns}>{week.map(column)}</View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  // Where the amounts are too long for one line, later days start a second.
  columns: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -space.md,
  },
  column: {
    flexGrow: 1,
    minWidth: "13%",
    maxWidth: "100%",
    alignItems: "center",
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    borderRadius: space.sm,
  },
  gauge: { height: HEIGHT, justifyContent: "flex-end", marginBottom: space.xs },
  bar: { width: 22, borderRadius: 5 },
  amount: { maxWidth: "100%", fontSize: 11, letterSpacing: -0.3 },
});
