import type { ReactElement } from "react";

import { type DiaryEntryInput, TICKET_STATUSES } from "../../domain/diary/diaryEntry";
import { getTicketDeadline } from "../../domain/diary/ticket";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { ChipField } from "../form/ChoiceField";
import { NotificationNotice, RemindedDateField, ReminderField } from "../form/ReminderField";
import type { Form } from "../form/useForm";

/** The ticket fields and, for a date that has not passed, the reminder choices. */
export function PlanFields({
  form: { values, getFieldProps },
}: {
  form: Form<DiaryEntryInput>;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { ticketStatus } = values;
  const takesReminders = values.date >= today && ticketStatus !== "lost";
  const hasReminders =
    (takesReminders && values.reminders.length > 0) || getTicketDeadline(values) !== null;

  return (
    <>
      <ChipField
        {...getFieldProps("ticketStatus")}
        label={t("ticket.label")}
        options={[null, ...TICKET_STATUSES].map((value) => ({
          value,
          label: t(value === null ? "ticket.none" : `ticket.statuses.${value}`),
        }))}
      />
      {ticketStatus === "applied" && (
        <RemindedDateField
          {...getFieldProps("resultDate")}
          label={t("ticket.resultDate")}
          hint={t("reminder.onTheDayHint")}
        />
      )}
      {ticketStatus === "won" && (
        <RemindedDateField
          {...getFieldProps("paymentDeadline")}
          label={t("ticket.paymentDeadline")}
          hint={t("reminder.dayBeforeHint")}
        />
      )}
      {takesReminders && <ReminderField {...getFieldProps("reminders")} />}
      {hasReminders && <NotificationNotice />}
    </>
  );
}
