import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { palette, radius, space, tint } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";

const TABS = [
  { name: "Today", icon: "wallet" },
  { name: "Calendar", icon: "calendar-month" },
  { name: "Flow", icon: "chart-line" },
] as const;

/** Grows with the text size, which the navigator's own bar does not. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const copy = useCopy();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const isCurrent = state.routes[state.index]?.name === name;
        const color = isCurrent ? palette.green : palette.muted;
        return (
          <Touchable
            key={name}
            role="tab"
            label={copy.tabs[name]}
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
            testID={`tab-${name.toLowerCase()}`}
          >
            <View style={[styles.pill, isCurrent && styles.current]}>
              <Icon name={icon} color={color} />
            </View>
            <AppText maxFontSizeMultiplier={1.8} kind="caption" color={color}>
              {copy.tabs[name]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", backgroundColor: palette.surface },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: space.sm },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: 2,
    borderRadius: radius.card,
  },
  current: { backgroundColor: tint(palette.green) },
});
