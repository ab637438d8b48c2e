import {
  type DiaryEntryInput,
  diaryEntryInputSchema,
  diaryEntrySchema,
} from "../domain/diary/diaryEntry";
import type { Ticket } from "../domain/diary/ticket";
import { requireRecord } from "../domain/errors";
import {
  deleteDiaryEntryRow,
  findDiaryEntry,
  upsertDiaryEntries,
} from "../repositories/diaryEntryRepository";
import { deleteDraftRow, deleteOrphanedDraftRows } from "../repositories/draftRepository";
import type { AppServices } from "./appServices";
import { commitChange, findEditedRecord, getRecordIdentity } from "./commitChange";
import { deleteUnusedPhotos } from "./photoActions";
import { reconcileReminders } from "./reconcileReminders";

/** Creates an entry when `id` is null. Returns the entry's id. */
export async function saveDiaryEntry(
  services: AppServices,
  id: string | null,
  input: DiaryEntryInput,
): Promise<string> {
  const fields = diaryEntryInputSchema.parse(input);
  const savedId = await commitChange(services, async (transaction) => {
    const identity = getRecordIdentity(await findEditedRecord(transaction, findDiaryEntry, id));
    await upsertDiaryEntries(transaction, [{ ...fields, ...identity }]);
    await deleteDraftRow(transaction, { form: "diaryEntry", recordId: id });
    return identity.id;
  });
  await deleteUnusedPhotos(services);
  await reconcileReminders(services);
  return savedId;
}

export async function updateTicket(
  services: AppServices,
  id: string,
  changes: Partial<Ticket>,
): Promise<void> {
  await commitChange(services, async (transaction) => {
    const entry = requireRecord(await findDiaryEntry(transaction, id), id);
    await upsertDiaryEntries(transaction, [diaryEntrySchema.parse({ ...entry, ...changes })]);
  });
  await reconcileReminders(services);
}

/** The entry's expenses are kept. */
export async function deleteDiaryEntry(services: AppServices, id: string): Promise<void> {
  await commitChange(services, async (transaction) => {
    await deleteDiaryEntryRow(transaction, id);
    await deleteOrphanedDraftRows(transaction);
  });
  await deleteUnusedPhotos(services);
  await reconcileReminders(services);
}
