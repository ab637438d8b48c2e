import { z } from "zod";

import { anniversarySchema } from "../domain/anniversary/anniversary";
import { categorySchema } from "../domain/category/category";
import { diaryEntrySchema } from "../domain/diary/diaryEntry";
import { AppError } from "../domain/errors";
import { expenseSchema } from "../domain/expense/expense";
import { idolSchema } from "../domain/idol/idol";
import { merchItemSchema } from "../domain/merch/merchItem";
import { photoSchema } from "../domain/photo/photo";
import { createTextKey } from "../domain/text/text";
import {
  type BackupData,
  backupSettingsSchema,
  type CollectionName,
  DATA_ENTRY_NAME,
} from "./format";
import { checkPhotoLimits } from "./limits";
import { forEachBatch, type Task } from "./task";

const untypedArraySchema = z.custom<unknown[]>(Array.isArray);

const dataOutlineSchema = z.object({
  settings: backupSettingsSchema,
  idols: untypedArraySchema,
  anniversaries: untypedArraySchema,
  merch: untypedArraySchema,
  expenses: untypedArraySchema,
  diaryEntries: untypedArraySchema,
  photos: untypedArraySchema,
  categories: untypedArraySchema,
});

export function assertValid(isValid: boolean, message: string): void {
  if (!isValid) throw new AppError("invalidBackupData", message);
}

export function parseValue<T>(schema: z.ZodType<T>, value: unknown, name: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new AppError("invalidBackupData", `${name}: ${z.prettifyError(result.error)}`);
}

/** Returns `keys` as a set, and throws if a key repeats. */
function createUniqueSet(keys: string[], name: string): Set<string> {
  const keySet = new Set(keys);
  assertValid(keySet.size === keys.length, `${name} has ${keys.length - keySet.size} duplicates`);
  return keySet;
}

function checkReference(keys: Set<string>, key: string | null, name: string): void {
  if (key !== null && !keys.has(key)) assertValid(false, `${name} ${key} refers to no record`);
}

async function checkReferences(data: BackupData, task: Task): Promise<void> {
  const collectIds = (name: Exclude<CollectionName, "photos">): Set<string> =>
    createUniqueSet(
      data[name].map(({ id }) => id),
      `${name}.id`,
    );
  const idolIds = collectIds("idols");
  const categoryIds = collectIds("categories");
  const merchIds = collectIds("merch");
  const entryIds = collectIds("diaryEntries");
  const photoPaths = createUniqueSet(
    data.photos.map(({ path }) => path),
    "photos.path",
  );
  collectIds("anniversaries");
  await task.checkpoint();
  collectIds("expenses");
  createUniqueSet(
    data.expenses.flatMap(({ merchItemId }) => merchItemId ?? []),
    "expenses.merchItemId",
  );
  await task.checkpoint();

  for (const { idolId } of [...data.anniversaries, ...data.merch, ...data.diaryEntries]) {
    checkReference(idolIds, idolId, "idolId");
  }
  for (const { photoPath } of [...data.idols, ...data.merch]) {
    checkReference(photoPaths, photoPath, "photoPath");
  }
  for (const path of data.diaryEntries.flatMap((entry) => entry.photoPaths)) {
    checkReference(photoPaths, path, "photoPaths");
  }
  await forEachBatch(data.expenses, task, (expenses) => {
    for (const expense of expenses) {
      checkReference(idolIds, expense.idolId, "idolId");
      checkReference(categoryIds, expense.categoryId, "categoryId");
      checkReference(merchIds, expense.merchItemId, "merchItemId");
      checkReference(entryIds, expense.diaryEntryId, "diaryEntryId");
    }
  });
}

function checkRules({ idols, categories }: BackupData): void {
  const mainCount = idols.filter((idol) => idol.isMain).length;
  assertValid(
    mainCount === Math.min(idols.length, 1),
    `${mainCount} of ${idols.length} idols are main`,
  );
  assertValid(
    categories.some((category) => !category.archived),
    "no category is active",
  );
  createUniqueSet(
    categories.map(({ name }) => createTextKey(name)),
    "categories.name",
  );
}

/** Checks the content of data.json against the schemas, references and rules of the app. */
export async function validateData(value: unknown, task: Task): Promise<BackupData> {
  const outline = parseValue(dataOutlineSchema, value, DATA_ENTRY_NAME);

  async function parseCollection<T>(name: CollectionName, schema: z.ZodType<T>): Promise<T[]> {
    const compiledSchema = z.compile(schema);
    const records: T[] = [];
    await forEachBatch(outline[name], task, (batch) => {
      for (const record of batch) records.push(parseValue(compiledSchema, record, name));
    });
    return records;
  }

  const data: BackupData = {
    settings: outline.settings,
    idols: await parseCollection("idols", idolSchema),
    anniversaries: await parseCollection("anniversaries", anniversarySchema),
    merch: await parseCollection("merch", merchItemSchema),
    expenses: await parseCollection("expenses", expenseSchema),
    diaryEntries: await parseCollection("diaryEntries", diaryEntrySchema),
    photos: await parseCollection("photos", photoSchema),
    categories: await parseCollection("categories", categorySchema),
  };
  checkPhotoLimits(data.photos);
  checkRules(data);
  await checkReferences(data, task);
  return data;
}
