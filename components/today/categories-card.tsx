import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { BarKey } from "@/components/categories/bar-key";
import {
  CategoryProgress,
  describeStanding,
} from "@/components/categories/category-progress";
import { TitledCard } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Touchable } from "@/components/ui/touchable";
import { CATEGORIES } from "@/constants/categories";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { pacedStandings } from "@/lib/engine/categories/standings";
import { remaining } from "@/lib/engine/periods/period";

export function CategoriesCard(): ReactElement {
  const copy = useCopy();
  const navigation = useNavigation();
  const money = useMoney();
  const { budget, today } = useBudget();
  const standings = pacedStandings(budget, today);
  return (
    <TitledCard icon="shape" title={copy.today.categories}>
      {remaining(budget.open) < 0 && (
        <Notice tone="warning" text={copy.category.periodIsOver} />
      )}
      <View>
        {CATEGORIES.map((category) => (
          <Touchable
            key={category}
            label={describeStanding(standings[category], copy, money)}
            onPress={() => navigation.navigate("Category", { category })}
            testID={`category-row-${category}`}
          >
            <CategoryProgress
              standing={standings[category]}

              name="category"
              isInControl
            />
          </Touchable>
        ))}
      </View>
      <BarKey standings={Object.values(standings)} />
    </TitledCard>
  );
}
