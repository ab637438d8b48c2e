import { useId } from "react";

import { useQuery } from "@tanstack/react-query";

import type { SqlExecutor } from "../db/database";
import type { Draft, DraftForm } from "../domain/draft/draft";
import { findDraft } from "../repositories/draftRepository";
import { useServices } from "./useServices";

/** What a form starts from. `record` is null for a new record. */
export type FormSource<Saved> = { record: Saved | null; draft: Draft | null };

/** Undefined while loading, and null when the record has been deleted. */
export type FormSourceResult<Saved> = FormSource<Saved> | null | undefined;

/** Reads once each time the form opens; later refreshes would pull its values from under the user. */
export function useFormSource<Saved>(
  findRecord: (executor: SqlExecutor, id: string) => Promise<Saved | null>,
  id: string | null,
  draftForm?: DraftForm,
): FormSourceResult<Saved> {
  const { database } = useServices();
  return useQuery({
    queryKey: ["formSource", useId()],
    async queryFn() {
      // Waiting one frame starts the screen's transition before the fields are rendered.
      await new Promise(requestAnimationFrame);
      const record = id === null ? null : await findRecord(database, id);
      if (id !== null && record === null) return null;
      return {
        record,
        draft: draftForm ? await findDraft(database, { form: draftForm, recordId: id }) : null,
      };
    },
    staleTime: "static",
    gcTime: 0,
  }).data;
}
