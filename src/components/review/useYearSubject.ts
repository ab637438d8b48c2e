import type { Idol } from "../../domain/idol/idol";
import { UNASSIGNED } from "../../domain/idol/idolFilter";
import { formatInteger } from "../../domain/money/money";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useTranslation } from "../../hooks/useTranslation";
import type { YearReview } from "../../queries/yearReview";
import type { Statistic } from "../common/StatisticsCard";

type YearSubject = {
  /** The idol whose picture represents the review. */
  idol: Idol | undefined;
  /** Completes "Your year with". */
  name: string;
};

export function useYearSubject(review: YearReview): YearSubject {
  const { t } = useTranslation();
  const { idols, mainIdol, getIdol } = useReferenceData();
  if (review.idol === UNASSIGNED) return { idol: undefined, name: t("common.unassigned") };
  const idol = idols.length === 1 ? mainIdol : getIdol(review.idol);
  return idol ? { idol, name: idol.name } : { idol: mainIdol, name: t("review.everyone") };
}

export function useYearStatistics({ liveCount, merchCount, entryCount }: YearReview): Statistic[] {
  const { t } = useTranslation();
  return [
    { label: t("review.lives", { count: liveCount }), value: formatInteger(liveCount) },
    { label: t("review.merch"), value: formatInteger(merchCount) },
    { label: t("review.entries", { count: entryCount }), value: formatInteger(entryCount) },
  ];
}
