import { z } from "zod";

import {
  getDateParts,
  getDaysInMonth,
  localDateSchema,
  MAX_YEAR,
  MIN_YEAR,
} from "../date/localDate";
import { reminderOffsetsSchema } from "../reminder/reminderOffset";
import { createRequiredTextSchema } from "../text/text";
import { createIssue, idSchema, timestampSchema } from "../validation";

export const ANNIVERSARY_KINDS = ["birthday", "debut", "firstLive", "other"] as const;
export const ANNIVERSARY_TITLE_LIMIT = 50;

/** Stands in for an unknown year, so that 29 February is a valid date. */
export const REFERENCE_LEAP_YEAR = 2024;

export type AnniversaryKind = (typeof ANNIVERSARY_KINDS)[number];
export type AnniversaryDate = { month: number; day: number; year: number | null; yearly: boolean };

const commonFields = {
  idolId: idSchema.nullable(),
  title: createRequiredTextSchema(ANNIVERSARY_TITLE_LIMIT),
  kind: z.enum(ANNIVERSARY_KINDS),
  yearly: z.boolean(),
  reminders: reminderOffsetsSchema,
};

function checkDate({ month, day, year, yearly }: AnniversaryDate, context: z.RefinementCtx): void {
  if (day > getDaysInMonth(year ?? REFERENCE_LEAP_YEAR, month)) {
    context.addIssue(createIssue("invalidDate", { field: "day" }));
  }
  if (!yearly && year === null) context.addIssue(createIssue("yearRequired", { field: "year" }));
}

export const anniversaryInputSchema = z
  .object({
    ...commonFields,
    month: z.int().min(1).max(12),
    day: z.int().min(1).max(31),
    year: z.int().min(MIN_YEAR).max(MAX_YEAR).nullable(),
  })
  .superRefine(checkDate);

export const anniversarySchema = anniversaryInputSchema.safeExtend({
  id: idSchema,
  createdAt: timestampSchema,
});

export const anniversaryFormSchema = z
  .object({
    ...commonFields,
    date: localDateSchema.nullable().pipe(z.string("required")),
    isYearKnown: z.boolean(),
  })
  .transform(({ date, isYearKnown, ...fields }): AnniversaryInput => {
    const { year, month, day } = getDateParts(date);
    return { ...fields, month, day, year: isYearKnown ? year : null };
  });

export type AnniversaryInput = z.infer<typeof anniversaryInputSchema>;
export type AnniversaryFormValues = z.input<typeof anniversaryFormSchema>;
/** The fields that are written and backed up. */
export type StoredAnniversary = z.infer<typeof anniversarySchema>;
/** `notificationIds` is what reconciliation last scheduled on this device. */
export type Anniversary = StoredAnniversary & { notificationIds: string[] };
