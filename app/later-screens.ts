// Everything that the first figure does not need, but for what is drawn or animated.

export { BackgroundWork } from "./background-work";
export { AppSettingsScreen } from "@/app/screens/settings-screen";
export { BillsScreen } from "@/app/screens/bills-screen";
export { CalendarScreen } from "@/app/screens/calendar-screen";
export { CardDatesScreen } from "@/app/screens/card-dates-screen";
export { CategoryScreen } from "@/app/screens/category-screen";
export { CoachScreen } from "@/app/screens/coach-screen";
export { EntryScreen } from "@/app/screens/entry-screen";
export { ExpensesScreen } from "@/app/screens/expenses-screen";
export { FlowScreen } from "@/app/screens/flow-screen";
export { HistoryScreen } from "@/app/screens/history-screen";
export { MatchScreen } from "@/app/screens/match-screen";
export { OnboardingScreen } from "@/app/screens/onboarding-screen";
export { PaydayScreen } from "@/app/screens/payday-screen";
export { PlanScreen } from "@/app/screens/plan-screen";
export { RecoveryScreen } from "@/app/screens/recovery-screen";
export { ReportScreen } from "@/app/screens/report-screen";
export { ExportButton } from "@/components/data/export-buttons";
export { ConfirmDialog } from "@/components/ui/confirm-dialog";

export { Sheets } from "./sheets";
