import {
  CommonActions,
  createNavigationContainerRef,
  type NavigationState,
  type PartialState,
  StackActions,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { EntryStart } from "@/lib/input/entry-values";
import type { Category, Day, Month } from "@/types";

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
  /** What the form starts with, where the user has typed it elsewhere. */
  Payday: { amount: string; date: Day } | undefined;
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

export const navigationRef = createNavigationContainerRef<Routes>();

export const { navigate } = navigationRef;

/** Closes every screen that is over the tabs, and shows Today. */
export const returnToToday = (): void =>
  navigationRef.dispatch(StackActions.popTo("Tabs", { screen: "Today" }));

/** Opens a screen that shows once the present one is closed. */
export function openBeneath(name: keyof Routes): void {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const stack = [
    ...routes.slice(0, -1),
    { name },
    ...routes.slice(-1),
  ] as PartialState<NavigationState>["routes"];
  navigationRef.dispatch(
    CommonActions.reset({ index: routes.length, routes: stack })
  );
}
