import { z } from "zod";

export const REMINDER_OFFSETS = ["sameDay", "dayBefore", "threeDays", "oneWeek"] as const;

export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

export const OFFSET_DAY_COUNTS: Record<ReminderOffset, number> = {
  sameDay: 0,
  dayBefore: 1,
  threeDays: 3,
  oneWeek: 7,
};

/** The output has no duplicates and follows the order of `REMINDER_OFFSETS`. */
export const reminderOffsetsSchema = z
  .array(z.enum(REMINDER_OFFSETS))
  .transform((offsets) => REMINDER_OFFSETS.filter((offset) => offsets.includes(offset)));
