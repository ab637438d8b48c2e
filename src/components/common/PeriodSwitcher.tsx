import type { ReactElement } from "react";

import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import { Pressable, View } from "react-native";

import { MAX_YEAR, MIN_YEAR } from "../../domain/date/localDate";
import { useTranslation } from "../../hooks/useTranslation";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type PeriodSwitcherProps = {
  title: string;
  unit: "month" | "year";
  canGoBack: boolean;
  canGoForward: boolean;
  onStep: (step: number) => void;
  onTitlePress?: () => void;
};

export function PeriodSwitcher({
  title,
  unit,
  canGoBack,
  canGoForward,
  onStep,
  onTitlePress,
}: PeriodSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const titleText = (
    <Text variant="heading" className="shrink text-center">
      {title}
    </Text>
  );
  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        icon={ChevronLeftIcon}
        label={t(`common.previous.${unit}`)}
        isDisabled={!canGoBack}
        onPress={() => onStep(-1)}
      />
      {onTitlePress ? (
        <Pressable
          role="button"
          onPress={onTitlePress}
          className="min-h-11 shrink flex-row items-center gap-1 px-2 active:opacity-60"
        >
          {titleText}
          <Icon icon={ChevronDownIcon} size={16} tone="muted" />
        </Pressable>
      ) : (
        titleText
      )}
      <IconButton
        icon={ChevronRightIcon}
        label={t(`common.next.${unit}`)}
        isDisabled={!canGoForward}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

export function YearSwitcher({
  year,
  onChange,
}: {
  year: number;
  onChange: (year: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <PeriodSwitcher
      title={t("common.year", { year })}
      unit="year"
      canGoBack={year > MIN_YEAR}
      canGoForward={year < MAX_YEAR}
      onStep={(step) => onChange(year + step)}
    />
  );
}
