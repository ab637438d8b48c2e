import { z } from "zod";

import { createIssue } from "../validation";

export const SHORT_TEXT_LIMIT = 100;
export const LONG_TEXT_LIMIT = 20_000;

/** SQLite's text functions stop at NUL, which only pasting can introduce. */
function cleanText(text: string): string {
  return text.replaceAll("\0", "").trim();
}

function checkLength(text: string, limit: number, context: z.RefinementCtx): void {
  // The limit counts code points, which never outnumber UTF-16 code units.
  if (text.length > limit && [...text].length > limit) {
    context.addIssue(createIssue("tooLong", { limit }));
  }
}

export function createRequiredTextSchema(limit: number): z.ZodType<string, string> {
  return z.string().transform((input, context) => {
    const text = cleanText(input);
    if (text === "") context.addIssue(createIssue("required"));
    checkLength(text, limit, context);
    return text;
  });
}

/** Blank text becomes null. */
export function createOptionalTextSchema(limit: number): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((input, context) => {
      const text = cleanText(input ?? "");
      checkLength(text, limit, context);
      return text === "" ? null : text;
    });
}

/** Returns a key that is equal for texts differing only in case or character width. */
export function createTextKey(text: string): string {
  return text.normalize("NFKC").toLowerCase();
}
