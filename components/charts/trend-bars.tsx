import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { palette, space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { TrendMonth } from "@/lib/engine/summaries/month-trend";
import type { Month } from "@/types";

const HEIGHT = 110;
/** Past this many, only a month's shortest name fits under its bars. */
const MOST_NAMES = 6;

interface TrendBarsProps {
  months: TrendMonth[];
  selected: Month;
  onSelect(month: Month): void;
}

export function TrendBars({
  months,
  selected,
  onSelect,
}: TrendBarsProps): ReactElement {
  const copy = useCopy();
  const money = useMoney();
  const tallest = Math.max(...months.flatMap((m) => [m.income, m.spent]));
  const bar = (amount: number, backgroundColor: string) => [
    styles.bar,
    {
      backgroundColor,
      height: amount && Math.max(2, (amount / tallest) * HEIGHT),
    },
  ];

  return (
    <View>
      <AppText kind="caption">{money.won(tallest)}</AppText>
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
              <View style={bar(income, palette.green)} />
              <View style={bar(spent, palette.blue)} />
            </View>
            <AppText
              kind="caption"
              color={month === selected ? palette.text : undefined}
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

const styles = StyleSheet.create({
  months: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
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
  selected: { backgroundColor: palette.hairline },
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
});
