export const ALL_IDOLS = "all";
export const UNASSIGNED = "unassigned";

/** `ALL_IDOLS`, `UNASSIGNED` or an idol's id. */
export type IdolFilter = string;

/** Returns the id that `filter` selects, or null when it selects no single idol. */
export function getFilterIdolId(filter: IdolFilter): string | null {
  return filter === ALL_IDOLS || filter === UNASSIGNED ? null : filter;
}

/** The tables whose records can belong to an idol. */
export const IDOL_LINKED_TABLES = [
  "expenses",
  "merchItems",
  "diaryEntries",
  "anniversaries",
] as const;

export type IdolLinkedTable = (typeof IDOL_LINKED_TABLES)[number];
