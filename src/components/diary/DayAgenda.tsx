import { type ReactElement, useState } from "react";

import PlusIcon from "lucide-react-native/icons/plus";
import { View } from "react-native";

import type { CalendarEvent } from "../../domain/calendar/calendarEvent";
import type { LocalDate } from "../../domain/date/localDate";
import { useDayExpenses } from "../../hooks/expenses";
import { useFormatters } from "../../hooks/useFormatters";
import { useTranslation } from "../../hooks/useTranslation";
import { AnniversaryRow } from "../anniversaries/AnniversaryRow";
import { Button } from "../common/Button";
import { CardList } from "../common/Card";
import { GroupLabel } from "../common/SectionHeader";
import { ExpenseRow } from "../expenses/ExpenseRow";
import { MerchRow } from "../merch/MerchRow";
import { AddRecordSheet } from "../records/AddRecordSheet";
import { DiaryEntryRow } from "./DiaryEntryRow";
import { TicketRow } from "./TicketRow";

const ADD_SHEET_KINDS = ["diaryEntry", "expense", "anniversary"] as const;

function EventRow({ event }: { event: CalendarEvent }): ReactElement {
  switch (event.kind) {
    case "anniversary":
      return <AnniversaryRow anniversary={event.anniversary} date={event.date} />;
    case "entry":
      return <DiaryEntryRow entry={event.entry} />;
    case "deadline":
      return <TicketRow entry={event.entry} />;
    case "preorder":
      return <MerchRow item={event.item} />;
  }
}

/** The records of the calendar's selected day. */
export function DayAgenda({
  date,
  events,
}: {
  date: LocalDate;
  events: CalendarEvent[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const expenses = useDayExpenses(date) ?? [];
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  return (
    <>
      <GroupLabel title={formatDay(date)} />
      <View className="gap-3">
        {events.length + expenses.length > 0 && (
          <CardList>
            {events.map((event) => (
              <EventRow key={event.key} event={event} />
            ))}
            {expenses.map((expense) => (
              <ExpenseRow key={expense.id} expense={expense} />
            ))}
          </CardList>
        )}
        <Button
          variant="secondary"
          icon={PlusIcon}
          label={t("diary.addToDay")}
          onPress={() => setIsAddSheetOpen(true)}
        />
      </View>
      <AddRecordSheet
        isVisible={isAddSheetOpen}
        title={formatDay(date)}
        kinds={ADD_SHEET_KINDS}
        params={{ date }}
        onClose={() => setIsAddSheetOpen(false)}
      />
    </>
  );
}
