import type { AppServices } from "./appServices";
import { deleteTemporaryFiles } from "./fileActions";
import { deleteOrphanedPhotoFiles, deleteUnusedPhotos } from "./photoActions";
import { reconcileReminders } from "./reconcileReminders";

/** Runs after the first paint, and completes whatever a killed process left undone. */
export async function runLaunchMaintenance(services: AppServices): Promise<void> {
  // These start together, so that they are queued before any work that the user starts.
  await Promise.all([
    deleteTemporaryFiles(services),
    deleteUnusedPhotos(services),
    deleteOrphanedPhotoFiles(services),
    reconcileReminders(services, { rescheduleAll: true }),
  ]);
}
