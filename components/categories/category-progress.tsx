import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LimitBar } from "@/components/charts/limit-bar";
import { AmountLeft } from "@/components/ui/amount-left";
import { AppText } from "@/components/ui/app-text";
import { Row } from "@/components/ui/row";
import type { Copy } from "@/constants/copy";
import { palette, space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import type { MoneyText } from "@/hooks/use-money";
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
  const { category, spent, limit, left, movedIn, movedOut, pace } = standing;
  return [
    copy.categories[category],
    text.spentOf(money.won(spent), money.won(limit)),
    left < 0 ? money.leftOrOver(left) : text.leftAmount(money.won(left)),
    movedIn && text.movedInAmount(money.won(movedIn)),
    movedOut && text.movedOutAmount(money.won(movedOut)),
    pace !== undefined && text.paceAt(money.won(pace)),
  ]
    .filter(Boolean)
    .join(", ");
}

interface CategoryProgressProps {
  standing: Progress;
  money: MoneyText;
  /** The start of its test ids. */
  name: string;
  /** The control around it then gives the description. */
  isInControl?: boolean;
}

export function CategoryProgress({
  standing,
  money,
  name,
  isInControl,
}: CategoryProgressProps): ReactElement {
  const copy = useCopy();
  const text = copy.category;
  const { category, spent, limit, left, allotted, pace, aheadOfPace } =
    standing;
  const isOver = left < 0;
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
      <LimitBar
        limit={limit}
        spent={spent}
        allotted={allotted}
        pace={pace}
        label={
          isInControl ? undefined : describeStanding(standing, copy, money)
        }
        testID={`${name}-bar-${category}`}
      />
      <Row spread wraps>
        <AppText kind="caption">
          {text.spentOfLimit(money.won(spent), money.won(limit))}
        </AppText>
        {!isOver && Boolean(aheadOfPace) && (
          <AppText kind="caption" color={palette.peach}>
            {text.aheadShort}
          </AppText>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: space.sm },
});
