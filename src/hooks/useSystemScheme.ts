import { useColorScheme } from "react-native";

import type { ColorScheme } from "../theme/palette";

export function useSystemScheme(): ColorScheme {
  return useColorScheme() === "dark" ? "dark" : "light";
}
