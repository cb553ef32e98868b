import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ChartKey } from "@/components/charts/chart-key";
import { AmountLeft } from "@/components/ui/amount-left";
import { TitledCard } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { palette, space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { useCardWidth } from "@/hooks/use-width";
import type { TodayFigures } from "@/lib/engine/limits/today";
import type { Day } from "@/types";

import { WeekDayCell } from "./week-day-cell";

const DIGIT_WIDTH = 0.53;
const COLUMN_GAP = 3;
const FONT_SIZES = { largest: 12, smallest: 10 };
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
  const { week, weekLeft, weekCut } = figures;
  const plans = week.flatMap(({ plan }) => plan ?? []);
  const tallest = Math.max(1, ...plans.map((day) => day.limit + day.cut));
  const scale = Math.min(
    tallest * MOST_HEADROOM,
    Math.max(tallest, ...plans.map((day) => day.spent))
  );

  // Columns while every limit can be written out in full; otherwise rows.
  const { fontScale } = useWindowDimensions();
  const column = (useCardWidth() + 2 * space.sm) / week.length - COLUMN_GAP;
  const longest = Math.max(
    1,
    ...plans.map((d) => money.digits(d.limit).length)
  );
  const fits = Math.floor(column / (longest * DIGIT_WIDTH * fontScale));
  const isUpright = fits >= FONT_SIZES.smallest;

  return (
    <TitledCard
      icon="calendar-week"
      title={text.week}
      aside={<AmountLeft left={weekLeft} money={money} testID="week-left" />}
    >
      <View style={isUpright && styles.columns}>
        {week.map((day) => (
          <WeekDayCell
            key={day.date}
            day={day}
            today={today}
            scale={scale}
            isUpright={isUpright}
            fontSize={
              isUpright
                ? Math.min(fits, FONT_SIZES.largest)
                : FONT_SIZES.largest
            }
          />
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
            text: copy.flow.projected,
          },
          weekCut > 0 && {
            icon: "square-rounded-outline",
            color: palette.red,
            text: text.cutKey,
          },
        ]}
      />
      {weekCut > 0 && (
        <Notice tone="warning" text={text.weekCut(money.won(weekCut))} />
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", marginHorizontal: -space.sm },
});
