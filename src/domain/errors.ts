export type AppErrorCode =
  | "recordNotFound"
  | "duplicateCategoryName"
  | "lastActiveCategory"
  | "amountsWouldRound"
  | "amountsOutOfRange"
  | "cameraPermissionDenied"
  | "photoLibraryPermissionDenied"
  | "newerDatabase"
  | "cancelled"
  | "notZip"
  | "unsupportedZip"
  | "foreignZip"
  | "multipleBackups"
  | "truncatedBackup"
  | "corruptBackup"
  | "invalidBackupJson"
  | "invalidBackupData"
  | "newerBackup"
  | "backupTooLarge";

/** An expected failure. `code` selects the sentence that the user sees, and `count` fills it in. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    message: string,
    readonly count?: number,
  ) {
    super(message);
    this.name = "AppError";
  }
}

/** SQLite, Android and iOS report a full disk only in the message text. */
const STORAGE_FULL_PATTERN = /ENOSPC|no space left|disk is full|enough space|out of space/i;

export function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && STORAGE_FULL_PATTERN.test(error.message);
}

export function requireRecord<T>(record: T | null, id: string): T {
  if (record === null) {
    throw new AppError("recordNotFound", `no record has id ${id}`);
  }
  return record;
}
