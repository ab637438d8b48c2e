import { type AnniversaryInput, anniversaryInputSchema } from "../domain/anniversary/anniversary";
import {
  deleteAnniversaryRow,
  findAnniversary,
  upsertAnniversaries,
} from "../repositories/anniversaryRepository";
import type { AppServices } from "./appServices";
import { commitChange, findEditedRecord, getRecordIdentity } from "./commitChange";
import { reconcileReminders } from "./reconcileReminders";

/** Creates an anniversary when `id` is null. Returns the anniversary's id. */
export async function saveAnniversary(
  services: AppServices,
  id: string | null,
  input: AnniversaryInput,
): Promise<string> {
  const fields = anniversaryInputSchema.parse(input);
  const savedId = await commitChange(services, async (transaction) => {
    const identity = getRecordIdentity(await findEditedRecord(transaction, findAnniversary, id));
    await upsertAnniversaries(transaction, [{ ...fields, ...identity }]);
    return identity.id;
  });
  await reconcileReminders(services);
  return savedId;
}

export async function deleteAnniversary(services: AppServices, id: string): Promise<void> {
  await commitChange(services, (transaction) => deleteAnniversaryRow(transaction, id));
  await reconcileReminders(services);
}
