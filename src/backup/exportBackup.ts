import type { AppServices } from "../actions/appServices";
import { deleteTemporaryFiles } from "../actions/fileActions";
import { SCHEMA_VERSION } from "../db/migrations";
import { toLocalDate } from "../domain/date/localDate";
import { upsertSettings } from "../repositories/settingsRepository";
import {
  type BackupData,
  COLLECTION_NAMES,
  DATA_ENTRY_NAME,
  FORMAT_VERSION,
  getPhotoEntryName,
  getRecordCounts,
  isPhotoIntact,
  MANIFEST_ENTRY_NAME,
  type Manifest,
  remapPhotos,
} from "./format";
import { checkLimit } from "./limits";
import { readSnapshot } from "./snapshot";
import { createTask, RECORD_BATCH_SIZE, type Task, type TaskOptions } from "./task";
import { validateData } from "./validateData";
import { createZipWriter, type ZipWriter } from "./zip/zipWriter";

export type ExportResult = {
  /** The ZIP's name in the temporary directory. */
  fileName: string;
  exportedAt: string;
  /** Photos left out because their file is missing or damaged. */
  skippedPhotoCount: number;
};

/** Returns `data` without the photos that could not be written. */
async function writePhotos(
  services: AppServices,
  zip: ZipWriter,
  data: BackupData,
  task: Task,
): Promise<BackupData> {
  const writtenPaths = new Map<string, string>();
  for (const [index, photo] of data.photos.entries()) {
    task.reportProgress({ stage: "photos", completedCount: index, totalCount: data.photos.length });
    // An unreadable file counts as damaged, so that one photo cannot block every export.
    const bytes = await services.photoDirectory.readFile(photo.path).catch(() => null);
    if (bytes !== null && (await isPhotoIntact(services, photo, bytes))) {
      await zip.addFile(getPhotoEntryName(photo), bytes, photo.crc32);
      writtenPaths.set(photo.path, photo.path);
    }
    await task.checkpoint();
  }
  return remapPhotos(data, writtenPaths);
}

/** Yields the JSON text of `data` one batch of records at a time. */
async function* serializeData(data: BackupData, task: Task): AsyncGenerator<string> {
  yield `{"settings":${JSON.stringify(data.settings)}`;
  for (const name of COLLECTION_NAMES) {
    yield `,\n"${name}":[`;
    for (let start = 0; start < data[name].length; start += RECORD_BATCH_SIZE) {
      const batch = JSON.stringify(data[name].slice(start, start + RECORD_BATCH_SIZE));
      yield `${start === 0 ? "" : ","}${batch.slice(1, -1)}`;
      await task.checkpoint();
    }
    yield "]";
  }
  yield "}\n";
}

/** Returns the number of skipped photos. */
async function writeArchive(
  services: AppServices,
  zip: ZipWriter,
  exportedAt: string,
  task: Task,
): Promise<number> {
  // Restore's own validation guarantees that it accepts the result, and drops device-only fields.
  const snapshot = await validateData(await readSnapshot(services.database, task), task);
  const data = await writePhotos(services, zip, snapshot, task);
  checkLimit("dataSize", await zip.addText(DATA_ENTRY_NAME, serializeData(data, task)));
  const manifest: Manifest = {
    formatVersion: FORMAT_VERSION,
    appSchemaVersion: SCHEMA_VERSION,
    exportedAt,
    counts: getRecordCounts(data),
  };
  await zip.addText(MANIFEST_ENTRY_NAME, [JSON.stringify(manifest, null, 2)]);
  await zip.finish();
  return snapshot.photos.length - data.photos.length;
}

/** Writes a backup to the temporary directory. A failed or cancelled export leaves no file. */
export function exportBackup(
  services: AppServices,
  options: TaskOptions = {},
): Promise<ExportResult> {
  // Holding the queue keeps the snapshot's photo files from being deleted meanwhile.
  return services.photoQueue.runExclusive(async () => {
    const now = new Date();
    const exportedAt = now.toISOString();
    const fileName = `tomoshi-backup-${toLocalDate(now)}.zip`;
    await deleteTemporaryFiles(services);
    try {
      const output = await services.temporaryDirectory.openWriter(fileName);
      const skippedPhotoCount = await writeArchive(
        services,
        createZipWriter(output),
        exportedAt,
        createTask(options),
      ).finally(() => output.close());
      return { fileName, exportedAt, skippedPhotoCount };
    } catch (error) {
      await deleteTemporaryFiles(services);
      throw error;
    }
  });
}

/** Call it after the share sheet, which does not report whether the file was saved. */
export function markBackupExported({ database }: AppServices, exportedAt: string): Promise<void> {
  return upsertSettings(database, { lastBackupAt: exportedAt, unexportedSince: null });
}
