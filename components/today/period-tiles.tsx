import type { ReactElement } from "react";

import { FigureTiles } from "@/components/ui/figure-tiles";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { TodayFigures } from "@/lib/engine/limits/today";
import type { Period } from "@/types";

interface PeriodTilesProps {
  period: Period;
  figures: TodayFigures;
}

export function PeriodTiles({
  period,
  figures,
}: PeriodTilesProps): ReactElement {
  const copy = useCopy();
  const text = copy.today;
  const money = useMoney();
  const { daysLeft, periodLeft } = figures;
  const { savingsGoal, nextIncomeDate } = period;
  return (
    <FigureTiles
      tiles={[
        {
          icon: "calendar-clock",
          title: text.untilIncome,
          value: daysLeft > 0 ? copy.days(daysLeft) : text.due,
          note: copy.dates.withWeekday(nextIncomeDate),
          accent: palette.blue,
          testID: "days-left",
        },
        {
          icon: "cash-multiple",
          title: text.periodLeft,
          value: money.leftOrOver(periodLeft),
          note:
            savingsGoal > 0
              ? text.afterGoal(money.won(savingsGoal))
              : text.noGoal,
          accent: periodLeft < 0 ? palette.red : palette.orange,
          testID: "period-left",
        },
      ]}
    />
  );
}
