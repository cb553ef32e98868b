import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CategoryIcon } from "@/components/categories/category-icon";
import { Stepper } from "@/components/form/stepper";
import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { Row } from "@/components/ui/row";
import { ValueRow } from "@/components/ui/value-row";
import { CATEGORIES } from "@/constants/categories";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { perCategory, sumOfCategories } from "@/lib/engine/basics/money";
import { allot } from "@/lib/engine/categories/shares";
import { standings } from "@/lib/engine/categories/standings";
import { planToday } from "@/lib/engine/limits/daily-limits";

import type { StepProps } from "./amount-steps";
import { SetupBillsCard } from "./setup-bills-card";

interface SharesStepProps extends StepProps {
  onAddBill(): void;
}

export function SharesStep({
  setup,
  today,
  startedOn,
  onAddBill,
}: SharesStepProps): ReactElement {
  const copy = useCopy();
  const text = copy.setup;
  const money = useMoney();
  const { draft, form, planned } = setup;
  const { shares, answers } = draft.values;
  const day = planned && planToday(planned, today);
  const readable = perCategory((name) => Math.min(100, shares[name] || 0));
  const amounts =
    planned && allot(standings(planned.open).food.shared, readable);
  return (
    <>
      {!startedOn && <SetupBillsCard draft={draft} onAdd={onAddBill} />}
      {day && (
        <TitledCard
          icon="wallet"
          title={copy.today.limit}
          accent={palette.green}
        >
          <Figure size={36} color={palette.green} testID="setup-first-limit">
            {money.won(day.limit)}
          </Figure>
        </TitledCard>
      )}
      <TitledCard icon="chart-donut" title={text.sharesTitle}>
        {CATEGORIES.map((name) => (
          <Stepper
            key={name}
            label={text.shareOf(copy.categories[name])}
            value={shares[name]}
            max={100}
            onChange={(share) =>
              draft.set({
                shares: { ...shares, [name]: share },
                sharesEditedFor: answers,
              })
            }
            testID={`setup-share-${name}`}
          >
            <Row>
              <CategoryIcon category={name} />
              <View style={styles.name}>
                <AppText kind="strong">{copy.categories[name]}</AppText>
                {amounts && (
                  <AppText kind="caption">{money.won(amounts[name])}</AppText>
                )}
              </View>
            </Row>
          </Stepper>
        ))}
        <ValueRow
          isTotal
          label={text.sharesTotal}
          value={copy.percent(sumOfCategories(readable))}
          color={form.errorFor("shares") ? palette.red : palette.green}
        />
      </TitledCard>
    </>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
