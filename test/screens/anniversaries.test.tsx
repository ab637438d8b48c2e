import { act, screen } from "@testing-library/react-native";

import { buildAnniversary, buildIdol } from "../../dev/sample/recordBuilders";
import {
  changeAppState,
  choose,
  expectNoText,
  expectText,
  fill,
  flushUpdates,
  getControl,
  getInput,
  listTexts,
  pickDate,
  press,
  renderApp,
  restartApp,
} from "../appDriver";
import { setNow, setTimeZone, TIME_ZONES } from "../clock";
import { listScheduledDates } from "../testServices";

const aoi = buildIdol({ name: "Aoi", isMain: true });
const birthday = buildAnniversary({ title: "Aoi's birthday", idolId: aoi.id, day: 12, year: 2000 });

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it("turns D-1 into Today as midnight passes", async () => {
    setNow("2026-03-11T23:59:50");
    await renderApp({ idols: [aoi], anniversaries: [birthday] });
    expectText("D-1");

    await flushUpdates(12_000);

    expectText("Today", /turns 26/);
  });

  it("counts whole days late in the evening", async () => {
    setNow("2026-08-25T22:24");
    await renderApp({ anniversaries: [buildAnniversary({ month: 8, day: 27 })] });
    expectText("D-2");
  });
});

it("follows the date after a return from the background", async () => {
  await renderApp({ idols: [aoi], anniversaries: [birthday] });
  setNow("2026-03-11T08:00");
  await changeAppState("active");
  expectText("Wed 11 Mar", "D-1");
});

it("keeps a date picked in UTC−5 when it is reopened in UTC+9", async () => {
  setTimeZone("America/Havana");
  const device = await renderApp();
  await press(/No anniversaries yet/);
  await pickDate("Date", "2001-12-09");
  await press("Save");

  setTimeZone("Asia/Tokyo");
  await restartApp(device);
  await press(/^Birthday/);

  expectText("9 December 2001");
});

it("shows the next three on Home, without passed ones", async () => {
  const passed = buildAnniversary({ title: "Event passed", year: 2026, day: 1, yearly: false });
  const upcoming = [14, 11, 13, 12].map((day) => buildAnniversary({ title: `Event ${day}`, day }));
  await renderApp({ anniversaries: [passed, ...upcoming] });
  expect(listTexts(/^Event/)).toEqual(["Event 11", "Event 12", "Event 13"]);
});

it("lists a passed date last, as Passed", async () => {
  await renderApp({
    anniversaries: [
      buildAnniversary({ year: 2026, day: 1, yearly: false }),
      buildAnniversary({ kind: "debut", year: 2023 }),
    ],
  });
  await press("See all: Coming up");
  expect(listTexts(/^(D-|Passed)/)).toEqual(["D-2", "Passed"]);
});

it("filters the list by idol", async () => {
  await renderApp({
    idols: [aoi],
    anniversaries: [birthday, buildAnniversary({ title: "Group debut" })],
  });
  await press("See all: Coming up");
  await choose("Aoi");
  expectText("Aoi's birthday");
  expectNoText("Group debut");
});

describe("the form", () => {
  async function openForm(configure?) {
    const device = await renderApp({ idols: [aoi] }, configure);
    await press(/No anniversaries yet/);
    return device;
  }

  it("suggests a title for the chosen kind", async () => {
    await openForm();
    await choose("First live");
    expect(getInput("Title")).toHaveDisplayValue("Aoi's first live");
  });

  it("keeps a title that the user wrote", async () => {
    await openForm();
    await fill("Title", "The day we met");
    await choose("Debut");
    expect(getInput("Title")).toHaveDisplayValue("The day we met");
  });

  it("turns the year on when recurrence is turned off", async () => {
    await openForm();
    await press("I know the year", "switch");
    await press("Repeats every year", "switch");
    expect(getControl("switch", "I know the year")).toBeChecked();
  });

  it("asks for permission at the first reminder, and not at launch", async () => {
    const { notifications } = await openForm(
      (device) => (device.notifications.permission = "askable"),
    );
    expect(notifications.promptCount).toBe(0);

    await press("On the day", "checkbox");
    await press("Day before", "checkbox");

    expect(notifications.promptCount).toBe(1);
    expectNoText(/Notifications are off/);
  });

  it("links the permission banner to system settings", async () => {
    const device = await openForm(({ notifications }) => (notifications.permission = "denied"));
    await press("On the day", "checkbox");
    await press("Open settings");
    expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe("notifications", () => {
  const sample = { idols: [aoi], anniversaries: [{ ...birthday, reminders: ["sameDay"] }] };

  it("are scheduled once permission is granted in system settings", async () => {
    const device = await renderApp(
      sample,
      ({ notifications }) => (notifications.permission = "denied"),
    );
    device.notifications.permission = "granted";
    await changeAppState("active");
    expect(listScheduledDates(device)).toEqual(["2026-03-12"]);
  });

  it("are scheduled for next year after one fires", async () => {
    const device = await renderApp(sample);
    setNow("2026-03-12T09:00:01");
    device.notifications.deliverDueNotifications();
    await flushUpdates();
    expect(listScheduledDates(device)).toEqual(["2027-03-12"]);
  });

  it("open their record from a cold start", async () => {
    await renderApp(sample, ({ notifications }) =>
      notifications.tapNotification({ kind: "anniversary", recordId: birthday.id }),
    );
    expect(getInput("Title")).toHaveDisplayValue("Aoi's birthday");
  });

  it("close an open sheet that would cover their record", async () => {
    const { notifications } = await renderApp(sample);
    await press("Add");
    await act(async () =>
      notifications.tapNotification({ kind: "anniversary", recordId: birthday.id }),
    );
    await flushUpdates();
    expect(screen.queryByTestId("modal", { includeHiddenElements: true })).toBeNull();
  });

  it("say so when their record has been deleted", async () => {
    await renderApp(sample, ({ notifications }) =>
      notifications.tapNotification({ kind: "preorder", recordId: "deleted" }),
    );
    expectText("This is no longer here");
  });
});

describe("an anniversary without a year", () => {
  beforeEach(async () => {
    await renderApp({ anniversaries: [buildAnniversary()] });
    await press("Birthday");
  });

  it("takes its next occurrence when recurrence is turned off", async () => {
    await press("Repeats every year", "switch");
    expectText("12 March 2026");
  });

  it("asks for the date again when the year becomes known", async () => {
    await press("I know the year", "switch");
    expect(getControl("button", "Date: Choose")).toBeOnTheScreen();
  });
});
