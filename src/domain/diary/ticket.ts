import type { LocalDate } from "../date/localDate";
import type { DiaryEntry } from "./diaryEntry";

export type Ticket = Pick<DiaryEntry, "ticketStatus" | "resultDate" | "paymentDeadline">;
export type TicketDeadline = { kind: "ticketResult" | "ticketPayment"; date: LocalDate };

/** Returns the date that the ticket is waiting on. Paid and Lost tickets have none. */
export function getTicketDeadline(ticket: Ticket): TicketDeadline | null {
  if (ticket.ticketStatus === "applied" && ticket.resultDate !== null) {
    return { kind: "ticketResult", date: ticket.resultDate };
  }
  if (ticket.ticketStatus === "won" && ticket.paymentDeadline !== null) {
    return { kind: "ticketPayment", date: ticket.paymentDeadline };
  }
  return null;
}
