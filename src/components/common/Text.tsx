import type { ReactElement } from "react";

import type { TextProps } from "react-native";
import { Text as NativeText } from "react-native";

import { useLanguage } from "../../hooks/useLanguage";
import { FONT_FAMILIES, type FontWeight } from "../../theme/fonts";
import type { Palette } from "../../theme/palette";
import { usePalette } from "../../theme/ThemeScope";

type Variant = { fontSize: number; lineHeight: number; weight: FontWeight; maxScale: number };

/** Large styles scale less with the system text size, because they start large. */
const VARIANTS = {
  figure: { fontSize: 34, lineHeight: 42, weight: "bold", maxScale: 1.3 },
  title: { fontSize: 28, lineHeight: 36, weight: "bold", maxScale: 1.4 },
  subtitle: { fontSize: 21, lineHeight: 28, weight: "bold", maxScale: 1.5 },
  heading: { fontSize: 18, lineHeight: 24, weight: "semibold", maxScale: 1.7 },
  body: { fontSize: 16, lineHeight: 23, weight: "regular", maxScale: 2 },
  label: { fontSize: 14, lineHeight: 20, weight: "medium", maxScale: 2 },
  small: { fontSize: 13, lineHeight: 18, weight: "regular", maxScale: 2 },
  caption: { fontSize: 11.5, lineHeight: 16, weight: "semibold", maxScale: 1.4 },
} satisfies Record<string, Variant>;

export type Tone =
  "text" | "muted" | "accent" | "onPrimary" | "danger" | "onDanger" | "onWarning" | "onPhoto";

export function getToneColor(palette: Palette, tone: Tone): string {
  return tone === "onPhoto" ? "#FFFFFF" : palette[tone];
}

type Props = TextProps & {
  variant?: keyof typeof VARIANTS;
  weight?: FontWeight;
  tone?: Tone;
  /** Sets a number in Outfit in every language. */
  isNumeric?: boolean;
  /** Keeps a string on one line by shrinking it once it exceeds this many characters. */
  fitLength?: number;
};

export function Text({
  variant = "body",
  weight,
  tone = "text",
  isNumeric = false,
  fitLength,
  style,
  ...props
}: Props): ReactElement {
  const palette = usePalette();
  const language = useLanguage();
  const { fontSize, lineHeight, maxScale, weight: defaultWeight } = VARIANTS[variant];
  const scale = fitLength ? Math.min(1, fitLength / String(props.children).length) : 1;
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      adjustsFontSizeToFit={fitLength !== undefined}
      numberOfLines={fitLength === undefined ? undefined : 1}
      style={[
        {
          fontFamily: FONT_FAMILIES[isNumeric ? "en" : language][weight ?? defaultWeight],
          fontSize: fontSize * scale,
          // A fixed line height would stop the platform from fitting the text.
          lineHeight: fitLength === undefined ? lineHeight : undefined,
          color: getToneColor(palette, tone),
        },
        style,
      ]}
      {...props}
    />
  );
}
