import type { ReactElement } from "react";
import { memo } from "react";

import type { Expense } from "../../domain/expense/expense";
import { useFormatters } from "../../hooks/useFormatters";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useTranslation } from "../../hooks/useTranslation";
import { joinDetails } from "../../i18n/joinDetails";
import { useStackNavigation } from "../../navigation/routes";
import { Row } from "../common/Row";
import { RowAmount } from "../common/RowAmount";
import { CategoryTile } from "./CategoryTile";

type ExpenseRowProps = {
  expense: Expense;
  showsDate?: boolean;
  showsIdol?: boolean;
  /** Opens the expense's form by default. */
  onPress?: () => void;
};

export const ExpenseRow = memo(function ExpenseRow({
  expense,
  showsDate = false,
  showsIdol = true,
  onPress,
}: ExpenseRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDay } = useFormatters();
  const { getCategory, getIdol } = useReferenceData();
  const category = getCategory(expense.categoryId);
  const [firstLine] = expense.notes?.split("\n", 1) ?? [];
  const idolName = getIdol(expense.idolId)?.name ?? t("common.unassigned");
  return (
    <Row
      title={firstLine ?? category?.name ?? ""}
      subtitle={joinDetails(
        showsDate && formatDay(expense.date),
        firstLine && category?.name,
        showsIdol && idolName,
      )}
      leading={category && <CategoryTile category={category} />}
      trailing={<RowAmount amount={expense.amount} />}
      onPress={onPress ?? (() => navigation.navigate("ExpenseForm", { id: expense.id }))}
    />
  );
});
