import type { Draft, DraftTarget } from "../domain/draft/draft";
import { deleteDraftRow, upsertDraft } from "../repositories/draftRepository";
import type { AppServices } from "./appServices";
import { deleteUnusedPhotos } from "./photoActions";

export function saveDraft({ database }: AppServices, draft: Draft): Promise<void> {
  return upsertDraft(database, draft, new Date().toISOString());
}

export async function discardDraft(services: AppServices, target: DraftTarget): Promise<void> {
  await deleteDraftRow(services.database, target);
  await deleteUnusedPhotos(services);
}
