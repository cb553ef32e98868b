import { useState, type ReactElement } from "react";

import { ChartKey } from "@/components/charts/chart-key";
import { TrendBars } from "@/components/charts/trend-bars";
import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { RangeSwitch } from "@/components/ui/range-switch";
import { palette } from "@/constants/theme";
import { useDeferredBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { monthTrend } from "@/lib/engine/summaries/month-trend";
import type { Month } from "@/types";

const LENGTHS = [6, 12];

interface TrendCardProps {
  selected: Month;
  onSelect(month: Month): void;
}

export function TrendCard({
  selected,
  onSelect,
}: TrendCardProps): ReactElement {
  const copy = useCopy();
  const text = copy.flow;
  const money = useMoney();
  const { budget, today } = useDeferredBudget();
  const [length, setLength] = useState(6);
  const months = monthTrend(budget, selected, length, today);
  const chosen = months.find(({ month }) => month === selected);
  return (
    <TitledCard
      icon="chart-bar"
      title={text.trend}
      accent={palette.green}
      action={
        <RangeSwitch
          label={text.trendRange}
          value={length}
          onChange={setLength}
          options={LENGTHS.map((value) => ({
            value,
            title: text.trendLength(value),
            label: text.trendLengthLabel(value),
          }))}
        />
      }
    >
      <TrendBars months={months} selected={selected} onSelect={onSelect} />
      <ChartKey
        items={[
          { icon: "square-rounded", color: palette.green, text: text.income },
          { icon: "square-rounded", color: palette.blue, text: copy.spent },
        ]}
      />
      {chosen && (
        <AppText>
          {text.trendMonth(
            copy.dates.month(selected),
            money.won(chosen.income),
            money.won(chosen.spent)
          )}
        </AppText>
      )}
    </TitledCard>
  );
}
