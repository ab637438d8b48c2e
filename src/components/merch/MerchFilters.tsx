import { type ReactElement, useState } from "react";

import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import LayoutGridIcon from "lucide-react-native/icons/layout-grid";
import { View } from "react-native";

import type { MerchFilter } from "../../domain/merch/merchFilter";
import { MERCH_STATUSES, MERCH_TYPES, type MerchType } from "../../domain/merch/merchItem";
import { useMerchTotals } from "../../hooks/merch";
import { useFormatters } from "../../hooks/useFormatters";
import { useTranslation } from "../../hooks/useTranslation";
import { Chip, ChipScroller } from "../common/Chip";
import { MenuSheet } from "../common/MenuSheet";
import { MERCH_ICONS } from "../common/recordIcons";
import { Text } from "../common/Text";
import { IdolFilterChips } from "../idols/IdolChips";

type MerchFiltersProps = { filter: MerchFilter; onChange: (changes: Partial<MerchFilter>) => void };

function MerchTotalsLine({ filter }: { filter: MerchFilter }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const totals = useMerchTotals(filter);
  const paid = totals?.itemCount
    ? t("merch.paidTotals", { count: totals.itemCount, amount: formatMoney(totals.paidTotal) })
    : null;
  const wanted = totals?.wantedCount
    ? t("merch.wantedTotals", {
        count: totals.wantedCount,
        amount: formatMoney(totals.wantedTotal),
      })
    : null;
  return (
    <View className="min-h-[30px] flex-row flex-wrap justify-between gap-x-3 px-4 pb-2 pt-1">
      {[paid, wanted].map(
        (text) =>
          text && (
            <Text key={text} variant="small" tone="muted">
              {text}
            </Text>
          ),
      )}
    </View>
  );
}

export function MerchFilters({ filter, onChange }: MerchFiltersProps): ReactElement {
  const { t } = useTranslation();
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const getTypeLabel = (type: MerchType | null): string =>
    t(type === null ? "merch.allTypes" : `merch.types.${type}`);
  return (
    <>
      <ChipScroller>
        {[null, ...MERCH_STATUSES].map((status) => (
          <Chip
            key={status}
            label={t(status === null ? "common.all" : `merch.statuses.${status}`)}
            isSelected={status === filter.status}
            onPress={() => onChange({ status })}
          />
        ))}
      </ChipScroller>
      <IdolFilterChips
        table="merchItems"
        value={filter.idol}
        onChange={(idol) => onChange({ idol })}
        leadingChip={
          <Chip
            role="button"
            label={getTypeLabel(filter.type)}
            isSelected={filter.type !== null}
            trailingIcon={ChevronDownIcon}
            onPress={() => setIsTypeSheetOpen(true)}
          />
        }
      />
      <MerchTotalsLine filter={filter} />
      <MenuSheet
        isVisible={isTypeSheetOpen}
        title={t("merch.type")}
        items={[null, ...MERCH_TYPES].map((type) => ({
          label: getTypeLabel(type),
          icon: type === null ? LayoutGridIcon : MERCH_ICONS[type],
          isSelected: type === filter.type,
          onSelect: () => onChange({ type }),
        }))}
        onClose={() => setIsTypeSheetOpen(false)}
      />
    </>
  );
}
