import { type ReactElement, useMemo, useState } from "react";

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";

import { AnniversaryFormScreen } from "../components/anniversaries/AnniversaryFormScreen";
import { AnniversaryListScreen } from "../components/anniversaries/AnniversaryListScreen";
import { CategoryFormScreen } from "../components/categories/CategoryFormScreen";
import { CategoryManagerScreen } from "../components/categories/CategoryManagerScreen";
import { DiaryEntryFormScreen } from "../components/diary/DiaryEntryFormScreen";
import { DiaryEntryScreen } from "../components/diary/DiaryEntryScreen";
import { DiaryScreen } from "../components/diary/DiaryScreen";
import { ExpenseFormScreen } from "../components/expenses/ExpenseFormScreen";
import { ExpensePickerScreen } from "../components/expenses/ExpensePickerScreen";
import { IdolDetailScreen } from "../components/idols/IdolDetailScreen";
import { IdolFormScreen } from "../components/idols/IdolFormScreen";
import { BulkMerchFormScreen } from "../components/merch/BulkMerchFormScreen";
import { MerchDetailScreen } from "../components/merch/MerchDetailScreen";
import { MerchFormScreen } from "../components/merch/MerchFormScreen";
import { YearReviewScreen } from "../components/review/YearReviewScreen";
import { ScreenErrorBoundary } from "../components/root/ErrorBoundaries";
import { SearchResultsScreen } from "../components/search/SearchResultsScreen";
import { SearchScreen } from "../components/search/SearchScreen";
import { BudgetFormScreen } from "../components/settings/BudgetFormScreen";
import { CurrencyFormScreen } from "../components/settings/CurrencyFormScreen";
import { useMaintenance } from "../hooks/useMaintenance";
import { useServices } from "../hooks/useServices";
import { usePalette } from "../theme/ThemeScope";
import type { StackRoutes } from "./routes";
import { TabNavigator } from "./TabNavigator";
import { useExternalNavigation } from "./useExternalNavigation";

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactElement {
  const { hideSplashScreen } = useServices();
  const { scheme, background } = usePalette();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(() => {
    const base = scheme === "dark" ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background } };
  }, [scheme, background]);
  useMaintenance();
  useExternalNavigation(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setIsReady(true);
        hideSplashScreen();
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? "fade" : "default" }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="IdolDetail" component={IdolDetailScreen} />
        <Stack.Screen name="AnniversaryList" component={AnniversaryListScreen} />
        <Stack.Screen name="MerchDetail" component={MerchDetailScreen} />
        <Stack.Screen name="ExpensePicker" component={ExpensePickerScreen} />
        <Stack.Screen name="YearReview" component={YearReviewScreen} />
        <Stack.Screen name="Diary" component={DiaryScreen} />
        <Stack.Screen name="DiaryEntry" component={DiaryEntryScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="SearchResults" component={SearchResultsScreen} />
        <Stack.Screen name="CategoryManager" component={CategoryManagerScreen} />
        {/* Forms slide up but stay ordinary cards, so insets and pickers behave as everywhere else. */}
        <Stack.Group
          screenOptions={{
            animation: isMotionReduced ? "fade" : "slide_from_bottom",
            animationDuration: 250,
          }}
        >
          <Stack.Screen name="IdolForm" component={IdolFormScreen} />
          <Stack.Screen name="AnniversaryForm" component={AnniversaryFormScreen} />
          <Stack.Screen name="MerchForm" component={MerchFormScreen} />
          <Stack.Screen name="BulkMerchForm" component={BulkMerchFormScreen} />
          <Stack.Screen name="ExpenseForm" component={ExpenseFormScreen} />
          <Stack.Screen name="DiaryEntryForm" component={DiaryEntryFormScreen} />
          <Stack.Screen name="CategoryForm" component={CategoryFormScreen} />
          <Stack.Screen name="CurrencyForm" component={CurrencyFormScreen} />
          <Stack.Screen name="BudgetForm" component={BudgetFormScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
