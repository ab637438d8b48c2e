import { z } from "zod";

import { localDateSchema } from "../date/localDate";
import { photoPathSchema } from "../photo/photo";
import { reminderOffsetsSchema } from "../reminder/reminderOffset";
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  LONG_TEXT_LIMIT,
  SHORT_TEXT_LIMIT,
} from "../text/text";
import { idSchema, timestampSchema } from "../validation";

export const DIARY_KINDS = ["live", "fanMeeting", "stream", "cafe", "trip", "other"] as const;
export const TICKET_STATUSES = ["applied", "won", "paid", "lost"] as const;
export const MAX_ENTRY_PHOTO_COUNT = 20;

export type DiaryKind = (typeof DIARY_KINDS)[number];
export type TicketStatus = (typeof TICKET_STATUSES)[number];

export const diaryEntryInputSchema = z.object({
  date: localDateSchema,
  title: createRequiredTextSchema(80),
  kind: z.enum(DIARY_KINDS),
  idolId: idSchema.nullable(),
  venue: createOptionalTextSchema(SHORT_TEXT_LIMIT),
  seat: createOptionalTextSchema(SHORT_TEXT_LIMIT),
  text: createOptionalTextSchema(LONG_TEXT_LIMIT),
  /** The first photo is the cover. */
  photoPaths: z.array(photoPathSchema).max(MAX_ENTRY_PHOTO_COUNT),
  reminders: reminderOffsetsSchema,
  ticketStatus: z.enum(TICKET_STATUSES).nullable(),
  resultDate: localDateSchema.nullable(),
  paymentDeadline: localDateSchema.nullable(),
});

export const diaryEntrySchema = diaryEntryInputSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
});

export type DiaryEntryInput = z.infer<typeof diaryEntryInputSchema>;
export type DiaryEntry = z.infer<typeof diaryEntrySchema>;

/** What lists show: the start of the text, and the total of the linked expenses. */
export type DiaryEntrySummary = Omit<DiaryEntry, "text"> & {
  excerpt: string | null;
  expenseTotal: number;
};
