import {
  BottomTabBar,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AddButton } from "@/components/expenses/add-expense";
import { palette, space } from "@/constants/theme";

/** The navigator's own bar, with the add button docked where it hides nothing. */
export function TabBar(props: BottomTabBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.tabs}>
        <BottomTabBar {...props} />
      </View>
      <View style={styles.dock}>
        <AddButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", backgroundColor: palette.surface },
  tabs: { flex: 1 },
  dock: {
    paddingVertical: space.sm,
    paddingRight: space.lg,
    paddingLeft: space.xs,
  },
});
