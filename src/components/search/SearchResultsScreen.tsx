import type { ReactElement } from "react";

import { ALL_IDOLS } from "../../domain/idol/idolFilter";
import { useRecords } from "../../hooks/records";
import { useTranslation } from "../../hooks/useTranslation";
import { joinDetails } from "../../i18n/joinDetails";
import type { StackScreenProps } from "../../navigation/routes";
import { NoMatches } from "../common/EmptyState";
import { StackScreen } from "../common/Screen";
import { RecordList } from "../records/RecordList";

/** Every result of one kind. */
export function SearchResultsScreen({
  route,
  navigation,
}: StackScreenProps<"SearchResults">): ReactElement {
  const { t } = useTranslation();
  const { kind, query } = route.params;
  const results = useRecords(kind, ALL_IDOLS, query);
  return (
    <StackScreen title={joinDetails(t(`records.plural.${kind}`), query.trim())}>
      <RecordList {...results} ListEmptyComponent={<NoMatches onClear={navigation.goBack} />} />
    </StackScreen>
  );
}
