import { screen } from "@testing-library/react-native";

import { buildExpense, buildIdol, buildMerchItem } from "../../dev/sample/recordBuilders";
import { listIdols } from "../../src/repositories/idolRepository";
import {
  answerAlert,
  choose,
  expectNoText,
  expectText,
  getControl,
  getInput,
  openTab,
  press,
  renderApp,
} from "../appDriver";

const aoi = buildIdol({ name: "Aoi", isMain: true, fanSince: "2023-04-01", photoPath: "aoi.jpg" });
const hinata = buildIdol({ name: "Hinata", color: "#F5B301" });

async function openIdol(name: RegExp) {
  await openTab("Idols");
  await press(name);
}

it("shows days as a fan, spending and the item count on the detail screen", async () => {
  await renderApp({
    idols: [aoi],
    expenses: [
      buildExpense({ idolId: aoi.id, amount: 9800 }),
      buildExpense({ idolId: aoi.id, amount: 200, date: "2025-01-01" }),
    ],
    merch: [
      buildMerchItem({ idolId: aoi.id, quantity: 3 }),
      buildMerchItem({ idolId: aoi.id, status: "preordered" }),
      buildMerchItem({ idolId: aoi.id, status: "wanted" }),
    ],
  });
  await openIdol(/^Aoi/);
  expectText("1,075", "¥9,800", "4", "¥10,000 spent in all");
});

it("hides days as a fan without a start date", async () => {
  await renderApp({ idols: [aoi, hinata] });
  await openIdol(/^Hinata/);
  expectNoText(/as a fan/);
});

it.each([
  ["Anniversaries", "Add anniversary"],
  ["Expenses", "Add expense"],
  ["Merch", "Add merch"],
  ["Diary", "Add diary entry"],
])("fills the idol into a record added from its %s segment", async (segment, addLabel) => {
  await renderApp({ idols: [aoi, hinata] });
  await openIdol(/^Hinata/);
  await choose(segment);
  await press(addLabel);
  expect(getControl("radio", "Hinata")).toBeChecked();
});

it("locks the current main idol's toggle on, with the reason", async () => {
  await renderApp({ idols: [aoi, hinata] });
  await openIdol(/^Aoi/);
  await press("Edit");
  expect(screen.getByRole("switch", { name: "Set as main", checked: true })).toBeDisabled();
  expectText("To change this, set another idol as main");
});

it("writes a chosen swatch into the hex field", async () => {
  await renderApp();
  await press("Add your first idol");
  await choose("Yellow");
  expect(getInput("Hex colour")).toHaveDisplayValue("#F5B301");
});

it("offers Unassigned in filters after an idol is deleted without its records", async () => {
  const device = await renderApp({
    idols: [aoi, hinata],
    expenses: [buildExpense({ idolId: hinata.id, notes: "Membership" })],
  });
  await openIdol(/^Hinata/);
  await press("Edit");
  await press("Delete idol");
  await answerAlert(device, "Keep records");

  await openTab("Expenses");
  await choose("Unassigned");

  expectText("Membership");
});

it("keeps the idol when deletion is cancelled", async () => {
  const device = await renderApp({ idols: [aoi] });
  await openIdol(/^Aoi/);
  await press("Edit");
  await press("Delete idol");
  await answerAlert(device, "Cancel");
  expect(await listIdols(device.database)).toHaveLength(1);
});

it("opens the idol's photo full screen", async () => {
  await renderApp({ idols: [aoi] });
  await openIdol(/^Aoi/);
  await press(/^Aoi/);
  expectText("Viewing file:///photos/aoi.jpg");
});
