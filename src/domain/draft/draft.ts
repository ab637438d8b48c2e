export type DraftForm = "idol" | "merch" | "bulkMerch" | "diaryEntry";

/** Identifies an open form. `recordId` is null while the record is new. */
export type DraftTarget = { form: DraftForm; recordId: string | null };

/** A form's unvalidated values, kept so that they survive the process being killed. */
export type Draft = DraftTarget & { values: Record<string, unknown> };

export function getDraftKey({ form, recordId }: DraftTarget): string {
  return `${form}:${recordId ?? "new"}`;
}
