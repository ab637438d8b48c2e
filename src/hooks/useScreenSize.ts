import { useWindowDimensions } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

type ScreenSize = { width: number; height: number; fontScale: number };

/** Measures the app's own frame, which can be smaller than the window. */
export function useScreenSize(): ScreenSize {
  const { width, height } = useSafeAreaFrame();
  return { width, height, fontScale: useWindowDimensions().fontScale };
}
