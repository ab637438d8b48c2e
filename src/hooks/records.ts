import type { IdolFilter } from "../domain/idol/idolFilter";
import { type HomeSummary, loadHomeSummary } from "../queries/homeSummary";
import { type ListedRecord, listRecords, type RecordKind } from "../queries/records";
import { type SearchGroup, searchRecords } from "../queries/search";
import { type PagedItems, useDatabaseQuery, usePagedQuery } from "./useDatabaseQuery";
import { useToday } from "./useToday";

export function useHomeSummary(): HomeSummary | undefined {
  const today = useToday();
  return useDatabaseQuery(["homeSummary", today], (executor) => loadHomeSummary(executor, today), {
    keepsPreviousData: true,
  });
}

export function useRecords(
  kind: RecordKind,
  idol: IdolFilter,
  query = "",
): PagedItems<ListedRecord> {
  const filter = { idol, query, today: useToday() };
  return usePagedQuery(["records", kind, filter], (executor, page) =>
    listRecords(executor, kind, filter, page),
  );
}

/** `query` is the text that produced `groups`, which trails the input while a search runs. */
export function useSearchResults(
  query: string,
): { query: string; groups: SearchGroup[] } | undefined {
  const today = useToday();
  return useDatabaseQuery(
    ["search", query, today],
    async (executor) => ({ query, groups: await searchRecords(executor, query, today) }),
    { keepsPreviousData: true },
  );
}
