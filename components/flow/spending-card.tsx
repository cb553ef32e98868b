import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CategoryIcon } from "@/components/categories/category-icon";
import { CategoryDonut } from "@/components/charts/category-donut";
import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Touchable } from "@/components/ui/touchable";
import { CATEGORIES } from "@/constants/categories";
import { palette, space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { MonthSummary } from "@/lib/engine/summaries/month-summary";

const DONUT_SIZE = 140;

interface SpendingCardProps {
  summary: MonthSummary;
}

export function SpendingCard({ summary }: SpendingCardProps): ReactElement {
  const copy = useCopy();
  const text = copy.flow;
  const navigation = useNavigation();
  const money = useMoney();

  const { month, spent, perCategory, percents } = summary;

  if (spent === 0) {
    return (
      <TitledCard icon="chart-pie" title={text.byCategory}>
        <AppText color={palette.muted}>
          {summary.stage === "over" ? text.empty : text.emptySoFar}
        </AppText>
      </TitledCard>
    );
  }
  return (
    <TitledCard icon="chart-pie" title={text.byCategory}>
      <Row wraps style={styles.chart}>
        <CategoryDonut amounts={perCategory} size={DONUT_SIZE} />
        <View style={styles.legend}>
          {CATEGORIES.filter((name) => perCategory[name] > 0).map(
            (category) => {
              const name = copy.categories[category];
              const amount = money.won(perCategory[category]);
              const percent = copy.percent(percents[category]);
              return (
                <Touchable
                  key={category}
                  label={`${name}, ${percent}, ${amount}`}
                  onPress={() =>
                    navigation.navigate("Expenses", { month, category })
                  }
                  testID={`month-category-${category}`}
                >
                  <Row>
                    <CategoryIcon category={category} />
                    <View style={styles.entry}>
                      <Row spread wraps>
                        <AppText>{name}</AppText>
                        <AppText kind="strong" testID="month-percent">
                          {percent}
                        </AppText>
                      </Row>
                      <AppText kind="caption">{amount}</AppText>
                    </View>
                  </Row>
                </Touchable>
              );
            }
          )}
        </View>
      </Row>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  chart: { justifyContent: "center", columnGap: space.lg, rowGap: space.sm },
  legend: { flexGrow: 1, minWidth: 128, maxWidth: "100%" },
  entry: { flexGrow: 1, flexShrink: 1 },
});
