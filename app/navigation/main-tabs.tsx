import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TodayScreen } from "@/app/screens/today-screen";
import { Icon } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/button";
import { Touchable } from "@/components/ui/touchable";
import { type IconName, radius, space, TOUCH_SIZE } from "@/constants/theme";
import { useToday } from "@/hooks/use-budget";
import { themedStyles, useColors } from "@/hooks/use-colors";
import { useCopy } from "@/hooks/use-copy";
import type { Day } from "@/types";

import { navigate } from "./routes";
import { HEADER_OPTIONS, HeaderButtons, tabLayout } from "./screen-parts";
import { screens } from "./screens";

const [BAR_WITHOUT_LABELS, LABEL_HEIGHT] = [56, 16];

const Tab = createBottomTabNavigator();

const tabOptions = (
  name: string,
  icon: IconName,
  label: string
): BottomTabNavigationOptions => ({
  title: label,
  tabBarLabel: label,
  tabBarAccessibilityLabel: label,
  tabBarButtonTestID: `tab-${name}`,
  tabBarIcon: ({ focused }) => (
    <Icon name={icon} color={focused ? "primary" : "onSurfaceVariant"} />
  ),
});

function TodayButtons(): ReactElement {
  const copy = useCopy();
  return (
    <HeaderButtons>
      <IconButton
        icon="history"
        label={copy.period.history}
        onPress={() => navigate("History")}
        testID="open-history"
      />
      <IconButton
        icon="cog"
        label={copy.settings.title}
        onPress={() => navigate("Settings")}
        testID="open-settings"
      />
    </HeaderButtons>
  );
}

export function MainTabs(): ReactElement {
  const styles = useStyles();
  const { tabs, dates } = useCopy();
  const today = useToday();
  const { top, bottom } = useSafeAreaInsets();
  // The navigator's bar does not grow with its content, so it is given room for its labels and the home bar.
  const height =
    BAR_WITHOUT_LABELS +
    LABEL_HEIGHT * Math.max(1, useWindowDimensions().fontScale) +
    bottom;
  return (
    <Tab.Navigator
      screenOptions={{
        ...HEADER_OPTIONS,
        headerTitleAllowFontScaling: false,
        headerStyle: { minHeight: top + TOUCH_SIZE },
        tabBarInactiveTintColor: useColors().onSurfaceVariant,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: [styles.bar, { height }],
        tabBarItemStyle: styles.tab,
        tabBarLabelStyle: styles.label,
      }}
      screenLayout={tabLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={{
          ...tabOptions("today", "wallet", tabs.Today),
          title: dates.withWeekday(today),
          headerRight: () => <TodayButtons />,
        }}
      />
      <Tab.Screen
        name="Calendar"
        getComponent={screens.Calendar}
        options={tabOptions("calendar", "calendar-month", tabs.Calendar)}
      />
      <Tab.Screen
        name="Flow"
        getComponent={screens.Flow}
        options={tabOptions("flow", "chart-line", tabs.Flow)}
      />
    </Tab.Navigator>
  );
}

/** The navigator's own bar, with the add button docked where it hides nothing. */
function TabBar(props: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.withDock}>
      <View style={styles.tabs}>
        <BottomTabBar {...props} />
      </View>
      <View style={styles.dock}>
        <AddButton {...props.state.routes[props.state.index]?.params} />
      </View>
    </View>
  );
}

const ADD_BUTTON_SIZE = 56;

/** Not Paper's FAB, which loads two dozen modules. Calendar's route gives its selected day. */
function AddButton({ date }: { date?: Day }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={useCopy().expense.add}
      onPress={() => navigate("Entry", { date })}
      style={styles.add}
      testID="add-expense"
    >
      <Icon name="plus" color="onPrimary" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 0, elevation: 0 },
  tab: { minHeight: TOUCH_SIZE, paddingTop: space.sm },
  label: { fontSize: 12, lineHeight: LABEL_HEIGHT },
  withDock: { flexDirection: "row", backgroundColor: colors.surface },
  tabs: { flex: 1 },
  dock: {
    paddingVertical: space.sm,
    paddingRight: space.lg,
    paddingLeft: space.xs,
  },
  add: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: "center",
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
}));
