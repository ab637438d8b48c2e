import type { ReactElement } from "react";

import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { PHOTO_SCRIM } from "../../theme/colors";
import { Icon } from "./Icon";
import { Text, type Tone } from "./Text";

const VARIANTS = {
  tint: { className: "border-transparent bg-tint", tone: "accent" },
  primary: { className: "border-outline bg-primary", tone: "onPrimary" },
  neutral: { className: "border-transparent bg-fill", tone: "muted" },
  warning: { className: "border-transparent bg-warning", tone: "onWarning" },
  onPhoto: { className: "border-transparent", tone: "onPhoto" },
} satisfies Record<string, { className: string; tone: Tone }>;

type BadgeProps = {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isIconFilled?: boolean;
};

export function Badge({ label, variant = "tint", icon, isIconFilled }: BadgeProps): ReactElement {
  const { className, tone } = VARIANTS[variant];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full border px-2 py-0.5 ${className}`}
      style={variant === "onPhoto" ? { backgroundColor: PHOTO_SCRIM } : undefined}
    >
      {icon && <Icon icon={icon} size={13} tone={tone} isFilled={isIconFilled} />}
      <Text
        variant={variant === "onPhoto" ? "caption" : "small"}
        weight="semibold"
        tone={tone}
        numberOfLines={variant === "onPhoto" ? 1 : undefined}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
