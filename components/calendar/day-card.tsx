import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { EntryRow } from "@/components/expenses/entry-row";
import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { useRevealed } from "@/components/ui/card-stack";
import { FoldedList } from "@/components/ui/folded-list";
import { IconButton } from "@/components/ui/icon-button";
import { ValueRow } from "@/components/ui/value-row";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { Entry } from "@/lib/engine/entries/lists";
import type { CalendarDay } from "@/lib/engine/summaries/calendar";

import { marksOf } from "./day-marks";
import { MarksKey } from "./marks-key";

interface DayCardProps {
  day: CalendarDay;
  entries: Entry[];
  canAdd: boolean;
  /** Each new one scrolls the figures into view. */
  tap?: unknown;
}

export function DayCard({
  day,
  entries,
  canAdd,
  tap,
}: DayCardProps): ReactElement {
  const copy = useCopy();
  const text = copy.calendar;
  const money = useMoney();
  const navigation = useNavigation();
  const figures = useRevealed(tap);
  const { date, isTracked, limit, spent, left, bills } = day;
  const isAhead = day.verdict === "projected";
  const marks = marksOf(day);
  return (
    <>
      <View ref={figures} collapsable={false}>
        <TitledCard
          icon="calendar-today"
          title={copy.dates.withWeekday(date)}
          action={
            canAdd && (
              <IconButton
                icon="plus-circle"
                color={palette.green}
                label={text.addFor(copy.dates.short(date))}
                onPress={() => navigation.navigate("Entry", { date })}
                testID="day-add"
              />
            )
          }
          testID="day-card"
        >
          {marks.length > 0 && <MarksKey marks={marks} />}
          {isTracked ? (
            <ValueRow
              label={isAhead ? text.projectedLimit : copy.limit}
              value={limit === undefined ? text.noLimit : money.won(limit)}
              testID="day-limit"
            />
          ) : (
            <AppText color={palette.muted}>{text.outside}</AppText>
          )}
          {isTracked && !isAhead && (
            <ValueRow
              label={copy.spent}
              value={money.won(spent)}
              testID="day-spent"
            />
          )}
          {!isAhead && left !== undefined && (
            <ValueRow
              isTotal
              label={text.difference}
              value={
                left < 0
                  ? copy.category.overAmount(money.won(-left))
                  : text.underBy(money.won(left))
              }
              color={left < 0 ? palette.red : palette.green}
              testID="day-difference"
            />
          )}
          {bills > 0 && (
            <ValueRow label={copy.bills.title} value={money.won(bills)} />
          )}
        </TitledCard>
      </View>
      <FoldedList
        key={date}
        items={entries}
        renderItem={(entry) => <EntryRow key={entry.record.id} entry={entry} />}
      />
    </>
  );
}
