import { type ReactElement, useState } from "react";

import CalendarDaysIcon from "lucide-react-native/icons/calendar-days";
import { View } from "react-native";

import { type LocalDate, MAX_DATE } from "../../domain/date/localDate";
import { useFormatters } from "../../hooks/useFormatters";
import { useServices } from "../../hooks/useServices";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import type { DateStyle } from "../../i18n/formatDate";
import { PickerField } from "./PickerField";
import type { FieldProps } from "./useForm";

type DateFieldProps = {
  label: string;
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  onClear?: () => void;
  error?: string;
  hint?: string;
  dateStyle?: DateStyle;
  /** Where the picker opens while `value` is null; today by default. */
  defaultDate?: LocalDate;
  maximumDate?: LocalDate;
};

export function DateField({
  label,
  value,
  onChange,
  dateStyle,
  defaultDate,
  maximumDate = MAX_DATE,
  ...props
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function formatValue(date: LocalDate): string {
    if (dateStyle === undefined && date === today)
      return t("form.todayDate", { date: formatDate(date, "monthDay") });
    return formatDate(date, dateStyle ?? "date");
  }

  return (
    <View>
      <PickerField
        label={label}
        text={value && formatValue(value)}
        placeholder={t("form.chooseDate")}
        icon={CalendarDaysIcon}
        onPress={() => setIsPickerOpen(true)}
        {...props}
      />
      {isPickerOpen && (
        <DatePicker
          title={label}
          value={value ?? defaultDate ?? today}
          maximumDate={maximumDate}
          onSelect={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

export function OptionalDateField(
  props: Omit<DateFieldProps, "onChange" | "onClear"> & FieldProps<LocalDate | null>,
): ReactElement {
  return <DateField {...props} onClear={() => props.onChange(null)} />;
}
