import fc from "fast-check";

import { setTimeZone, TIME_ZONES } from "../../../test/clock";
import {
  addDays,
  addMonths,
  getDayDifference,
  getMonthRange,
  listCalendarWeeks,
  localDateSchema,
  MIN_DATE,
  toInstant,
  toLocalDate,
} from "./localDate";

const dayOffsets = fc.integer({ min: 0, max: 70_000 });

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it("counts calendar days, whatever the time of day", () => {
    expect(getDayDifference("2026-08-27", toLocalDate(new Date("2026-08-25T22:24")))).toBe(2);
  });

  it("counts a day with a clock change as one day", () => {
    expect(getDayDifference("2026-03-09", "2026-03-07")).toBe(2);
  });

  it("converts any date to an instant and back", () => {
    fc.assert(
      fc.property(dayOffsets, (dayCount) => {
        const date = addDays(MIN_DATE, dayCount);
        expect(toLocalDate(toInstant(date))).toBe(date);
      }),
    );
  });

  it("adds the days that it then counts", () => {
    fc.assert(
      fc.property(
        dayOffsets,
        (dayCount) => getDayDifference(addDays(MIN_DATE, dayCount), MIN_DATE) === dayCount,
      ),
    );
  });

  it("lays a month out in weeks that start on Sunday", () => {
    const weeks = listCalendarWeeks("2026-05");
    expect([weeks.length, weeks[0][0], weeks[5][6]]).toEqual([6, "2026-04-26", "2026-06-06"]);
  });
});

it("runs Havana's tests at Havana's offset", () => {
  setTimeZone("America/Havana");
  expect(toInstant("2026-01-01").toISOString()).toBe("2026-01-01T17:00:00.000Z");
});

it("steps months across a year's end", () => {
  expect([addMonths("2026-01", -1), addMonths("2026-12", 1)]).toEqual(["2025-12", "2027-01"]);
});

it("ends a leap February on the 29th", () => {
  expect(getMonthRange("2028-02")).toEqual({ start: "2028-02-01", end: "2028-02-29" });
});

it.each(["2026-02-30", "2026-3-1", "1899-12-31", "2101-01-01"])("rejects the date %s", (date) => {
  expect(localDateSchema.safeParse(date).success).toBe(false);
});
