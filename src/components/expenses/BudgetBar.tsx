import type { ReactElement } from "react";

import { View } from "react-native";

import { useFormatters } from "../../hooks/useFormatters";
import { useTranslation } from "../../hooks/useTranslation";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";

type BudgetBarProps = { total: number; budget: number };

export function BudgetBar({ total, budget }: BudgetBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const amounts = { amount: formatMoney(Math.abs(budget - total)), budget: formatMoney(budget) };
  return (
    <View className="gap-2">
      <ProgressBar label={t("settings.budget")} fraction={total / budget} />
      <Text variant="small" tone="muted">
        {t(total > budget ? "expense.overBudget" : "expense.budgetLeft", amounts)}
      </Text>
    </View>
  );
}
