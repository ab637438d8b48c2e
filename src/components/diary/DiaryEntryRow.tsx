import type { ReactElement } from "react";
import { memo } from "react";

import { View } from "react-native";

import type { DiaryEntrySummary } from "../../domain/diary/diaryEntry";
import { useFormatters } from "../../hooks/useFormatters";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { joinDetails } from "../../i18n/joinDetails";
import { useStackNavigation } from "../../navigation/routes";
import { Countdown } from "../common/Countdown";
import { IconTile } from "../common/Icon";
import { PhotoImage } from "../common/PhotoImage";
import { Row } from "../common/Row";
import { DIARY_ICONS } from "../common/recordIcons";
import { useDescribeTicket } from "./useDescribeTicket";

type DiaryEntryRowProps = {
  entry: DiaryEntrySummary;
  showsIdol?: boolean;
  /** Opens the entry by default. */
  onPress?: () => void;
};

export const DiaryEntryRow = memo(function DiaryEntryRow({
  entry,
  showsIdol = true,
  onPress,
}: DiaryEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDay } = useFormatters();
  const describeTicket = useDescribeTicket();
  const idol = useReferenceData().getIdol(entry.idolId);
  const isUpcoming = entry.date >= useToday();
  const isLost = entry.ticketStatus === "lost";
  const details =
    ((isUpcoming || isLost) && describeTicket(entry)) ||
    joinDetails(t(`diary.kinds.${entry.kind}`), showsIdol && idol?.name);
  return (
    <Row
      title={entry.title}
      subtitle={joinDetails(formatDay(entry.date), details)}
      leading={
        <View className="size-10 overflow-hidden rounded-input">
          <PhotoImage
            path={entry.photoPaths[0] ?? null}
            placeholder={<IconTile icon={DIARY_ICONS[entry.kind]} color={idol?.color} />}
          />
        </View>
      }
      trailing={isUpcoming && !isLost && <Countdown date={entry.date} color={idol?.color} />}
      onPress={onPress ?? (() => navigation.navigate("DiaryEntry", { id: entry.id }))}
    />
  );
});
