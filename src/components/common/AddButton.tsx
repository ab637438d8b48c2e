import { type ReactElement, useContext } from "react";

import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import PlusIcon from "lucide-react-native/icons/plus";
import { Pressable } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RAISED_SHADOW } from "../../theme/palette";
import { Icon } from "./Icon";

const BUTTON_CLEARANCE = 88;

/** A tab screen ends at the tab bar, which already clears the home indicator. */
function useBottomInset(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInTab ? 0 : bottom;
}

/** The padding that lets scrolling content end above the floating button and the home indicator. */
export function useScrollEndPadding(): number {
  return useBottomInset() + BUTTON_CLEARANCE;
}

/** The floating "+" button. */
export function AddButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="absolute right-4 size-14 items-center justify-center rounded-full border border-outline bg-primary active:opacity-80"
      style={[RAISED_SHADOW, { bottom: useBottomInset() + 16 }]}
    >
      <Icon icon={PlusIcon} size={26} tone="onPrimary" />
    </Pressable>
  );
}
