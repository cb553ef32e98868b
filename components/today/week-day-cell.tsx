import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DayGauge } from "@/components/charts/day-gauge";
import { AppText } from "@/components/ui/app-text";
import { palette, space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { WeekDay } from "@/lib/engine/limits/today";
import type { Day } from "@/types";

interface WeekDayCellProps {
  day: WeekDay;
  today: Day;
  scale: number;
}

export function WeekDayCell({
  day: { date, plan },
  today,
  scale,
}: WeekDayCellProps): ReactElement {
  const copy = useCopy();
  const text = copy.today;
  const money = useMoney();
  const isToday = date === today;
  const isAhead = date > today;
  const usual = isAhead || !plan ? palette.muted : palette.text;

  const name = isToday ? copy.tabs.Today : copy.dates.withWeekday(date);
  let label = text.weekDayOutside(name);
  if (plan && isAhead) label = text.weekDayAhead(name, money.won(plan.limit));
  else if (plan) {
    label = text.weekDaySoFar(
      name,
      money.won(plan.spent),
      money.won(plan.limit),
      plan.isOver
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.column, isToday && styles.today]}
    >
      <AppText kind="caption" color={isToday ? palette.text : undefined}>
        {isToday ? copy.tabs.Today : copy.dates.weekday(date)}
      </AppText>
      <DayGauge
        plan={plan}
        scale={scale}
        isAhead={isAhead}
        isPast={date < today}
      />
      <AppText
        kind="caption"
        color={plan?.isOver ? palette.red : usual}
        style={styles.limit}
        testID={plan && `week-limit-${date}`}
      >
        {plan ? money.digits(plan.limit) : copy.noAmount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    minWidth: "13%",
    maxWidth: "100%",
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
  },
  today: { backgroundColor: palette.hairline, borderRadius: space.sm },
  limit: { maxWidth: "100%", fontSize: 11, letterSpacing: -0.3 },
});
