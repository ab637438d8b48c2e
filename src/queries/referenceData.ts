import type { SqlExecutor } from "../db/database";
import type { Category } from "../domain/category/category";
import type { Idol } from "../domain/idol/idol";
import type { Settings } from "../domain/settings/settings";
import { listCategories } from "../repositories/categoryRepository";
import { listIdols } from "../repositories/idolRepository";
import { getSettings } from "../repositories/settingsRepository";

/** The small tables that nearly every screen needs. */
export type ReferenceData = { settings: Settings; idols: Idol[]; categories: Category[] };

export async function loadReferenceData(executor: SqlExecutor): Promise<ReferenceData> {
  return {
    settings: await getSettings(executor),
    idols: await listIdols(executor),
    categories: await listCategories(executor),
  };
}
