import type { ReactElement } from "react";

import type { LucideIcon } from "lucide-react-native";
import SearchXIcon from "lucide-react-native/icons/search-x";
import { View } from "react-native";

import { useTranslation } from "../../hooks/useTranslation";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  actionLabel?: string;
  onAction?: () => void;
};

export function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  onAction,
}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-8 py-12">
      <View className="mb-2 size-20 items-center justify-center rounded-full bg-tint">
        <Icon icon={icon} size={34} tone="accent" />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {message && (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      )}
      {actionLabel && onAction && (
        <View className="mt-3 min-w-[200px] max-w-full">
          <Button label={actionLabel} onPress={onAction} />
        </View>
      )}
    </View>
  );
}

export function NoMatches({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchXIcon}
      title={t("common.noMatches")}
      message={t("common.noMatchesHint")}
      actionLabel={t("common.clearFilters")}
      onAction={onClear}
    />
  );
}
