import { NavigationContainer } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { useTheme } from "react-native-paper";

import { navigationThemeOf } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";

import { MainTabs } from "./main-tabs";
import { navigationRef, type Routes } from "./routes";
import {
  BackButton,
  eyeInHeader,
  HEADER_OPTIONS,
  stackLayout,
} from "./screen-parts";
import { screens } from "./screens";

const Stack = createNativeStackNavigator<Routes>();

const OPTIONS: NativeStackNavigationOptions = {
  ...HEADER_OPTIONS,
  headerLeft: ({ canGoBack }) => (canGoBack ? <BackButton /> : null),
  headerBackVisible: false,
  // On the web, a FlashList on a hidden screen mounts every row. On phones,
  // a native modal would cover the sheets and the dialog.
  presentation: Platform.OS === "web" ? "transparentModal" : "card",
};

interface RootStackProps {
  stage: "setup" | "budget" | "recovery";
}

export function RootStack({ stage }: RootStackProps): ReactElement {
  const copy = useCopy();
  const screen = (
    name: keyof Routes & keyof typeof screens,
    title: string,
    options?: NativeStackNavigationOptions
  ) => (
    <Stack.Screen
      name={name}
      getComponent={screens[name]}
      options={{ title, ...options }}
    />
  );
  const theme = useTheme();
  const withEye = { headerRight: eyeInHeader };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationThemeOf(theme)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          ...OPTIONS,
          contentStyle: { backgroundColor: theme.colors.background },
        }}
        screenLayout={stackLayout}
      >
        {stage === "setup" && screen("Setup", copy.appName)}
        {stage === "budget" && (
          <>
            <Stack.Screen
              name="Tabs"
              component={MainTabs}
              options={{ headerShown: false }}
            />
            <Stack.Screen
              name="Entry"
              getComponent={screens.Entry}
              options={({ route: { params } }) => ({
                ...withEye,
                title:
                  copy.expense[
                    params.expense || params.receipt ? "edit" : "newEntry"
                  ],
                animation: "slide_from_bottom",
              })}
            />
            <Stack.Screen
              name="Category"
              getComponent={screens.Category}
              options={({ route }) => ({
                title: copy.categories[route.params.category],
              })}
            />
            {screen("Expenses", copy.expense.listTitle)}
            {screen("Bills", copy.bills.title)}
            {screen("Match", copy.match.title, withEye)}
            {screen("CardDates", copy.card.title)}
            {screen("Payday", copy.today.incomeArrived, withEye)}
            {screen("History", copy.period.history)}
            {screen("Report", copy.period.report)}
            {screen("Settings", copy.settings.title)}
            {screen("Plan", copy.settings.changePlan, withEye)}
            {screen("Coach", copy.setup.replayTitle, withEye)}
          </>
        )}
        {stage !== "setup" && screen("Recovery", copy.recovery.title)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
