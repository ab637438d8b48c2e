import type { ReactElement } from "react";

import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { ExpenseOverviewScreen } from "../components/expenses/ExpenseOverviewScreen";
import { HomeScreen } from "../components/home/HomeScreen";
import { IdolListScreen } from "../components/idols/IdolListScreen";
import { MerchGridScreen } from "../components/merch/MerchGridScreen";
import { ScreenErrorBoundary } from "../components/root/ErrorBoundaries";
import { SettingsScreen } from "../components/settings/SettingsScreen";
import type { TabRoutes } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Idols" component={IdolListScreen} />
      <Tab.Screen name="Merch" component={MerchGridScreen} />
      <Tab.Screen name="Expenses" component={ExpenseOverviewScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
