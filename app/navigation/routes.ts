import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Category, Expense, Month } from "@/types";

export type Routes = {
  Setup: undefined;
  Tabs: { screen: "Today" } | undefined;
  /** Edits the expense if there is one; otherwise adds one. */
  Entry: { expense?: Expense; category?: Category };
  /** The open period's, unless a month is given. */
  Expenses: { month: Month; category: Category } | undefined;
  Category: { category: Category };
  Payday: undefined;
  Recovery: undefined;
  History: undefined;
  Report: { periodId: string; isFresh?: boolean };
  Settings: undefined;
  Plan: undefined;
  Coach: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's own
    interface RootParamList extends Routes {}
  }
}
