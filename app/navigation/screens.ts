/* eslint-disable @typescript-eslint/no-require-imports -- a module runs when it is first required */
import type { ComponentType } from "react";

/** For the navigator's `getComponent`: none of these runs before the first figure. */
export const screens = {
  Bills: () => require("@/app/screens/bills-screen").BillsScreen,
  Calendar: () => require("@/app/screens/calendar-screen").CalendarScreen,
  CardDates: () => require("@/app/screens/card-dates-screen").CardDatesScreen,
  Category: () => require("@/app/screens/category-screen").CategoryScreen,
  Coach: () => require("@/app/screens/onboarding-screen").CoachScreen,
  Entry: () => require("@/app/screens/entry-screen").EntryScreen,
  Expenses: () => require("@/app/screens/expenses-screen").ExpensesScreen,
  Flow: () => require("@/app/screens/flow-screen").FlowScreen,
  History: () => require("@/app/screens/history-screen").HistoryScreen,
  Match: () => require("@/app/screens/match-screen").MatchScreen,
  Payday: () => require("@/app/screens/payday-screen").PaydayScreen,
  Plan: () => require("@/app/screens/plan-screen").PlanScreen,
  Recovery: () => require("@/app/screens/recovery-screen").RecoveryScreen,
  Report: () => require("@/app/screens/report-screen").ReportScreen,
  Settings: () => require("@/app/screens/settings-screen").AppSettingsScreen,
  Setup: () => require("@/app/screens/onboarding-screen").OnboardingScreen,
} satisfies Record<string, () => ComponentType>;
