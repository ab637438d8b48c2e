import { type ReactElement, type ReactNode, useEffect } from "react";

import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { type CategoryShare, sumAmounts } from "../../domain/expense/statistics";
import { useReferenceData } from "../../hooks/useReferenceData";
import { getCategoryColor } from "../../theme/colors";
import { usePalette } from "../../theme/ThemeScope";

const STROKE_WIDTH = 20;
const SEGMENT_GAP = 3;

type DonutChartProps = { shares: CategoryShare[]; size: number; children: ReactNode };

/** Decorative, because the table beside it holds the same figures. */
export function DonutChart({ shares, size, children }: DonutChartProps): ReactElement {
  const { fill } = usePalette();
  const { getCategory } = useReferenceData();
  const entrance = useSharedValue(0);
  useEffect(() => {
    if (shares.length > 0)
      entrance.set(withSequence(withTiming(0, { duration: 0 }), withTiming(1, { duration: 320 })));
  }, [entrance, shares]);
  const ringStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${entrance.get() * 30 - 120}deg` }],
  }));

  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: STROKE_WIDTH, fill: "none" };
  const total = sumAmounts(shares);
  const gap = shares.length > 1 ? SEGMENT_GAP : 0;

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, ringStyle]}>
        <Svg width={size} height={size}>
          {shares.length === 0 && <Circle {...ring} stroke={fill} />}
          {shares.map(({ categoryId, amount }, index) => {
            const category = getCategory(categoryId);
            const start = (sumAmounts(shares.slice(0, index)) / total) * circumference;
            const length = Math.max((amount / total) * circumference - gap, 1);
            return (
              <Circle
                key={categoryId}
                {...ring}
                stroke={category && getCategoryColor(category)}
                strokeDasharray={[length, circumference]}
                strokeDashoffset={-start}
              />
            );
          })}
        </Svg>
      </Animated.View>
      {children}
    </View>
  );
}
