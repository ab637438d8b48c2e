import { buildAnniversary, buildIdol } from "../../dev/sample/recordBuilders";
import { setNow, setTimeZone, TIME_ZONES } from "../../test/clock";
import {
  createTestServices,
  ignoreWarnings,
  listScheduledDates,
  restartServices,
} from "../../test/testServices";
import { addDays, getDateParts } from "../domain/date/localDate";
import { REMINDER_OFFSETS } from "../domain/reminder/reminderOffset";
import { findAnniversary } from "../repositories/anniversaryRepository";
import { deleteAnniversary, saveAnniversary } from "./anniversaryActions";
import { saveIdol } from "./idolActions";
import { reconcileReminders } from "./reconcileReminders";
import { saveLanguage } from "./settingsActions";

ignoreWarnings();

const aoi = buildIdol({ isMain: true });
const birthday = buildAnniversary({ idolId: aoi.id, day: 20, reminders: ["dayBefore"] });
const listBodies = ({ notifications }) =>
  [...notifications.pending.values()].map(({ body }) => body);

async function createScheduledServices(anniversaries = [birthday]) {
  return restartServices(await createTestServices({ idols: [aoi], anniversaries }));
}

it.each(TIME_ZONES)("schedules at 09:00 local time in %s", async (timeZone) => {
  setTimeZone(timeZone);
  const services = await createScheduledServices();
  expect(await services.notifications.listScheduled()).toMatchObject([
    { title: "Birthday", fireAt: new Date("2026-03-19T09:00").getTime() },
  ]);
});

it("moves the instant after a time-zone change", async () => {
  const services = await createScheduledServices();
  setTimeZone("America/Havana");
  await reconcileReminders(services);
  expect(await services.notifications.listScheduled()).toMatchObject([
    { fireAt: Date.parse("2026-03-19T13:00Z") },
  ]);
});

it("replaces the notifications of an edited anniversary", async () => {
  const services = await createScheduledServices();
  await saveAnniversary(services, birthday.id, { ...birthday, day: 25 });
  expect(listScheduledDates(services)).toEqual(["2026-03-24"]);
});

it("cancels the notifications of a deleted anniversary", async () => {
  const services = await createScheduledServices();
  await deleteAnniversary(services, birthday.id);
  expect(listScheduledDates(services)).toEqual([]);
});

it("rewrites the text after an idol is renamed", async () => {
  const services = await createScheduledServices();
  await saveIdol(services, aoi.id, { ...aoi, name: "Aoi-chan" });
  expect(listBodies(services)).toEqual(["It's tomorrow, Fri 20 Mar · Aoi-chan"]);
});

it("rewrites the text after the language changes", async () => {
  const services = await createScheduledServices();
  await saveLanguage(services, "ja");
  expect(listBodies(services)).toEqual(["明日、3月20日(金)は記念日です · Aoi"]);
});

it("keeps today's reminder while Android is late in delivering it", async () => {
  const services = await createScheduledServices();
  setNow("2026-03-19T09:20");
  await reconcileReminders(services, { rescheduleAll: true });
  expect(listScheduledDates(services)).toEqual(["2026-03-19", "2027-03-19"]);
});

it("records the scheduled ids on the anniversary", async () => {
  const services = await createScheduledServices();
  expect((await findAnniversary(services.database, birthday.id)).notificationIds).toEqual([
    ...services.notifications.pending.keys(),
  ]);
});

it("schedules the other notifications when the system refuses one", async () => {
  const services = await createTestServices({
    anniversaries: [buildAnniversary({ day: 20, reminders: ["sameDay", "dayBefore"] })],
  });
  let scheduleCount = 0;
  services.faults.failWhen((name) => name.startsWith("schedule") && scheduleCount++ === 0);
  await reconcileReminders(services);
  expect(listScheduledDates(services)).toEqual(["2026-03-20"]);
});

describe("with 17 anniversaries of 4 reminders each", () => {
  const anniversaries = Array.from({ length: 17 }, (_, index) =>
    buildAnniversary({
      ...getDateParts(addDays("2026-04-01", index * 10)),
      yearly: false,
      reminders: [...REMINDER_OFFSETS],
    }),
  );

  it("schedules the earliest 60", async () => {
    const dates = listScheduledDates(await createScheduledServices(anniversaries));
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([60, "2026-03-25", "2026-08-19"]);
  });

  it("schedules the rest after earlier ones fire", async () => {
    const services = await createScheduledServices(anniversaries);
    setNow("2026-04-11T10:00");
    services.notifications.deliverDueNotifications();
    await reconcileReminders(services);
    const dates = listScheduledDates(services);
    expect([dates.length, dates.at(-1)]).toEqual([60, "2026-09-08"]);
  });
});
