import type { SqlExecutor } from "../db/database";
import type { Category } from "../domain/category/category";
import type { Idol } from "../domain/idol/idol";
import type { Settings } from "../domain/settings/settings";
import { listCategories } from "../repositories/categoryRepository";
import { listIdols } from "../repositories/idolRepository";
import { getSettings } from "../repositories/settingsRepository";

/** The small tables that nearly every screen needs. */
export type ReferenceData = {
  settings: Omit<Settings, "unexportedSince">;
  idols: Idol[];
  categories: Category[];
};

export async function loadReferenceData(executor: SqlExecutor): Promise<ReferenceData> {
  // Any write can set unexportedSince, and a change here renders every list row again.
  const { unexportedSince: _unexportedSince, ...settings } = await getSettings(executor);
  return {
    settings,
    idols: await listIdols(executor),
    categories: await listCategories(executor),
  };
}
