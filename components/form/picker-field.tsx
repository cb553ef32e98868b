import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { AppText, Icon } from "@/components/ui/app-text";
import { Row } from "@/components/ui/row";
import { Touchable } from "@/components/ui/touchable";
import { space } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";
import { useCopy } from "@/hooks/use-copy";
import { localDayOf, localInstant, localTimeOf } from "@/lib/clock";
import type { DayRange } from "@/types";

import { FieldFrame, type FieldProps, inputBox } from "./field-frame";

export interface PickerFieldProps extends FieldProps {
  mode: "date" | "time";
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  range?: DayRange;
  onChange(value: string): void;
  testID?: string;
}

/** A day with no clock change, for the time picker to stand on. */
const TIME_PICKER_DAY = "2027-01-15";
const MONDAY = 1;

export function PickerField({
  mode,
  value,
  range,
  onChange,
  testID,
  ...field
}: PickerFieldProps): ReactElement {
  const colors = useColors();
  const copy = useCopy();
  const { dark } = useTheme();
  const isDate = mode === "date";
  const picker = {
    mode,
    value: isDate
      ? localInstant(value, "12:00")
      : localInstant(TIME_PICKER_DAY, value),
    minimumDate: range && localInstant(range.first, "00:00"),
    maximumDate: range && localInstant(range.last, "23:59:59"),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(isDate ? localDayOf(picked) : localTimeOf(picked)),
  };
  const shown = isDate ? copy.dates.withWeekday(value) : value;
  const box = [inputBox(colors, field.error !== undefined), styles.box];
  const icon = (
    <Icon
      name={isDate ? "calendar" : "clock-outline"}
      color="onSurfaceVariant"
    />
  );

  return (
    <FieldFrame {...field}>
      {Platform.OS === "android" ? (
        <Touchable
          label={`${field.label}, ${shown}`}
          onPress={() =>
            DateTimePickerAndroid.open({
              ...picker,
              firstDayOfWeek: MONDAY,
              positiveButton: { label: copy.ok },
              negativeButton: { label: copy.cancel },
            })
          }
          style={box}
          testID={testID}
        >
          <Row>
            {icon}
            <AppText kind="heading">{shown}</AppText>
          </Row>
        </Touchable>
      ) : (
        <Row style={box}>
          {icon}
          <DateTimePicker
            {...picker}
            display="compact"
            locale={copy.language}
            themeVariant={dark ? "dark" : "light"}
            accentColor={colors.primary}
            accessibilityLabel={field.label}
            testID={testID}
          />
        </Row>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.md },
});
