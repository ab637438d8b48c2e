import { type ReactElement, useState } from "react";

import { View } from "react-native";

import type { Idol } from "../../domain/idol/idol";
import { useRecords } from "../../hooks/records";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useTranslation } from "../../hooks/useTranslation";
import {
  RECORD_FORM_ROUTES,
  type StackScreenProps,
  useStackNavigation,
} from "../../navigation/routes";
import { ThemeScope } from "../../theme/ThemeScope";
import { AddButton } from "../common/AddButton";
import { HeroScreen } from "../common/HeroScreen";
import { RecordUnavailableScreen } from "../common/RecordUnavailableScreen";
import { SegmentedControl } from "../common/SegmentedControl";
import { FirstRecordPrompt } from "../records/FirstRecordState";
import { RecordList } from "../records/RecordList";
import { IdolSummary } from "./IdolSummary";

const SEGMENT_KINDS = ["anniversary", "expense", "merch", "diaryEntry"] as const;

function IdolDetail({ idol }: { idol: Idol }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const heroHeight = Math.min(useScreenSize().width * 0.95, 420);
  const [kind, setKind] = useState<(typeof SEGMENT_KINDS)[number]>("anniversary");
  const records = useRecords(kind, idol.id);
  const formParams = { idolId: idol.id };

  return (
    <HeroScreen
      title={idol.name}
      heroHeight={heroHeight}
      onEdit={() => navigation.navigate("IdolForm", { id: idol.id })}
    >
      {(scrollTracking) => (
        <>
          <RecordList
            {...records}
            {...scrollTracking}
            showsIdol={false}
            ListHeaderComponent={
              <>
                <IdolSummary idol={idol} heroHeight={heroHeight} />
                <View className="px-4 py-3">
                  <SegmentedControl
                    options={SEGMENT_KINDS.map((value) => ({
                      value,
                      label: t(`records.plural.${value}`),
                    }))}
                    value={kind}
                    onChange={setKind}
                  />
                </View>
              </>
            }
            ListEmptyComponent={
              <View className="px-4">
                <FirstRecordPrompt kind={kind} params={formParams} />
              </View>
            }
          />
          <AddButton
            label={t(`records.add.${kind}`)}
            onPress={() => navigation.navigate(RECORD_FORM_ROUTES[kind], formParams)}
          />
        </>
      )}
    </HeroScreen>
  );
}

export function IdolDetailScreen({ route }: StackScreenProps<"IdolDetail">): ReactElement {
  const idol = useReferenceData().getIdol(route.params.id);
  if (idol === undefined) return <RecordUnavailableScreen isLoading={false} />;
  return (
    <ThemeScope color={idol.color}>
      <IdolDetail idol={idol} />
    </ThemeScope>
  );
}
