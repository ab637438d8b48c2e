import { screen } from "@testing-library/react-native";

import { buildExpense, buildMerchItem } from "../../dev/sample/recordBuilders";
import type { SampleData } from "../../dev/sample/writeSample";
import { listCategories } from "../../src/repositories/categoryRepository";
import {
  choose,
  expectText,
  fill,
  getControl,
  getTab,
  listTexts,
  openTab,
  press,
  renderApp,
} from "../appDriver";

async function openSettings(sample: SampleData = {}, configure?) {
  const device = await renderApp(sample, configure);
  await openTab("Settings");
  return device;
}

it("keeps face values on screen when the currency changes", async () => {
  await openSettings({
    expenses: [buildExpense({ amount: 3000 })],
    merch: [buildMerchItem({ price: 3000 })],
  });
  await press(/Currency/);
  await choose("$");
  await choose("2");
  await press("Save");
  await openTab("Home");
  expect(listTexts(/^\$/)).toEqual(["$3,000.00", "$3,000.00"]);
});

it("says how many amounts a change of decimals would round", async () => {
  await openSettings({
    settings: { currencyDecimals: 2 },
    expenses: [buildExpense({ amount: 1250 }), buildExpense({ amount: 99 })],
  });
  await press(/Currency/);
  await choose("0");
  await press("Save");
  expectText(/^2 amounts would be rounded/);
});

it("switches to Japanese", async () => {
  await openSettings();
  await press(/Language/);
  await choose("日本語");
  expect(getTab("推し")).toBeOnTheScreen();
});

it("switches to the dark appearance", async () => {
  const device = await openSettings();
  await press(/Appearance/);
  await choose("Dark");
  expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({ color: "#FAFAF9" });
  expect(device.setAppearance).toHaveBeenLastCalledWith("dark", true);
});

it("opens system settings when notifications are off", async () => {
  const device = await openSettings(
    {},
    ({ notifications }) => (notifications.permission = "denied"),
  );
  expectText("Off");
  await press("Notifications");
  expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
});

it("shares the expenses as a CSV file", async () => {
  const device = await openSettings({ expenses: [buildExpense()] });
  await press("Export expenses as CSV");
  expect(device.sharedFiles).toMatchObject([
    { name: "tomoshi-expenses-2026-03-10.csv", mimeType: "text/csv" },
  ]);
});

describe("the category manager", () => {
  async function openCategories() {
    const device = await openSettings();
    await press(/Categories/);
    return device;
  }

  it("adds a category with an icon", async () => {
    const device = await openCategories();
    await press("Add category");
    await fill("Name", "Fan letters");
    await choose("Letter");
    await press("Save");
    expect((await listCategories(device.database)).at(-1)).toMatchObject({
      name: "Fan letters",
      icon: "letter",
    });
  });

  it("renames a category", async () => {
    await openCategories();
    await press(/^Travel/);
    await fill("Name", "Tour trips");
    await press("Save");
    expectText("Tour trips");
  });

  it("shows a duplicate name at the field", async () => {
    await openCategories();
    await press("Add category");
    await fill("Name", "tickets");
    await press("Save");
    expectText("Another category has this name. It may be archived.");
  });

  it("unarchives a category", async () => {
    await openCategories();
    await press("Archive: Media");
    await press("Unarchive: Media");
    expect(getControl("button", "Archive: Media")).toBeOnTheScreen();
  });
});
