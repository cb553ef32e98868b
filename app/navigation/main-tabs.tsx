import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { CalendarScreen } from "@/app/screens/calendar-screen";
import { FlowScreen } from "@/app/screens/flow-screen";
import { TodayScreen } from "@/app/screens/today-screen";
import { IncomeSheet } from "@/components/periods/income-sheet";
import { WhySheet } from "@/components/today/why-sheet";
import { Inert } from "@/components/ui/inert";
import { useBudget } from "@/hooks/use-budget";
import { isIncomeDue } from "@/lib/engine/periods/period";
import { useAppStore } from "@/lib/store";

import { inFocusOnly } from "./in-focus-only";
import { TabBar } from "./tab-bar";

const Tab = createBottomTabNavigator();

/** The three tabs, and the sheets that cover them and their bar. */
export function MainTabs(): ReactElement {
  const { budget, today } = useBudget();
  const { period } = budget.open;
  const opened = useAppStore((state) => state.sheet);
  const sheet = isIncomeDue(period, today) ? "income" : opened;
  return (
    <>
      <Inert isInert={sheet !== undefined}>
        <Tab.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={inFocusOnly}
          tabBar={(props) => <TabBar {...props} />}
        >
          <Tab.Screen name="Today" component={TodayScreen} />
          <Tab.Screen name="Calendar" component={CalendarScreen} />
          <Tab.Screen name="Flow" component={FlowScreen} />
        </Tab.Navigator>
      </Inert>
      {sheet === "income" && <IncomeSheet key={period.id} />}
      {sheet === "why" && <WhySheet />}
    </>
  );
}
