import sql from "sql-template-tag";

import type { SqlExecutor } from "../db/database";
import { upsertRows } from "../db/statements";
import { DEFAULT_THEME_COLOR } from "../domain/idol/idol";
import {
  DEFAULT_SETTINGS,
  type Settings,
  type StoredSettings,
  storedSettingsSchema,
} from "../domain/settings/settings";
import { findMainIdol } from "./idolRepository";

export async function getStoredSettings(executor: SqlExecutor): Promise<StoredSettings> {
  const rows = await executor.getAll<{ key: string; value: string }>(
    sql`SELECT key, value FROM settings`,
  );
  const values = Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
  return storedSettingsSchema.parse({ ...DEFAULT_SETTINGS, ...values });
}

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const settings = await getStoredSettings(executor);
  const mainIdol = await findMainIdol(executor);
  return { ...settings, themeColor: mainIdol?.color ?? DEFAULT_THEME_COLOR };
}

export function upsertSettings(
  executor: SqlExecutor,
  changes: Partial<StoredSettings>,
): Promise<void> {
  const rows = Object.entries(changes).map(([key, value]) => ({
    key,
    value: JSON.stringify(value),
  }));
  return upsertRows(executor, "settings", "key", rows);
}

/** Sets `unexportedSince` unless an earlier change has set it. */
export function markUnexportedChange(executor: SqlExecutor, timestamp: string): Promise<void> {
  return executor.run(sql`
    INSERT INTO settings (key, value) VALUES ('unexportedSince', json_quote(${timestamp}))
    ON CONFLICT (key) DO UPDATE SET value = excluded.value WHERE value = 'null'`);
}
