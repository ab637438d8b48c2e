import { z } from "zod";

import { getDayDifference, type LocalDate, localDateSchema } from "../date/localDate";
import { photoPathSchema } from "../photo/photo";
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  LONG_TEXT_LIMIT,
  SHORT_TEXT_LIMIT,
} from "../text/text";
import { idSchema, timestampSchema } from "../validation";

export const DEFAULT_THEME_COLOR = "#E86A9E";

/** Returns `#RRGGBB` for 3 or 6 hex digits in any case or width, with or without `#`. */
export function parseHexColor(input: string): string | null {
  const digits = input.normalize("NFKC").trim().replace(/^#/, "").toUpperCase();
  if (/^[0-9A-F]{6}$/.test(digits)) return `#${digits}`;
  if (/^[0-9A-F]{3}$/.test(digits)) return `#${digits.replace(/./g, "$&$&")}`;
  return null;
}

const idolFields = {
  name: createRequiredTextSchema(50),
  genre: createOptionalTextSchema(SHORT_TEXT_LIMIT),
  photoPath: photoPathSchema.nullable(),
  color: z.string().transform(parseHexColor).pipe(z.string("invalidColor")),
  fanSince: localDateSchema.nullable(),
  notes: createOptionalTextSchema(LONG_TEXT_LIMIT),
  isMain: z.boolean(),
};

export const idolSchema = z.object({
  id: idSchema,
  ...idolFields,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Idol = z.infer<typeof idolSchema>;
export type IdolInput = Omit<Idol, "id" | "createdAt" | "updatedAt">;

export function createIdolInputSchema(today: LocalDate): z.ZodType<IdolInput, IdolInput> {
  return z.object({
    ...idolFields,
    fanSince: idolFields.fanSince.refine((date) => date === null || date <= today, "futureDate"),
  });
}

/** Returns the 1-based day count on `date`, or null when `fanSince` is empty or later. */
export function countFanDays(fanSince: LocalDate | null, date: LocalDate): number | null {
  if (fanSince === null || fanSince > date) return null;
  return getDayDifference(date, fanSince) + 1;
}
