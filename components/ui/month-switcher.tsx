import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ChoiceChips } from "@/components/form/choices";
import { space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { addMonths, listMonths } from "@/lib/engine/basics/dates";
import type { MonthSpan } from "@/lib/engine/periods/history";
import { yearOf } from "@/lib/format";
import type { Month } from "@/types";

import { AppText, Icon } from "./app-text";
import { IconButton } from "./button";
import { Row } from "./row";
import { Touchable } from "./touchable";

interface MonthSwitcherProps {
  month: Month;
  title: string;
  span: MonthSpan;
  onChange(month: Month): void;
  /** The start of its test ids. */
  name: string;
}

/** Steps from month to month, or unfolds a year of them to jump to. */
export function MonthSwitcher({
  month,
  title,
  span,
  onChange,
  name,
}: MonthSwitcherProps): ReactElement {
  const copy = useCopy();
  const [openYear, setOpenYear] = useState<number>();

  const isOpen = openYear !== undefined;
  const choose = (chosen: Month) => {
    setOpenYear(undefined);
    onChange(chosen);
  };

  return (
    <View>
      <View style={styles.line}>
        <IconButton
          repeats
          icon="chevron-left"
          label={copy.previousMonth}
          disabled={month <= span.first}
          onPress={() => choose(addMonths(month, -1))}
          testID={`${name}-previous`}
        />
        <Touchable
          label={copy.chooseMonth(title)}
          aria-expanded={isOpen}
          onPress={() => setOpenYear(isOpen ? undefined : yearOf(month))}
          style={styles.title}
          testID={`${name}-title`}
        >
          <AppText kind="heading" style={styles.centred}>
            {title}
          </AppText>
          <Icon
            name={isOpen ? "menu-up" : "menu-down"}
            color="onSurfaceVariant"
          />
        </Touchable>
        <IconButton
          repeats
          icon="chevron-right"
          label={copy.nextMonth}
          disabled={month >= span.last}
          onPress={() => choose(addMonths(month, 1))}
          testID={`${name}-next`}
        />
      </View>
      {isOpen && (
        <View style={styles.year}>
          <Row style={styles.yearLine}>
            <IconButton
              repeats
              icon="chevron-double-left"
              label={copy.previousYear}
              disabled={openYear <= yearOf(span.first)}
              onPress={() => setOpenYear(openYear - 1)}
            />
            <AppText kind="strong">{copy.dates.year(openYear)}</AppText>
            <IconButton
              repeats
              icon="chevron-double-right"
              label={copy.nextYear}
              disabled={openYear >= yearOf(span.last)}
              onPress={() => setOpenYear(openYear + 1)}
            />
          </Row>
          <ChoiceChips
            label={copy.dates.year(openYear)}
            hidesLabel
            columns={4}
            value={month}
            onChange={choose}
            choices={listMonths(`${openYear}-01`, 12).map((each) => ({
              value: each,
              title: copy.dates.shortMonth(each),
              disabled: each < span.first || each > span.last,
              testID: `${name}-pick-${each}`,
            }))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", marginHorizontal: -space.sm },
  title: { flex: 1, flexDirection: "row", alignItems: "center" },
  centred: { textAlign: "center" },
  year: { paddingBottom: space.sm },
  yearLine: { justifyContent: "center" },
});
