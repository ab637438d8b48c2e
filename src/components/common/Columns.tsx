import { Children, type ReactElement, type ReactNode } from "react";

import { View } from "react-native";

import { useScreenSize } from "../../hooks/useScreenSize";

const STACKING_FONT_SCALE = 1.3;

/** Sets its children side by side at equal widths, and stacks them when the text is enlarged. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const isStacked = useScreenSize().fontScale > STACKING_FONT_SCALE;
  return (
    <View className={isStacked ? "gap-3" : "flex-row gap-3"}>
      {Children.map(
        children,
        (child) => child && <View className={isStacked ? "" : "flex-1"}>{child}</View>,
      )}
    </View>
  );
}
