import type { ReactElement } from "react";

import TrendingDownIcon from "lucide-react-native/icons/trending-down";
import TrendingUpIcon from "lucide-react-native/icons/trending-up";

import { addMonths } from "../../domain/date/localDate";
import { formatInteger } from "../../domain/money/money";
import { useFormatters } from "../../hooks/useFormatters";
import { useTranslation } from "../../hooks/useTranslation";
import type { MonthSummary } from "../../queries/monthSummary";
import { Badge } from "../common/Badge";

/** The change against the previous month, or a dash when that month's total is 0. */
export function ChangeBadge({
  summary: { month, changePercent },
}: {
  summary: MonthSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const previousMonth = formatMonth(addMonths(month, -1), "shortMonth");
  if (changePercent === null) {
    return (
      <Badge variant="neutral" label={t("expense.change", { change: "—", month: previousMonth })} />
    );
  }
  // Hermes on iOS lacks the signDisplay option.
  const sign = ["−", "±", "+"][Math.sign(changePercent) + 1];
  const change = `${sign}${formatInteger(Math.abs(changePercent))}%`;
  const trendIcon = changePercent > 0 ? TrendingUpIcon : TrendingDownIcon;
  return (
    <Badge
      icon={changePercent === 0 ? undefined : trendIcon}
      label={t("expense.change", { change, month: previousMonth })}
    />
  );
}
