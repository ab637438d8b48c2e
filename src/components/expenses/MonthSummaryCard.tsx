import type { ReactElement } from "react";

import { View } from "react-native";

import { ALL_IDOLS } from "../../domain/idol/idolFilter";
import { formatInteger } from "../../domain/money/money";
import { useFormatters } from "../../hooks/useFormatters";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useTranslation } from "../../hooks/useTranslation";
import type { MonthSummary } from "../../queries/monthSummary";
import { CardList } from "../common/Card";
import { MonthSwitcher } from "../common/MonthSwitcher";
import { Text } from "../common/Text";
import { BudgetBar } from "./BudgetBar";
import { CategoryShareRow } from "./CategoryShareRow";
import { ChangeBadge } from "./ChangeBadge";
import { DonutChart } from "./DonutChart";
import type { ExpenseOverview } from "./useExpenseOverview";

function MonthTotals({ summary }: { summary: MonthSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isNarrow = useScreenSize().width < 360;
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-4">
      <DonutChart shares={summary.shares} size={isNarrow ? 112 : 136}>
        <Text variant="subtitle" isNumeric maxFontSizeMultiplier={1.2}>
          {formatInteger(summary.expenseCount)}
        </Text>
        <Text variant="small" tone="muted" maxFontSizeMultiplier={1.2}>
          {t("expense.entries", { count: summary.expenseCount })}
        </Text>
      </DonutChart>
      <View className="grow items-start gap-0.5">
        <Text variant="small" tone="muted">
          {t("expense.total")}
        </Text>
        <Text variant="figure" isNumeric fitLength={isNarrow ? 6 : 8}>
          {formatMoney(summary.total)}
        </Text>
        <ChangeBadge summary={summary} />
      </View>
    </View>
  );
}

export function MonthSummaryCard({ overview }: { overview: ExpenseOverview }): ReactElement {
  const { month, setMonth, idol, summary, categoryId, toggleCategory } = overview;
  const { monthlyBudget } = useReferenceData().settings;
  return (
    <CardList>
      <View className="px-1 pb-4 pt-1">
        <MonthSwitcher month={month} onChange={setMonth} />
        <View className="min-h-[116px] gap-4 px-3 pt-1">
          {summary && <MonthTotals summary={summary} />}
          {/* The budget covers all idols, so one idol's total is not set against it. */}
          {summary && monthlyBudget !== null && idol === ALL_IDOLS && (
            <BudgetBar total={summary.total} budget={monthlyBudget} />
          )}
        </View>
      </View>
      {summary?.shares.map((share) => (
        <CategoryShareRow
          key={share.categoryId}
          share={share}
          isSelected={share.categoryId === categoryId}
          onPress={() => toggleCategory(share.categoryId)}
        />
      ))}
    </CardList>
  );
}
