import type { ReactElement, ReactNode } from "react";

import type { LucideIcon } from "lucide-react-native";
import { Pressable, ScrollView, View } from "react-native";

import { useServices } from "../../hooks/useServices";
import { Icon } from "./Icon";
import { Text } from "./Text";

type ChipProps = {
  label: string;
  onPress: () => void;
  role?: "radio" | "checkbox" | "button";
  isSelected?: boolean;
  leading?: ReactNode;
  trailingIcon?: LucideIcon;
};

export function Chip({
  label,
  onPress,
  role = "radio",
  isSelected = false,
  leading,
  trailingIcon,
}: ChipProps): ReactElement {
  const { playHaptic } = useServices();
  const tone = isSelected ? "accent" : "text";
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      className="min-h-11 min-w-11 max-w-[200px] justify-center active:opacity-60"
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full border pr-3.5 ${leading ? "pl-1.5" : "pl-3.5"} ${isSelected ? "border-accent bg-tint" : "border-line bg-surface"}`}
      >
        {leading}
        <Text
          variant="label"
          weight={isSelected ? "semibold" : "medium"}
          tone={tone}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} tone={tone} />}
      </View>
    </Pressable>
  );
}

/** A single line of chips that scrolls from edge to edge of the screen. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}

export function ChipWrap({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
