import { Text, TextInput } from "react-native";

import { MIN_DATE } from "../../src/domain/date/localDate";
import type { DatePickerProps, PhotoViewerProps } from "../../src/platform/deviceServices";

/** Takes a date as text, and refuses what the native pickers cannot select. */
export function FakeDatePicker({ value, maximumDate, onSelect, onCancel }: DatePickerProps) {
  function selectDate(date: string) {
    if (date < MIN_DATE || date > maximumDate)
      throw new Error(`date ${date} is outside the picker's range`);
    onSelect(date);
  }
  return (
    <TextInput
      aria-label="Date picker"
      defaultValue={value}
      onChangeText={selectDate}
      onBlur={onCancel}
    />
  );
}

export function FakePhotoViewer({ uris, initialIndex }: PhotoViewerProps) {
  return <Text>{`Viewing ${uris[initialIndex]}`}</Text>;
}
