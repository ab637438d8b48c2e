import { type ReactElement, useState } from "react";

import { Pressable, View } from "react-native";

import { Button } from "../../src/components/common/Button";
import { MonthSwitcher } from "../../src/components/common/MonthSwitcher";
import { Sheet } from "../../src/components/common/Sheet";
import { Text, type Tone } from "../../src/components/common/Text";
import { TextField } from "../../src/components/form/TextField";
import {
  getDateParts,
  getMonth,
  type LocalDate,
  type LocalMonth,
  listCalendarWeeks,
  localDateSchema,
} from "../../src/domain/date/localDate";
import { useFormatters } from "../../src/hooks/useFormatters";
import { useTranslation } from "../../src/hooks/useTranslation";
import type { DatePickerProps } from "../../src/platform/deviceServices";

/** A calendar, and a text field for dates that are years away. */
export function PreviewDatePicker({
  title,
  value,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [text, setText] = useState(value);
  const [month, setMonth] = useState(getMonth(value));
  const isSelectable = (date: string): boolean =>
    localDateSchema.safeParse(date).success && date <= maximumDate;

  function changeText(newText: string): void {
    setText(newText);
    if (isSelectable(newText)) setMonth(getMonth(newText));
  }

  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <MonthSwitcher month={month} onChange={setMonth} />
      <View>
        {listCalendarWeeks(month).map((week) => (
          <View key={week[0]} className="flex-row">
            {week.map((date) => (
              <Pressable
                key={date}
                role="radio"
                aria-label={formatDate(date, "longDate")}
                aria-checked={date === text}
                disabled={!isSelectable(date)}
                onPress={() => changeText(date)}
                className={`h-11 flex-1 items-center justify-center rounded-input ${date === text ? "bg-tint" : ""} ${isSelectable(date) ? "" : "opacity-30"}`}
              >
                <Text
                  weight={date === text ? "bold" : "regular"}
                  tone={getDayTone(date, text, month)}
                  isNumeric
                >
                  {getDateParts(date).day}
                </Text>
              </Pressable>
            ))}
          </View>
        ))}
      </View>
      <TextField label="YYYY-MM-DD" value={text} onChange={changeText} />
      <Button
        label={t("common.done")}
        isDisabled={!isSelectable(text)}
        onPress={() => onSelect(text)}
      />
    </Sheet>
  );
}

function getDayTone(date: LocalDate, selectedDate: LocalDate, month: LocalMonth): Tone {
  if (date === selectedDate) return "accent";
  return getMonth(date) === month ? "text" : "muted";
}
