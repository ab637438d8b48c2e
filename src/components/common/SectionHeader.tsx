import type { ReactElement } from "react";

import { View } from "react-native";

import { LinkButton } from "./Button";
import { Text } from "./Text";

type SectionHeaderProps = { title: string; actionLabel?: string; onAction?: () => void };

export function SectionHeader({ title, actionLabel, onAction }: SectionHeaderProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {actionLabel && onAction && (
        // Several sections say "See all", so the accessible name adds the section's title.
        <LinkButton
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${title}`}
          onPress={onAction}
        />
      )}
    </View>
  );
}

/** The small heading above a group of rows. */
export function GroupLabel({
  title,
  className = "",
}: {
  title: string;
  className?: string;
}): ReactElement {
  return (
    <Text
      role="heading"
      variant="small"
      weight="semibold"
      tone="muted"
      className={`pb-1.5 pt-4 ${className}`}
    >
      {title}
    </Text>
  );
}
