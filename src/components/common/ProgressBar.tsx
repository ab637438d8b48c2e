import { type ReactElement, useEffect } from "react";

import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { usePalette } from "../../theme/ThemeScope";

type ProgressBarProps = { fraction: number; label: string; color?: string };

export function ProgressBar({ fraction, label, color }: ProgressBarProps): ReactElement {
  const palette = usePalette(color);
  const percent = Math.round(Math.min(1, fraction) * 100);
  const width = useSharedValue(percent);
  useEffect(() => {
    width.set(withTiming(percent, { duration: 200 }));
  }, [width, percent]);
  const barStyle = useAnimatedStyle(() => ({ width: `${width.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-fill"
    >
      <Animated.View
        style={[{ height: 8, borderRadius: 4, backgroundColor: palette.outline }, barStyle]}
      />
    </View>
  );
}
