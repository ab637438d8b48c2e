import { Outfit_400Regular } from "@expo-google-fonts/outfit/400Regular";
import { Outfit_500Medium } from "@expo-google-fonts/outfit/500Medium";
import { Outfit_600SemiBold } from "@expo-google-fonts/outfit/600SemiBold";
import { Outfit_700Bold } from "@expo-google-fonts/outfit/700Bold";
import { ZenKakuGothicNew_500Medium } from "@expo-google-fonts/zen-kaku-gothic-new/500Medium";
import { ZenKakuGothicNew_700Bold } from "@expo-google-fonts/zen-kaku-gothic-new/700Bold";

import type { Language } from "../domain/settings/settings";

export const FONT_ASSETS = {
  Outfit_400Regular,
  Outfit_500Medium,
  Outfit_600SemiBold,
  Outfit_700Bold,
  ZenKakuGothicNew_500Medium,
  ZenKakuGothicNew_700Bold,
};

export type FontWeight = "regular" | "medium" | "semibold" | "bold";

/** Each weight is its own family, because Android does not select weights of a loaded font. */
export const FONT_FAMILIES: Record<Language, Record<FontWeight, keyof typeof FONT_ASSETS>> = {
  en: {
    regular: "Outfit_400Regular",
    medium: "Outfit_500Medium",
    semibold: "Outfit_600SemiBold",
    bold: "Outfit_700Bold",
  },
  ja: {
    regular: "ZenKakuGothicNew_500Medium",
    medium: "ZenKakuGothicNew_500Medium",
    semibold: "ZenKakuGothicNew_700Bold",
    bold: "ZenKakuGothicNew_700Bold",
  },
};
