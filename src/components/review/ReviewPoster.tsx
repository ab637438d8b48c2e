import type { ComponentProps, ReactElement, Ref } from "react";

import { LinearGradient } from "expo-linear-gradient";
import SparkleIcon from "lucide-react-native/icons/sparkle";
import { StyleSheet, View } from "react-native";

import { sampleEvenly } from "../../domain/photo/sampleEvenly";
import { useFormatters } from "../../hooks/useFormatters";
import { useTranslation } from "../../hooks/useTranslation";
import type { YearReview } from "../../queries/yearReview";
import { usePalette } from "../../theme/ThemeScope";
import { Icon } from "../common/Icon";
import { PhotoImage } from "../common/PhotoImage";
import { Text } from "../common/Text";
import { IdolAvatar } from "../idols/IdolPicture";
import { useYearStatistics, useYearSubject } from "./useYearSubject";

const POSTER_PHOTO_COUNT = 3;

/** The poster is an image, so the system text size must not change it. */
function PosterText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text tone="onPrimary" allowFontScaling={false} numberOfLines={1} {...props} />;
}

type ReviewPosterProps = { review: YearReview; showsAmounts: boolean; ref: Ref<View> };

/** The picture that "Share" captures. It is opaque, because recipients flatten transparency. */
export function ReviewPoster({ review, showsAmounts, ref }: ReviewPosterProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { gradient, onPrimary } = usePalette();
  const { idol, name } = useYearSubject(review);
  const statistics = useYearStatistics(review);

  return (
    <View ref={ref} collapsable={false} className="aspect-[4/5] justify-between bg-primary p-5">
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <PosterText variant="figure" isNumeric style={{ fontSize: 52, lineHeight: 56 }}>
            {review.year}
          </PosterText>
          <PosterText variant="small">{t("review.myYearWith")}</PosterText>
          <PosterText variant="subtitle">{name}</PosterText>
        </View>
        {idol && <IdolAvatar idol={idol} size={96} />}
      </View>
      {review.photoPaths.length > 0 && (
        <View className="my-3 flex-1 flex-row gap-1.5">
          {sampleEvenly(review.photoPaths, POSTER_PHOTO_COUNT).map((path) => (
            <View key={path} className="flex-1 overflow-hidden rounded-input">
              <PhotoImage path={path} />
            </View>
          ))}
        </View>
      )}
      <View className="flex-row">
        {statistics.map(({ label, value }) => (
          <View key={label} className="flex-1 items-center">
            <PosterText variant="title" isNumeric fitLength={5}>
              {value}
            </PosterText>
            <PosterText variant="small">{label}</PosterText>
          </View>
        ))}
      </View>
      <View
        className="mt-3 flex-row items-center gap-1 border-t pt-2.5"
        style={{ borderColor: `${onPrimary}40` }}
      >
        <Icon icon={SparkleIcon} size={14} tone="onPrimary" isFilled />
        <PosterText variant="small" weight="bold" isNumeric className="grow">
          {t("common.appName")}
        </PosterText>
        {showsAmounts && (
          <PosterText variant="label" weight="bold">
            {t("diary.spent", { amount: formatMoney(review.total) })}
          </PosterText>
        )}
      </View>
    </View>
  );
}
