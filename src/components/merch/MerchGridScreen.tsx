import { type ReactElement, useState } from "react";

import ArrowUpDownIcon from "lucide-react-native/icons/arrow-up-down";
import SearchIcon from "lucide-react-native/icons/search";
import SearchXIcon from "lucide-react-native/icons/search-x";
import { View } from "react-native";

import { ALL_IDOLS } from "../../domain/idol/idolFilter";
import { EMPTY_MERCH_FILTER, MERCH_SORT_ORDERS } from "../../domain/merch/merchFilter";
import type { MerchItem } from "../../domain/merch/merchItem";
import { useHasRecords } from "../../hooks/idols";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useTranslation } from "../../hooks/useTranslation";
import { getFilteredFormParams, useStackNavigation } from "../../navigation/routes";
import { AddButton } from "../common/AddButton";
import { NoMatches } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { MenuSheet } from "../common/MenuSheet";
import { PagedList } from "../common/PagedList";
import { TabScreen } from "../common/Screen";
import { SearchField } from "../common/SearchField";
import { FirstRecordState } from "../records/FirstRecordState";
import { MerchFilters } from "./MerchFilters";
import { MerchTile } from "./MerchTile";
import { useMerchGrid } from "./useMerchGrid";

export function MerchGridScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { filter, isFiltered, changeFilter, sortOrder, setSortOrder, merchItems } = useMerchGrid();
  const { width, fontScale } = useScreenSize();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const isFirstUse = useHasRecords("merchItems", ALL_IDOLS) === false;

  const noMatches = isFiltered ? (
    <NoMatches onClear={() => changeFilter(EMPTY_MERCH_FILTER)} />
  ) : null;

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    changeFilter({ query: "" });
  }

  const actions = (
    <>
      <IconButton
        variant="outlined"
        icon={isSearchOpen ? SearchXIcon : SearchIcon}
        label={t(isSearchOpen ? "common.close" : "common.search")}
        onPress={toggleSearch}
      />
      <IconButton
        variant="outlined"
        icon={ArrowUpDownIcon}
        label={t("merch.sort")}
        onPress={() => setIsSortSheetOpen(true)}
      />
    </>
  );

  return (
    <TabScreen title={t("tabs.Merch")} actions={!isFirstUse && actions}>
      {isSearchOpen && !isFirstUse && (
        <View className="px-4 pb-1">
          <SearchField
            label={t("merch.search")}
            value={filter.query}
            onChange={(query) => changeFilter({ query })}
            autoFocus
          />
        </View>
      )}
      {!isFirstUse && <MerchFilters filter={filter} onChange={changeFilter} />}
      <PagedList
        {...merchItems}
        numColumns={width / fontScale >= 340 ? 3 : 2}
        scrollResetKey={JSON.stringify([filter, sortOrder])}
        keyExtractor={(item) => item.id}
        renderItem={renderTile}
        contentContainerStyle={{ paddingHorizontal: 11 }}
        ListEmptyComponent={isFirstUse ? <FirstRecordState kind="merch" /> : noMatches}
      />
      <AddButton
        label={t("records.add.merch")}
        onPress={() => navigation.navigate("MerchForm", getFilteredFormParams(filter.idol))}
      />
      <MenuSheet
        isVisible={isSortSheetOpen}
        title={t("merch.sort")}
        items={MERCH_SORT_ORDERS.map((order) => ({
          label: t(`merch.sortOrders.${order}`),
          isSelected: order === sortOrder,
          onSelect: () => setSortOrder(order),
        }))}
        onClose={() => setIsSortSheetOpen(false)}
      />
    </TabScreen>
  );
}

function renderTile({ item }: { item: MerchItem }): ReactElement {
  return (
    <View className="px-[5px] pb-3">
      <MerchTile item={item} />
    </View>
  );
}
