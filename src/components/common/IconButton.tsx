import type { ReactElement } from "react";

import type { LucideIcon } from "lucide-react-native";
import { Pressable, View } from "react-native";

import { PHOTO_SCRIM } from "../../theme/colors";
import { Icon } from "./Icon";

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: "plain" | "outlined" | "onPhoto";
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`size-11 items-center justify-center active:opacity-60 ${isDisabled ? "opacity-30" : ""}`}
    >
      <View
        className={`size-10 items-center justify-center rounded-full ${variant === "outlined" ? "border border-line bg-surface" : ""}`}
        style={variant === "onPhoto" ? { backgroundColor: PHOTO_SCRIM } : undefined}
      >
        <Icon
          icon={icon}
          size={variant === "plain" ? 22 : 20}
          tone={variant === "onPhoto" ? "onPhoto" : "text"}
        />
      </View>
    </Pressable>
  );
}
