import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ChartKey } from "@/components/charts/chart-key";
import { TitledCard } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { palette, space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { TodayFigures } from "@/lib/engine/limits/today";
import type { Day } from "@/types";

import { WeekDayCell } from "./week-day-cell";

/** One huge day may not flatten the others beyond this. */
const MOST_HEADROOM = 1.5;

interface WeekCardProps {
  figures: TodayFigures;
  today: Day;
}

export function WeekCard({ figures, today }: WeekCardProps): ReactElement {
  const copy = useCopy();
  const text = copy.today;
  const money = useMoney();
  const { week, weekCut } = figures;
  const plans = week.flatMap(({ plan }) => plan ?? []);
  const tallest = Math.max(1, ...plans.map((day) => day.base));
  const scale = Math.min(
    tallest * MOST_HEADROOM,
    Math.max(tallest, ...plans.map((day) => day.spent))
  );

  return (
    <TitledCard icon="calendar-week" title={text.week}>
      <View style={styles.columns}>
        {week.map((day) => (
          <WeekDayCell key={day.date} day={day} today={today} scale={scale} />
        ))}
      </View>
      <ChartKey
        items={[
          {
            icon: "square-rounded-outline",
            color: palette.text,
            text: copy.limit,
          },
          { icon: "square-rounded", color: palette.green, text: copy.spent },
          {
            icon: "square-rounded",
            color: palette.outline,
            text: text.projectedKey,
          },
          weekCut > 0 && {
            icon: "square-rounded-outline",
            color: palette.red,
            text: text.cutKey,
          },
        ]}
      />
      {weekCut > 0 && <Notice text={text.weekCut(money.won(weekCut))} />}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  // Where the limits are too long for one line, later days start a second.
  columns: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -space.md,
  },
});
