import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LimitBar } from "@/components/charts/limit-bar";
import { AmountLeft } from "@/components/ui/amount-left";
import { AppText } from "@/components/ui/app-text";
import { Row } from "@/components/ui/row";
import type { Copy } from "@/constants/copy";
import { space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney, type MoneyText } from "@/hooks/use-money";
import type { Outcome, PacedStanding } from "@/lib/engine/categories/standings";

import { CategoryIcon } from "./category-icon";

/** A closed period's categories have no pace, and their transfers are over. */
type Progress = Outcome & Partial<PacedStanding>;

/** Everything that the bar shows, in words. */
export function describeStanding(
  standing: Progress,
  copy: Copy,
  money: MoneyText
): string {
  const text = copy.category;
  const { category, left, movedIn, movedOut, pace } = standing;
  const { spent, limit } = standing.dayToDay ?? standing;
  return [
    copy.categories[category],
    text.spentOf(money.won(spent), money.won(limit)),
    left < 0
      ? text.overAmount(money.won(-left))
      : text.leftAmount(money.won(left)),
    movedIn && text.movedInAmount(money.won(movedIn)),
    movedOut && text.movedOutAmount(money.won(movedOut)),
    pace !== undefined && text.paceAt(money.won(pace)),
  ]
    .filter(Boolean)
    .join(", ");
}

interface CategoryBarProps {
  standing: Progress;
  /** The control around it then gives the description. */
  isInControl?: boolean;
  testID: string;
}

/** Day-to-day spending against the day-to-day limit: bills are in neither. */
export function CategoryBar({
  standing,
  isInControl,
  testID,
}: CategoryBarProps): ReactElement {
  const copy = useCopy();
  const money = useMoney();
  const { limit, spent } = standing.dayToDay ?? standing;
  return (
    <LimitBar
      limit={limit}
      spent={spent}
      allotted={standing.allotted}
      pace={standing.pace}
      label={isInControl ? undefined : describeStanding(standing, copy, money)}
      testID={testID}
    />
  );
}

interface CategoryProgressProps extends Omit<CategoryBarProps, "testID"> {
  /** The start of its test ids. */
  name: string;
}

export function CategoryProgress({
  name,
  ...bar
}: CategoryProgressProps): ReactElement {
  const copy = useCopy();
  const money = useMoney();
  const { category, left, spent, limit, dayToDay } = bar.standing;
  return (
    <View style={styles.progress}>
      <Row spread wraps>
        <Row>
          <CategoryIcon category={category} />
          <AppText kind="strong">{copy.categories[category]}</AppText>
        </Row>
        <AmountLeft
          left={left}
          money={money}
          testID={`${name}-left-${category}`}
        />
      </Row>
      <CategoryBar {...bar} testID={`${name}-bar-${category}`} />
      {/* A report has no detail screen to say this. */}
      {!dayToDay && (
        <AppText kind="caption">{`${money.won(spent)} / ${money.won(limit)}`}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ progress: { paddingVertical: space.sm } });
