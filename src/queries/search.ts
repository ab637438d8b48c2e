import type { SqlExecutor } from "../db/database";
import type { LocalDate } from "../domain/date/localDate";
import { ALL_IDOLS } from "../domain/idol/idolFilter";
import { getSearchTerms } from "../domain/text/searchText";
import { type ListedRecord, listRecords, RECORD_KINDS, type RecordKind } from "./records";

const GROUP_RESULT_COUNT = 4;

export type SearchGroup = { kind: RecordKind; results: ListedRecord[]; hasMore: boolean };

/** Returns the first results of each kind with a match. `listRecords` pages through the rest. */
export async function searchRecords(
  executor: SqlExecutor,
  query: string,
  today: LocalDate,
): Promise<SearchGroup[]> {
  if (getSearchTerms(query).length === 0) return [];
  const groups: SearchGroup[] = [];
  for (const kind of RECORD_KINDS) {
    const results = await listRecords(
      executor,
      kind,
      { idol: ALL_IDOLS, query, today },
      { offset: 0, limit: GROUP_RESULT_COUNT + 1 },
    );
    if (results.length === 0) continue;
    groups.push({
      kind,
      results: results.slice(0, GROUP_RESULT_COUNT),
      hasMore: results.length > GROUP_RESULT_COUNT,
    });
  }
  return groups;
}
