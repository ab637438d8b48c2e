import { createContext, useMemo } from "react";

import { useQuery } from "@tanstack/react-query";

import type { Category } from "../domain/category/category";
import type { Idol } from "../domain/idol/idol";
import type { Currency } from "../domain/money/money";
import { getCurrency } from "../domain/settings/settings";
import { loadReferenceData, type ReferenceData } from "../queries/referenceData";
import { useRequiredContext } from "./useRequiredContext";
import { useServices } from "./useServices";

export type IndexedReferenceData = ReferenceData & {
  currency: Currency;
  mainIdol: Idol | undefined;
  getIdol(id: string | null | undefined): Idol | undefined;
  getCategory(id: string): Category | undefined;
};

export const ReferenceDataContext = createContext<IndexedReferenceData | null>(null);

function indexReferenceData(data: ReferenceData): IndexedReferenceData {
  return {
    ...data,
    currency: getCurrency(data.settings),
    mainIdol: data.idols.find((idol) => idol.isMain),
    getIdol: (id) => data.idols.find((idol) => idol.id === id),
    getCategory: (id) => data.categories.find((category) => category.id === id),
  };
}

/** Feeds `ReferenceDataContext`, so that list rows share one query. */
export function useReferenceDataQuery(): IndexedReferenceData | undefined {
  const { database } = useServices();
  const { data } = useQuery({
    queryKey: ["referenceData"],
    queryFn: () => loadReferenceData(database),
    // A failed refresh must not unmount an open form.
    throwOnError: (_error, query) => query.state.data === undefined,
  });
  return useMemo(() => data && indexReferenceData(data), [data]);
}

export function useReferenceData(): IndexedReferenceData {
  return useRequiredContext(ReferenceDataContext, "ReferenceDataContext");
}
