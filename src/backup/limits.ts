import { AppError } from "../domain/errors";
import type { Photo } from "../domain/photo/photo";

const MEBIBYTE = 1024 * 1024;

/** Export and restore enforce the same limits; docs/backup-format.md lists them. */
export const BACKUP_LIMITS = {
  entryCount: 200_000,
  centralDirectorySize: 64 * MEBIBYTE,
  manifestSize: MEBIBYTE,
  dataSize: 128 * MEBIBYTE,
  photoSize: 32 * MEBIBYTE,
  totalPhotoSize: 64 * 1024 * MEBIBYTE,
};

export function checkLimit(name: keyof typeof BACKUP_LIMITS, value: number): void {
  if (value > BACKUP_LIMITS[name]) {
    throw new AppError("backupTooLarge", `${name} ${value} exceeds limit ${BACKUP_LIMITS[name]}`);
  }
}

export function checkPhotoLimits(photos: Photo[]): void {
  // manifest.json and data.json are the other two entries.
  checkLimit("entryCount", photos.length + 2);
  for (const photo of photos) checkLimit("photoSize", photo.size);
  checkLimit(
    "totalPhotoSize",
    photos.reduce((sum, photo) => sum + photo.size, 0),
  );
}
