import fc from "fast-check";

import {
  buildAnniversary,
  buildDiaryEntry,
  buildMerchItem,
} from "../../../dev/sample/recordBuilders";
import { setTimeZone, TIME_ZONES } from "../../../test/clock";
import { toInstant } from "../date/localDate";
import { REMINDER_OFFSETS } from "./reminderOffset";
import { planReminders } from "./reminderPlan";

const NO_SOURCES = { anniversaries: [], diaryEntries: [], merchItems: [] };

function planDates(sources, localTime = "2026-03-10T10:00") {
  return planReminders({ ...NO_SOURCES, ...sources }, new Date(localTime)).map(({ date }) => date);
}

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));
  const onTheTenth = { anniversaries: [buildAnniversary({ day: 10, reminders: ["sameDay"] })] };

  it("plans today's reminder before 09:00", () => {
    expect(planDates(onTheTenth, "2026-03-10T08:59")).toEqual(["2026-03-10"]);
  });

  it("plans next year's reminder from 09:00", () => {
    expect(planDates(onTheTenth, "2026-03-10T09:00")).toEqual(["2027-03-10"]);
  });

  it("moves only the passed offsets of a yearly anniversary to next year", () => {
    const anniversaries = [buildAnniversary({ day: 12, reminders: [...REMINDER_OFFSETS] })];
    expect(planDates({ anniversaries })).toEqual([
      "2026-03-11",
      "2026-03-12",
      "2027-03-05",
      "2027-03-09",
    ]);
  });

  it("skips the passed offsets of a fixed date", () => {
    const anniversaries = [
      buildAnniversary({ day: 12, year: 2026, yearly: false, reminders: [...REMINDER_OFFSETS] }),
    ];
    expect(planDates({ anniversaries })).toEqual(["2026-03-11", "2026-03-12"]);
  });

  it("reminds of a January anniversary in December", () => {
    expect(
      planDates({
        anniversaries: [buildAnniversary({ month: 1, day: 3, reminders: ["oneWeek"] })],
      }),
    ).toEqual(["2026-12-27"]);
  });

  it("plans each offset once, in the future, earliest first, up to the limit", () => {
    const anniversary = fc
      .record({
        month: fc.integer({ min: 1, max: 12 }),
        day: fc.integer({ min: 1, max: 28 }),
        reminders: fc.subarray([...REMINDER_OFFSETS]),
      })
      .map((fields) => buildAnniversary(fields));
    const instants = fc.date({
      min: new Date("2026-01-01"),
      max: new Date("2029-01-01"),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(
        fc.array(anniversary, { maxLength: 40, size: "max" }),
        instants,
        (anniversaries, now) => {
          const plan = planReminders({ ...NO_SOURCES, anniversaries }, now);
          const times = plan.map(({ date }) => toInstant(date, 9).getTime());

          expect(new Set(plan.map(({ id }) => id)).size).toBe(
            Math.min(60, anniversaries.flatMap(({ reminders }) => reminders).length),
          );
          expect(times).toEqual([...times].sort((first, second) => first - second));
          expect(
            times.every((time) => time > now.getTime() && time < now.getTime() + 367 * 86_400_000),
          ).toBe(true);
        },
      ),
    );
  });
});

it.each([
  ["applied", ["2026-03-15", "2026-04-05"]],
  ["won", ["2026-03-19", "2026-03-20", "2026-04-05"]],
  ["paid", ["2026-04-05"]],
  ["lost", []],
])("plans the reminders of a ticket that is %s", (ticketStatus, expected) => {
  const entry = buildDiaryEntry({
    date: "2026-04-05",
    reminders: ["sameDay"],
    ticketStatus,
    resultDate: "2026-03-15",
    paymentDeadline: "2026-03-20",
  });
  expect(planDates({ diaryEntries: [entry] })).toEqual(expected);
});

it("reminds of a pre-order on its expected date", () => {
  expect(
    planDates({
      merchItems: [buildMerchItem({ status: "preordered", expectedDate: "2026-05-20" })],
    }),
  ).toEqual(["2026-05-20"]);
});
