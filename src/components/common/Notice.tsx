import type { ReactElement } from "react";

import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { LinkButton } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

type NoticeProps = {
  icon: LucideIcon;
  message: string;
  actionLabel?: string;
  onAction?: () => void;
};

/** An inline warning, announced to screen readers when it appears. */
export function Notice({ icon, message, actionLabel, onAction }: NoticeProps): ReactElement {
  useAnnouncement(message);
  return (
    <View className="min-h-[52px] flex-row flex-wrap items-center justify-end gap-x-3 rounded-input bg-warning px-3.5 py-1.5">
      <Icon icon={icon} tone="onWarning" />
      <Text role="alert" variant="small" tone="onWarning" className="min-w-[120px] flex-1 py-1">
        {message}
      </Text>
      {actionLabel && onAction && (
        <LinkButton label={actionLabel} tone="onWarning" onPress={onAction} />
      )}
    </View>
  );
}
