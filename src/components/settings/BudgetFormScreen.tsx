import type { ReactElement } from "react";

import { View } from "react-native";
import { z } from "zod";

import { createOptionalAmountTextSchema } from "../../domain/money/parseAmount";
import { useSaveMonthlyBudget } from "../../hooks/settings";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useTranslation } from "../../hooks/useTranslation";
import type { StackScreenProps } from "../../navigation/routes";
import { getAmountText, LeadingAmountField } from "../form/AmountField";
import { FormScreen } from "../form/FormScreen";
import { useForm } from "../form/useForm";

export function BudgetFormScreen({ navigation }: StackScreenProps<"BudgetForm">): ReactElement {
  const { t } = useTranslation();
  const { settings, currency } = useReferenceData();
  const saveMonthlyBudget = useSaveMonthlyBudget();
  const form = useForm({
    initialValues: { budget: getAmountText(settings.monthlyBudget, currency) },
    schema: z.object({ budget: createOptionalAmountTextSchema(currency) }),
    async save({ budget }) {
      await saveMonthlyBudget(budget);
      return navigation.goBack;
    },
  });
  return (
    <FormScreen title={t("settings.budget")} form={form}>
      <View className="pt-6">
        <LeadingAmountField
          {...form.getFieldProps("budget")}
          label={t("settings.budgetAmount")}
          hint={t("settings.budgetHint")}
          autoFocus
        />
      </View>
    </FormScreen>
  );
}
