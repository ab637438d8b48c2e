import type { Sql } from "sql-template-tag";
import sql from "sql-template-tag";

import type { SqlExecutor } from "../db/database";
import { getFirst, upsertRows } from "../db/statements";
import { type Draft, type DraftTarget, getDraftKey } from "../domain/draft/draft";

type DraftRow = DraftTarget & { formValues: string };

async function selectDraft(executor: SqlExecutor, clauses: Sql): Promise<Draft | null> {
  const row = await getFirst<DraftRow>(
    executor,
    sql`SELECT form, recordId, formValues FROM drafts ${clauses}`,
  );
  return row && { form: row.form, recordId: row.recordId, values: JSON.parse(row.formValues) };
}

export function findDraft(executor: SqlExecutor, target: DraftTarget): Promise<Draft | null> {
  return selectDraft(executor, sql`WHERE key = ${getDraftKey(target)}`);
}

export function findLatestDraft(executor: SqlExecutor): Promise<Draft | null> {
  return selectDraft(executor, sql`ORDER BY updatedAt DESC, rowid DESC LIMIT 1`);
}

export function upsertDraft(executor: SqlExecutor, draft: Draft, updatedAt: string): Promise<void> {
  const { form, recordId, values } = draft;
  return upsertRows(executor, "drafts", "key", [
    { key: getDraftKey(draft), form, recordId, formValues: JSON.stringify(values), updatedAt },
  ]);
}

export function deleteDraftRow(executor: SqlExecutor, target: DraftTarget): Promise<void> {
  return executor.run(sql`DELETE FROM drafts WHERE key = ${getDraftKey(target)}`);
}

/** Deletes the drafts that edit a record which no longer exists. */
export function deleteOrphanedDraftRows(executor: SqlExecutor): Promise<void> {
  return executor.run(sql`
    DELETE FROM drafts WHERE recordId IS NOT NULL
      AND NOT EXISTS (SELECT 1 FROM idols WHERE id = recordId)
      AND NOT EXISTS (SELECT 1 FROM merchItems WHERE id = recordId)
      AND NOT EXISTS (SELECT 1 FROM diaryEntries WHERE id = recordId)`);
}
