import type { ReactElement } from "react";
import { memo } from "react";

import { Pressable, View } from "react-native";

import type { DiaryEntrySummary } from "../../domain/diary/diaryEntry";
import { useFormatters } from "../../hooks/useFormatters";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useTranslation } from "../../hooks/useTranslation";
import { joinDetails } from "../../i18n/joinDetails";
import { useStackNavigation } from "../../navigation/routes";
import { Badge } from "../common/Badge";
import { Card } from "../common/Card";
import { IconTile } from "../common/Icon";
import { PhotoImage } from "../common/PhotoImage";
import { DIARY_ICONS } from "../common/recordIcons";
import { Text } from "../common/Text";

const PREVIEW_PHOTO_COUNT = 2;

export const DiaryEntryCard = memo(function DiaryEntryCard({
  entry,
}: {
  entry: DiaryEntrySummary;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDay, formatMoney } = useFormatters();
  const idol = useReferenceData().getIdol(entry.idolId);
  const { photoPaths, excerpt, expenseTotal } = entry;
  const details = joinDetails(
    formatDay(entry.date),
    entry.ticketStatus === "lost" ? t("ticket.summaries.lost") : t(`diary.kinds.${entry.kind}`),
    idol?.name,
    expenseTotal > 0 && formatMoney(expenseTotal),
  );

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("DiaryEntry", { id: entry.id })}
      className="active:opacity-80"
    >
      <Card>
        {photoPaths.length > 0 && (
          <View aria-hidden className="h-[150px] flex-row gap-0.5">
            {photoPaths.slice(0, PREVIEW_PHOTO_COUNT).map((path) => (
              <View key={path} className="flex-1 bg-fill">
                <PhotoImage path={path} />
              </View>
            ))}
            {photoPaths.length > PREVIEW_PHOTO_COUNT && (
              <View className="absolute bottom-2 right-2">
                <Badge variant="onPhoto" label={`+${photoPaths.length - PREVIEW_PHOTO_COUNT}`} />
              </View>
            )}
          </View>
        )}
        <View className="flex-row gap-3 px-3.5 py-3">
          {photoPaths.length === 0 && (
            <IconTile icon={DIARY_ICONS[entry.kind]} color={idol?.color} />
          )}
          <View className="flex-1 gap-0.5">
            <Text variant="heading" numberOfLines={2}>
              {entry.title}
            </Text>
            <Text variant="small" tone="muted" numberOfLines={2}>
              {details}
            </Text>
            {excerpt !== null && (
              <Text variant="label" weight="regular" numberOfLines={2} className="pt-0.5">
                {excerpt}
              </Text>
            )}
          </View>
        </View>
      </Card>
    </Pressable>
  );
});
