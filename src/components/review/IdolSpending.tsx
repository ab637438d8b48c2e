import type { ReactElement } from "react";

import { View } from "react-native";

import { useReferenceData } from "../../hooks/useReferenceData";
import { useTranslation } from "../../hooks/useTranslation";
import type { YearReview } from "../../queries/yearReview";
import { usePalette } from "../../theme/ThemeScope";
import { CardList } from "../common/Card";
import { IconTile } from "../common/Icon";
import { ProgressBar } from "../common/ProgressBar";
import { RowAmount } from "../common/RowAmount";
import { RECORD_ICONS } from "../common/recordIcons";
import { SectionHeader } from "../common/SectionHeader";
import { Text } from "../common/Text";
import { IdolAvatar } from "../idols/IdolPicture";

export function IdolSpending({
  review: { idolTotals, total },
}: {
  review: YearReview;
}): ReactElement {
  const { t } = useTranslation();
  const { getIdol } = useReferenceData();
  const { muted } = usePalette();
  return (
    <View>
      <SectionHeader title={t("review.byIdol")} />
      <CardList>
        {idolTotals.map(({ idolId, amount }) => {
          const idol = getIdol(idolId);
          const name = idol?.name ?? t("common.unassigned");
          return (
            <View key={idolId} className="flex-row items-center gap-3 px-3.5 py-3">
              {idol ? (
                <IdolAvatar idol={idol} size={40} />
              ) : (
                <IconTile icon={RECORD_ICONS.expense} color={muted} />
              )}
              <View className="flex-1 gap-1.5">
                <View className="flex-row items-center gap-2">
                  <Text weight="semibold" numberOfLines={1} className="flex-1">
                    {name}
                  </Text>
                  <RowAmount amount={amount} />
                </View>
                <ProgressBar label={name} fraction={amount / total} color={idol?.color ?? muted} />
              </View>
            </View>
          );
        })}
      </CardList>
    </View>
  );
}
