import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { navigate } from "@/app/navigation/routes";
import { CategoryIcon } from "@/components/categories/category-progress";
import { SwitchRow } from "@/components/form/choices";
import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { AmountRow, Row } from "@/components/ui/row";
import { Segments } from "@/components/ui/segments";
import { Touchable } from "@/components/ui/touchable";
import { type ColorRole, space } from "@/constants/theme";
import { useDeferredBudget } from "@/hooks/use-budget";
import { themedStyles, useColors } from "@/hooks/use-colors";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { useDrawings } from "@/hooks/use-drawings";
import {
  type MonthSummary,
  monthTrend,
  slicesOf,
  type TrendMonth,
} from "@/lib/engine/summaries/month-summary";
import type { Month } from "@/types";

const LENGTHS = ["6", "12"];
const DONUT_SIZE = 140;

interface SpendingCardProps {
  summary: MonthSummary;
}

export function SpendingCard({ summary }: SpendingCardProps): ReactElement {
  const styles = useStyles();
  const copy = useCopy();
  const text = copy.flow;
  const money = useMoney();
  const { DonutDrawing } = useDrawings();
  const [hasBills, setHasBills] = useState(false);
  const { month, bills } = summary;
  const slices = slicesOf(
    hasBills ? summary.perCategory : summary.dayToDayPerCategory
  );
  const total = hasBills ? summary.spent : summary.dayToDay;
  return (
    <TitledCard
      icon="chart-pie"
      title={hasBills ? copy.spent : text.dayToDay}
      accent="secondary"
    >
      {total === 0 ? (
        <AppText color="onSurfaceVariant">{text.empty}</AppText>
      ) : (
        <Row wraps style={styles.chart}>
          <View style={styles.donut}>
            <View
              accessible
              role="img"
              aria-label={text.donutLabel}
              style={StyleSheet.absoluteFill}
              testID="month-donut"
            >
              {DonutDrawing && (
                <DonutDrawing
                  slices={slices.map(({ amount, category }) => ({
                    amount,
                    color: category,
                  }))}
                  size={DONUT_SIZE}
                />
              )}
            </View>
            <View style={styles.hole}>
              <Figure size={14} testID="month-day-to-day">
                {money.won(total)}
              </Figure>
            </View>
          </View>
          <View style={styles.legend}>
            {slices.map(({ category, amount, percent }) => (
              <Touchable
                key={category}
                label={`${copy.categories[category]}, ${money.won(amount)}, ${copy.percent(percent)}`}
                onPress={() => navigate("Expenses", { month, category })}
                testID={`month-category-${category}`}
              >
                <Row wraps style={styles.entry}>
                  <CategoryIcon category={category} />
                  <AppText style={styles.entryName}>
                    {copy.categories[category]}
                  </AppText>
                  <AppText kind="strong">{money.won(amount)}</AppText>
                </Row>
              </Touchable>
            ))}
          </View>
        </Row>
      )}
      <AmountRow
        isOptional
        isTotal
        label={copy.bills.title}
        amount={bills}
        testID="month-bills"
      />
      <AmountRow
        isOptional
        label={text.billsToCome}
        amount={summary.billsToCome}
        testID="month-bills-to-come"
      />
      {bills > 0 && (
        <SwitchRow
          label={text.includeBills}
          value={hasBills}
          onChange={setHasBills}
          testID="month-include-bills"
        />
      )}
    </TitledCard>
  );
}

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
  const { budget, today } = useDeferredBudget();
  const [length, setLength] = useState("6");
  const months = monthTrend(budget, selected, Number(length), today);
  const chosen = months.find(({ month }) => month === selected);
  return (
    <TitledCard icon="chart-bar" title={text.trend}>
      <Segments
        value={length}
        onChange={setLength}
        options={LENGTHS.map((value) => ({
          value,
          label: text.trendLength(Number(value)),
        }))}
      />
      <TrendBars months={months} selected={selected} onSelect={onSelect} />
      {chosen && (
        <>
          <AmountRow
            icon="square-rounded"
            iconColor="primary"
            label={text.income}
            amount={chosen.income}
          />
          <AmountRow
            icon="square-rounded"
            iconColor="secondary"
            label={copy.spent}
            amount={chosen.spent}
          />
        </>
      )}
    </TitledCard>
  );
}

const HEIGHT = 110;
/** Past this many, only a month's shortest name fits under its bars. */
const MOST_NAMES = 6;

interface TrendBarsProps {
  months: TrendMonth[];
  selected: Month;
  onSelect(month: Month): void;
}

function TrendBars({
  months,
  selected,
  onSelect,
}: TrendBarsProps): ReactElement {
  const styles = useStyles();
  const copy = useCopy();
  const money = useMoney();
  const colors = useColors();
  const tallest = Math.max(...months.flatMap((m) => [m.income, m.spent]));
  const bar = (amount: number, color: ColorRole) => [
    styles.bar,
    {
      backgroundColor: colors[color],
      height: amount && Math.max(2, (amount / tallest) * HEIGHT),
    },
  ];

  return (
    <View>
      <View
        role="radiogroup"
        aria-label={copy.flow.trend}
        style={styles.months}
      >
        {months.map(({ month, income, spent }) => (
          <Touchable
            key={month}
            role="radio"
            aria-checked={month === selected}
            label={copy.flow.trendMonth(
              copy.dates.month(month),
              money.won(income),
              money.won(spent)
            )}
            onPress={() => onSelect(month)}
            style={[styles.month, month === selected && styles.selected]}
            testID={`trend-${month}`}
          >
            <View style={styles.pair}>
              <View style={bar(income, "primary")} />
              <View style={bar(spent, "secondary")} />
            </View>
            <AppText
              kind="caption"
              color={month === selected ? "onSurface" : undefined}
              style={styles.name}
            >
              {months.length > MOST_NAMES
                ? copy.dates.narrowMonth(month)
                : copy.dates.shortMonth(month)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  months: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  month: {
    flex: 1,
    maxWidth: "25%",
    justifyContent: "flex-start",
    gap: space.xs,
    paddingBottom: space.xs,
    borderBottomLeftRadius: space.sm,
    borderBottomRightRadius: space.sm,
  },
  selected: { backgroundColor: colors.outlineVariant },
  pair: {
    height: HEIGHT,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
    gap: 2,
  },
  bar: {
    width: "32%",
    maxWidth: 20,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
  name: { textAlign: "center" },
  chart: { justifyContent: "center", columnGap: space.md, rowGap: space.sm },
  legend: { flexGrow: 1, minWidth: 160, maxWidth: "100%" },
  entry: { columnGap: space.xs },
  entryName: { flexGrow: 1 },
  donut: {
    width: DONUT_SIZE,
    height: DONUT_SIZE,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  hole: { maxWidth: "62%" },
}));
