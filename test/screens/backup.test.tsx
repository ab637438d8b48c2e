import { screen } from "@testing-library/react-native";

import { buildExpense } from "../../dev/sample/recordBuilders";
import { ThemeScope } from "../../src/theme/ThemeScope";
import {
  changeAppState,
  expectNoText,
  expectText,
  fill,
  flushUpdates,
  openTab,
  press,
  renderApp,
} from "../appDriver";
import { createSmallSample, editJsonEntry, exportBytes } from "../backupHelpers";
import { setNow } from "../clock";
import { createTestServices, listScheduledDates, readUserData } from "../testServices";

const createBackup = async () => exportBytes(await createTestServices(createSmallSample()));

async function pickBackup(bytes: Uint8Array | null, configure?) {
  const device = await renderApp(
    { expenses: [buildExpense(), buildExpense()] },
    (device) => (device.pickedDocument = bytes),
  );
  await openTab("Settings");
  configure?.(device);
  await press("Restore backup");
  return device;
}

it("shows the current counts beside the backup's before replacing", async () => {
  await pickBackup(await createBackup());
  expectText("Replace all data?");
  for (const label of [
    "Expenses: 2 now, 1 in the backup",
    "Diary entries: 0 now, 1 in the backup",
    "Photos: 0 now, 3 in the backup",
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it("changes nothing and leaves no file when the summary is cancelled", async () => {
  const device = await pickBackup(await createBackup());
  await press("Cancel");
  expect((await readUserData(device)).expenses).toHaveLength(2);
  expect([device.photoDirectory.files.size, device.temporaryDirectory.files.size]).toEqual([0, 0]);
});

it("shows nothing when no file is picked", async () => {
  await pickBackup(null);
  expect(screen.queryByTestId("modal")).toBeNull();
});

it("applies the restored theme and settings at once", async () => {
  await pickBackup(await createBackup());
  await press("Replace");
  await press("Done");
  expectText("$ · 2 decimals");
  expect(screen.UNSAFE_getAllByType(ThemeScope)[0].props.color).toBe("#3A7BD5");
});

it("says that a backup is from a newer version", async () => {
  await pickBackup(
    editJsonEntry(
      await createBackup(),
      "manifest.json",
      (manifest) => (manifest.formatVersion = 2),
    ),
  );
  expectText(/^This backup is from a newer version/);
});

it("says that storage is full", async () => {
  await pickBackup(await createBackup(), ({ faults }) =>
    faults.failWhen(
      (name) => name.startsWith("writeFile"),
      "write failed: ENOSPC (No space left on device)",
    ),
  );
  expectText(/storage is full/);
});

it("shows an export's progress, and shares nothing after Cancel", async () => {
  const device = await renderApp(createSmallSample());
  await openTab("Settings");
  const resume = device.faults.pauseWhen((name) => name.startsWith("readFile"));
  await press("Export backup");
  expectText("Making your backup", "Photo 1 of 3");

  await flushUpdates(600);
  await press("Cancel");
  resume();
  await flushUpdates();

  expectText("Not exported yet");
  expect([device.sharedFiles, screen.queryByTestId("modal")]).toEqual([[], null]);
});

it("tells how many photos an export left out", async () => {
  await renderApp(createSmallSample(), ({ photoDirectory }) =>
    photoDirectory.files.delete("a-idol.jpg"),
  );
  await openTab("Settings");
  await press("Export backup");
  expectText("1 photo is missing or damaged on this phone and was left out.");
});

it("shows when the last export was", async () => {
  await renderApp();
  await openTab("Settings");
  await press("Export backup");
  await press("Done");
  setNow("2026-03-13T10:00");
  await changeAppState("active");
  expectText("Last exported 3 days ago");
});

describe("30 days after an unexported change", () => {
  beforeEach(async () => {
    await renderApp();
    await press(/Nothing spent this month/);
    await fill("Amount", "500");
    await press("Save");
    setNow("2026-04-09T10:00");
    await changeAppState("active");
  });

  it("reminds on Home until the reminder is dismissed", async () => {
    expectText("Time for a backup");
    await press("Remind me later");
    expectNoText("Time for a backup");
  });

  it("stops reminding after an export", async () => {
    await press(/Time for a backup/);
    await press("Done");
    expectNoText("Time for a backup");
  });
});

it("asks for notification permission when the restored data has reminders", async () => {
  const device = await pickBackup(
    await createBackup(),
    ({ notifications }) => (notifications.permission = "askable"),
  );
  await press("Replace");
  expect(listScheduledDates(device)).toHaveLength(4);
});

it("completes the restore when a double tap on Replace lands on Cancel", async () => {
  const device = await pickBackup(await createBackup());
  const resume = device.faults.pauseWhen((name) => name.includes("INSERT INTO photos"));
  await press("Replace");
  await press("Cancel");
  resume();
  await flushUpdates();
  expectText("Welcome back");
});
