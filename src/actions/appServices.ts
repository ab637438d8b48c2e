import { Mutex } from "async-mutex";

import type { Database } from "../db/database";
import { openDatabase } from "../db/openDatabase";
import type { StorageServices } from "../platform/deviceServices";
import { seedDefaultCategories } from "./categoryActions";

/** What every action receives. */
export type AppServices = StorageServices & {
  database: Database;
  /** Serialises work that adds or deletes photo files, so that cleanup cannot race an import. */
  photoQueue: Mutex;
  /** Files that a restore has written but not committed. They have no rows, yet are not orphans. */
  stagedPhotoPaths: Set<string>;
  /** Serialises reconciliation, so that an older plan cannot overwrite a newer one. */
  reminderQueue: Mutex;
};

/** Opens and migrates the database, and seeds the default categories on first launch. */
export async function startAppServices<Device extends StorageServices>(
  device: Device,
): Promise<Device & AppServices> {
  const database = await openDatabase(await device.openDatabase());
  const services = {
    ...device,
    database,
    photoQueue: new Mutex(),
    stagedPhotoPaths: new Set<string>(),
    reminderQueue: new Mutex(),
  };
  await seedDefaultCategories(services);
  return services;
}
