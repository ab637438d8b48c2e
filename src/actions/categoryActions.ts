import { v4 as createUuid } from "uuid";

import {
  type Category,
  type CategoryInput,
  categoryInputSchema,
  DEFAULT_CATEGORIES,
} from "../domain/category/category";
import { AppError, requireRecord } from "../domain/errors";
import { createTextKey } from "../domain/text/text";
import { i18n } from "../i18n/i18n";
import { listCategories, upsertCategories } from "../repositories/categoryRepository";
import type { AppServices } from "./appServices";
import { commitChange } from "./commitChange";
import { getLanguage } from "./getLanguage";

/** Categories are never deleted, so the table is empty only on first launch. */
export async function seedDefaultCategories(services: AppServices): Promise<void> {
  if ((await listCategories(services.database)).length > 0) return;
  const t = i18n.getFixedT(await getLanguage(services));
  const categories = DEFAULT_CATEGORIES.map(({ id, nameKey, icon }, sortOrder) => ({
    id,
    name: t(`category.defaults.${nameKey}`),
    icon,
    archived: false,
    sortOrder,
  }));
  await upsertCategories(services.database, categories);
}

function requireCategory(categories: Category[], id: string): Category {
  return requireRecord(categories.find((category) => category.id === id) ?? null, id);
}

/** Creates a category when `id` is null. Returns the category's id. */
export async function saveCategory(
  services: AppServices,
  id: string | null,
  input: CategoryInput,
): Promise<string> {
  const fields = categoryInputSchema.parse(input);
  return commitChange(services, async (transaction) => {
    const categories = await listCategories(transaction);
    const nameKey = createTextKey(fields.name);
    if (categories.some((other) => other.id !== id && createTextKey(other.name) === nameKey)) {
      throw new AppError("duplicateCategoryName", `category name "${fields.name}" is in use`);
    }
    const nextSortOrder = (categories.at(-1)?.sortOrder ?? -1) + 1;
    const category =
      id === null
        ? { id: createUuid(), archived: false, sortOrder: nextSortOrder }
        : requireCategory(categories, id);
    await upsertCategories(transaction, [{ ...category, ...fields }]);
    return category.id;
  });
}

export function setCategoryArchived(
  services: AppServices,
  id: string,
  archived: boolean,
): Promise<void> {
  return commitChange(services, async (transaction) => {
    const categories = await listCategories(transaction);
    if (archived && categories.every((other) => other.archived || other.id === id)) {
      throw new AppError("lastActiveCategory", `category ${id} is the only active category`);
    }
    await upsertCategories(transaction, [{ ...requireCategory(categories, id), archived }]);
  });
}
