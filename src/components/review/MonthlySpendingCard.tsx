import { type ReactElement, useState } from "react";

import { Pressable, View } from "react-native";

import { getMonthNumber, type LocalMonth } from "../../domain/date/localDate";
import type { MonthTotal } from "../../domain/expense/statistics";
import { useFormatters } from "../../hooks/useFormatters";
import { useTranslation } from "../../hooks/useTranslation";
import { joinDetails } from "../../i18n/joinDetails";
import type { YearReview } from "../../queries/yearReview";
import { mixColors } from "../../theme/palette";
import { usePalette } from "../../theme/ThemeScope";
import { Card } from "../common/Card";
import { Text } from "../common/Text";

const CHART_HEIGHT = 112;
const MIN_BAR_HEIGHT = 4;

/** A bar for each month. The largest is highlighted until another is pressed. */
export function MonthlySpendingCard({
  review: { year, total, monthTotals },
}: {
  review: YearReview;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatters();
  const { surface, accent } = usePalette();
  const [pressedMonth, setPressedMonth] = useState<LocalMonth | null>(null);
  const largest = monthTotals.reduce((best, row) => (row.amount > best.amount ? row : best));
  const selected = monthTotals.find(({ month }) => month === pressedMonth) ?? largest;
  const describeMonth = ({ month, amount }: MonthTotal): string =>
    joinDetails(formatMonth(month, "month"), formatMoney(amount));

  return (
    <Card className="p-4">
      <Text variant="small" tone="muted">
        {t("review.spentIn", { year })}
      </Text>
      <Text variant="figure" isNumeric fitLength={12}>
        {formatMoney(total)}
      </Text>
      <Text variant="label" weight="semibold" tone="accent">
        {describeMonth(selected)}
      </Text>
      <View className="-mx-[3px] flex-row pt-3">
        {monthTotals.map((row) => (
          <Pressable
            key={row.month}
            role="radio"
            aria-checked={row === selected}
            aria-label={describeMonth(row)}
            onPress={() => setPressedMonth(row.month)}
            className="flex-1 gap-1.5 px-[3px] active:opacity-60"
          >
            <View className="justify-end" style={{ height: CHART_HEIGHT }}>
              <View
                className={`rounded-md ${row === selected ? "border border-outline bg-primary" : ""}`}
                style={[
                  {
                    height: Math.max(MIN_BAR_HEIGHT, (row.amount / largest.amount) * CHART_HEIGHT),
                  },
                  row !== selected && { backgroundColor: mixColors(surface, accent, 0.24) },
                ]}
              />
            </View>
            <Text
              variant="caption"
              weight="medium"
              tone={row === selected ? "text" : "muted"}
              allowFontScaling={false}
              className="text-center"
            >
              {t("review.monthInitial", {
                initial: formatMonth(row.month, "month").slice(0, 1),
                number: getMonthNumber(row.month),
              })}
            </Text>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}
