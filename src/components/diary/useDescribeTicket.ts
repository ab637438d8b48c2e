import { getTicketDeadline, type Ticket } from "../../domain/diary/ticket";
import { useFormatters } from "../../hooks/useFormatters";
import { useTranslation } from "../../hooks/useTranslation";

/** Returns a function that gives "Pay for ticket by 15 Mar" and the like, or null without a ticket. */
export function useDescribeTicket(): (ticket: Ticket) => string | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (ticket) => {
    if (ticket.ticketStatus === null) return null;
    const deadline = getTicketDeadline(ticket);
    if (deadline === null) return t(`ticket.summaries.${ticket.ticketStatus}`);
    return t(`ticket.deadlines.${deadline.kind}`, { date: formatDate(deadline.date, "monthDay") });
  };
}
