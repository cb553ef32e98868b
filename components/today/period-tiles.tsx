import type { ReactElement } from "react";

import { FigureTiles } from "@/components/ui/figure-tiles";
import { palette } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { TodayFigures } from "@/lib/engine/limits/today";
import { savingsLeft } from "@/lib/engine/periods/savings";

interface PeriodTilesProps {
  figures: TodayFigures;
}

export function PeriodTiles({
  figures: { daysLeft, periodLeft },
}: PeriodTilesProps): ReactElement {
  const copy = useCopy();
  const text = copy.today;
  const money = useMoney();
  const { savingsGoal, nextIncomeDate } = useBudget().budget.open.period;
  const savings = money.won(savingsLeft(savingsGoal, periodLeft));
  const goalNote =
    periodLeft < 0 ? text.savingsDownTo(savings) : text.afterGoal(savings);
  return (
    <FigureTiles
      tiles={[
        {
          icon: "calendar-clock",
          title: text.untilIncome,
          value: copy.days(daysLeft),
          note: copy.dates.withWeekday(nextIncomeDate),
          accent: palette.blue,
          testID: "days-left",
        },
        {
          icon: "cash-multiple",
          title: periodLeft < 0 ? text.thisPeriod : text.periodLeft,
          value: money.leftOrOver(periodLeft),
          note: savingsGoal > 0 ? goalNote : text.noGoal,
          accent: periodLeft < 0 ? palette.red : palette.green,
          testID: "period-left",
        },
      ]}
    />
  );
}
