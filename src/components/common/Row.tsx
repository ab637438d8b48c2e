import type { ReactElement, ReactNode } from "react";

import CheckIcon from "lucide-react-native/icons/check";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import { Pressable, View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";

type RowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Muted text before the chevron, such as a setting's current value. */
  value?: string;
  hasChevron?: boolean;
  /** Makes the row one of several exclusive options. */
  isSelected?: boolean;
  onPress?: () => void;
};

export function Row({
  title,
  subtitle,
  leading,
  trailing,
  value,
  hasChevron = false,
  isSelected,
  onPress,
}: RowProps): ReactElement {
  const className = "min-h-[56px] flex-row items-center gap-3 px-3.5 py-2.5";
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight={subtitle ? "semibold" : "medium"} numberOfLines={2} className="shrink">
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="small" tone="muted">
              {value}
            </Text>
          )}
        </View>
        {subtitle ? (
          <Text variant="small" tone="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {isSelected && <Icon icon={CheckIcon} tone="accent" />}
      {hasChevron && <Icon icon={ChevronRightIcon} size={18} tone="muted" />}
    </>
  );
  if (onPress === undefined) return <View className={className}>{content}</View>;
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`${className} active:bg-fill`}
    >
      {content}
    </Pressable>
  );
}
