import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LimitBar } from "@/components/charts/limit-bar";
import { OverdraftNotice } from "@/components/periods/overdraft-notice";
import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { EyeButton } from "@/components/ui/eye-button";
import { Figure } from "@/components/ui/figure";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { Touchable } from "@/components/ui/touchable";
import { palette, space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { TodayFigures } from "@/lib/engine/limits/today";
import { actions } from "@/lib/store";

interface LimitCardProps {
  figures: TodayFigures;
}

export function LimitCard({ figures }: LimitCardProps): ReactElement {
  const copy = useCopy();
  const text = copy.today;
  const money = useMoney();
  const { day, tomorrow, periodLeft } = figures;
  const isOverdrawn = periodLeft < 0;
  const accent = day?.isOver || isOverdrawn ? palette.red : palette.green;
  const limit = day ? money.won(day.limit) : copy.noAmount;
  const spent = day ? money.won(day.spent) : copy.noAmount;

  const tomorrowIs = figures.tomorrowRises ? text.tomorrowRises : text.tomorrow;
  const outlook =
    tomorrow === undefined ? text.lastDay : tomorrowIs(money.won(tomorrow));

  return (
    <TitledCard
      icon="wallet"
      title={day?.isOver ? text.overToday : text.leftToday}
      accent={accent}
      action={<EyeButton color={accent} />}
    >
      <Figure size={46} color={accent} testID="today-left">
        {day ? money.leftOrOver(day.left) : copy.noAmount}
      </Figure>
      {day && (
        <LimitBar
          limit={day.limit}
          spent={day.spent}
          label={text.barLabel(spent, limit)}
          testID="today-bar"
        />
      )}
      <Row spread wraps>
        <View style={styles.half}>
          <AppText kind="caption">{text.spent}</AppText>
          <Figure testID="today-spent">{spent}</Figure>
        </View>
        <Touchable
          label={`${text.limit}, ${limit}. ${text.why}`}

          onPress={() => actions.showSheet({ name: "why" })}
          style={[styles.half, styles.limit]}
        >
          <Row style={styles.why}>
            <AppText kind="caption">{text.limit}</AppText>
            <Icon name="help-circle-outline" size={16} color={accent} />
          </Row>
          <Figure
            color={day?.isOver ? palette.red : undefined}
            testID="today-limit"
          >
            {limit}
          </Figure>
        </Touchable>
      </Row>
      {isOverdrawn ? (
        <OverdraftNotice />
      ) : (
        <Notice icon="weather-sunset-up" text={outlook} testID="tomorrow" />
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  half: { maxWidth: "100%" },
  limit: { marginLeft: "auto", alignItems: "flex-end" },
  why: { columnGap: space.xs },
});
