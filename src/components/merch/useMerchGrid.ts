import { useState } from "react";

import { ALL_IDOLS } from "../../domain/idol/idolFilter";
import {
  EMPTY_MERCH_FILTER,
  type MerchFilter,
  type MerchSortOrder,
} from "../../domain/merch/merchFilter";
import type { MerchItem } from "../../domain/merch/merchItem";
import { useMerchItems } from "../../hooks/merch";
import type { PagedItems } from "../../hooks/useDatabaseQuery";
import { useIdolFilter } from "../../hooks/useIdolFilter";

type MerchGridModel = {
  filter: MerchFilter;
  isFiltered: boolean;
  changeFilter: (changes: Partial<MerchFilter>) => void;
  sortOrder: MerchSortOrder;
  setSortOrder: (sortOrder: MerchSortOrder) => void;
  merchItems: PagedItems<MerchItem>;
};

export function useMerchGrid(): MerchGridModel {
  const [idol, setIdol] = useIdolFilter();
  const [otherFilters, setOtherFilters] = useState(EMPTY_MERCH_FILTER);
  const [sortOrder, setSortOrder] = useState<MerchSortOrder>("newest");
  const filter = { ...otherFilters, idol };
  return {
    filter,
    isFiltered:
      idol !== ALL_IDOLS || filter.status !== null || filter.type !== null || filter.query !== "",
    changeFilter(changes) {
      setIdol(changes.idol ?? idol);
      setOtherFilters((current) => ({ ...current, ...changes }));
    },
    sortOrder,
    setSortOrder,
    merchItems: useMerchItems(filter, sortOrder),
  };
}
