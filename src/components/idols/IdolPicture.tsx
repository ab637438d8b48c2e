import type { ReactElement } from "react";

import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import type { Idol } from "../../domain/idol/idol";
import { usePalette } from "../../theme/ThemeScope";
import { PhotoImage } from "../common/PhotoImage";
import { Text } from "../common/Text";

type IdolPictureProps = { idol: Idol; initialSize: number; initialOpacity?: number };

/** Fills its parent with the idol's photo or, without one, their initial on their colour. */
export function IdolPicture({
  idol,
  initialSize,
  initialOpacity = 0.75,
}: IdolPictureProps): ReactElement {
  const { gradient, onPrimary } = usePalette(idol.color);
  const [initial = ""] = idol.name;
  const placeholder = (
    <LinearGradient
      aria-hidden
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { alignItems: "center", justifyContent: "center" }]}
    >
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{
          fontSize: initialSize,
          lineHeight: initialSize * 1.3,
          color: onPrimary,
          opacity: initialOpacity,
        }}
      >
        {initial.toUpperCase()}
      </Text>
    </LinearGradient>
  );
  return (
    <PhotoImage path={idol.photoPath} placeholder={placeholder} missingPlaceholder={placeholder} />
  );
}

export function IdolAvatar({ idol, size }: { idol: Idol; size: number }): ReactElement {
  return (
    <View
      className="overflow-hidden rounded-full border border-line"
      style={{ width: size, height: size }}
    >
      <IdolPicture idol={idol} initialSize={size * 0.46} />
    </View>
  );
}
