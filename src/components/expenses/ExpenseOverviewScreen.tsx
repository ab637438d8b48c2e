import type { ReactElement } from "react";

import ChartColumnIcon from "lucide-react-native/icons/chart-column";
import TagsIcon from "lucide-react-native/icons/tags";
import { View } from "react-native";

import { getMonth, getMonthRange, getYear } from "../../domain/date/localDate";
import type { Expense } from "../../domain/expense/expense";
import { ALL_IDOLS, getFilterIdolId } from "../../domain/idol/idolFilter";
import { useFormatters } from "../../hooks/useFormatters";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { getFilteredFormParams, useStackNavigation } from "../../navigation/routes";
import { AddButton } from "../common/AddButton";
import { CardSegment } from "../common/Card";
import { NoMatches } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { PagedList } from "../common/PagedList";
import { TabScreen } from "../common/Screen";
import { GroupLabel } from "../common/SectionHeader";
import { IdolFilterChips } from "../idols/IdolChips";
import { FirstRecordPrompt } from "../records/FirstRecordState";
import { ExpenseRow } from "./ExpenseRow";
import { MonthSummaryCard } from "./MonthSummaryCard";
import { useExpenseOverview } from "./useExpenseOverview";

type DayGroupedRowProps = { expense: Expense; isFirstOfDay: boolean; isLastOfDay: boolean };

function DayGroupedRow({ expense, isFirstOfDay, isLastOfDay }: DayGroupedRowProps): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <View>
      {isFirstOfDay && <GroupLabel title={formatDate(expense.date, "day")} className="px-4" />}
      <CardSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <ExpenseRow expense={expense} />
      </CardSegment>
    </View>
  );
}

export function ExpenseOverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMonth } = useFormatters();
  const currentMonth = getMonth(useToday());
  const overview = useExpenseOverview();
  const { month, idol, setIdol, expenses } = overview;
  const items = expenses.items ?? [];
  const formParams = {
    ...getFilteredFormParams(idol),
    date: month === currentMonth ? undefined : getMonthRange(month).start,
  };

  const actions = (
    <>
      <IconButton
        variant="outlined"
        icon={ChartColumnIcon}
        label={t("review.open")}
        onPress={() =>
          navigation.navigate("YearReview", {
            year: getYear(month),
            idol: getFilterIdolId(idol) ?? ALL_IDOLS,
          })
        }
      />
      <IconButton
        variant="outlined"
        icon={TagsIcon}
        label={t("category.title")}
        onPress={() => navigation.navigate("CategoryManager")}
      />
    </>
  );
  const emptyMonth = (
    <View className="p-4">
      <FirstRecordPrompt
        kind="expense"
        params={formParams}
        title={t("expense.emptyMonth", { month: formatMonth(month, "month") })}
      />
    </View>
  );

  return (
    <TabScreen title={t("tabs.Expenses")} actions={actions}>
      <IdolFilterChips table="expenses" value={idol} onChange={setIdol} />
      <PagedList
        {...expenses}
        scrollResetKey={idol}
        keyExtractor={(expense) => expense.id}
        renderItem={({ item, index }) => (
          <DayGroupedRow
            expense={item}
            isFirstOfDay={items[index - 1]?.date !== item.date}
            isLastOfDay={items[index + 1]?.date !== item.date}
          />
        )}
        ListHeaderComponent={
          <View className="px-4 pt-2">
            <MonthSummaryCard overview={overview} />
          </View>
        }
        ListEmptyComponent={
          idol === ALL_IDOLS ? emptyMonth : <NoMatches onClear={() => setIdol(ALL_IDOLS)} />
        }
      />
      <AddButton
        label={t("records.add.expense")}
        onPress={() => navigation.navigate("ExpenseForm", formParams)}
      />
    </TabScreen>
  );
}
