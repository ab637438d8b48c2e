import type { AppServices } from "./appServices";
import { deleteOrphanedPhotoFiles, deleteUnusedPhotos } from "./photoActions";
import { reconcileReminders } from "./reconcileReminders";

/** Runs after the first paint, and completes whatever a killed process left undone. */
export async function runLaunchMaintenance(services: AppServices): Promise<void> {
  await Promise.all([
    deleteUnusedPhotos(services),
    deleteOrphanedPhotoFiles(services),
    reconcileReminders(services, { rescheduleAll: true }),
  ]);
}
