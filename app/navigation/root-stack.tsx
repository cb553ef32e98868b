import { NavigationContainer } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { Later } from "@/app/later";
import { navigationTheme } from "@/constants/library-themes";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";

import { BackButton, eyeInHeader, HEADER_OPTIONS } from "./header-parts";
import { MainTabs } from "./main-tabs";
import { navigationRef } from "./navigation-ref";
import type { Routes } from "./routes";
import { stackLayout } from "./screen-layouts";

const Stack = createNativeStackNavigator<Routes>();

const OPTIONS: NativeStackNavigationOptions = {
  ...HEADER_OPTIONS,
  headerLeft: ({ canGoBack }) => canGoBack && <BackButton />,
  headerBackVisible: false,
  contentStyle: { backgroundColor: palette.background },
  // On the web, a FlashList on a hidden screen mounts every row. On phones,
  // a native modal would cover the sheets and the dialog.
  presentation: Platform.OS === "web" ? "transparentModal" : "card",
};

interface RootStackProps {
  stage: "setup" | "budget" | "recovery";
}

export function RootStack({ stage }: RootStackProps): ReactElement {
  const copy = useCopy();
  const form = (title: string) => ({ title, headerRight: eyeInHeader });
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={OPTIONS} screenLayout={stackLayout}>
        {stage === "setup" && (
          <Stack.Screen
            name="Setup"
            component={Later.Setup}
            options={{ title: copy.appName }}
          />
        )}
        {stage === "budget" && (
          <>
            <Stack.Screen
              name="Tabs"
              component={MainTabs}
              options={{ headerShown: false }}
            />
            <Stack.Screen
              name="Entry"
              component={Later.Entry}
              options={({ route: { params } }) => ({
                ...form(
                  params.expense || params.receipt
                    ? copy.expense.edit
                    : copy.expense.newEntry
                ),
                animation: "slide_from_bottom",
              })}
            />
            <Stack.Screen
              name="Expenses"
              component={Later.Expenses}
              options={{ title: copy.expense.listTitle }}
            />
            <Stack.Screen
              name="Category"
              component={Later.Category}
              options={({ route }) => ({
                title: copy.categories[route.params.category],
              })}
            />
            <Stack.Screen
              name="Bills"
              component={Later.Bills}
              options={{ title: copy.bills.title }}
            />
            <Stack.Screen
              name="Match"
              component={Later.Match}
              options={form(copy.match.title)}
            />
            <Stack.Screen
              name="CardDates"
              component={Later.CardDates}
              options={{ title: copy.card.title }}
            />
            <Stack.Screen
              name="Payday"
              component={Later.Payday}
              options={form(copy.today.incomeArrived)}
            />
            <Stack.Screen
              name="History"
              component={Later.History}
              options={{ title: copy.period.history }}
            />
            <Stack.Screen
              name="Report"
              component={Later.Report}
              options={{ title: copy.period.report }}
            />
            <Stack.Screen
              name="Settings"
              component={Later.Settings}
              options={{ title: copy.settings.title }}
            />
            <Stack.Screen
              name="Plan"
              component={Later.Plan}
              options={form(copy.settings.changePlan)}
            />
            <Stack.Screen
              name="Coach"
              component={Later.Coach}
              options={form(copy.setup.replayTitle)}
            />
          </>
        )}
        {stage !== "setup" && (
          <Stack.Screen
            name="Recovery"
            component={Later.Recovery}
            options={{ title: copy.recovery.title }}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
