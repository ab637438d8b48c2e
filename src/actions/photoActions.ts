import CRC32 from "crc-32";
import { v4 as createUuid } from "uuid";

import { type DraftTarget, getDraftKey } from "../domain/draft/draft";
import type { Photo } from "../domain/photo/photo";
import type { StorageServices } from "../platform/deviceServices";
import {
  deleteUnusedPhotoRows,
  listUnknownFileNames,
  upsertPhotos,
} from "../repositories/photoRepository";
import type { AppServices } from "./appServices";
import { runFollowUp } from "./commitChange";
import { deleteFiles } from "./fileActions";

export function createPhotoPath(): string {
  return `${createUuid()}.jpg`;
}

export async function measurePhoto(
  services: StorageServices,
  path: string,
  bytes: Uint8Array,
): Promise<Photo> {
  return {
    path,
    size: bytes.length,
    crc32: CRC32.buf(bytes) >>> 0,
    sha256: await services.computeSha256(bytes),
  };
}

/**
 * Copies the image at `uri` into the photo directory and returns its path. The saved draft of
 * `target` keeps the photo until the form is saved or discarded.
 */
export function importPhoto(
  services: AppServices,
  uri: string,
  target: DraftTarget,
): Promise<string> {
  return services.photoQueue.runExclusive(async () => {
    const bytes = await services.images.encodeJpeg(uri);
    const photo = await measurePhoto(services, createPhotoPath(), bytes);
    try {
      await services.photoDirectory.writeFile(photo.path, bytes);
      await upsertPhotos(services.database, [photo], getDraftKey(target));
    } catch (error) {
      await services.photoDirectory.deleteFile(photo.path);
      throw error;
    }
    return photo.path;
  });
}

/** Deletes the photos that no record or draft refers to. Rows go first, so none loses its file. */
export function deleteUnusedPhotos(services: AppServices): Promise<void> {
  return runFollowUp("deleteUnusedPhotos", () =>
    services.photoQueue.runExclusive(async () => {
      await deleteFiles(services.photoDirectory, await deleteUnusedPhotoRows(services.database));
    }),
  );
}

/** Deletes the photo files that have no row, which an interrupted import or restore leaves. */
export function deleteOrphanedPhotoFiles(services: AppServices): Promise<void> {
  return runFollowUp("deleteOrphanedPhotoFiles", () =>
    services.photoQueue.runExclusive(async () => {
      const fileNames = (await services.photoDirectory.listFileNames()).filter(
        (name) => !services.stagedPhotoPaths.has(name),
      );
      await deleteFiles(
        services.photoDirectory,
        await listUnknownFileNames(services.database, fileNames),
      );
    }),
  );
}
