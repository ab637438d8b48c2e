import type { ReactElement } from "react";
import { memo } from "react";

import BellIcon from "lucide-react-native/icons/bell";
import { View } from "react-native";

import type { Anniversary } from "../../domain/anniversary/anniversary";
import { getNextOccurrence, getOriginalDate } from "../../domain/anniversary/occurrence";
import type { LocalDate } from "../../domain/date/localDate";
import { useFormatters } from "../../hooks/useFormatters";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { joinDetails } from "../../i18n/joinDetails";
import { useStackNavigation } from "../../navigation/routes";
import { Countdown } from "../common/Countdown";
import { Icon, IconTile } from "../common/Icon";
import { Row } from "../common/Row";
import { ANNIVERSARY_ICONS } from "../common/recordIcons";
import { describeOrdinal } from "./describeOrdinal";

type AnniversaryRowProps = {
  anniversary: Anniversary;
  /** The occurrence to show; the next one by default. */
  date?: LocalDate;
  showsIdol?: boolean;
};

export const AnniversaryRow = memo(function AnniversaryRow({
  anniversary,
  date,
  showsIdol = true,
}: AnniversaryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDay } = useFormatters();
  const today = useToday();
  const { id, title, kind, idolId, notificationIds } = anniversary;
  const idol = useReferenceData().getIdol(idolId);
  const occurrence = date ?? getNextOccurrence(anniversary, today);
  const shownDate = occurrence ?? getOriginalDate(anniversary);
  const idolName = showsIdol && idol && !title.includes(idol.name) && idol.name;

  return (
    <Row
      title={title}
      subtitle={joinDetails(
        formatDay(shownDate),
        describeOrdinal(t, anniversary, shownDate),
        idolName,
      )}
      leading={<IconTile icon={ANNIVERSARY_ICONS[kind]} color={idol?.color} />}
      trailing={
        <View className="flex-row items-center gap-1.5">
          {notificationIds.length > 0 && (
            <View accessible role="img" aria-label={t("reminder.isScheduled")}>
              <Icon icon={BellIcon} size={14} tone="muted" />
            </View>
          )}
          <Countdown date={occurrence} color={idol?.color} />
        </View>
      }
      onPress={() => navigation.navigate("AnniversaryForm", { id })}
    />
  );
});
