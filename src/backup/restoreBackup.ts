import type { AppServices } from "../actions/appServices";
import { deleteTemporaryFiles } from "../actions/fileActions";
import { createPhotoPath, deleteOrphanedPhotoFiles } from "../actions/photoActions";
import { reconcileReminders } from "../actions/reconcileReminders";
import type { RandomAccessReader } from "../platform/fileDirectory";
import { upsertSettings } from "../repositories/settingsRepository";
import { type BackupData, isPhotoIntact, type RecordCounts, remapPhotos } from "./format";
import { readArchive } from "./readArchive";
import { countCurrentRecords, writeSnapshot } from "./snapshot";
import { createTask, type Task, type TaskOptions } from "./task";
import { readEntryBytes } from "./zip/readEntry";
import { assertIntact } from "./zip/zipRecord";

/** A validated backup whose photos are in the photo directory, under new names and without rows. */
export type StagedRestore = {
  data: BackupData;
  exportedAt: string;
  fileSize: number;
  backupCounts: RecordCounts;
  currentCounts: RecordCounts;
};

async function stageArchive(
  services: AppServices,
  file: RandomAccessReader,
  task: Task,
): Promise<StagedRestore> {
  const { manifest, data, getPhotoEntry } = await readArchive(file, task);
  const stagedPaths = new Map<string, string>();
  for (const [index, photo] of data.photos.entries()) {
    task.reportProgress({ stage: "photos", completedCount: index, totalCount: data.photos.length });
    const bytes = await readEntryBytes(file, getPhotoEntry(photo), task);
    assertIntact(
      await isPhotoIntact(services, photo, bytes),
      `photo ${photo.path} does not match SHA-256 ${photo.sha256}`,
    );
    const stagedPath = createPhotoPath();
    services.stagedPhotoPaths.add(stagedPath);
    await services.photoDirectory.writeFile(stagedPath, bytes);
    stagedPaths.set(photo.path, stagedPath);
    await task.checkpoint();
  }
  return {
    data: remapPhotos(data, stagedPaths),
    exportedAt: manifest.exportedAt,
    fileSize: file.size,
    backupCounts: manifest.counts,
    currentCounts: await countCurrentRecords(services.database),
  };
}

/**
 * Validates the temporary file `fileName` completely, stages its photos and deletes the file. The
 * current data is untouched. Follow it with `commitRestore` or `endRestore`.
 */
export async function stageRestore(
  services: AppServices,
  fileName: string,
  options: TaskOptions = {},
): Promise<StagedRestore> {
  try {
    return await services.photoQueue.runExclusive(async () => {
      const file = await services.temporaryDirectory.openReader(fileName);
      return stageArchive(services, file, createTask(options)).finally(() => file.close());
    });
  } catch (error) {
    await endRestore(services);
    throw error;
  } finally {
    await deleteTemporaryFiles(services);
  }
}

/** Replaces all rows in one transaction. A failure or cancellation leaves the current data. */
export async function commitRestore(
  services: AppServices,
  { data, exportedAt }: StagedRestore,
  options: TaskOptions = {},
): Promise<void> {
  const lostPhoto = data.photos.find(({ path }) => !services.stagedPhotoPaths.has(path));
  if (lostPhoto) throw new Error(`photo ${lostPhoto.path} is no longer staged`);
  try {
    await services.database.runTransaction(async (transaction) => {
      await writeSnapshot(transaction, data, createTask(options));
      await upsertSettings(transaction, { lastBackupAt: exportedAt });
    });
  } finally {
    await endRestore(services);
  }
  await reconcileReminders(services, { rescheduleAll: true });
}

/** Deletes the files without rows: the old photos after a commit, and the staged ones otherwise. */
export function endRestore(services: AppServices): Promise<void> {
  services.stagedPhotoPaths.clear();
  return deleteOrphanedPhotoFiles(services);
}
