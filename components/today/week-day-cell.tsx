import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DayGauge } from "@/components/charts/day-gauge";
import { AppText } from "@/components/ui/app-text";
import type { Copy } from "@/constants/copy";
import { palette, space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney, type MoneyText } from "@/hooks/use-money";
import type { WeekDay } from "@/lib/engine/limits/today";
import type { Day } from "@/types";

interface WeekDayCellProps {
  day: WeekDay;
  today: Day;
  scale: number;
  isUpright: boolean;
  fontSize: number;
}

function describe(
  { date, plan }: WeekDay,
  today: Day,
  copy: Copy,
  money: MoneyText
): string {
  const name = date === today ? copy.tabs.Today : copy.dates.withWeekday(date);
  if (!plan) return copy.today.weekDayOutside(name);
  const limit = money.won(plan.limit);
  return date > today
    ? copy.today.weekDayAhead(name, limit)
    : copy.today.weekDaySoFar(name, money.won(plan.spent), limit, plan.isOver);
}

export function WeekDayCell({
  day,
  today,
  scale,
  isUpright,
  fontSize,
}: WeekDayCellProps): ReactElement {
  const copy = useCopy();
  const money = useMoney();
  const { date, plan } = day;
  const isToday = date === today;
  const isAhead = date > today;
  const usual = isAhead || !plan ? palette.muted : palette.text;
  return (
    <View
      accessible
      role="img"
      aria-label={describe(day, today, copy, money)}
      style={[isUpright ? styles.column : styles.line, isToday && styles.today]}
    >
      <AppText
        kind="caption"
        color={isToday ? palette.text : undefined}
        style={[
          isUpright ? styles.centred : styles.name,
          isToday && styles.bold,
        ]}
      >
        {isToday ? copy.tabs.Today : copy.dates.weekday(date)}
      </AppText>
      <DayGauge
        plan={plan}
        scale={scale}
        isAhead={isAhead}
        isUpright={isUpright}
      />
      <AppText
        kind="caption"
        color={plan?.isOver ? palette.red : usual}
        style={[isUpright ? styles.centred : styles.amount, { fontSize }]}
        testID={plan && `week-limit-${date}`}
      >
        {plan ? money.digits(plan.limit) : copy.noAmount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.sm,
  },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    padding: space.xs,
  },
  today: { backgroundColor: palette.hairline, borderRadius: space.sm },
  bold: { fontWeight: "700" },
  centred: { maxWidth: "100%", textAlign: "center" },
  name: { minWidth: 40 },
  amount: { minWidth: 84, marginLeft: "auto", textAlign: "right" },
});
