import {
  buildDiaryEntry,
  buildExpense,
  buildIdol,
  CATEGORY_IDS,
} from "../../dev/sample/recordBuilders";
import { startAppServices } from "../../src/actions/appServices";
import { setCategoryArchived } from "../../src/actions/categoryActions";
import {
  choose,
  expectNoText,
  expectText,
  fill,
  getInput,
  openTab,
  press,
  renderApp,
} from "../appDriver";
import { readUserData } from "../testServices";

const aoi = buildIdol({ name: "Aoi", isMain: true });
const ticket = buildExpense({ notes: "Tour ticket", amount: 9800, idolId: aoi.id });
const bus = buildExpense({ notes: "Night bus", amount: 8200, categoryId: CATEGORY_IDS.travel });

it("records an expense in three taps, with today, the main idol and the last category", async () => {
  const device = await renderApp({ idols: [aoi], expenses: [{ ...bus, date: "2026-01-05" }] });

  await press("Add");
  await press("Add expense");
  expect(getInput("Amount")).toHaveProp("autoFocus", true);
  await fill("Amount", "3000");
  await press("Save");

  expectText("¥3,000");
  expect((await readUserData(device)).expenses[1]).toMatchObject({
    date: "2026-03-10",
    idolId: aoi.id,
    categoryId: CATEGORY_IDS.travel,
  });
});

it("explains an amount with too many decimals", async () => {
  await renderApp();
  await press(/Nothing spent this month/);
  await fill("Amount", "12.5");
  await press("Save");
  expectText("Use a whole number, or turn on decimals in Settings.");
});

it("keeps an archived category on an old expense that is edited", async () => {
  const device = await renderApp({ expenses: [bus] }, async (device) =>
    setCategoryArchived(await startAppServices(device), CATEGORY_IDS.travel, true),
  );
  await openTab("Expenses");
  await press(/Night bus/);
  await fill("Amount", "8000");
  await press("Save");
  expect((await readUserData(device)).expenses).toMatchObject([
    { amount: 8000, categoryId: CATEGORY_IDS.travel },
  ]);
});

it("shows a dash when last month's total is 0", async () => {
  await renderApp({ expenses: [bus] });
  expectText("— vs Feb");
});

it("filters the month's list by a tapped category", async () => {
  await renderApp({ idols: [aoi], expenses: [ticket, bus] });
  await openTab("Expenses");
  await press(/^Travel/, "checkbox");
  expectText("Night bus", "¥18,000");
  expectNoText("Tour ticket");
});

it("jumps to any month from the title", async () => {
  await renderApp({ expenses: [{ ...bus, date: "2025-07-20" }] });
  await openTab("Expenses");
  await press("March 2026");
  await press("Previous year");
  await choose("July 2025");
  expectText("July 2025", "Night bus");
});

it.each([
  ["50,000", "¥41,800 left of your ¥50,000 budget"],
  ["8000", "¥200 over your ¥8,000 budget"],
])("shows a budget of %s on Home and on the overview", async (budget, expected) => {
  await renderApp({ expenses: [bus] });
  await openTab("Settings");
  await press(/Monthly budget/);
  await fill("Budget for each month", budget);
  await press("Save");

  for (const tab of ["Home", "Expenses"]) {
    await openTab(tab);
    expectText(expected);
  }
});

describe("the year in review", () => {
  async function openReview() {
    const device = await renderApp({
      idols: [aoi],
      expenses: [ticket, bus],
      diaryEntries: [buildDiaryEntry({ idolId: aoi.id })],
    });
    await openTab("Expenses");
    await press("Year in review");
    return device;
  }

  it("adds the year up by month, category and idol", async () => {
    await openReview();
    expectText("2026 in review", "March · ¥18,000", "54.4%", "Unassigned", "live");
  });

  it("narrows to one idol", async () => {
    await openReview();
    await choose("Aoi");
    expectText("March · ¥9,800");
  });

  it("leaves amounts off the image until they are turned on", async () => {
    await openReview();
    await press("Share");
    expectNoText("Spent ¥18,000");
    await press("Show amounts", "switch");
    expectText("Spent ¥18,000");
  });

  it("shares one PNG", async () => {
    const device = await openReview();
    await press("Share");
    await press("Share image");
    expect(device.sharedFiles).toMatchObject([{ name: "tomoshi-2026.png", mimeType: "image/png" }]);
  });
});
