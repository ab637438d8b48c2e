import type { ReactElement } from "react";

import type { LucideIcon } from "lucide-react-native";
import ArmchairIcon from "lucide-react-native/icons/armchair";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import { View } from "react-native";

import { countFanDays } from "../../domain/idol/idol";
import { formatInteger } from "../../domain/money/money";
import { useFormatters } from "../../hooks/useFormatters";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { joinDetails } from "../../i18n/joinDetails";
import type { DiaryEntryDetail } from "../../queries/recordDetails";
import { Badge } from "../common/Badge";
import { Countdown } from "../common/Countdown";
import { Icon } from "../common/Icon";
import { DIARY_ICONS } from "../common/recordIcons";
import { Text } from "../common/Text";

function FactChip({
  icon,
  label,
  text,
}: {
  icon: LucideIcon;
  label: string;
  text: string;
}): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${text}`}
      className="min-h-9 max-w-full flex-row items-center gap-1.5 rounded-[18px] border border-line bg-surface px-3 py-1"
    >
      <Icon icon={icon} size={16} />
      <Text variant="label" className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function DiaryEntryHeading({
  detail: { entry, attendanceOrdinal },
}: {
  detail: DiaryEntryDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const idol = useReferenceData().getIdol(entry.idolId);
  const fanDayCount = countFanDays(idol?.fanSince ?? null, entry.date);
  const isLost = entry.ticketStatus === "lost";
  const kindLabel =
    idol && !isLost && entry.kind !== "other"
      ? t("diary.attendance", {
          count: attendanceOrdinal,
          ordinal: true,
          kind: t(`diary.kindNouns.${entry.kind}`),
          name: idol.name,
        })
      : joinDetails(t(`diary.kinds.${entry.kind}`), idol?.name);

  return (
    <View className="items-start gap-1">
      <Badge icon={DIARY_ICONS[entry.kind]} label={kindLabel} />
      <View className="w-full flex-row items-center gap-3">
        <Text role="heading" variant="title" className="flex-1">
          {entry.title}
        </Text>
        {entry.date > today && !isLost && <Countdown date={entry.date} />}
      </View>
      <Text variant="small" tone="muted">
        {joinDetails(
          formatDate(entry.date, "fullDate"),
          fanDayCount !== null && t("diary.fanDay", { days: formatInteger(fanDayCount) }),
        )}
      </Text>
      {(entry.venue !== null || entry.seat !== null) && (
        <View className="w-full flex-row flex-wrap gap-2 pt-2">
          {entry.venue !== null && (
            <FactChip icon={MapPinIcon} label={t("diary.venue")} text={entry.venue} />
          )}
          {entry.seat !== null && (
            <FactChip icon={ArmchairIcon} label={t("diary.seat")} text={entry.seat} />
          )}
        </View>
      )}
    </View>
  );
}
