import type { ReactElement } from "react";

import type { LucideIcon } from "lucide-react-native";
import PlusIcon from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { Icon, IconTile } from "./Icon";
import { Row } from "./Row";

type EmptyPromptProps = { icon: LucideIcon; title: string; message: string; onPress: () => void };

/** The compact invitation that stands in for an empty block. */
export function EmptyPrompt({ icon, title, message, onPress }: EmptyPromptProps): ReactElement {
  return (
    <View className="overflow-hidden rounded-card border border-dashed border-line py-1">
      <Row
        title={title}
        subtitle={message}
        leading={<IconTile icon={icon} />}
        trailing={<Icon icon={PlusIcon} tone="accent" />}
        onPress={onPress}
      />
    </View>
  );
}
