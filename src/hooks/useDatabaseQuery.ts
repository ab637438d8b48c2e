import { useEffect, useMemo, useState } from "react";

import { keepPreviousData, type QueryKey, useInfiniteQuery, useQuery } from "@tanstack/react-query";

import type { SqlExecutor } from "../db/database";
import type { Page } from "../db/statements";
import { useServices } from "./useServices";

const PAGE_SIZE = 40;

type QueryOptions = {
  /** Keeps showing the last result while a changed key loads. */
  keepsPreviousData?: boolean;
  /** A failed read leaves the data undefined, where otherwise it shows the screen's error state. */
  isOptional?: boolean;
};

/** Returns undefined while loading. `queryKey` must hold every value that `load` depends on. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  load: (executor: SqlExecutor) => Promise<Data>,
  { keepsPreviousData = false, isOptional = false }: QueryOptions = {},
): Data | undefined {
  const { database } = useServices();
  return useQuery<Data>({
    queryKey,
    queryFn: () => load(database),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    throwOnError: !isOptional,
  }).data;
}

/** `items` is undefined while the first page loads. */
export type PagedItems<Item> = { items: Item[] | undefined; loadNextPage: () => void };

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  loadPage: (executor: SqlExecutor, page: Page) => Promise<Item[]>,
): PagedItems<Item> {
  const { database } = useServices();
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(database, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === PAGE_SIZE ? lastOffset + PAGE_SIZE : undefined,
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => data?.pages.flat(), [data]);

  // A list reports its end only once, and a refresh would drop a fetch started then. So the request
  // is remembered until the list has grown.
  const [endReachedAt, setEndReachedAt] = useState<string | null>(null);
  const listEnd = JSON.stringify([queryKey, items?.length]);
  const needsNextPage = endReachedAt === listEnd && hasNextPage && !isFetching;
  // This runs after every render, because a refresh can also cancel the fetch between two renders.
  useEffect(() => {
    if (needsNextPage) fetchNextPage({ cancelRefetch: false });
  });

  return { items, loadNextPage: () => setEndReachedAt(listEnd) };
}
