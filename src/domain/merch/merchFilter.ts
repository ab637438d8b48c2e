import { ALL_IDOLS, type IdolFilter } from "../idol/idolFilter";
import type { MerchStatus, MerchType } from "./merchItem";

export const MERCH_SORT_ORDERS = ["newest", "purchaseDate", "price", "name"] as const;

export type MerchSortOrder = (typeof MERCH_SORT_ORDERS)[number];

export type MerchFilter = {
  idol: IdolFilter;
  status: MerchStatus | null;
  type: MerchType | null;
  query: string;
};

export const EMPTY_MERCH_FILTER: MerchFilter = {
  idol: ALL_IDOLS,
  status: null,
  type: null,
  query: "",
};

/** Counts add up quantities. `itemCount` and `paidTotal` leave Wanted items out. */
export type MerchTotals = {
  itemCount: number;
  paidTotal: number;
  wantedCount: number;
  wantedTotal: number;
};
