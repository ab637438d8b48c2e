import type { ReactElement, ReactNode } from "react";

import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import type { Idol } from "../../domain/idol/idol";
import { PHOTO_SCRIM } from "../../theme/colors";
import type { Tone } from "../common/Text";
import { IdolPicture } from "./IdolPicture";

const SCRIM_COLORS = ["rgba(12, 10, 9, 0)", PHOTO_SCRIM, "rgba(12, 10, 9, 0.8)"] as const;

/** Returns the tone in which text is legible on the idol's banner. */
export function getBannerTone(idol: Idol): Tone {
  return idol.photoPath === null ? "onPrimary" : "onPhoto";
}

type IdolBannerProps = { idol: Idol; minHeight: number; children: ReactNode };

/** The idol's picture, with `children` along its lower edge. The surrounding theme is the idol's. */
export function IdolBanner({ idol, minHeight, children }: IdolBannerProps): ReactElement {
  return (
    <View className="justify-end bg-primary" style={{ minHeight }}>
      {/* The initial is faint, because a long name runs across it. */}
      <IdolPicture idol={idol} initialSize={minHeight * 0.5} initialOpacity={0.16} />
      <View className="px-4 pb-4 pt-16">
        {idol.photoPath !== null && (
          <LinearGradient
            colors={SCRIM_COLORS}
            locations={[0, 0.6, 1]}
            style={StyleSheet.absoluteFill}
          />
        )}
        {children}
      </View>
    </View>
  );
}
