import type { ReactNode } from "react";

import { View } from "react-native";

import { useScreenSize } from "../../hooks/useScreenSize";
import { useTranslation } from "../../hooks/useTranslation";
import type { YearReview } from "../../queries/yearReview";
import { Text } from "../common/Text";
import { getBannerTone, IdolBanner } from "../idols/IdolBanner";
import { useYearSubject } from "./useYearSubject";

export function YearBanner({ review }: { review: YearReview }): ReactNode {
  const { t } = useTranslation();
  const { width } = useScreenSize();
  const { idol, name } = useYearSubject(review);
  if (idol === undefined) return null;
  const tone = getBannerTone(idol);
  return (
    <View className="overflow-hidden rounded-sheet">
      <IdolBanner idol={idol} minHeight={Math.min(width * 0.68, 320)}>
        <Text variant="label" tone={tone}>
          {t("review.yourYearWith")}
        </Text>
        <Text variant="figure" tone={tone} numberOfLines={2}>
          {name}
        </Text>
      </IdolBanner>
    </View>
  );
}
