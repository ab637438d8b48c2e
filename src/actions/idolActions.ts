import { toLocalDate } from "../domain/date/localDate";
import { createIdolInputSchema, type IdolInput } from "../domain/idol/idol";
import { deleteDraftRow, deleteOrphanedDraftRows } from "../repositories/draftRepository";
import { deleteLinkedRows } from "../repositories/idolLinkRepository";
import {
  clearMainIdol,
  deleteIdolRow,
  ensureMainIdol,
  findIdol,
  upsertIdols,
} from "../repositories/idolRepository";
import type { AppServices } from "./appServices";
import { commitChange, findEditedRecord, getRecordIdentity } from "./commitChange";
import { deleteUnusedPhotos } from "./photoActions";
import { reconcileReminders } from "./reconcileReminders";

/** Creates an idol when `id` is null. Returns the idol's id. */
export async function saveIdol(
  services: AppServices,
  id: string | null,
  input: IdolInput,
): Promise<string> {
  const now = new Date();
  const fields = createIdolInputSchema(toLocalDate(now)).parse(input);
  const savedId = await commitChange(services, async (transaction) => {
    const existing = await findEditedRecord(transaction, findIdol, id);
    const identity = getRecordIdentity(existing);
    // The main idol changes only by choosing another one.
    const isMain = fields.isMain || (existing?.isMain ?? false);
    if (isMain) await clearMainIdol(transaction);
    await upsertIdols(transaction, [
      { ...fields, ...identity, isMain, updatedAt: now.toISOString() },
    ]);
    await ensureMainIdol(transaction);
    await deleteDraftRow(transaction, { form: "idol", recordId: id });
    return identity.id;
  });
  await deleteUnusedPhotos(services);
  await reconcileReminders(services);
  return savedId;
}

export async function deleteIdol(
  services: AppServices,
  id: string,
  { deleteLinkedRecords }: { deleteLinkedRecords: boolean },
): Promise<void> {
  await commitChange(services, async (transaction) => {
    if (deleteLinkedRecords) await deleteLinkedRows(transaction, id);
    await deleteIdolRow(transaction, id);
    await ensureMainIdol(transaction);
    await deleteOrphanedDraftRows(transaction);
  });
  await deleteUnusedPhotos(services);
  await reconcileReminders(services);
}
