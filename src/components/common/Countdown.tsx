import type { ReactElement } from "react";

import { View } from "react-native";

import type { LocalDate } from "../../domain/date/localDate";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { formatCountdown } from "../../i18n/formatCountdown";
import { usePalette } from "../../theme/ThemeScope";
import { Badge } from "./Badge";
import { Text } from "./Text";

type CountdownProps = {
  /** Null when the date has passed. */
  date: LocalDate | null;
  color?: string;
};

export function Countdown({ date, color }: CountdownProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const palette = usePalette(color);
  const label = date && formatCountdown(t, date, today);
  if (label === null) return <Badge variant="neutral" label={t("common.passed")} />;
  if (date === today) {
    return (
      <View
        className="rounded-full border px-2.5 py-1"
        style={{ backgroundColor: palette.primary, borderColor: palette.outline }}
      >
        <Text variant="label" weight="bold" style={{ color: palette.onPrimary }}>
          {label}
        </Text>
      </View>
    );
  }
  return (
    <Text variant="subtitle" isNumeric style={{ color: palette.accent }}>
      {label}
    </Text>
  );
}
