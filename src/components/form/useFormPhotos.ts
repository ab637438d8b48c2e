import type { DraftTarget } from "../../domain/draft/draft";
import type { FormParams } from "../../navigation/routes";
import type { Form } from "./useForm";
import { type PhotoImport, usePhotoImport } from "./usePhotoImport";

type PhotoForm<Values> = Pick<Form<Values>, "values" | "update" | "draft">;

/** Imports a photo into the form's `photoPath`, replacing the current one. */
export function useSinglePhotoImport(
  { draft, update }: PhotoForm<{ photoPath: string | null }>,
  target: DraftTarget,
  { pendingUris }: FormParams,
): PhotoImport {
  return usePhotoImport({
    draft,
    target,
    pendingUris,
    capacity: 1,
    onImport: ([photoPath]) => update({ photoPath }),
  });
}

/** Appends photos to the form's `photoPaths`, up to `limit` in all. */
export function useMultiplePhotoImport(
  { draft, update, values }: PhotoForm<{ photoPaths: string[] }>,
  target: DraftTarget,
  { pendingUris }: FormParams,
  limit: number,
): PhotoImport {
  return usePhotoImport({
    draft,
    target,
    pendingUris,
    capacity: limit - values.photoPaths.length,
    // The grid is disabled during an import, so the paths from before the pick are still current.
    onImport: (paths) => update({ photoPaths: [...values.photoPaths, ...paths] }),
  });
}
