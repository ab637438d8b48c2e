import { discardDraft, saveDraft } from "../actions/draftActions";
import { importPhoto } from "../actions/photoActions";
import type { Draft, DraftTarget } from "../domain/draft/draft";
import { findLatestDraft } from "../repositories/draftRepository";
import { type BoundAction, useAction } from "./useAction";
import { useServices } from "./useServices";

/** Does not refresh queries, because it runs repeatedly while the user types. */
export function useSaveDraft(): (draft: Draft) => Promise<void> {
  const services = useServices();
  return (draft) => saveDraft(services, draft);
}

export function useDiscardDraft(): BoundAction<typeof discardDraft> {
  return useAction(discardDraft);
}

export function useImportPhoto(): BoundAction<typeof importPhoto> {
  const services = useServices();
  return (uri, target) => importPhoto(services, uri, target);
}

export type InterruptedPick = { target: DraftTarget; uris: string[] };

/** Returns a function that finds the photos picked while Android had destroyed the activity. */
export function useTakeInterruptedPick(): () => Promise<InterruptedPick | null> {
  const { images, database } = useServices();
  return async () => {
    const uris = await images.takePendingUris();
    // The form that launched the picker saved its draft immediately before.
    const target = uris.length > 0 ? await findLatestDraft(database) : null;
    return target && { target, uris };
  };
}
