import type { ReactElement } from "react";

import { View } from "react-native";

import { ALL_IDOLS } from "../../domain/idol/idolFilter";
import { useRecords } from "../../hooks/records";
import { useIdolFilter } from "../../hooks/useIdolFilter";
import { useTranslation } from "../../hooks/useTranslation";
import { getFilteredFormParams, type StackScreenProps } from "../../navigation/routes";
import { AddButton } from "../common/AddButton";
import { NoMatches } from "../common/EmptyState";
import { StackScreen } from "../common/Screen";
import { IdolFilterChips } from "../idols/IdolChips";
import { FirstRecordState } from "../records/FirstRecordState";
import { RecordList } from "../records/RecordList";

export function AnniversaryListScreen({
  navigation,
}: StackScreenProps<"AnniversaryList">): ReactElement {
  const { t } = useTranslation();
  const [idol, setIdol] = useIdolFilter();
  const anniversaries = useRecords("anniversary", idol);
  return (
    <StackScreen title={t("records.plural.anniversary")}>
      <View className="pb-2">
        <IdolFilterChips table="anniversaries" value={idol} onChange={setIdol} />
      </View>
      <RecordList
        {...anniversaries}
        scrollResetKey={idol}
        ListEmptyComponent={
          idol === ALL_IDOLS ? (
            <FirstRecordState kind="anniversary" />
          ) : (
            <NoMatches onClear={() => setIdol(ALL_IDOLS)} />
          )
        }
      />
      <AddButton
        label={t("records.add.anniversary")}
        onPress={() => navigation.navigate("AnniversaryForm", getFilteredFormParams(idol))}
      />
    </StackScreen>
  );
}
