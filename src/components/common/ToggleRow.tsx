import type { ReactElement } from "react";

import CheckIcon from "lucide-react-native/icons/check";
import { Pressable, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useServices } from "../../hooks/useServices";
import { mixColors } from "../../theme/palette";
import { usePalette } from "../../theme/ThemeScope";
import { Icon } from "./Icon";
import { Text } from "./Text";

const THUMB_TRAVEL = 20;

function Switch({ isOn }: { isOn: boolean }): ReactElement {
  const palette = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  // A white thumb would vanish on a white or pale track.
  const thumbColor = isOn && palette.outline !== palette.primary ? palette.onPrimary : "#FFFFFF";
  const trackStyle = isOn
    ? { backgroundColor: palette.primary, borderColor: palette.outline }
    : {
        backgroundColor: mixColors(palette.surface, palette.muted, 0.45),
        borderColor: "transparent",
      };
  return (
    <View
      className="h-[30px] w-[50px] justify-center rounded-full border px-0.5"
      style={trackStyle}
    >
      <Animated.View
        style={[
          {
            width: 24,
            height: 24,
            borderRadius: 12,
            backgroundColor: thumbColor,
          },
          thumbStyle,
        ]}
      />
    </View>
  );
}

function Checkbox({ isOn }: { isOn: boolean }): ReactElement {
  const { muted, outline } = usePalette();
  return (
    <View
      className={`size-7 items-center justify-center rounded-lg border-2 ${isOn ? "bg-primary" : ""}`}
      style={{ borderColor: isOn ? outline : muted }}
    >
      {isOn && <Icon icon={CheckIcon} size={18} tone="onPrimary" />}
    </View>
  );
}

type ToggleRowProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  role?: "switch" | "checkbox";
  isDisabled?: boolean;
};

/** The whole row is the control. It is drawn here because native switches hide white and black. */
export function ToggleRow({
  label,
  hint,
  value,
  onChange,
  role = "switch",
  isDisabled = false,
}: ToggleRowProps): ReactElement {
  const { playHaptic } = useServices();
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => {
        playHaptic("selection");
        onChange(!value);
      }}
      className="min-h-[54px] flex-row items-center gap-3 px-3.5 py-2.5 active:bg-fill"
    >
      <View className="flex-1">
        <Text weight="semibold">{label}</Text>
        {hint && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      <View className={isDisabled ? "opacity-50" : ""}>
        {role === "switch" ? <Switch isOn={value} /> : <Checkbox isOn={value} />}
      </View>
    </Pressable>
  );
}
