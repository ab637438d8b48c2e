import type { TFunction } from "i18next";

import { AppError, isStorageFullError } from "../domain/errors";

/** Returns a sentence that tells the user what happened and what to do. */
export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof AppError) return t(`errors.${error.code}`, { count: error.count });
  return t(isStorageFullError(error) ? "errors.storageFull" : "errors.unexpected");
}
