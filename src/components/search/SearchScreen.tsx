import { memo, type ReactElement, useCallback, useDeferredValue, useState } from "react";

import SearchIcon from "lucide-react-native/icons/search";
import { View } from "react-native";

import { useSearchResults } from "../../hooks/records";
import { useTranslation } from "../../hooks/useTranslation";
import { useStackNavigation } from "../../navigation/routes";
import { CardList } from "../common/Card";
import { EmptyState, NoMatches } from "../common/EmptyState";
import { LoadingState } from "../common/LoadingState";
import { StackScreen } from "../common/Screen";
import { ScreenScrollView } from "../common/ScreenScrollView";
import { SearchField } from "../common/SearchField";
import { SectionHeader } from "../common/SectionHeader";
import { RecordRow } from "../records/RecordRow";

function SearchGroups({ query, onClear }: { query: string; onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const results = useSearchResults(query);
  if (results === undefined) return <LoadingState />;
  if (results.query.trim() === "") {
    return (
      <EmptyState
        icon={SearchIcon}
        title={t("search.promptTitle")}
        message={t("search.promptMessage")}
      />
    );
  }
  if (results.groups.length === 0) return <NoMatches onClear={onClear} />;
  return (
    <View className="gap-2 px-4">
      {results.groups.map(({ kind, results: items, hasMore }) => (
        <View key={kind}>
          <SectionHeader
            title={t(`records.plural.${kind}`)}
            actionLabel={t("common.seeAll")}
            onAction={
              hasMore ? () => navigation.navigate("SearchResults", { kind, query }) : undefined
            }
          />
          <CardList>
            {items.map((item) => (
              <RecordRow key={item.record.id} item={item} />
            ))}
          </CardList>
        </View>
      ))}
    </View>
  );
}

// Rendering the results at a lower priority keeps typing responsive.
const MemoizedSearchGroups = memo(SearchGroups);

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const clearQuery = useCallback(() => setQuery(""), []);
  return (
    <StackScreen title={t("common.search")}>
      <View className="px-4 pb-2">
        <SearchField label={t("search.label")} value={query} onChange={setQuery} autoFocus />
      </View>
      <ScreenScrollView>
        <MemoizedSearchGroups query={useDeferredValue(query)} onClear={clearQuery} />
      </ScreenScrollView>
    </StackScreen>
  );
}
