import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Touchable } from "@/components/ui/touchable";
import { palette, radius, space, type IconName } from "@/constants/theme";

import { FieldFrame, type FieldProps } from "./field-frame";

export interface Choice<Value> {
  value: Value;
  title: string;
  /** A second line. */
  detail?: string;
  icon?: IconName;
  iconColor?: string;
  disabled?: boolean;
  testID?: string;
}

interface ChoiceChipsProps<Value> extends FieldProps {
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** The most on one line. Without it they make one line, to be scrolled. */
  columns?: number;
}

export function ChoiceChips<Value>({
  choices,
  value,
  onChange,
  columns,
  ...field
}: ChoiceChipsProps<Value>): ReactElement {
  const slot = columns !== undefined && {
    ...styles.gridSlot,
    minWidth: `${Math.floor(1000 / columns) / 10}%` as const,
  };
  return (
    <FieldFrame {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        style={[styles.chips, slot && styles.grid]}
      >
        {choices.map((choice) => (
          <View key={choice.title} style={[styles.slot, slot]}>
            <Chip
              choice={choice}
              isChosen={choice.value === value}
              onPress={() => onChange(choice.value)}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

interface ChipProps {
  choice: Choice<unknown>;
  isChosen: boolean;
  onPress(): void;
}

function Chip({ choice, isChosen, onPress }: ChipProps): ReactElement {
  const { title, detail, icon, iconColor = palette.muted } = choice;
  const onGreen = isChosen ? palette.background : undefined;
  return (
    <Touchable
      role="radio"
      label={detail ? `${title}, ${detail}` : title}
      aria-checked={isChosen}
      disabled={choice.disabled}
      onPress={onPress}
      testID={choice.testID}
      style={[styles.chip, isChosen && styles.chosen]}
    >
      <Row style={styles.title}>
        {icon && <Icon name={icon} size={16} color={onGreen ?? iconColor} />}
        <AppText kind="strong" color={onGreen} style={styles.text}>
          {title}
        </AppText>
      </Row>
      {detail && (
        <AppText kind="caption" color={onGreen} style={styles.detail}>
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const GUTTER = 3;

const styles = StyleSheet.create({
  chips: { flexDirection: "row", margin: -GUTTER },
  grid: { flexWrap: "wrap" },
  slot: { padding: GUTTER },
  gridSlot: { flexGrow: 1, maxWidth: "100%" },
  chip: {
    flexGrow: 1,
    minWidth: 48,
    alignItems: "center",
    paddingHorizontal: 6,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.raised,
    backgroundColor: palette.surface,
  },
  chosen: { borderColor: palette.green, backgroundColor: palette.green },
  title: { columnGap: space.xs },
  text: { fontSize: 13 },
  detail: { maxWidth: "100%" },
});
