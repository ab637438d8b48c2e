import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { setTimeZone, TIME_ZONES } from "../../../test/clock";
import { toLocalDate } from "../../domain/date/localDate";
import { NativeDatePicker } from "./NativeDatePicker";

function renderPicker(onSelect = jest.fn()) {
  render(
    <NativeDatePicker
      title="Date"
      value="2026-03-08"
      maximumDate="2026-12-31"
      onSelect={onSelect}
      onCancel={jest.fn()}
    />,
  );
  return jest.mocked(Platform.OS === "android" ? DateTimePickerAndroid.open : DateTimePicker).mock
    .lastCall[0];
}

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it("opens on the local date, with a minimum of 1900", () => {
    const { value, minimumDate } = renderPicker();
    expect([toLocalDate(value), toLocalDate(minimumDate)]).toEqual(["2026-03-08", "1900-01-01"]);
  });

  it.each(["2025-12-09T00:30", "2025-12-09T23:30"])("reports the local date of %s", (localTime) => {
    const onSelect = jest.fn();
    const { onValueChange } = renderPicker(onSelect);

    act(() => onValueChange({}, new Date(localTime)));
    if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(onSelect.mock.calls).toEqual([["2025-12-09"]]);
  });
});
