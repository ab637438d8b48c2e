import type { ReactElement } from "react";
import { memo } from "react";

import { Pressable, View } from "react-native";

import type { MerchItem } from "../../domain/merch/merchItem";
import { useFormatters } from "../../hooks/useFormatters";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { formatCountdown } from "../../i18n/formatCountdown";
import { useStackNavigation } from "../../navigation/routes";
import { Badge } from "../common/Badge";
import { Text } from "../common/Text";
import { formatQuantity, MerchPicture } from "./MerchPicture";

export const MerchTile = memo(function MerchTile({ item }: { item: MerchItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney } = useFormatters();
  const today = useToday();
  const quantity = formatQuantity(item);
  const status = item.status === "owned" ? null : t(`merch.statuses.${item.status}`);
  const price = item.price === null ? null : formatMoney(item.price);
  const countdown =
    item.expectedDate && (formatCountdown(t, item.expectedDate, today) ?? t("merch.late"));

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("MerchDetail", { id: item.id })}
      className="flex-col-reverse active:opacity-70"
    >
      {/* The column is reversed, so that screen readers reach the name before the badges. */}
      <View>
        {/* The middle is cut, because numbered items differ only at the end. */}
        <Text variant="small" weight="semibold" numberOfLines={1} ellipsizeMode="middle">
          {item.name}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {price ?? t(`merch.types.${item.type}`)}
        </Text>
      </View>
      <View className="mb-1.5 aspect-square overflow-hidden rounded-card bg-fill p-1.5">
        <MerchPicture item={item} iconSize={36} />
        <View className="flex-1 items-start">
          {status !== null && <Badge variant="onPhoto" label={status} />}
        </View>
        <View className="flex-row gap-1">
          {countdown !== null && <Badge variant="onPhoto" label={countdown} />}
          {quantity !== null && <Badge variant="onPhoto" label={quantity} />}
        </View>
      </View>
    </Pressable>
  );
});
