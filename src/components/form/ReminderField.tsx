import type { ReactElement, ReactNode } from "react";

import BellOffIcon from "lucide-react-native/icons/bell-off";

import type { LocalDate } from "../../domain/date/localDate";
import { REMINDER_OFFSETS, type ReminderOffset } from "../../domain/reminder/reminderOffset";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { useServices } from "../../hooks/useServices";
import { useTranslation } from "../../hooks/useTranslation";
import { Chip, ChipWrap } from "../common/Chip";
import { Notice } from "../common/Notice";
import { OptionalDateField } from "./DateField";
import { Field } from "./Field";
import type { FieldProps } from "./useForm";

/** Shows nothing while notifications are allowed. */
export function NotificationNotice(): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === "granted") return null;
  return (
    <Notice
      icon={BellOffIcon}
      message={t("reminder.permissionOff")}
      // iOS lists the app in its notification settings only after the first prompt.
      actionLabel={t(permission === "askable" ? "reminder.allow" : "common.openSettings")}
      onAction={permission === "askable" ? requestPermission : openSystemSettings}
    />
  );
}

export function ReminderField({ value, onChange }: FieldProps<ReminderOffset[]>): ReactElement {
  const { t } = useTranslation();
  const { requestPermission } = useNotificationPermission();

  function toggleOffset(offset: ReminderOffset): void {
    if (value.length === 0) requestPermission();
    onChange(
      value.includes(offset) ? value.filter((other) => other !== offset) : [...value, offset],
    );
  }

  return (
    <Field label={t("reminder.label")}>
      <ChipWrap>
        {REMINDER_OFFSETS.map((offset) => (
          <Chip
            key={offset}
            role="checkbox"
            label={t(`reminder.offsets.${offset}`)}
            isSelected={value.includes(offset)}
            onPress={() => toggleOffset(offset)}
          />
        ))}
      </ChipWrap>
    </Field>
  );
}

/** An optional date that is reminded, so choosing it asks for notification permission. */
export function RemindedDateField({
  onChange,
  ...props
}: FieldProps<LocalDate | null> & { label: string; hint: string }): ReactElement {
  const { requestPermission } = useNotificationPermission();
  return (
    <OptionalDateField
      {...props}
      onChange={(date) => {
        onChange(date);
        if (date !== null) requestPermission();
      }}
    />
  );
}
