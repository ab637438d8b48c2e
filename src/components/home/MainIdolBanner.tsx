import type { ReactElement } from "react";
import { memo } from "react";

import { Pressable, View } from "react-native";

import { countFanDays, type Idol } from "../../domain/idol/idol";
import { formatInteger } from "../../domain/money/money";
import { useFormatters } from "../../hooks/useFormatters";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { useStackNavigation } from "../../navigation/routes";
import { Text } from "../common/Text";
import { getBannerTone, IdolBanner } from "../idols/IdolBanner";

export const MainIdolBanner = memo(function MainIdolBanner({ idol }: { idol: Idol }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDate } = useFormatters();
  const { width } = useScreenSize();
  const fanDayCount = countFanDays(idol.fanSince, useToday());
  const tone = getBannerTone(idol);
  const subtitle = idol.fanSince
    ? t("home.since", { date: formatDate(idol.fanSince, "date") })
    : idol.genre;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("IdolDetail", { id: idol.id })}
      className={`overflow-hidden rounded-sheet active:opacity-90 ${idol.photoPath === null ? "border border-line" : ""}`}
    >
      <IdolBanner idol={idol} minHeight={Math.min(width * 0.68, 320)}>
        <View className="flex-row items-end gap-3">
          <View className="flex-1">
            <Text variant="title" tone={tone} numberOfLines={2}>
              {idol.name}
            </Text>
            {subtitle !== null && (
              <Text variant="small" weight="medium" tone={tone} numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </View>
          {fanDayCount !== null && (
            <View className="max-w-[50%] items-end">
              <Text variant="figure" tone={tone} isNumeric style={{ fontSize: 40, lineHeight: 46 }}>
                {formatInteger(fanDayCount)}
              </Text>
              <Text variant="small" weight="medium" tone={tone}>
                {t("home.fanDays", { count: fanDayCount })}
              </Text>
            </View>
          )}
        </View>
      </IdolBanner>
    </Pressable>
  );
});
