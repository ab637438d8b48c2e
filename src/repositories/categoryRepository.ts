import sql from "sql-template-tag";

import type { SqlExecutor } from "../db/database";
import { upsertRows } from "../db/statements";
import type { Category } from "../domain/category/category";
import { createSearchText } from "../domain/text/searchText";
import { createTextKey } from "../domain/text/text";

type CategoryRow = Omit<Category, "archived"> & { archived: number };

/** Includes archived categories. */
export async function listCategories(executor: SqlExecutor): Promise<Category[]> {
  const rows = await executor.getAll<CategoryRow>(
    sql`SELECT id, name, icon, archived, sortOrder FROM categories ORDER BY sortOrder`,
  );
  return rows.map((row) => ({ ...row, archived: row.archived === 1 }));
}

export function upsertCategories(executor: SqlExecutor, categories: Category[]): Promise<void> {
  const rows = categories.map((category) => ({
    id: category.id,
    name: category.name,
    nameKey: createTextKey(category.name),
    icon: category.icon,
    archived: Number(category.archived),
    sortOrder: category.sortOrder,
    searchText: createSearchText(category.name),
  }));
  return upsertRows(executor, "categories", "id", rows);
}
