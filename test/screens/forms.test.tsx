import { act, fireEvent, screen } from "@testing-library/react-native";

import { findLatestDraft } from "../../src/repositories/draftRepository";
import { listIdols } from "../../src/repositories/idolRepository";
import {
  answerAlert,
  expectNoText,
  expectText,
  fill,
  flushUpdates,
  getControl,
  getInput,
  openTab,
  press,
  renderApp,
  restartApp,
} from "../appDriver";
import type { TestDevice } from "../fakes/testDevice";
import { ignoreWarnings, readUserData } from "../testServices";

ignoreWarnings();

async function openIdolForm() {
  const device = await renderApp();
  await press("Add your first idol");
  return device;
}

async function pickPhoto(device: TestDevice, uri: string, source = "Choose from library") {
  device.pickedUris = [uri];
  await press("Add photo");
  await press(source);
}

it("shows an over-long text's message at the field and keeps the text", async () => {
  await openIdolForm();
  await fill("Name", "あ".repeat(51));
  await press("Save");
  expect(screen.getByRole("alert")).toHaveTextContent("Use 50 characters or fewer.");
  expect(getInput("Name")).toHaveDisplayValue("あ".repeat(51));
});

it("clears a field's message once it is corrected", async () => {
  await openIdolForm();
  await press("Save");
  expectText("This can't be empty.");
  await fill("Name", "Aoi");
  expectNoText("This can't be empty.");
});

it("never writes to or remounts an input while the user composes text", async () => {
  await openIdolForm();
  const input = getInput("Name");
  await fill("Name", "あお");
  expect(getInput("Name")).toBe(input);
  expect([input.props.value, input.props.defaultValue, input.props.maxLength]).toEqual([
    undefined,
    "",
    undefined,
  ]);
});

it("writes once on a double tap of Save", async () => {
  const device = await openIdolForm();
  await fill("Name", "Aoi");
  const saveButton = getControl("button", "Save");

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await flushUpdates();

  expect(await listIdols(device.database)).toHaveLength(1);
});

it.each(["BEGIN", "INSERT INTO idols", "DELETE FROM drafts", "COMMIT"])(
  "keeps the input and photo when %s fails, and saves on retry",
  async (step) => {
    const device = await openIdolForm();
    await fill("Name", "Aoi");
    await pickPhoto(device, "portrait");
    device.faults.failWhen((name) => name.includes(step), "database or disk is full");

    await press("Save");
    expectText(/Not saved. Your phone's storage is full/);
    expect(getInput("Name")).toHaveDisplayValue("Aoi");
    device.faults.clear();
    await press("Save");

    expect((await readUserData(device)).idols).toMatchObject([
      { name: "Aoi", photoPath: "portrait" },
    ]);
  },
);

it("stays open when the user keeps editing", async () => {
  const device = await openIdolForm();
  await fill("Name", "Aoi");
  await press("Close");
  await answerAlert(device, "Keep editing");
  expect(getInput("Name")).toHaveDisplayValue("Aoi");
});

it("leaves no draft or photo when changes are discarded", async () => {
  const device = await openIdolForm();
  await pickPhoto(device, "portrait");
  await press("Close");
  await answerAlert(device, "Discard");
  await flushUpdates(1000);
  expectText("Who do you cheer for?");
  expect([await findLatestDraft(device.database), device.photoDirectory.files.size]).toEqual([
    null,
    0,
  ]);
});

it("closes without a question when nothing changed", async () => {
  const device = await openIdolForm();
  await press("Close");
  expectText("Who do you cheer for?");
  expect(device.openAlerts).toEqual([]);
});

it("saves without a photo after the camera is denied", async () => {
  const device = await openIdolForm();
  device.isCameraAllowed = false;
  await fill("Name", "Aoi");
  await pickPhoto(device, "portrait", "Take a photo");
  expectText(/isn't allowed to use the camera/);
  await press("Save");
  expect(await listIdols(device.database)).toMatchObject([{ name: "Aoi", photoPath: null }]);
});

it("resumes with its text and the photo after Android destroys the activity during picking", async () => {
  const device = await openIdolForm();
  await fill("Name", "Aoi");
  device.images.pickFromLibrary = () => new Promise(() => {});
  await pickPhoto(device, "unused");

  device.pendingUris = ["portrait"];
  await restartApp(device);
  await press("Save");

  expect((await readUserData(device)).idols).toMatchObject([
    { name: "Aoi", photoPath: "portrait" },
  ]);
});

it("moves an input's default to the typed text when its style changes", async () => {
  await renderApp({ settings: { monthlyBudget: 1_000_000 } });
  await openTab("Settings");
  await press("Monthly budget");

  // The eighth digit makes the font smaller.
  await fill("Budget for each month", "10000000");

  expect(getInput("Budget for each month")).toHaveProp("defaultValue", "10000000");
});
