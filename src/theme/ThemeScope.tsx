import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from "react";

import { vars } from "nativewind";
import { View } from "react-native";

import { DEFAULT_THEME_COLOR } from "../domain/idol/idol";
import { type ColorScheme, getPalette, type Palette } from "./palette";

const PaletteContext = createContext<Palette>(getPalette(DEFAULT_THEME_COLOR, "light"));

/** Returns the surrounding palette, or that of `color` in the same appearance. */
export function usePalette(color?: string): Palette {
  const palette = useContext(PaletteContext);
  return color === undefined ? palette : getPalette(color, palette.scheme);
}

type ThemeScopeProps = { color?: string; scheme?: ColorScheme; children: ReactNode };

/** Fills its parent and themes its children. An omitted prop keeps the surrounding value. */
export function ThemeScope({ color, scheme, children }: ThemeScopeProps): ReactElement {
  const parent = usePalette();
  const palette = getPalette(color ?? parent.primary, scheme ?? parent.scheme);
  const variables = useMemo(
    () =>
      vars({
        "--color-background": palette.background,
        "--color-surface": palette.surface,
        "--color-fill": palette.fill,
        "--color-line": palette.line,
        "--color-primary": palette.primary,
        "--color-outline": palette.outline,
        "--color-accent": palette.accent,
        "--color-tint": palette.tint,
        "--color-danger": palette.danger,
        "--color-warning": palette.warning,
      }),
    [palette],
  );
  return (
    <PaletteContext value={palette}>
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </PaletteContext>
  );
}
