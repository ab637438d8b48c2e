import {
  addMerchItems,
  deleteMerchItem,
  markMerchItemOwned,
  saveMerchItem,
} from "../actions/merchActions";
import type { MerchFilter, MerchSortOrder, MerchTotals } from "../domain/merch/merchFilter";
import type { MerchItem } from "../domain/merch/merchItem";
import { loadMerchDetail, type MerchDetail } from "../queries/recordDetails";
import {
  findMerchItem,
  listMerchItems,
  listSimilarMerchItems,
  sumMerchItems,
} from "../repositories/merchRepository";
import { type BoundAction, useAction } from "./useAction";
import { type PagedItems, useDatabaseQuery, usePagedQuery } from "./useDatabaseQuery";
import { type FormSourceResult, useFormSource } from "./useFormSource";

const SIMILAR_ITEM_COUNT = 3;
const MIN_SIMILAR_NAME_LENGTH = 2;

export function useMerchItems(
  filter: MerchFilter,
  sortOrder: MerchSortOrder,
): PagedItems<MerchItem> {
  return usePagedQuery(["merchItems", filter, sortOrder], (executor, page) =>
    listMerchItems(executor, filter, sortOrder, page),
  );
}

export function useMerchTotals(filter: MerchFilter): MerchTotals | undefined {
  return useDatabaseQuery(["merchTotals", filter], (executor) => sumMerchItems(executor, filter), {
    keepsPreviousData: true,
  });
}

export function useMerchDetail(id: string): MerchDetail | null | undefined {
  return useDatabaseQuery(["merchDetail", id], (executor) => loadMerchDetail(executor, id));
}

export function useSimilarMerchItems(name: string): MerchItem[] {
  const items = useDatabaseQuery(
    ["similarMerchItems", name],
    async (executor) =>
      name.trim().length < MIN_SIMILAR_NAME_LENGTH
        ? []
        : listSimilarMerchItems(executor, name, { offset: 0, limit: SIMILAR_ITEM_COUNT }),
    { keepsPreviousData: true, isOptional: true },
  );
  return items ?? [];
}

export function useMerchFormSource(id: string | null): FormSourceResult<MerchItem> {
  return useFormSource(findMerchItem, id, "merch");
}

export function useBulkMerchFormSource(): FormSourceResult<MerchItem> {
  return useFormSource(findMerchItem, null, "bulkMerch");
}

export function useSaveMerchItem(): BoundAction<typeof saveMerchItem> {
  return useAction(saveMerchItem);
}

export function useAddMerchItems(): BoundAction<typeof addMerchItems> {
  return useAction(addMerchItems);
}

export function useMarkMerchItemOwned(): BoundAction<typeof markMerchItemOwned> {
  return useAction(markMerchItemOwned);
}

export function useDeleteMerchItem(): BoundAction<typeof deleteMerchItem> {
  return useAction(deleteMerchItem);
}
