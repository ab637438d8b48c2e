import type { ReactElement } from "react";

import { View } from "react-native";

import type { MerchItem } from "../../domain/merch/merchItem";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useTranslation } from "../../hooks/useTranslation";
import { joinDetails } from "../../i18n/joinDetails";
import { useStackNavigation } from "../../navigation/routes";
import { Row } from "../common/Row";
import { RowAmount } from "../common/RowAmount";
import { ArrivalCountdown } from "./ArrivalCountdown";
import { formatQuantity, MerchPicture } from "./MerchPicture";

type MerchRowProps = { item: MerchItem; showsIdol?: boolean; isPressable?: boolean };

export function MerchRow({
  item,
  showsIdol = true,
  isPressable = true,
}: MerchRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const idol = useReferenceData().getIdol(item.idolId);
  return (
    <Row
      title={item.name}
      subtitle={joinDetails(
        t(`merch.statuses.${item.status}`),
        formatQuantity(item),
        showsIdol ? idol?.name : t(`merch.types.${item.type}`),
      )}
      leading={
        <View className="size-10 overflow-hidden rounded-input bg-fill">
          <MerchPicture item={item} iconSize={20} />
        </View>
      }
      trailing={
        item.expectedDate === null ? (
          item.price !== null && <RowAmount amount={item.price} />
        ) : (
          <ArrivalCountdown item={item} />
        )
      }
      onPress={isPressable ? () => navigation.navigate("MerchDetail", { id: item.id }) : undefined}
    />
  );
}
