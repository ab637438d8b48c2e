import { type ReactElement, useState } from "react";

import ShareIcon from "lucide-react-native/icons/share";
import SparklesIcon from "lucide-react-native/icons/sparkles";
import { View } from "react-native";

import { MIN_YEAR } from "../../domain/date/localDate";
import { ALL_IDOLS } from "../../domain/idol/idolFilter";
import { useYearReview } from "../../hooks/expenses";
import { useIdolFilter } from "../../hooks/useIdolFilter";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useTranslation } from "../../hooks/useTranslation";
import type { StackScreenProps } from "../../navigation/routes";
import type { YearReview } from "../../queries/yearReview";
import { ThemeScope } from "../../theme/ThemeScope";
import { CardList } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { LoadingState } from "../common/LoadingState";
import { YearSwitcher } from "../common/PeriodSwitcher";
import { StackScreen } from "../common/Screen";
import { ScreenScrollView } from "../common/ScreenScrollView";
import { SectionHeader } from "../common/SectionHeader";
import { StatisticsCard } from "../common/StatisticsCard";
import { CategoryShareRow } from "../expenses/CategoryShareRow";
import { IdolFilterChips } from "../idols/IdolChips";
import { IdolSpending } from "./IdolSpending";
import { MonthlySpendingCard } from "./MonthlySpendingCard";
import { ShareReviewSheet } from "./ShareReviewSheet";
import { useYearStatistics } from "./useYearSubject";
import { YearBanner } from "./YearBanner";
import { YearPhotos } from "./YearPhotos";

function YearReviewContent({ review }: { review: YearReview }): ReactElement {
  const { t } = useTranslation();
  const statistics = useYearStatistics(review);
  return (
    <>
      <YearBanner review={review} />
      <StatisticsCard statistics={statistics} />
      {review.total > 0 && <MonthlySpendingCard review={review} />}
      {review.photoPaths.length > 0 && <YearPhotos paths={review.photoPaths} />}
      {review.total > 0 && (
        <View>
          <SectionHeader title={t("review.byCategory")} />
          <CardList>
            {review.categoryShares.map((share) => (
              <CategoryShareRow key={share.categoryId} share={share} />
            ))}
          </CardList>
        </View>
      )}
      {review.total > 0 && review.idol === ALL_IDOLS && <IdolSpending review={review} />}
    </>
  );
}

export function YearReviewScreen({ route }: StackScreenProps<"YearReview">): ReactElement {
  const { t } = useTranslation();
  const [year, setYear] = useState(route.params.year);
  const [idol, setIdol] = useIdolFilter(route.params.idol);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const color = useReferenceData().getIdol(idol)?.color;
  const review = useYearReview(year, idol);
  const hasContent =
    review !== undefined && review.total + review.merchCount + review.entryCount > 0;

  return (
    <ThemeScope color={color}>
      <StackScreen
        title={t("review.title", { year })}
        actions={
          hasContent && (
            <IconButton
              icon={ShareIcon}
              label={t("review.share")}
              onPress={() => setIsShareSheetOpen(true)}
            />
          )
        }
      >
        <ScreenScrollView>
          <IdolFilterChips table="expenses" value={idol} onChange={setIdol} />
          <View className="gap-3 px-4">
            <View className="mt-1 rounded-full border border-line bg-surface">
              <YearSwitcher year={year} onChange={setYear} />
            </View>
            {review === undefined && <LoadingState />}
            {hasContent && <YearReviewContent review={review} />}
            {review !== undefined && !hasContent && (
              <EmptyState
                icon={SparklesIcon}
                title={t("review.emptyTitle", { year: review.year })}
                message={t("review.emptyMessage")}
                actionLabel={t("review.previousYear")}
                onAction={year > MIN_YEAR ? () => setYear(year - 1) : undefined}
              />
            )}
          </View>
        </ScreenScrollView>
        {review && (
          <ShareReviewSheet
            review={review}
            isVisible={isShareSheetOpen}
            onClose={() => setIsShareSheetOpen(false)}
          />
        )}
      </StackScreen>
    </ThemeScope>
  );
}
