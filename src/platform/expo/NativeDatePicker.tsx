import { type ReactElement, useEffect, useEffectEvent, useState } from "react";

import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform, View } from "react-native";

import { Button } from "../../components/common/Button";
import { Sheet } from "../../components/common/Sheet";
import { MIN_DATE, toInstant, toLocalDate } from "../../domain/date/localDate";
import { useLanguage } from "../../hooks/useLanguage";
import { useTranslation } from "../../hooks/useTranslation";
import { usePalette } from "../../theme/ThemeScope";
import type { DatePickerProps } from "../deviceServices";

function AndroidDatePicker({ value, maximumDate, onSelect, onCancel }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "date",
      value: toInstant(value),
      // Without a minimum, the dialog stops at 1970.
      minimumDate: toInstant(MIN_DATE),
      maximumDate: toInstant(maximumDate),
      onValueChange: (_event, instant) => onSelect(toLocalDate(instant)),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

/** iOS has no date dialog, so its inline calendar goes into a sheet. */
function IosDatePicker({
  title,
  value,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const language = useLanguage();
  const [date, setDate] = useState(value);
  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <View className="items-center">
        <DateTimePicker
          mode="date"
          display="inline"
          locale={language}
          accentColor={palette.accent}
          themeVariant={palette.scheme}
          value={toInstant(date)}
          minimumDate={toInstant(MIN_DATE)}
          maximumDate={toInstant(maximumDate)}
          onValueChange={(_event, instant) => setDate(toLocalDate(instant))}
        />
      </View>
      <Button label={t("common.done")} onPress={() => onSelect(date)} />
    </Sheet>
  );
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === "android" ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}
