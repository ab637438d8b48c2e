import fc from "fast-check";

import { setTimeZone, TIME_ZONES } from "../../../test/clock";
import { addDays, getDateParts } from "../date/localDate";
import { getNextOccurrence, getOrdinal } from "./occurrence";

const birthday = { month: 3, day: 12, year: 2000, yearly: true };
const leapDay = { month: 2, day: 29, year: null, yearly: true };

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    ["later this year", birthday, "2026-03-10", "2026-03-12"],
    ["today", birthday, "2026-03-12", "2026-03-12"],
    ["next year once it has passed", birthday, "2026-03-13", "2027-03-12"],
    ["28 February for a leap day in a common year", leapDay, "2027-02-27", "2027-02-28"],
    ["29 February in a leap year", leapDay, "2028-02-27", "2028-02-29"],
    [
      "its own year when that is in the future",
      { ...birthday, year: 2030 },
      "2026-03-13",
      "2030-03-12",
    ],
    [
      "the fixed date when it does not recur",
      { ...birthday, year: 2027, yearly: false },
      "2026-03-10",
      "2027-03-12",
    ],
    [
      "absent when a fixed date has passed",
      { ...birthday, year: 2026, yearly: false },
      "2026-03-13",
      null,
    ],
  ])("the next occurrence is %s", (_title, anniversary, today, expected) => {
    expect(getNextOccurrence(anniversary, today)).toBe(expected);
  });

  it("finds the same next occurrence as a day-by-day search", () => {
    const dates = fc
      .integer({ min: 0, max: 3000 })
      .map((dayCount) => addDays("2024-01-01", dayCount));
    fc.assert(
      fc.property(fc.oneof(dates, fc.constant("2024-02-29")), dates, (original, today) => {
        const matches = (date: string) =>
          date.slice(5) === original.slice(5) ||
          (original.endsWith("02-29") &&
            date.endsWith("02-28") &&
            addDays(date, 1).endsWith("03-01"));
        let expected = today;
        while (!matches(expected)) expected = addDays(expected, 1);

        expect(
          getNextOccurrence({ ...getDateParts(original), year: null, yearly: true }, today),
        ).toBe(expected);
      }),
    );
  });
});

it("gives the age reached on the day itself", () => {
  expect(getOrdinal(birthday, "2026-03-12")).toBe(26);
});

it("gives no ordinal without a year", () => {
  expect(getOrdinal(leapDay, "2028-02-29")).toBeNull();
});

it("gives no ordinal in the first year", () => {
  expect(getOrdinal(birthday, "2000-03-12")).toBeNull();
});
