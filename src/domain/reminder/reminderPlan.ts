import { z } from "zod";

import type { StoredAnniversary } from "../anniversary/anniversary";
import { getNextOccurrence } from "../anniversary/occurrence";
import { addDays, type LocalDate, toInstant, toLocalDate } from "../date/localDate";
import type { DiaryEntry } from "../diary/diaryEntry";
import { getTicketDeadline, type TicketDeadline } from "../diary/ticket";
import type { StoredMerchItem } from "../merch/merchItem";
import { OFFSET_DAY_COUNTS, type ReminderOffset } from "./reminderOffset";

export const REMINDER_HOUR = 9;

/** iOS keeps 64 pending notifications. */
const MAX_SCHEDULED_REMINDERS = 60;

export const reminderTargetSchema = z.object({
  kind: z.enum(["anniversary", "plan", "ticketResult", "ticketPayment", "preorder"]),
  recordId: z.string(),
});

/** The record that a notification opens. */
export type ReminderTarget = z.infer<typeof reminderTargetSchema>;

export type ReminderSources = {
  anniversaries: StoredAnniversary[];
  diaryEntries: Omit<DiaryEntry, "text">[];
  merchItems: StoredMerchItem[];
};

export type Reminder = ReminderTarget & {
  /** Deterministic, so that scheduling the same reminder again replaces it. */
  id: string;
  title: string;
  idolId: string | null;
  offset: ReminderOffset;
  /** The date of the notification. */
  date: LocalDate;
  /** The date of the event that it announces. */
  eventDate: LocalDate;
};

type Subject = Pick<Reminder, "kind" | "recordId" | "title" | "idolId">;

const DEADLINE_OFFSETS: Record<TicketDeadline["kind"], ReminderOffset[]> = {
  ticketResult: ["sameDay"],
  ticketPayment: ["dayBefore", "sameDay"],
};

function createReminder(subject: Subject, eventDate: LocalDate, offset: ReminderOffset): Reminder {
  const date = addDays(eventDate, -OFFSET_DAY_COUNTS[offset]);
  const id = `${subject.kind}:${subject.recordId}:${offset}:${date}`;
  return { ...subject, id, offset, date, eventDate };
}

function listAnniversaryReminders(anniversary: StoredAnniversary, from: LocalDate): Reminder[] {
  const { id, title, idolId } = anniversary;
  const subject: Subject = { kind: "anniversary", recordId: id, title, idolId };
  return anniversary.reminders.flatMap((offset) => {
    const eventDate = getNextOccurrence(anniversary, addDays(from, OFFSET_DAY_COUNTS[offset]));
    return eventDate === null ? [] : createReminder(subject, eventDate, offset);
  });
}

function listEntryReminders(entry: Omit<DiaryEntry, "text">): Reminder[] {
  if (entry.ticketStatus === "lost") return [];
  const subject: Subject = {
    kind: "plan",
    recordId: entry.id,
    title: entry.title,
    idolId: entry.idolId,
  };
  const reminders = entry.reminders.map((offset) => createReminder(subject, entry.date, offset));
  const deadline = getTicketDeadline(entry);
  if (deadline === null) return reminders;
  return reminders.concat(
    DEADLINE_OFFSETS[deadline.kind].map((offset) =>
      createReminder({ ...subject, kind: deadline.kind }, deadline.date, offset),
    ),
  );
}

function listPreorderReminders({
  id,
  name,
  idolId,
  status,
  expectedDate,
}: StoredMerchItem): Reminder[] {
  if (status !== "preordered" || expectedDate === null) return [];
  const subject: Subject = { kind: "preorder", recordId: id, title: name, idolId };
  return [createReminder(subject, expectedDate, "sameDay")];
}

/** Returns each reminder's first notification dated `from` or later, in no order. */
export function listReminders(sources: ReminderSources, from: LocalDate): Reminder[] {
  return [
    ...sources.anniversaries.flatMap((anniversary) => listAnniversaryReminders(anniversary, from)),
    ...sources.diaryEntries.flatMap(listEntryReminders),
    ...sources.merchItems.flatMap(listPreorderReminders),
  ].filter((reminder) => reminder.date >= from);
}

/** Returns the earliest reminders that fire after `now`, up to `MAX_SCHEDULED_REMINDERS`. */
export function planReminders(sources: ReminderSources, now: Date): Reminder[] {
  const today = toLocalDate(now);
  const from = now < toInstant(today, REMINDER_HOUR) ? today : addDays(today, 1);
  return listReminders(sources, from)
    .sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date))
    .slice(0, MAX_SCHEDULED_REMINDERS);
}
