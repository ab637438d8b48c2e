import type { ReactNode } from "react";

import TruckIcon from "lucide-react-native/icons/truck";

import { canHaveExpense } from "../../domain/merch/linkedExpense";
import { useFormatters } from "../../hooks/useFormatters";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useTranslation } from "../../hooks/useTranslation";
import { joinDetails } from "../../i18n/joinDetails";
import { useStackNavigation } from "../../navigation/routes";
import type { MerchDetail } from "../../queries/recordDetails";
import { CardList } from "../common/Card";
import { IconTile } from "../common/Icon";
import { Row } from "../common/Row";
import { RECORD_ICONS } from "../common/recordIcons";
import { IdolRow } from "../idols/IdolRow";
import { ArrivalCountdown } from "./ArrivalCountdown";
import { getMerchExpenseParams } from "./MerchStatusButton";

/** The rows about an item's arrival, idol and expense. */
export function MerchLinks({ detail: { item, expense } }: { detail: MerchDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDate, formatDay } = useFormatters();
  const { getIdol, getCategory } = useReferenceData();
  const idol = getIdol(item.idolId);
  const expenseTile = <IconTile icon={RECORD_ICONS.expense} />;
  const canRecordExpense = expense === null && canHaveExpense(item);
  if (item.expectedDate === null && !idol && !expense && !canRecordExpense) return null;

  return (
    <CardList>
      {item.expectedDate !== null && (
        <Row
          title={t("merch.expectedDate")}
          subtitle={formatDay(item.expectedDate)}
          leading={<IconTile icon={TruckIcon} />}
          trailing={<ArrivalCountdown item={item} />}
        />
      )}
      {idol && <IdolRow idol={idol} />}
      {expense && (
        <Row
          title={t("merch.recordedAsExpense")}
          subtitle={joinDetails(
            getCategory(expense.categoryId)?.name,
            formatDate(expense.date, "date"),
          )}
          leading={expenseTile}
          hasChevron
          onPress={() => navigation.navigate("ExpenseForm", { id: expense.id })}
        />
      )}
      {canRecordExpense && (
        <Row
          title={t("expense.offerAccept")}
          leading={expenseTile}
          hasChevron
          onPress={() => navigation.navigate("ExpenseForm", getMerchExpenseParams(item))}
        />
      )}
    </CardList>
  );
}
