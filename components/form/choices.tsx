import type { ReactElement } from "react";
import { View } from "react-native";
import { Switch } from "react-native-paper";

import { AppText, Icon } from "@/components/ui/app-text";
import { Inert } from "@/components/ui/inert";
import { Row } from "@/components/ui/row";
import { Touchable } from "@/components/ui/touchable";
import { CATEGORIES, METHODS } from "@/constants/categories";
import type { Copy } from "@/constants/copy";
import {
  categoryIcons,
  type ColorRole,
  type IconName,
  radius,
  space,
} from "@/constants/theme";
import { themedStyles } from "@/hooks/use-colors";
import type { Category, Method } from "@/types";

import { FieldFrame, type FieldProps } from "./field-frame";

export interface Choice<Value> {
  value: Value;
  title: string;
  /** A second line. */
  detail?: string;
  icon?: IconName;
  iconColor?: ColorRole;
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
  const styles = useStyles();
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
  const styles = useStyles();
  const { title, detail, icon, iconColor = "onSurfaceVariant" } = choice;
  const onGreen = isChosen ? "onPrimary" : undefined;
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

export const categoryChoices = (
  idPrefix: string,
  copy: Copy
): Choice<Category>[] =>
  CATEGORIES.map((category) => ({
    value: category,
    title: copy.categories[category],
    icon: categoryIcons[category],
    iconColor: category,
    testID: `${idPrefix}-${category}`,
  }));

export const methodChoices = (idPrefix: string, copy: Copy): Choice<Method>[] =>
  METHODS.map((method) => ({
    value: method,
    title: copy.methods[method],
    testID: `${idPrefix}-${method}`,
  }));

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  testID: string;
}

/** The whole line is the switch, which makes it easy to hit. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  testID,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Touchable
        testID={testID}
        role="switch"
        label={label}
        aria-checked={value}
        onPress={() => onChange(!value)}
      >
        <Row>
          <AppText kind="strong" style={styles.label}>
            {label}
          </AppText>
          <View style={styles.thumb}>
            <Inert isInert>
              <Switch value={value} style={styles.switch} />
            </Inert>
          </View>
        </Row>
      </Touchable>
      {hint && <AppText kind="caption">{hint}</AppText>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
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
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
  title: { columnGap: space.xs },
  text: { fontSize: 13 },
  detail: { maxWidth: "100%" },
  label: { flex: 1 },
  thumb: { height: 32, pointerEvents: "none" },
  switch: { marginVertical: "auto" },
}));
