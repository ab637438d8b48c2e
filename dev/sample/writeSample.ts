import type { AppServices } from "../../src/actions/appServices";
import type { BackupData } from "../../src/backup/format";
import { writeSnapshot } from "../../src/backup/snapshot";
import { createTask } from "../../src/backup/task";
import { DEFAULT_SETTINGS, type StoredSettings } from "../../src/domain/settings/settings";
import { listCategories } from "../../src/repositories/categoryRepository";

export type SampleData = Partial<Omit<BackupData, "settings">> & {
  settings?: Partial<StoredSettings>;
};

/** Replaces the database's content. It keeps the current categories unless `sample` has its own. */
export async function writeSample({ database }: AppServices, sample: SampleData): Promise<void> {
  const data: BackupData = {
    idols: [],
    anniversaries: [],
    merch: [],
    expenses: [],
    diaryEntries: [],
    photos: [],
    categories: await listCategories(database),
    ...sample,
    settings: { ...DEFAULT_SETTINGS, ...sample.settings },
  };
  await database.runTransaction((transaction) => writeSnapshot(transaction, data, createTask({})));
}
