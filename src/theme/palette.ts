import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import mixPlugin from "colord/plugins/mix";

extend([a11yPlugin, mixPlugin]);

export type ColorScheme = "light" | "dark";

const NEUTRALS = {
  light: {
    background: "#FAFAF9",
    surface: "#FFFFFF",
    fill: "#F5F5F4",
    line: "#E7E5E4",
    text: "#1C1917",
    muted: "#6B645F",
    danger: "#B91C1C",
    onDanger: "#FFFFFF",
    warning: "#FEF3C7",
    onWarning: "#78350F",
  },
  dark: {
    background: "#0C0A09",
    surface: "#1C1917",
    fill: "#292524",
    line: "#34302D",
    text: "#FAFAF9",
    muted: "#A8A29E",
    danger: "#F87171",
    onDanger: "#000000",
    warning: "#3B2A0B",
    onWarning: "#FDE68A",
  },
};

export type Palette = (typeof NEUTRALS)[ColorScheme] & {
  scheme: ColorScheme;
  /** Exactly the idol's colour, for filled controls. */
  primary: string;
  onPrimary: string;
  /** The border of a `primary` fill. It differs from `primary` only where the fill would vanish. */
  outline: string;
  /** `primary` made legible, for text and icons. */
  accent: string;
  tint: string;
  /** Ends at `primary`, and keeps `onPrimary` legible throughout. */
  gradient: readonly [string, string];
};

const WHITE = "#FFFFFF";
const BLACK = "#000000";
const MIN_TEXT_CONTRAST = 4.5;
/** Grey text at 4.5 looks disabled, so the accent of white, black and grey goes further. */
const MIN_GREY_ACCENT_CONTRAST = 10;
const MAX_GREY_CHANNEL_SPREAD = 16;
const MIN_FILL_CONTRAST = 1.5;
const TINT_RATIOS = { light: 0.13, dark: 0.22 };

export const CARD_SHADOW = { boxShadow: "0 1px 3px rgba(28, 25, 23, 0.06)" };
export const RAISED_SHADOW = { boxShadow: "0 6px 16px rgba(28, 25, 23, 0.22)" };

export function mixColors(base: string, color: string, ratio: number): string {
  return colord(base).mix(color, ratio, "rgb").toHex();
}

function hasContrast(color: string, backgrounds: string[], minimum: number): boolean {
  return backgrounds.every((background) => colord(color).contrast(background) >= minimum);
}

function isGrey(color: string): boolean {
  const { r, g, b } = colord(color).toRgb();
  return Math.max(r, g, b) - Math.min(r, g, b) <= MAX_GREY_CHANNEL_SPREAD;
}

/** Moves `color` in lightness, away from `backgrounds`, until text in it is legible on them all. */
function findAccent(color: string, backgrounds: string[], scheme: ColorScheme): string {
  const step = scheme === "light" ? -0.02 : 0.02;
  const minimum = isGrey(color) ? MIN_GREY_ACCENT_CONTRAST : MIN_TEXT_CONTRAST;
  let accent = color;
  for (let stepCount = 1; !hasContrast(accent, backgrounds, minimum); stepCount++) {
    accent = colord(color)
      .lighten(step * stepCount)
      .toHex();
  }
  return accent;
}

function createPalette(primary: string, scheme: ColorScheme): Palette {
  const neutrals = NEUTRALS[scheme];
  const { background, surface, fill, muted } = neutrals;
  // White on white, and black on black, would give no tint.
  const tint = mixColors(surface, isGrey(primary) ? muted : primary, TINT_RATIOS[scheme]);
  const isWhiteLegible = hasContrast(WHITE, [primary], MIN_TEXT_CONTRAST);
  return {
    ...neutrals,
    scheme,
    primary,
    onPrimary: isWhiteLegible ? WHITE : BLACK,
    outline: hasContrast(primary, [background, surface], MIN_FILL_CONTRAST) ? primary : muted,
    accent: findAccent(primary, [background, surface, fill, tint], scheme),
    tint,
    gradient: [mixColors(primary, isWhiteLegible ? BLACK : WHITE, 0.5), primary],
  };
}

const paletteCache = new Map<string, Palette>();

/** Cached, because every list row asks for its idol's or category's palette. */
export function getPalette(primary: string, scheme: ColorScheme): Palette {
  const key = `${scheme}${primary}`;
  const palette = paletteCache.get(key) ?? createPalette(primary, scheme);
  paletteCache.set(key, palette);
  return palette;
}
