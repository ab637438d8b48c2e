import { z } from "zod";

import type { StoredAnniversary } from "../domain/anniversary/anniversary";
import type { Category } from "../domain/category/category";
import type { DiaryEntry } from "../domain/diary/diaryEntry";
import type { Expense } from "../domain/expense/expense";
import type { Idol } from "../domain/idol/idol";
import type { StoredMerchItem } from "../domain/merch/merchItem";
import type { Photo } from "../domain/photo/photo";
import { storedSettingsSchema } from "../domain/settings/settings";
import { timestampSchema } from "../domain/validation";
import type { StorageServices } from "../platform/deviceServices";

export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = "manifest.json";
export const DATA_ENTRY_NAME = "data.json";

/** In the order that the restore summary lists them. */
export const COLLECTION_NAMES = [
  "idols",
  "anniversaries",
  "merch",
  "expenses",
  "diaryEntries",
  "photos",
  "categories",
] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];
export type RecordCounts = Record<CollectionName, number>;

/** The manifest fields that every format version keeps. */
export const manifestVersionSchema = z.object({
  formatVersion: z.int(),
  appSchemaVersion: z.int(),
});

export const manifestSchema = manifestVersionSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
  exportedAt: timestampSchema,
  counts: z.record(z.enum(COLLECTION_NAMES), z.int()),
});

/** The other settings describe this device's exports, and restore derives them. */
export const backupSettingsSchema = storedSettingsSchema.omit({
  lastBackupAt: true,
  unexportedSince: true,
  backupReminderDismissedAt: true,
});

export type Manifest = z.infer<typeof manifestSchema>;

export type BackupData = {
  settings: z.infer<typeof backupSettingsSchema>;
  idols: Idol[];
  anniversaries: StoredAnniversary[];
  merch: StoredMerchItem[];
  expenses: Expense[];
  diaryEntries: DiaryEntry[];
  photos: Photo[];
  categories: Category[];
};

export function getPhotoEntryName(photo: Photo): string {
  return `photos/${photo.path}`;
}

export function getRecordCounts(data: BackupData): RecordCounts {
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, data[name].length]),
  ) as RecordCounts;
}

/** Renames photos by `newPaths`. A photo absent from the map is dropped, and so are its references. */
export function remapPhotos(data: BackupData, newPaths: Map<string, string>): BackupData {
  const remapRecord = <T extends { photoPath: string | null }>(record: T): T => ({
    ...record,
    photoPath: newPaths.get(record.photoPath ?? "") ?? null,
  });
  return {
    ...data,
    idols: data.idols.map(remapRecord),
    merch: data.merch.map(remapRecord),
    diaryEntries: data.diaryEntries.map((entry) => ({
      ...entry,
      photoPaths: entry.photoPaths.flatMap((path) => newPaths.get(path) ?? []),
    })),
    photos: data.photos.flatMap((photo) => {
      const path = newPaths.get(photo.path);
      return path === undefined ? [] : { ...photo, path };
    }),
  };
}

export async function isPhotoIntact(
  services: StorageServices,
  photo: Photo,
  bytes: Uint8Array,
): Promise<boolean> {
  return bytes.length === photo.size && (await services.computeSha256(bytes)) === photo.sha256;
}
