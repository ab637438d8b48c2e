import { useEffect, useEffectEvent, useRef, useState } from "react";

import type { Draft, DraftTarget } from "../../domain/draft/draft";
import { useDiscardDraft, useSaveDraft } from "../../hooks/drafts";
import { useAppStateChange } from "../../hooks/useAppStateChange";
import { useReferenceData } from "../../hooks/useReferenceData";

const AUTOSAVE_DELAY_MS = 400;

/** `restored` is the draft that was stored when the form opened. */
export type DraftOptions = { target: DraftTarget; restored: Draft | null };

export type FormDraft = {
  isStored: boolean;
  /** The form shows the values of an earlier, interrupted edit. */
  isRestored: boolean;
  flush: () => Promise<void>;
  discard: () => Promise<void>;
  /** Discards the draft and returns the form to its initial values. */
  reset: () => Promise<void>;
};

/** Returns the values that a form opens with: the restored draft's, over `initialValues`. */
export function useDraftValues<Values>(
  initialValues: Values,
  options: DraftOptions | undefined,
): Values {
  const { getIdol } = useReferenceData();
  const [values] = useState(() => {
    const draftValues = { ...options?.restored?.values };
    // The draft's idol may have been deleted since.
    if (typeof draftValues.idolId === "string" && !getIdol(draftValues.idolId))
      draftValues.idolId = null;
    return { ...initialValues, ...draftValues };
  });
  return values;
}

type FormState = {
  values: Record<string, unknown>;
  changedValues: Record<string, unknown>;
  isPaused: boolean;
  resetValues: () => void;
};

/** Stores `values` shortly after each change and on leaving the foreground. Without `options` it is inert. */
export function useFormDraft(
  options: DraftOptions | undefined,
  { values, changedValues, isPaused, resetValues }: FormState,
): FormDraft {
  const saveDraft = useSaveDraft();
  const discardDraft = useDiscardDraft();
  const [isRestored, setIsRestored] = useState(Boolean(options?.restored));
  const [isStored, setIsStored] = useState(isRestored);
  const [openingValues] = useState(values);
  const autosaveTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  async function flush(): Promise<void> {
    if (options === undefined) return;
    setIsStored(true);
    // An edit keeps only its changes, so that restoring it cannot undo a later change to the record.
    await saveDraft({
      ...options.target,
      values: options.target.recordId === null ? values : changedValues,
    });
  }

  async function discard(): Promise<void> {
    clearTimeout(autosaveTimerRef.current);
    if (options !== undefined) await discardDraft(options.target);
  }

  const needsAutosave = options !== undefined && !isPaused && values !== openingValues;
  function autosave(): void {
    // A lasting failure is reported when the user saves the form.
    if (needsAutosave) flush().catch((error) => console.warn("autosave failed", error));
  }
  const autosaveLatest = useEffectEvent(autosave);
  // biome-ignore lint/correctness/useExhaustiveDependencies: each change of values restarts the delay.
  useEffect(() => {
    if (needsAutosave) autosaveTimerRef.current = setTimeout(autosaveLatest, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(autosaveTimerRef.current);
  }, [needsAutosave, values]);
  useAppStateChange((state) => {
    if (state !== "active") autosave();
  });

  return {
    isStored,
    isRestored,
    flush,
    discard,
    async reset() {
      await discard();
      setIsRestored(false);
      resetValues();
    },
  };
}
