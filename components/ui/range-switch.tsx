import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { palette, space, tint, TOUCH_SIZE } from "@/constants/theme";

import { AppText } from "./app-text";
import { Touchable } from "./touchable";

interface RangeSwitchProps {
  label: string;
  options: { value: number; title: string; label: string }[];
  value: number;
  onChange(value: number): void;
}

/** A small switch for a card's header, with full-size touch areas. */
export function RangeSwitch({
  label,
  options,
  value,
  onChange,
}: RangeSwitchProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.options}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.option, isChosen && styles.chosen]}>
              <AppText
                kind="strong"
                color={isChosen ? palette.background : palette.text}
              >
                {option.title}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", gap: 2, marginRight: space.sm },
  option: {
    minWidth: TOUCH_SIZE,
    alignItems: "center",
    padding: space.xs,
    borderRadius: space.sm,
    backgroundColor: tint(palette.green),
  },
  chosen: { backgroundColor: palette.green },
});
