import type { ReactElement } from "react";

import StarIcon from "lucide-react-native/icons/star";
import { Pressable, View } from "react-native";

import { countFanDays, type Idol } from "../../domain/idol/idol";
import { formatInteger } from "../../domain/money/money";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { joinDetails } from "../../i18n/joinDetails";
import { useStackNavigation } from "../../navigation/routes";
import { usePalette } from "../../theme/ThemeScope";
import { Badge } from "../common/Badge";
import { Card } from "../common/Card";
import { Text } from "../common/Text";
import { IdolPicture } from "./IdolPicture";

export function IdolCard({ idol }: { idol: Idol }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { primary, outline } = usePalette(idol.color);
  const fanDayCount = countFanDays(idol.fanSince, useToday());
  const details = joinDetails(
    idol.genre,
    fanDayCount !== null && t("idol.dayNumber", { days: formatInteger(fanDayCount) }),
  );
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("IdolDetail", { id: idol.id })}
      className="p-1.5 active:opacity-80"
    >
      {/* The column is reversed, so that screen readers reach the name before the badge. */}
      <Card className="flex-col-reverse">
        <View className="px-3 py-2.5">
          <View className="flex-row items-center gap-2">
            <View
              className="size-3.5 rounded-full border"
              style={{ backgroundColor: primary, borderColor: outline }}
            />
            <Text variant="heading" numberOfLines={1} className="flex-1">
              {idol.name}
            </Text>
          </View>
          <Text variant="small" tone="muted" numberOfLines={1} className="min-h-[18px]">
            {details}
          </Text>
        </View>
        <View className="aspect-[10/11] items-start p-2.5">
          <IdolPicture idol={idol} initialSize={68} />
          {idol.isMain && (
            <Badge variant="primary" icon={StarIcon} isIconFilled label={t("idol.main")} />
          )}
        </View>
      </Card>
    </Pressable>
  );
}
