import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Later } from "@/app/later";
import { TodayScreen } from "@/app/screens/today-screen";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { palette, space, TOUCH_SIZE, type IconName } from "@/constants/theme";
import { useToday } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";

import { HEADER_OPTIONS, HeaderButtons } from "./header-parts";
import { tabLayout } from "./screen-layouts";
import { TabBar } from "./tab-bar";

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
  tabBarIcon: ({ color }) => <Icon name={icon} color={color} />,
});

function TodayButtons(): ReactElement {
  const copy = useCopy();
  const navigation = useNavigation();
  return (
    <HeaderButtons>
      <IconButton
        icon="history"
        label={copy.period.history}
        onPress={() => navigation.navigate("History")}
        testID="open-history"
      />
      <IconButton
        icon="cog"
        label={copy.settings.title}
        onPress={() => navigation.navigate("Settings")}
        testID="open-settings"
      />
    </HeaderButtons>
  );
}

export function MainTabs(): ReactElement {
  const { tabs, dates } = useCopy();
  const today = useToday();
  return (
    <Tab.Navigator
      screenOptions={{
        ...HEADER_OPTIONS,
        headerTitleAllowFontScaling: false,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: styles.bar,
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
        component={Later.Calendar}
        options={tabOptions("calendar", "calendar-month", tabs.Calendar)}
      />
      <Tab.Screen
        name="Flow"
        component={Later.Flow}
        options={tabOptions("flow", "chart-line", tabs.Flow)}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // As tall as its labels, which grow with the text size.
  bar: { height: "auto", flexGrow: 1, borderTopWidth: 0, elevation: 0 },
  tab: { minHeight: TOUCH_SIZE, paddingTop: space.sm },
  label: { fontSize: 12, lineHeight: 16 },
});
