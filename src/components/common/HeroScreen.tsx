import { type ReactElement, type ReactNode, useState } from "react";

import { useIsFocused, useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import PencilIcon from "lucide-react-native/icons/pencil";
import type { ScrollViewProps } from "react-native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTranslation } from "../../hooks/useTranslation";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const BAR_HEIGHT = 56;

type ScrollTracking = Pick<ScrollViewProps, "onScroll" | "scrollEventThrottle">;

type HeroScreenProps = {
  title: string;
  /** The height of the picture at the top of the content, or 0 when there is none. */
  heroHeight: number;
  onEdit: () => void;
  /** Receives the props that its scrolling view must take. */
  children: (scrollTracking: ScrollTracking) => ReactNode;
};

/** A detail screen whose picture runs under the status bar until it scrolls away. */
export function HeroScreen({ title, heroHeight, onEdit, children }: HeroScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const [isScrolledPast, setIsScrolledPast] = useState(false);
  const hasHero = heroHeight > 0;
  const isOverPhoto = hasHero && !isScrolledPast;
  const variant = isOverPhoto ? "onPhoto" : "plain";

  return (
    <View className="flex-1 bg-background">
      {isFocused && isOverPhoto && <StatusBar style="light" />}
      {/* The bar comes first, so that screen readers start with it. */}
      <View
        className={`z-10 ${hasHero ? "absolute inset-x-0 top-0" : ""} ${isOverPhoto ? "" : "bg-background"}`}
        style={{ paddingTop: top, pointerEvents: "box-none" }}
      >
        {isOverPhoto && (
          <LinearGradient
            colors={["rgba(12, 10, 9, 0.45)", "rgba(12, 10, 9, 0)"]}
            style={[StyleSheet.absoluteFill, { height: top * 1.6, pointerEvents: "none" }]}
          />
        )}
        <View
          className="flex-row items-center justify-between gap-2 px-3.5"
          style={{ minHeight: BAR_HEIGHT, pointerEvents: "box-none" }}
        >
          <IconButton
            icon={ChevronLeftIcon}
            label={t("common.back")}
            variant={variant}
            onPress={navigation.goBack}
          />
          {isScrolledPast && (
            <Text variant="heading" numberOfLines={1} className="flex-1 text-center">
              {title}
            </Text>
          )}
          <IconButton
            icon={PencilIcon}
            label={t("common.edit")}
            variant={variant}
            onPress={onEdit}
          />
        </View>
      </View>
      {children({
        scrollEventThrottle: 16,
        onScroll: ({ nativeEvent }) =>
          setIsScrolledPast(
            nativeEvent.contentOffset.y > Math.max(heroHeight - top - BAR_HEIGHT, BAR_HEIGHT),
          ),
      })}
    </View>
  );
}
