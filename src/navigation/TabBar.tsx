import type { ReactElement } from "react";

import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import HouseIcon from "lucide-react-native/icons/house";
import SettingsIcon from "lucide-react-native/icons/settings";
import { Platform, Pressable, View } from "react-native";

import { Icon } from "../components/common/Icon";
import { RECORD_ICONS } from "../components/common/recordIcons";
import { Text } from "../components/common/Text";
import { useTranslation } from "../hooks/useTranslation";
import type { TabRoutes } from "./routes";
import { usePreloadedTabs } from "./usePreloadedTabs";

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Home: HouseIcon,
  Idols: RECORD_ICONS.idol,
  Merch: RECORD_ICONS.merch,
  Expenses: RECORD_ICONS.expense,
  Settings: SettingsIcon,
};

export function TabBar(props: BottomTabBarProps): ReactElement {
  const { state, navigation, insets } = props;
  usePreloadedTabs(props);
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-surface"
      style={{ paddingBottom: Math.max(insets.bottom, 4) }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isActive = index === state.index;
        const tone = isActive ? "accent" : "muted";
        return (
          <Pressable
            key={route.key}
            // VoiceOver has no tab role.
            role={Platform.OS === "ios" ? "button" : "tab"}
            aria-selected={isActive}
            onPress={() => {
              // An active tab's list scrolls to its top on this event.
              navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
              if (!isActive) navigation.navigate(name);
            }}
            className="flex-1 items-center gap-0.5 pt-2 active:opacity-60"
          >
            <Icon icon={TAB_ICONS[name]} size={23} tone={tone} />
            <Text
              variant="caption"
              weight={isActive ? "semibold" : "medium"}
              tone={tone}
              numberOfLines={1}
            >
              {t(`tabs.${name}`)}
            </Text>
            <View className={`h-[3px] w-4 rounded-full ${isActive ? "bg-outline" : ""}`} />
          </Pressable>
        );
      })}
    </View>
  );
}
