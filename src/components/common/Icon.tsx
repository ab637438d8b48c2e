import type { ReactElement } from "react";

import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { usePalette } from "../../theme/ThemeScope";
import { getToneColor, type Tone } from "./Text";

type IconProps = { icon: LucideIcon; size?: number; tone?: Tone; isFilled?: boolean };

export function Icon({
  icon: Glyph,
  size = 20,
  tone = "text",
  isFilled = false,
}: IconProps): ReactElement {
  const color = getToneColor(usePalette(), tone);
  return (
    <Glyph size={size} color={color} fill={isFilled ? color : "none"} style={{ flexShrink: 0 }} />
  );
}

type IconTileProps = { icon: LucideIcon; color?: string; size?: number };

/** An icon on a tinted square, in the palette of `color` or else the surrounding one. */
export function IconTile({ icon: Glyph, color, size = 40 }: IconTileProps): ReactElement {
  const palette = usePalette(color);
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: palette.tint }}
    >
      <Glyph size={size / 2} color={palette.accent} />
    </View>
  );
}
