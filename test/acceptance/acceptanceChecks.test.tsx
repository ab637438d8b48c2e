import { screen, within } from "@testing-library/react-native";

import { buildExpense, buildIdol, CATEGORY_IDS } from "../../dev/sample/recordBuilders";
import { countCurrentRecords } from "../../src/backup/snapshot";
import { getPalette } from "../../src/theme/palette";
import { ThemeScope } from "../../src/theme/ThemeScope";
import {
  choose,
  expectNoText,
  expectText,
  fill,
  getControl,
  getTab,
  listPhotoImages,
  listTexts,
  openTab,
  pickDate,
  press,
  renderApp,
} from "../appDriver";
import { createSmallSample, exportBytes } from "../backupHelpers";
import { createTestServices, listScheduledDates, readUserData } from "../testServices";

const aoi = buildIdol({ name: "Aoi", color: "#3A7BD5", isMain: true });
const hinata = buildIdol({ name: "Hinata", color: "#F5B301" });

function expectThemeColor(activeTab: string, color: string) {
  expect(within(getTab(activeTab)).getByText(activeTab)).toHaveStyle({
    color: getPalette(color, "light").accent,
  });
  // Filled buttons take their colour from the scope above them.
  expect(screen.UNSAFE_getAllByType(ThemeScope)[0].props.color).toBe(color);
}

async function fillAnniversary(date: string) {
  await press(/No anniversaries yet/);
  await pickDate("Date", date);
}

async function chooseAllReminders() {
  for (const label of ["On the day", "Day before", "3 days before", "1 week before"])
    await press(label, "checkbox");
}

it("1. First idol becomes main", async () => {
  await renderApp();

  await press("Add your first idol");
  await fill("Name", "Aoi");
  await fill("Hex colour", "#3A7BD5");
  await press("Save");

  expect(getControl("button", /^Aoi/)).toHaveTextContent(/Main/);
  expectThemeColor("Idols", "#3A7BD5");
});

it("2. Changing the main idol", async () => {
  await renderApp({ idols: [aoi, hinata] });

  await openTab("Idols");
  await press("Hinata");
  await press("Edit");
  await press("Set as main", "switch");
  await press("Save");

  expect(getControl("button", /^Hinata/)).toHaveTextContent(/Main/);
  expect(listTexts(/^Main$/)).toHaveLength(1);
  expectThemeColor("Idols", "#F5B301");
});

it("3. Yearly countdown", async () => {
  await renderApp({ idols: [aoi] });

  await fillAnniversary("2000-03-12");
  await press("Save");
  await press("See all: Coming up");

  expectText("Anniversaries", "D-2", "Thu 12 Mar · turns 26");
});

it("4. Passed birthday rolls forward", async () => {
  await renderApp({ idols: [aoi] });

  await fillAnniversary("2000-03-05");
  await press("Save");

  expectText("D-360", "Fri 5 Mar 2027 · turns 27");
});

it("5. Reminders scheduled", async () => {
  const device = await renderApp({ idols: [aoi] });

  await fillAnniversary("2000-03-20");
  await chooseAllReminders();
  await press("Save");

  expect(listScheduledDates(device)).toEqual([
    "2026-03-13",
    "2026-03-17",
    "2026-03-19",
    "2026-03-20",
  ]);
});

it("6. Reminder without permission", async () => {
  const device = await renderApp(
    { idols: [aoi] },
    ({ notifications }) => (notifications.permission = "denied"),
  );

  await fillAnniversary("2000-03-20");
  await chooseAllReminders();
  expectText("Notifications are off, so reminders won't arrive.");
  await press("Save");

  expectText("Aoi's birthday", "D-10");
  expect(listScheduledDates(device)).toEqual([]);
});

it("7. Merch recorded as expense", async () => {
  await renderApp({
    idols: [aoi],
    expenses: [buildExpense({ amount: 1000, categoryId: CATEGORY_IDS.merch })],
  });

  await press(/No merch yet/);
  await fill("Name", "Tour acrylic stand");
  await fill("Price", "3000");
  await press("Also record as expense", "checkbox");
  await choose("Merch");
  await press("Save");
  await openTab("Expenses");

  expectText("¥4,000");
  expect(getControl("checkbox", "Merch · 2 entries · ¥4,000 · 100.0%")).toBeOnTheScreen();
});

it("8. Month-over-month change", async () => {
  await renderApp({
    expenses: [
      buildExpense({ date: "2026-02-28", amount: 10_000 }),
      buildExpense({ date: "2026-03-01", amount: 15_000 }),
    ],
  });

  await openTab("Expenses");

  expectText("+50% vs Feb");
});

it("9. Archived category", async () => {
  await renderApp({
    expenses: [buildExpense({ notes: "Night bus", categoryId: CATEGORY_IDS.travel })],
  });

  await openTab("Expenses");
  await press("Categories");
  await press("Archive: Travel");
  await press("Back");
  expectText("Travel · Unassigned");
  await press("Add expense");

  expectText("Tickets");
  expectNoText("Travel");
});

it("10. Idol filter", async () => {
  await renderApp({
    idols: [aoi, hinata],
    expenses: [
      buildExpense({ idolId: aoi.id, amount: 9800, notes: "Tour ticket" }),
      buildExpense({
        idolId: hinata.id,
        amount: 490,
        notes: "Membership",
        categoryId: CATEGORY_IDS.media,
      }),
    ],
  });

  await openTab("Expenses");
  await choose("Hinata");

  expect(listTexts(/^¥/)).toEqual(["¥490", "¥490", "¥490"]);
  expectText("Membership");
  expectNoText("Tour ticket", "Tickets");
});

it("11. Backup and restore", async () => {
  const oldDevice = await renderApp(createSmallSample());
  await openTab("Settings");
  await press("Export backup");
  screen.unmount();

  const newDevice = await renderApp(
    {},
    (device) => (device.pickedDocument = oldDevice.sharedFiles[0].bytes),
  );
  await press("Restore from a backup");
  await press("Replace");
  await press("Done");

  expect(await countCurrentRecords(newDevice.database)).toEqual({
    idols: 1,
    anniversaries: 1,
    merch: 1,
    expenses: 1,
    diaryEntries: 1,
    photos: 3,
    categories: 5,
  });
  const shownPhotos = listPhotoImages().map(({ props }) =>
    newDevice.photoDirectory.files.get(props.source.uri.split("/").at(-1)),
  );
  expect(new Set(shownPhotos.map((bytes) => Buffer.from(bytes).toString()))).toEqual(
    new Set(["bytes of a-idol.jpg", "bytes of a-merch.jpg", "bytes of a-entry.jpg"]),
  );
});

it("12. Corrupt backup", async () => {
  const backup = await exportBytes(await createTestServices(createSmallSample("other")));
  const device = await renderApp(
    createSmallSample(),
    (device) => (device.pickedDocument = backup.slice(0, -100)),
  );
  const dataBefore = await readUserData(device);

  await openTab("Settings");
  await press("Restore backup");

  expectText("This backup is incomplete. Copy or download it again.");
  expect(await readUserData(device)).toEqual(dataBefore);
});
