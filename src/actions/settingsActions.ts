import type { SqlExecutor } from "../db/database";
import { AppError } from "../domain/errors";
import { amountSchema, type Currency, MAX_AMOUNT } from "../domain/money/money";
import { type Appearance, currencySchema, type StoredSettings } from "../domain/settings/settings";
import {
  countAmountsAbove,
  countIndivisibleAmounts,
  rescaleAmounts,
} from "../repositories/amountRepository";
import { getStoredSettings, upsertSettings } from "../repositories/settingsRepository";
import type { AppServices } from "./appServices";
import { commitChange } from "./commitChange";
import { reconcileReminders } from "./reconcileReminders";

/** Keeps face values, so 3,000 becomes 3,000.00. Throws if any amount cannot keep its value. */
async function changeDecimals(
  executor: SqlExecutor,
  settings: StoredSettings,
  decimals: number,
): Promise<void> {
  const { currencyDecimals, monthlyBudget } = settings;
  const multiplier = 10 ** Math.max(decimals - currencyDecimals, 0);
  const divisor = 10 ** Math.max(currencyDecimals - decimals, 0);
  const budget = monthlyBudget ?? 0;

  const roundedCount =
    (await countIndivisibleAmounts(executor, divisor)) + Number(budget % divisor !== 0);
  if (roundedCount > 0) {
    const message = `${roundedCount} amounts would be rounded at decimals ${decimals}`;
    throw new AppError("amountsWouldRound", message, roundedCount);
  }
  const limit = Math.floor(MAX_AMOUNT / multiplier);
  const overflowCount = (await countAmountsAbove(executor, limit)) + Number(budget > limit);
  if (overflowCount > 0) {
    const message = `${overflowCount} amounts would exceed ${MAX_AMOUNT} at decimals ${decimals}`;
    throw new AppError("amountsOutOfRange", message, overflowCount);
  }

  await rescaleAmounts(executor, multiplier, divisor);
  await upsertSettings(executor, {
    currencyDecimals: decimals,
    monthlyBudget: monthlyBudget === null ? null : (monthlyBudget * multiplier) / divisor,
  });
}

export async function saveCurrency(services: AppServices, input: Currency): Promise<void> {
  const { symbol, decimals } = currencySchema.parse(input);
  await commitChange(services, async (transaction) => {
    const settings = await getStoredSettings(transaction);
    if (decimals !== settings.currencyDecimals)
      await changeDecimals(transaction, settings, decimals);
    await upsertSettings(transaction, { currencySymbol: symbol });
  });
}

/** A null `amount` removes the budget. */
export async function saveMonthlyBudget(
  services: AppServices,
  amount: number | null,
): Promise<void> {
  const monthlyBudget = amountSchema.nullable().parse(amount);
  await commitChange(services, (transaction) => upsertSettings(transaction, { monthlyBudget }));
}

export function saveAppearance({ database }: AppServices, appearance: Appearance): Promise<void> {
  return upsertSettings(database, { appearance });
}

export async function saveLanguage(
  services: AppServices,
  language: StoredSettings["language"],
): Promise<void> {
  await upsertSettings(services.database, { language });
  await reconcileReminders(services);
}

export function dismissBackupReminder({ database }: AppServices): Promise<void> {
  return upsertSettings(database, { backupReminderDismissedAt: new Date().toISOString() });
}
