import { deleteAnniversary, saveAnniversary } from "../actions/anniversaryActions";
import type { Anniversary } from "../domain/anniversary/anniversary";
import { findAnniversary } from "../repositories/anniversaryRepository";
import { type BoundAction, useAction } from "./useAction";
import { type FormSourceResult, useFormSource } from "./useFormSource";

export function useAnniversaryFormSource(id: string | null): FormSourceResult<Anniversary> {
  return useFormSource(findAnniversary, id);
}

export function useSaveAnniversary(): BoundAction<typeof saveAnniversary> {
  return useAction(saveAnniversary);
}

export function useDeleteAnniversary(): BoundAction<typeof deleteAnniversary> {
  return useAction(deleteAnniversary);
}
