import type { Database, SqlExecutor } from "../db/database";
import type { Page } from "../db/statements";
import { listAllAnniversaries, upsertAnniversaries } from "../repositories/anniversaryRepository";
import { listCategories, upsertCategories } from "../repositories/categoryRepository";
import { listAllDiaryEntries, upsertDiaryEntries } from "../repositories/diaryEntryRepository";
import { listAllExpenses, upsertExpenses } from "../repositories/expenseRepository";
import { listIdols, upsertIdols } from "../repositories/idolRepository";
import { listAllMerchItems, upsertMerchItems } from "../repositories/merchRepository";
import { countRecordPhotos, listRecordPhotos, upsertPhotos } from "../repositories/photoRepository";
import { getStoredSettings, upsertSettings } from "../repositories/settingsRepository";
import { countRows, deleteAllRows } from "../repositories/tableRepository";
import { type BackupData, COLLECTION_NAMES, type RecordCounts } from "./format";
import { forEachBatch, type Task } from "./task";

/** Large enough that OFFSET's rescanning stays negligible. */
const PAGE_ROW_COUNT = 1000;

/** Reads every record in one transaction. The result still holds device-only fields. */
export function readSnapshot(database: Database, task: Task): Promise<BackupData> {
  return database.runTransaction(async (transaction) => {
    async function readPages<T>(
      listPage: (executor: SqlExecutor, page: Page) => Promise<T[]>,
    ): Promise<T[]> {
      const records: T[] = [];
      for (;;) {
        const page = await listPage(transaction, { offset: records.length, limit: PAGE_ROW_COUNT });
        records.push(...page);
        await task.checkpoint();
        if (page.length < PAGE_ROW_COUNT) return records;
      }
    }

    return {
      settings: await getStoredSettings(transaction),
      idols: await listIdols(transaction),
      anniversaries: await readPages(listAllAnniversaries),
      merch: await readPages(listAllMerchItems),
      expenses: await readPages(listAllExpenses),
      diaryEntries: await readPages(listAllDiaryEntries),
      photos: await readPages(listRecordPhotos),
      categories: await listCategories(transaction),
    };
  });
}

/** Replaces every row with `data`, inside the caller's transaction. */
export async function writeSnapshot(
  transaction: SqlExecutor,
  data: BackupData,
  task: Task,
): Promise<void> {
  const totalCount = COLLECTION_NAMES.reduce((sum, name) => sum + data[name].length, 0);
  let completedCount = 0;

  function writeBatches<T>(
    records: T[],
    upsertRecords: (executor: SqlExecutor, batch: T[]) => Promise<void>,
  ): Promise<void> {
    return forEachBatch(records, task, async (batch) => {
      task.reportProgress({ stage: "records", completedCount, totalCount });
      await upsertRecords(transaction, batch);
      completedCount += batch.length;
    });
  }

  await deleteAllRows(transaction, task.checkpoint);
  await upsertSettings(transaction, data.settings);
  // Each table precedes those that refer to it.
  await writeBatches(data.photos, (executor, photos) => upsertPhotos(executor, photos, null));
  await writeBatches(data.categories, upsertCategories);
  await writeBatches(data.idols, upsertIdols);
  await writeBatches(data.anniversaries, upsertAnniversaries);
  await writeBatches(data.merch, upsertMerchItems);
  await writeBatches(data.diaryEntries, upsertDiaryEntries);
  await writeBatches(data.expenses, upsertExpenses);
}

export async function countCurrentRecords(executor: SqlExecutor): Promise<RecordCounts> {
  return {
    idols: await countRows(executor, "idols"),
    anniversaries: await countRows(executor, "anniversaries"),
    merch: await countRows(executor, "merchItems"),
    expenses: await countRows(executor, "expenses"),
    diaryEntries: await countRows(executor, "diaryEntries"),
    photos: await countRecordPhotos(executor),
    categories: await countRows(executor, "categories"),
  };
}
