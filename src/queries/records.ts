import type { SqlExecutor } from "../db/database";
import type { Page } from "../db/statements";
import type { Anniversary } from "../domain/anniversary/anniversary";
import { type LocalDate, MAX_DATE } from "../domain/date/localDate";
import type { DiaryEntrySummary } from "../domain/diary/diaryEntry";
import type { Expense } from "../domain/expense/expense";
import type { Idol } from "../domain/idol/idol";
import type { IdolFilter } from "../domain/idol/idolFilter";
import { EMPTY_MERCH_FILTER } from "../domain/merch/merchFilter";
import type { MerchItem } from "../domain/merch/merchItem";
import { listAnniversaries } from "../repositories/anniversaryRepository";
import { listDiaryEntries } from "../repositories/diaryEntryRepository";
import { listExpenses } from "../repositories/expenseRepository";
import { searchIdols } from "../repositories/idolRepository";
import { listMerchItems } from "../repositories/merchRepository";

export const RECORD_KINDS = ["idol", "anniversary", "diaryEntry", "merch", "expense"] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];

/** A row of a list that can hold any kind of record. */
export type ListedRecord =
  | { kind: "idol"; record: Idol }
  | { kind: "anniversary"; record: Anniversary }
  | { kind: "diaryEntry"; record: DiaryEntrySummary }
  | { kind: "merch"; record: MerchItem }
  | { kind: "expense"; record: Expense };

export type RecordFilter = { idol: IdolFilter; query: string; today: LocalDate };

/** Lists one kind of record in that kind's usual order. */
export async function listRecords(
  executor: SqlExecutor,
  kind: RecordKind,
  filter: RecordFilter,
  page: Page,
): Promise<ListedRecord[]> {
  const { idol, query } = filter;
  switch (kind) {
    case "idol":
      return (await searchIdols(executor, query, page)).map((record) => ({ kind, record }));
    case "anniversary":
      return (await listAnniversaries(executor, filter, page)).map((record) => ({ kind, record }));
    case "diaryEntry": {
      const entries = await listDiaryEntries(executor, { idol, query, until: MAX_DATE }, page);
      return entries.map((record) => ({ kind, record }));
    }
    case "merch": {
      const items = await listMerchItems(
        executor,
        { ...EMPTY_MERCH_FILTER, idol, query },
        "newest",
        page,
      );
      return items.map((record) => ({ kind, record }));
    }
    case "expense":
      return (await listExpenses(executor, { idol, query }, page)).map((record) => ({
        kind,
        record,
      }));
  }
}
