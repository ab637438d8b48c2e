import { type ReactElement, useEffect, useRef } from "react";

import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { StyleSheet } from "react-native";

import type { PagedItems } from "../../hooks/useDatabaseQuery";
import { useScrollEndPadding } from "./AddButton";
import { LoadingState } from "./LoadingState";

export type PagedListProps<Item> = Omit<FlashListProps<Item>, "data"> &
  PagedItems<Item> & {
    /** The list returns to its top when this changes. */
    scrollResetKey?: string;
  };

/** Shows `ListEmptyComponent` only once the first page has loaded. */
export function PagedList<Item>({
  items,
  loadNextPage,
  scrollResetKey,
  ListEmptyComponent,
  contentContainerStyle,
  ...props
}: PagedListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const paddingBottom = useScrollEndPadding();
  useScrollToTop(listRef);
  useEffect(() => {
    if (scrollResetKey !== undefined)
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // Keeping the position would hide a record that is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={StyleSheet.flatten([{ paddingBottom }, contentContainerStyle])}
      ListEmptyComponent={items === undefined ? <LoadingState /> : ListEmptyComponent}
      {...props}
    />
  );
}
