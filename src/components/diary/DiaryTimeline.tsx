import { type ReactElement, type ReactNode, useState } from "react";

import { View } from "react-native";

import { getMonth, type LocalDate } from "../../domain/date/localDate";
import type { DiaryEntrySummary } from "../../domain/diary/diaryEntry";
import { ALL_IDOLS } from "../../domain/idol/idolFilter";
import { usePastEntries, usePlans } from "../../hooks/diary";
import { useFormatters } from "../../hooks/useFormatters";
import { useIdolFilter } from "../../hooks/useIdolFilter";
import { useTranslation } from "../../hooks/useTranslation";
import { getFilteredFormParams, useStackNavigation } from "../../navigation/routes";
import { AddButton } from "../common/AddButton";
import { Button } from "../common/Button";
import { CardList } from "../common/Card";
import { NoMatches } from "../common/EmptyState";
import { PagedList } from "../common/PagedList";
import { GroupLabel } from "../common/SectionHeader";
import { IdolFilterChips } from "../idols/IdolChips";
import { FirstRecordState } from "../records/FirstRecordState";
import { DiaryEntryCard } from "./DiaryEntryCard";
import { DiaryEntryRow } from "./DiaryEntryRow";

const COLLAPSED_PLAN_COUNT = 3;

function PlanList({ plans }: { plans: DiaryEntrySummary[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (plans.length === 0) return null;
  return (
    <View className="-mt-2 px-4 pb-3">
      <GroupLabel title={t("common.comingUp")} />
      <CardList>
        {plans.slice(0, isExpanded ? undefined : COLLAPSED_PLAN_COUNT).map((plan) => (
          <DiaryEntryRow key={plan.id} entry={plan} />
        ))}
        {plans.length > COLLAPSED_PLAN_COUNT && (
          <Button
            variant="text"
            label={t(isExpanded ? "common.showLess" : "common.showMore")}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </CardList>
    </View>
  );
}

function TimelineItem({
  entry,
  previousDate,
}: {
  entry: DiaryEntrySummary;
  previousDate: LocalDate | undefined;
}): ReactElement {
  const { formatDate } = useFormatters();
  const isFirstOfMonth =
    previousDate === undefined || getMonth(previousDate) !== getMonth(entry.date);
  return (
    <View className="px-4 pb-3">
      {isFirstOfMonth && (
        <GroupLabel title={formatDate(entry.date, "monthWithYear")} className="-mt-3" />
      )}
      <DiaryEntryCard entry={entry} />
    </View>
  );
}

export function DiaryTimeline(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [idol, setIdol] = useIdolFilter();
  const plans = usePlans(idol);
  const entries = usePastEntries(idol);
  const emptyState =
    idol === ALL_IDOLS ? (
      <FirstRecordState kind="diaryEntry" />
    ) : (
      <NoMatches onClear={() => setIdol(ALL_IDOLS)} />
    );
  return (
    <>
      <IdolFilterChips table="diaryEntries" value={idol} onChange={setIdol} />
      <PagedList
        {...entries}
        scrollResetKey={idol}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => Math.min(entry.photoPaths.length, 1)}
        renderItem={({ item, index }) => (
          <TimelineItem entry={item} previousDate={entries.items?.[index - 1]?.date} />
        )}
        ListHeaderComponent={<PlanList plans={plans ?? []} />}
        ListEmptyComponent={plans?.length === 0 ? emptyState : null}
      />
      <AddButton
        label={t("records.add.diaryEntry")}
        onPress={() => navigation.navigate("DiaryEntryForm", getFilteredFormParams(idol))}
      />
    </>
  );
}
