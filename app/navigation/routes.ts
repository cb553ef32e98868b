import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { EntryStart } from "@/lib/input/entry-values";
import type { Category, Month } from "@/types";

export type Routes = {
  Setup: undefined;
  Tabs: { screen: "Today" } | undefined;
  Entry: EntryStart;
  Bills: undefined;
  Match: undefined;
  CardDates: undefined;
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
