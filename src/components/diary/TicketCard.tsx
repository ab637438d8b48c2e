import type { ReactNode } from "react";

import TicketIcon from "lucide-react-native/icons/ticket";
import TicketCheckIcon from "lucide-react-native/icons/ticket-check";
import { View } from "react-native";

import { MAX_DATE } from "../../domain/date/localDate";
import { getTicketDeadline } from "../../domain/diary/ticket";
import { useServices } from "../../hooks/useServices";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import type { DiaryEntryDetail } from "../../queries/recordDetails";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Columns } from "../common/Columns";
import { IconTile } from "../common/Icon";
import { Row } from "../common/Row";
import { NotificationNotice } from "../form/ReminderField";
import { DeadlineCountdown } from "./TicketRow";
import { useDescribeTicket } from "./useDescribeTicket";
import { useTicketSteps } from "./useTicketSteps";

/** Shows where the entry's ticket stands, and moves it on in one tap. */
export function TicketCard({ detail }: { detail: DiaryEntryDetail }): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const today = useToday();
  const describeTicket = useDescribeTicket();
  const steps = useTicketSteps(detail);
  const { entry } = detail;
  const status = entry.ticketStatus;
  const deadline = getTicketDeadline(entry);
  if (status === null) return null;

  return (
    <>
      <Card>
        <Row
          title={t("ticket.heading", { status: t(`ticket.statuses.${status}`) })}
          subtitle={
            status === "applied" || status === "won"
              ? (describeTicket(entry) ?? undefined)
              : undefined
          }
          leading={<IconTile icon={status === "paid" ? TicketCheckIcon : TicketIcon} />}
          trailing={deadline && <DeadlineCountdown deadline={deadline} />}
        />
        {status === "applied" && (
          <View className="px-3.5 pb-3.5">
            <Columns>
              <Button
                variant="secondary"
                label={t("ticket.markLost")}
                isDisabled={steps.isBusy}
                onPress={steps.markLost}
              />
              <Button
                label={t("ticket.markWon")}
                isDisabled={steps.isBusy}
                onPress={steps.markWon}
              />
            </Columns>
          </View>
        )}
        {status === "won" && (
          <View className="gap-1 px-3.5 pb-1">
            <Button
              label={t("ticket.markPaid")}
              isDisabled={steps.isBusy}
              onPress={steps.markPaid}
            />
            <Button
              variant="text"
              label={t(deadline ? "ticket.changeDeadline" : "ticket.addDeadline")}
              onPress={steps.openDeadlinePicker}
            />
          </View>
        )}
      </Card>
      {deadline !== null && deadline.date >= today && <NotificationNotice />}
      {steps.isDeadlinePickerOpen && (
        <DatePicker
          title={t("ticket.paymentDeadline")}
          value={entry.paymentDeadline ?? today}
          maximumDate={MAX_DATE}
          onSelect={steps.chooseDeadline}
          onCancel={() => steps.chooseDeadline(null)}
        />
      )}
    </>
  );
}
