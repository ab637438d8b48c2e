import { useEffect, useEffectEvent, useState } from "react";

import type { DraftTarget } from "../../domain/draft/draft";
import { AppError, isStorageFullError } from "../../domain/errors";
import { useImportPhoto } from "../../hooks/drafts";
import { useGuardedTask } from "../../hooks/useGuardedTask";
import { useServices } from "../../hooks/useServices";
import { useTranslation } from "../../hooks/useTranslation";
import { describeError } from "../../i18n/describeError";
import type { FormDraft } from "./useFormDraft";

type PhotoSource = "library" | "camera";

export type PhotoImport = {
  pickPhotos: (source: PhotoSource) => void;
  /** Null unless photos are being imported. */
  progress: { completedCount: number; totalCount: number } | null;
  problem: { message: string; isPermissionDenied: boolean } | null;
};

type PhotoImportOptions = {
  draft: FormDraft;
  target: DraftTarget;
  /** How many more photos the form can take. */
  capacity: number;
  /** What was picked while Android had destroyed the activity. */
  pendingUris: string[] | undefined;
  /** Receives the paths imported so far from the current pick. */
  onImport: (paths: string[]) => void;
};

export function usePhotoImport({
  draft,
  target,
  capacity,
  pendingUris,
  onImport,
}: PhotoImportOptions): PhotoImport {
  const { t } = useTranslation();
  const { images } = useServices();
  const importPhoto = useImportPhoto();
  const { runTask } = useGuardedTask();
  const [progress, setProgress] = useState<PhotoImport["progress"]>(null);
  const [problem, setProblem] = useState<PhotoImport["problem"]>(null);

  /** One at a time, because each image is decoded at full size. A bad image does not stop the rest. */
  async function importUris(uris: string[]): Promise<void> {
    const paths: string[] = [];
    for (const [index, uri] of uris.entries()) {
      setProgress({ completedCount: index, totalCount: uris.length });
      try {
        paths.push(await importPhoto(uri, target));
        onImport([...paths]);
      } catch (error) {
        const message = isStorageFullError(error)
          ? describeError(t, error)
          : t("photo.importFailed", { count: index + 1 - paths.length });
        setProblem({ message, isPermissionDenied: false });
      }
    }
    setProgress(null);
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    setProblem(null);
    try {
      // Android may destroy the activity while the picker is open.
      await draft.flush();
      await importUris(
        await (source === "camera" ? images.captureWithCamera() : images.pickFromLibrary(capacity)),
      );
    } catch (error) {
      setProblem({
        message: describeError(t, error),
        isPermissionDenied: error instanceof AppError && error.code.endsWith("PermissionDenied"),
      });
    }
  }

  const importPendingUris = useEffectEvent(() => {
    if (pendingUris) runTask(() => importUris(pendingUris.slice(0, capacity)));
  });
  useEffect(() => importPendingUris(), []);

  return { pickPhotos: (source) => runTask(() => pickPhotos(source)), progress, problem };
}
