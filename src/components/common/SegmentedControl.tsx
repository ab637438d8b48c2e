import type { ReactElement } from "react";

import { Pressable, View } from "react-native";

import { useServices } from "../../hooks/useServices";
import { CARD_SHADOW } from "../../theme/palette";
import { usePalette } from "../../theme/ThemeScope";
import { Text } from "./Text";

export type Option<Value> = { value: Value; label: string };

type SegmentedControlProps<Value> = {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number | null>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { playHaptic } = useServices();
  const selectedClassName = usePalette().scheme === "light" ? "bg-surface" : "bg-line";
  return (
    <View role="radiogroup" className="flex-row flex-wrap rounded-input bg-fill">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playHaptic("selection");
              onChange(option.value);
            }}
            className="min-h-11 min-w-11 grow p-[3px] active:opacity-60"
          >
            <View
              className={`grow items-center justify-center rounded-[10px] border px-0.5 py-1 ${isSelected ? `border-line ${selectedClassName}` : "border-transparent"}`}
              style={isSelected ? CARD_SHADOW : undefined}
            >
              <Text variant="label" weight="semibold" tone={isSelected ? "text" : "muted"}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
