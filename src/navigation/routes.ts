import type { NavigatorScreenParams } from "@react-navigation/native";
import { useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { LocalDate } from "../domain/date/localDate";
import type { DraftForm } from "../domain/draft/draft";
import type { ExpenseInput } from "../domain/expense/expense";
import { ALL_IDOLS, getFilterIdolId, type IdolFilter } from "../domain/idol/idolFilter";
import type { RecordKind } from "../queries/records";

export type TabRoutes = {
  Home: undefined;
  Idols: undefined;
  Merch: undefined;
  Expenses: undefined;
  Settings: undefined;
};

/** `id` selects the record to edit; the other fields fill in a new record. */
export type FormParams = {
  id?: string;
  /** Null is "Unassigned"; when absent, the main idol is used. */
  idolId?: string | null;
  date?: LocalDate;
  /** Images that were picked while Android had destroyed the activity. */
  pendingUris?: string[];
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  IdolDetail: { id: string };
  IdolForm: FormParams;
  AnniversaryList: undefined;
  AnniversaryForm: FormParams;
  MerchDetail: { id: string };
  MerchForm: FormParams;
  BulkMerchForm: FormParams;
  ExpenseForm: FormParams & Partial<ExpenseInput>;
  ExpensePicker: { diaryEntryId: string };
  YearReview: { year: number; idol: IdolFilter };
  Diary: undefined;
  DiaryEntry: { id: string };
  DiaryEntryForm: FormParams;
  Search: undefined;
  SearchResults: { kind: RecordKind; query: string };
  CategoryManager: undefined;
  CategoryForm: { id?: string };
  CurrencyForm: undefined;
  BudgetForm: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export const RECORD_FORM_ROUTES = {
  idol: "IdolForm",
  anniversary: "AnniversaryForm",
  diaryEntry: "DiaryEntryForm",
  merch: "MerchForm",
  bulkMerch: "BulkMerchForm",
  expense: "ExpenseForm",
} as const satisfies Record<RecordKind | DraftForm, keyof StackRoutes>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}

/** Returns the params that open a form for the idol that a list is filtered by. */
export function getFilteredFormParams(filter: IdolFilter): FormParams {
  return filter === ALL_IDOLS ? {} : { idolId: getFilterIdolId(filter) };
}
