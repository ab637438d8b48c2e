import { v4 as createUuid } from "uuid";

import type { SqlExecutor } from "../db/database";
import { requireRecord } from "../domain/errors";
import { markUnexportedChange } from "../repositories/settingsRepository";
import type { AppServices } from "./appServices";

type RecordIdentity = { id: string; createdAt: string };

/** Runs `work` in one transaction and records that the data now differs from the last export. */
export function commitChange<Result>(
  { database }: AppServices,
  work: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (transaction) => {
    const result = await work(transaction);
    await markUnexportedChange(transaction, new Date().toISOString());
    return result;
  });
}

/** Returns the identity of `existing`, or a new identity when it is null. */
export function getRecordIdentity(existing: RecordIdentity | null): RecordIdentity {
  return {
    id: existing?.id ?? createUuid(),
    createdAt: existing?.createdAt ?? new Date().toISOString(),
  };
}

/** Returns the record being edited, or null for a new one. Throws when `id` has been deleted. */
export async function findEditedRecord<T>(
  executor: SqlExecutor,
  findRecord: (executor: SqlExecutor, id: string) => Promise<T | null>,
  id: string | null,
): Promise<T | null> {
  return id === null ? null : requireRecord(await findRecord(executor, id), id);
}

/**
 * Runs work that follows a commit and that the next launch repeats. Its failure is logged and not
 * thrown, because the write itself has succeeded.
 */
export async function runFollowUp(name: string, work: () => Promise<void>): Promise<void> {
  try {
    await work();
  } catch (error) {
    console.warn(`${name} failed`, error);
  }
}
