import type { ReactElement } from "react";
import { memo } from "react";

import TicketIcon from "lucide-react-native/icons/ticket";

import type { DiaryEntrySummary } from "../../domain/diary/diaryEntry";
import { getTicketDeadline, type TicketDeadline } from "../../domain/diary/ticket";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { useStackNavigation } from "../../navigation/routes";
import { Badge } from "../common/Badge";
import { Countdown } from "../common/Countdown";
import { IconTile } from "../common/Icon";
import { Row } from "../common/Row";
import { useDescribeTicket } from "./useDescribeTicket";

export function DeadlineCountdown({
  deadline,
  color,
}: {
  deadline: TicketDeadline;
  color?: string;
}): ReactElement {
  const { t } = useTranslation();
  if (deadline.date < useToday())
    return <Badge variant="warning" label={t(`ticket.overdue.${deadline.kind}`)} />;
  return <Countdown date={deadline.date} color={color} />;
}

/** An entry as its open ticket: what is due, and when. */
export const TicketRow = memo(function TicketRow({
  entry,
}: {
  entry: DiaryEntrySummary;
}): ReactElement {
  const navigation = useStackNavigation();
  const describeTicket = useDescribeTicket();
  const color = useReferenceData().getIdol(entry.idolId)?.color;
  const deadline = getTicketDeadline(entry);
  return (
    <Row
      title={entry.title}
      subtitle={describeTicket(entry) ?? undefined}
      leading={<IconTile icon={TicketIcon} color={color} />}
      trailing={deadline && <DeadlineCountdown deadline={deadline} color={color} />}
      onPress={() => navigation.navigate("DiaryEntry", { id: entry.id })}
    />
  );
});
