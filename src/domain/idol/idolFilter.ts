export const ALL_IDOLS = "all";
export const UNASSIGNED = "unassigned";

/** `ALL_IDOLS`, `UNASSIGNED` or an idol's id. */
export type IdolFilter = string;

/** Returns the id that `filter` selects, or null when it selects no single idol. */
export function getFilterIdolId(filter: IdolFilter): string | null {
  return filter === ALL_IDOLS || filter === UNASSIGNED ? null : filter;
}
