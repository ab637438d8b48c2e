import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getDayDifference, type LocalDate } from "../../domain/date/localDate";
import { useToday } from "../../hooks/useToday";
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
  if (date === null || date < today) return <Badge variant="neutral" label={t("common.passed")} />;
  if (date === today) {
    return (
      <View
        className="rounded-full border px-2.5 py-1"
        style={{ backgroundColor: palette.primary, borderColor: palette.outline }}
      >
        <Text variant="label" weight="bold" style={{ color: palette.onPrimary }}>
          {t("common.today")}
        </Text>
      </View>
    );
  }
  return (
    <Text variant="subtitle" isNumeric style={{ color: palette.accent }}>
      {`D-${getDayDifference(date, today)}`}
    </Text>
  );
}
