import type { ReactElement } from "react";

import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDiaryEntryDetail } from "../../hooks/diary";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useScreenSize } from "../../hooks/useScreenSize";
import type { StackScreenProps } from "../../navigation/routes";
import { ThemeScope } from "../../theme/ThemeScope";
import { HeroScreen } from "../common/HeroScreen";
import { PhotoPager } from "../common/PhotoPager";
import { RecordUnavailableScreen } from "../common/RecordUnavailableScreen";
import { Text } from "../common/Text";
import { DiaryEntryExpenses } from "./DiaryEntryExpenses";
import { DiaryEntryHeading } from "./DiaryEntryHeading";
import { TicketCard } from "./TicketCard";

export function DiaryEntryScreen({
  route,
  navigation,
}: StackScreenProps<"DiaryEntry">): ReactElement {
  const { getIdol } = useReferenceData();
  const { width, height } = useScreenSize();
  const { bottom } = useSafeAreaInsets();
  const detail = useDiaryEntryDetail(route.params.id);
  if (!detail) return <RecordUnavailableScreen isLoading={detail === undefined} />;
  const { entry } = detail;
  const heroHeight = entry.photoPaths.length === 0 ? 0 : Math.min(width * 0.85, height * 0.5);

  return (
    <ThemeScope color={getIdol(entry.idolId)?.color}>
      <HeroScreen
        title={entry.title}
        heroHeight={heroHeight}
        onEdit={() => navigation.navigate("DiaryEntryForm", { id: entry.id })}
      >
        {(scrollTracking) => (
          <ScrollView {...scrollTracking} contentContainerStyle={{ paddingBottom: bottom }}>
            {heroHeight > 0 && <PhotoPager paths={entry.photoPaths} height={heroHeight} />}
            <View className="gap-3 p-4">
              <DiaryEntryHeading detail={detail} />
              <TicketCard detail={detail} />
              {entry.text !== null && <Text selectable>{entry.text}</Text>}
              <DiaryEntryExpenses detail={detail} />
            </View>
          </ScrollView>
        )}
      </HeroScreen>
    </ThemeScope>
  );
}
