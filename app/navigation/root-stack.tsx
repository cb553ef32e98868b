import { NavigationContainer } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { CategoryScreen } from "@/app/screens/category-screen";
import { CoachScreen } from "@/app/screens/coach-screen";
import { ExpenseScreen } from "@/app/screens/expense-screen";
import { ExpensesScreen } from "@/app/screens/expenses-screen";
import { HistoryScreen } from "@/app/screens/history-screen";
import { OnboardingScreen } from "@/app/screens/onboarding-screen";
import { PlanScreen } from "@/app/screens/plan-screen";
import { ReportScreen } from "@/app/screens/report-screen";
import { AppSettingsScreen } from "@/app/screens/settings-screen";
import { navigationTheme, palette } from "@/constants/theme";

import { inFocusOnly } from "./in-focus-only";
import { MainTabs } from "./main-tabs";
import type { Routes } from "./routes";

const Stack = createNativeStackNavigator<Routes>();

const OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: palette.background },
  // On the web, a FlashList on a hidden screen mounts every row. On phones,
  // a native modal would cover the sheets and the dialog.
  presentation: Platform.OS === "web" ? "transparentModal" : "card",
};

interface RootStackProps {
  hasBudget: boolean;
}

export function RootStack({ hasBudget }: RootStackProps): ReactElement {
  const isStill = useReducedMotion();
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ ...OPTIONS, animation: isStill ? "none" : "default" }}
        screenLayout={inFocusOnly}
      >
        {hasBudget ? (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen
              name="Expense"
              component={ExpenseScreen}
              options={{ animation: isStill ? "none" : "slide_from_bottom" }}
            />
            <Stack.Screen name="Expenses" component={ExpensesScreen} />
            <Stack.Screen name="Category" component={CategoryScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="Settings" component={AppSettingsScreen} />
            <Stack.Screen name="Plan" component={PlanScreen} />
            <Stack.Screen name="Coach" component={CoachScreen} />
          </>
        ) : (
          <Stack.Screen name="Setup" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
