import {
  createNavigationContainerRef,
  StackActions,
} from "@react-navigation/native";

import type { Routes } from "./routes";

export const navigationRef = createNavigationContainerRef<Routes>();

/** Closes every screen that is over the tabs, and shows Today. */
export const returnToToday = (): void =>
  navigationRef.dispatch(StackActions.popTo("Tabs", { screen: "Today" }));
