import type { ReactElement } from "react";

import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { MerchItem } from "../../domain/merch/merchItem";
import { useMerchDetail } from "../../hooks/merch";
import { useFormatters } from "../../hooks/useFormatters";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useTranslation } from "../../hooks/useTranslation";
import { joinDetails } from "../../i18n/joinDetails";
import type { StackScreenProps } from "../../navigation/routes";
import { ThemeScope } from "../../theme/ThemeScope";
import { Badge } from "../common/Badge";
import { HeroScreen } from "../common/HeroScreen";
import { PhotoPager } from "../common/PhotoPager";
import { RecordUnavailableScreen } from "../common/RecordUnavailableScreen";
import { ScreenFooter } from "../common/Screen";
import { Text } from "../common/Text";
import { MerchLinks } from "./MerchLinks";
import { formatQuantity, MerchPicture } from "./MerchPicture";
import { MerchStatusButton } from "./MerchStatusButton";

function MerchSummary({ item }: { item: MerchItem }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const purchase =
    item.purchaseDate && t("merch.boughtOn", { date: formatDate(item.purchaseDate, "date") });
  return (
    <View className="items-start gap-1">
      <Badge label={joinDetails(t(`merch.statuses.${item.status}`), formatQuantity(item))} />
      <View className="w-full flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" variant="title" className="shrink">
          {item.name}
        </Text>
        {item.price !== null && (
          <Text variant="subtitle" isNumeric>
            {formatMoney(item.price)}
          </Text>
        )}
      </View>
      <Text variant="small" tone="muted">
        {joinDetails(t(`merch.types.${item.type}`), purchase)}
      </Text>
    </View>
  );
}

export function MerchDetailScreen({
  route,
  navigation,
}: StackScreenProps<"MerchDetail">): ReactElement {
  const { getIdol } = useReferenceData();
  const { width, height } = useScreenSize();
  const { bottom } = useSafeAreaInsets();
  const detail = useMerchDetail(route.params.id);
  if (!detail) return <RecordUnavailableScreen isLoading={detail === undefined} />;
  const { item } = detail;
  const heroHeight = item.photoPath === null ? 0 : Math.min(width * 1.03, height * 0.5);

  return (
    <ThemeScope color={getIdol(item.idolId)?.color}>
      <HeroScreen
        title={item.name}
        heroHeight={heroHeight}
        onEdit={() => navigation.navigate("MerchForm", { id: item.id })}
      >
        {(scrollTracking) => (
          <>
            <ScrollView {...scrollTracking} contentContainerStyle={{ paddingBottom: bottom }}>
              {item.photoPath === null ? (
                <View className="mx-4 h-44 overflow-hidden rounded-sheet">
                  <MerchPicture item={item} iconSize={72} />
                </View>
              ) : (
                <PhotoPager paths={[item.photoPath]} height={heroHeight} />
              )}
              <View className="gap-3 p-4">
                <MerchSummary item={item} />
                <MerchLinks detail={detail} />
                {item.notes !== null && <Text selectable>{item.notes}</Text>}
              </View>
            </ScrollView>
            {item.status !== "owned" && (
              <ScreenFooter>
                <MerchStatusButton item={item} />
              </ScreenFooter>
            )}
          </>
        )}
      </HeroScreen>
    </ThemeScope>
  );
}
