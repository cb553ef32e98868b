import { deferModule } from "@/lib/deferred";

const screens = deferModule(() => import("./later-screens"));

export const Later = {
  BackgroundWork: screens.component((all) => all.BackgroundWork),
  Bills: screens.component((all) => all.BillsScreen),
  Calendar: screens.component((all) => all.CalendarScreen),
  CardDates: screens.component((all) => all.CardDatesScreen),
  Category: screens.component((all) => all.CategoryScreen),
  Coach: screens.component((all) => all.CoachScreen),
  ConfirmDialog: screens.component((all) => all.ConfirmDialog),
  Entry: screens.component((all) => all.EntryScreen),
  Expenses: screens.component((all) => all.ExpensesScreen),
  ExportButton: screens.component((all) => all.ExportButton),
  Flow: screens.component((all) => all.FlowScreen),
  History: screens.component((all) => all.HistoryScreen),
  Match: screens.component((all) => all.MatchScreen),
  Payday: screens.component((all) => all.PaydayScreen),
  Plan: screens.component((all) => all.PlanScreen),
  Recovery: screens.component((all) => all.RecoveryScreen),
  Report: screens.component((all) => all.ReportScreen),
  Settings: screens.component((all) => all.AppSettingsScreen),
  Setup: screens.component((all) => all.OnboardingScreen),
  Sheets: screens.component((all) => all.Sheets),
};
