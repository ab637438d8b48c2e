import { type ReactElement, useState } from "react";

import { View } from "react-native";

import type { Expense } from "../../domain/expense/expense";
import { useExpenses, useLinkExpenseToDiaryEntry } from "../../hooks/expenses";
import { useGuardedTask } from "../../hooks/useGuardedTask";
import { useServices } from "../../hooks/useServices";
import { useTranslation } from "../../hooks/useTranslation";
import type { StackScreenProps } from "../../navigation/routes";
import { CardSegment } from "../common/Card";
import { EmptyState, NoMatches } from "../common/EmptyState";
import { PagedList } from "../common/PagedList";
import { RECORD_ICONS } from "../common/recordIcons";
import { StackScreen } from "../common/Screen";
import { SearchField } from "../common/SearchField";
import { ExpenseRow } from "./ExpenseRow";

/** Links an expense of any date to a diary entry. */
export function ExpensePickerScreen({
  route,
  navigation,
}: StackScreenProps<"ExpensePicker">): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { runTask } = useGuardedTask();
  const linkToEntry = useLinkExpenseToDiaryEntry();
  const [query, setQuery] = useState("");
  const expenses = useExpenses({ query, isUnlinkedFromDiary: true });
  const lastIndex = (expenses.items?.length ?? 0) - 1;

  async function linkExpense({ id }: Expense): Promise<void> {
    await linkToEntry(id, route.params.diaryEntryId);
    playHaptic("success");
    navigation.goBack();
  }

  return (
    <StackScreen title={t("diary.linkExpense")}>
      <View className="px-4 pb-3">
        <SearchField label={t("expense.search")} value={query} onChange={setQuery} />
      </View>
      <PagedList
        {...expenses}
        scrollResetKey={query}
        keyExtractor={(expense) => expense.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === lastIndex}>
            <ExpenseRow expense={item} showsDate onPress={() => runTask(() => linkExpense(item))} />
          </CardSegment>
        )}
        ListEmptyComponent={
          query === "" ? (
            <EmptyState
              icon={RECORD_ICONS.expense}
              title={t("expense.noneToLink")}
              actionLabel={t("records.add.expense")}
              onAction={() => navigation.replace("ExpenseForm", route.params)}
            />
          ) : (
            <NoMatches onClear={() => setQuery("")} />
          )
        }
      />
    </StackScreen>
  );
}
