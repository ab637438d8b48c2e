import type { ReactElement, ReactNode } from "react";

import { useNavigation } from "@react-navigation/native";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import XIcon from "lucide-react-native/icons/x";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTranslation } from "../../hooks/useTranslation";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type ScreenProps = { title: string; actions?: ReactNode; children: ReactNode };

/** A tab's root screen, with a large title. */
export function TabScreen({ title, actions, children }: ScreenProps): ReactElement {
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className="min-h-[56px] flex-row items-center gap-1 pl-4 pr-3.5">
        <Text role="heading" variant="title" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** A pushed screen. A form sets `isForm`, which shows "Close" in place of "Back". */
export function StackScreen({
  title,
  actions,
  isForm = false,
  children,
}: ScreenProps & { isForm?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className="min-h-[56px] flex-row items-center px-1.5">
        <IconButton
          icon={isForm ? XIcon : ChevronLeftIcon}
          label={t(isForm ? "common.close" : "common.back")}
          onPress={navigation.goBack}
        />
        <Text role="heading" variant="heading" numberOfLines={1} className="flex-1 text-center">
          {title}
        </Text>
        <View className="min-w-11 flex-row">{actions}</View>
      </View>
      {children}
    </View>
  );
}

/** Holds a screen's main buttons above the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      className="gap-2 border-t border-line bg-surface px-4 pt-3"
      style={{ paddingBottom: useSafeAreaInsets().bottom + 12 }}
    >
      {children}
    </View>
  );
}
