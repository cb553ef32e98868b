import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LimitBar } from "@/components/charts/limit-bar";
import { AppText, Icon } from "@/components/ui/app-text";
import { Row } from "@/components/ui/row";
import type { Copy } from "@/constants/copy";
import { categoryIcons, space } from "@/constants/theme";
import { type MoneyText, useCopy, useMoney } from "@/hooks/use-copy";
import type { Outcome, PacedStanding } from "@/lib/engine/categories/standings";
import type { Category } from "@/types";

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
  const { spent, limit } = standing.dayToDay;
  return [
    copy.categories[category],

    left < 0
      ? text.overAmount(money.won(-left))
      : text.leftAmount(money.won(left)),
    text.spentOf(money.won(spent), money.won(limit)),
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
  const { limit, spent } = standing.dayToDay;
  return (
    <LimitBar
      limit={limit}
      spent={spent}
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
  const { category, left, dayToDay, pace } = bar.standing;
  return (
    <View style={styles.progress}>
      <Row spread wraps>
        <Row>
          <CategoryIcon category={category} />
          <AppText kind="strong">{copy.categories[category]}</AppText>
        </Row>
        <Row wraps style={styles.words}>
          <AppText
            kind="strong"
            color={left < 0 ? "error" : undefined}
            testID={`${name}-left-${category}`}
          >
            {money.leftOrOver(left)}
          </AppText>
          {left >= 0 && <AppText kind="caption">{copy.left}</AppText>}
        </Row>
      </Row>
      <CategoryBar {...bar} testID={`${name}-bar-${category}`} />
      {/* A report has no detail screen to say this. */}
      {pace === undefined && (
        <AppText kind="caption">{`${money.won(dayToDay.spent)} / ${money.won(dayToDay.limit)}`}</AppText>
      )}
    </View>
  );
}

interface CategoryIconProps {
  category: Category;
}

export function CategoryIcon({ category }: CategoryIconProps): ReactElement {
  return <Icon name={categoryIcons[category]} color={category} size={18} />;
}

const styles = StyleSheet.create({
  progress: { paddingVertical: space.xs, gap: 2 },
  words: { columnGap: space.xs, alignItems: "baseline" },
});
