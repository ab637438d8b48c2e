import type { ReactElement } from "react";

import LinkIcon from "lucide-react-native/icons/link";
import { View } from "react-native";

import { getEarlierDate } from "../../domain/date/localDate";
import { sumAmounts } from "../../domain/expense/statistics";
import { useFormatters } from "../../hooks/useFormatters";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { useStackNavigation } from "../../navigation/routes";
import type { DiaryEntryDetail } from "../../queries/recordDetails";
import { CardList } from "../common/Card";
import { IconTile } from "../common/Icon";
import { Row } from "../common/Row";
import { SectionHeader } from "../common/SectionHeader";
import { ExpenseRow } from "../expenses/ExpenseRow";

export function DiaryEntryExpenses({
  detail: { entry, expenses },
}: {
  detail: DiaryEntryDetail;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney } = useFormatters();
  const today = useToday();
  // What is spent for a plan is spent now, not on the day of the event.
  const date = getEarlierDate(entry.date, today);
  return (
    <View>
      <SectionHeader
        title={
          expenses.length > 0
            ? t("diary.spent", { amount: formatMoney(sumAmounts(expenses)) })
            : t("records.plural.expense")
        }
        actionLabel={t("records.add.expense")}
        onAction={() =>
          navigation.navigate("ExpenseForm", { diaryEntryId: entry.id, idolId: entry.idolId, date })
        }
      />
      <CardList>
        {expenses.map((expense) => (
          <ExpenseRow key={expense.id} expense={expense} showsDate showsIdol={false} />
        ))}
        <Row
          title={t("diary.linkExpense")}
          leading={<IconTile icon={LinkIcon} />}
          hasChevron
          onPress={() => navigation.navigate("ExpensePicker", { diaryEntryId: entry.id })}
        />
      </CardList>
    </View>
  );
}
