import type { ReactElement } from "react";

import CheckIcon from "lucide-react-native/icons/check";
import { Pressable, View } from "react-native";

import type { CategoryShare } from "../../domain/expense/statistics";
import { formatInteger, formatPlainAmount } from "../../domain/money/money";
import { useFormatters } from "../../hooks/useFormatters";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useTranslation } from "../../hooks/useTranslation";
import { joinDetails } from "../../i18n/joinDetails";
import { getCategoryColor } from "../../theme/colors";
import { Icon } from "../common/Icon";
import { RowAmount } from "../common/RowAmount";
import { Text } from "../common/Text";

type CategoryShareRowProps = { share: CategoryShare; isSelected?: boolean; onPress?: () => void };

export function CategoryShareRow({
  share,
  isSelected = false,
  onPress,
}: CategoryShareRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const category = useReferenceData().getCategory(share.categoryId);
  const percent = `${formatPlainAmount(share.permille, 1)}%`;
  const detailTone = isSelected ? "accent" : "muted";
  return (
    <Pressable
      role={onPress ? "checkbox" : undefined}
      aria-checked={onPress ? isSelected : undefined}
      aria-label={
        onPress &&
        joinDetails(
          category?.name,
          t("expense.count", { count: share.count }),
          formatMoney(share.amount),
          percent,
        )
      }
      disabled={!onPress}
      onPress={onPress}
      className={`min-h-11 flex-row flex-wrap content-center items-center justify-end gap-x-2 px-4 py-1 active:opacity-60 ${isSelected ? "bg-tint" : ""}`}
    >
      <View className="max-w-full grow flex-row items-center gap-1">
        <View
          className="mr-2 size-2.5 rounded-full"
          style={{ backgroundColor: category && getCategoryColor(category) }}
        />
        <Text weight="semibold" numberOfLines={1} className="shrink">
          {category?.name}
        </Text>
        <Text variant="small" tone={detailTone} className="shrink-0">
          {`· ${formatInteger(share.count)}`}
        </Text>
        {isSelected && <Icon icon={CheckIcon} size={14} tone="accent" />}
      </View>
      <View className="flex-row items-center gap-2">
        <RowAmount amount={share.amount} />
        <Text
          variant="small"
          tone={detailTone}
          isNumeric
          maxFontSizeMultiplier={1.4}
          className="min-w-12 text-right"
        >
          {percent}
        </Text>
      </View>
    </Pressable>
  );
}
