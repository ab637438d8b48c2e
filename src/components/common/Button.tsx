import type { ReactElement } from "react";

import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, Pressable } from "react-native";

import { usePalette } from "../../theme/ThemeScope";
import { Icon } from "./Icon";
import { getToneColor, Text, type Tone } from "./Text";

const VARIANTS = {
  primary: { className: "min-h-[52px] border-outline bg-primary", tone: "onPrimary" },
  secondary: { className: "min-h-[52px] border-line bg-surface", tone: "text" },
  danger: { className: "min-h-[52px] border-danger bg-danger", tone: "onDanger" },
  text: { className: "min-h-11 border-transparent", tone: "text" },
  dangerText: { className: "min-h-11 border-transparent", tone: "danger" },
} satisfies Record<string, { className: string; tone: Tone }>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { className, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-button border px-3 py-2 active:opacity-70 ${className} ${isDisabled ? "opacity-50" : ""}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={getToneColor(palette, tone)} />}
      {icon && !isBusy && <Icon icon={icon} tone={tone} />}
      <Text weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

type LinkButtonProps = {
  label: string;
  onPress: () => void;
  tone?: Tone;
  accessibilityLabel?: string;
};

export function LinkButton({
  label,
  onPress,
  tone = "accent",
  accessibilityLabel,
}: LinkButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
    >
      <Text variant="label" weight="semibold" tone={tone}>
        {label}
      </Text>
    </Pressable>
  );
}
