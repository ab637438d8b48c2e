import { type ReactElement, useState } from "react";

import ChartColumnIcon from "lucide-react-native/icons/chart-column";
import { Pressable, View } from "react-native";

import { getYear } from "../../domain/date/localDate";
import { countFanDays, type Idol } from "../../domain/idol/idol";
import { formatInteger } from "../../domain/money/money";
import { useIdolStatistics } from "../../hooks/idols";
import { useFormatters } from "../../hooks/useFormatters";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { joinDetails } from "../../i18n/joinDetails";
import { useStackNavigation } from "../../navigation/routes";
import { Card } from "../common/Card";
import { ExpandableText } from "../common/ExpandableText";
import { IconTile } from "../common/Icon";
import { PhotoViewer } from "../common/PhotoViewer";
import { Row } from "../common/Row";
import { type Statistic, StatisticsCard } from "../common/StatisticsCard";
import { Text } from "../common/Text";
import { getBannerTone, IdolBanner } from "./IdolBanner";

type IdolSummaryProps = { idol: Idol; heroHeight: number };

export function IdolSummary({ idol, heroHeight }: IdolSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const today = useToday();
  const totals = useIdolStatistics(idol.id);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const fanDayCount = countFanDays(idol.fanSince, today);
  const tone = getBannerTone(idol);
  const details = joinDetails(
    idol.genre,
    idol.fanSince && t("idol.since", { date: formatDate(idol.fanSince, "date") }),
  );

  // A no-break space keeps each figure's height while it loads.
  const statistics: Statistic[] = [
    { label: t("idol.thisMonth"), value: totals ? formatMoney(totals.monthTotal) : "\u00A0" },
    {
      label: t("idol.items", { count: totals?.itemCount ?? 0 }),
      value: totals ? formatInteger(totals.itemCount) : "\u00A0",
    },
  ];
  if (fanDayCount !== null) {
    statistics.unshift({
      label: t("idol.fanDays", { count: fanDayCount }),
      value: formatInteger(fanDayCount),
    });
  }

  const banner = (
    <IdolBanner idol={idol} minHeight={heroHeight}>
      <View className="pb-7">
        <Text role="heading" variant="figure" tone={tone} numberOfLines={3}>
          {idol.name}
        </Text>
        {details !== "" && (
          <Text variant="label" tone={tone}>
            {details}
          </Text>
        )}
      </View>
    </IdolBanner>
  );

  return (
    <>
      {idol.photoPath === null ? (
        banner
      ) : (
        <Pressable
          role="button"
          accessibilityHint={t("photo.openHint")}
          onPress={() => setViewerIndex(0)}
          className="active:opacity-90"
        >
          {banner}
        </Pressable>
      )}
      <View className="-mt-8 gap-3 px-4">
        <StatisticsCard statistics={statistics} />
        {idol.notes !== null && <ExpandableText text={idol.notes} />}
        <Card>
          <Row
            title={t("review.open")}
            subtitle={
              totals ? t("idol.allTime", { amount: formatMoney(totals.allTimeTotal) }) : "\u00A0"
            }
            leading={<IconTile icon={ChartColumnIcon} />}
            hasChevron
            onPress={() =>
              navigation.navigate("YearReview", { year: getYear(today), idol: idol.id })
            }
          />
        </Card>
      </View>
      {idol.photoPath !== null && (
        <PhotoViewer
          paths={[idol.photoPath]}
          index={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}
