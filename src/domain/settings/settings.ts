import { z } from "zod";

import { getDayDifference, type LocalDate, toLocalDate } from "../date/localDate";
import { amountSchema, type Currency } from "../money/money";
import { createRequiredTextSchema } from "../text/text";
import { timestampSchema } from "../validation";

const LANGUAGES = ["en", "ja"] as const;
export const LANGUAGE_SETTINGS = ["system", ...LANGUAGES] as const;
export const APPEARANCES = ["system", "light", "dark"] as const;

export type Language = (typeof LANGUAGES)[number];
export type Appearance = (typeof APPEARANCES)[number];

const BACKUP_REMINDER_DAY_COUNT = 30;

export const currencySchema = z.object({
  // A digit in the symbol would be indistinguishable from the amount.
  symbol: createRequiredTextSchema(5).refine(
    (symbol) => !/\d|^[.,]/.test(symbol.normalize("NFKC")),
    "invalidSymbol",
  ),
  decimals: z.int().min(0).max(3),
});

export const storedSettingsSchema = z.object({
  currencySymbol: currencySchema.shape.symbol,
  currencyDecimals: currencySchema.shape.decimals,
  monthlyBudget: amountSchema.nullable(),
  appearance: z.enum(APPEARANCES),
  language: z.enum(LANGUAGE_SETTINGS),
  lastBackupAt: timestampSchema.nullable(),
  /** The time of the first change that no export holds. */
  unexportedSince: timestampSchema.nullable(),
  backupReminderDismissedAt: timestampSchema.nullable(),
});

export type StoredSettings = z.infer<typeof storedSettingsSchema>;
/** `themeColor` is computed from the main idol. */
export type Settings = StoredSettings & { themeColor: string };

export const DEFAULT_SETTINGS: StoredSettings = {
  currencySymbol: "¥",
  currencyDecimals: 0,
  monthlyBudget: null,
  appearance: "system",
  language: "system",
  lastBackupAt: null,
  unexportedSince: null,
  backupReminderDismissedAt: null,
};

export function getCurrency(
  settings: Pick<StoredSettings, "currencySymbol" | "currencyDecimals">,
): Currency {
  return { symbol: settings.currencySymbol, decimals: settings.currencyDecimals };
}

/** `deviceLanguageCodes` is in the user's order of preference. */
export function resolveLanguage(
  setting: StoredSettings["language"],
  deviceLanguageCodes: string[],
): Language {
  if (setting !== "system") return setting;
  const isLanguage = (code: string): code is Language => LANGUAGES.some((known) => known === code);
  return deviceLanguageCodes.find(isLanguage) ?? "en";
}

/** Due 30 days after the first unexported change, and again 30 days after each dismissal. */
export function isBackupReminderDue(settings: StoredSettings, today: LocalDate): boolean {
  const isOldEnough = (timestamp: string): boolean =>
    getDayDifference(today, toLocalDate(new Date(timestamp))) >= BACKUP_REMINDER_DAY_COUNT;
  const { unexportedSince, backupReminderDismissedAt } = settings;
  if (unexportedSince === null || !isOldEnough(unexportedSince)) return false;
  return backupReminderDismissedAt === null || isOldEnough(backupReminderDismissedAt);
}
