import {
  buildExpense,
  buildIdol,
  buildMerchItem,
  CATEGORY_IDS,
} from "../../dev/sample/recordBuilders";
import type { SampleData } from "../../dev/sample/writeSample";
import {
  answerAlert,
  choose,
  expectNoText,
  expectText,
  fill,
  listTexts,
  openTab,
  press,
  renderApp,
} from "../appDriver";
import { listScheduledDates, readUserData } from "../testServices";

const aoi = buildIdol({ name: "Aoi", isMain: true });

async function openItem(sample: SampleData) {
  const device = await renderApp(sample);
  await openTab("Merch");
  await press(/^Tour acrylic stand/);
  return device;
}

it("shows the five newest items on Home", async () => {
  await renderApp({
    merch: [1, 2, 3, 4, 5, 6].map((number) => buildMerchItem({ name: `Item ${number}` })),
  });
  expect(listTexts(/^Item/)).toEqual(["Item 6", "Item 5", "Item 4", "Item 3", "Item 2"]);
});

describe("the grid", () => {
  const merch = [
    buildMerchItem({
      name: "Item 10",
      type: "plushie",
      price: 4400,
      purchaseDate: "2026-03-01",
      idolId: aoi.id,
    }),
    buildMerchItem({
      name: "Item 2",
      type: "tradingCard",
      price: 550,
      quantity: 3,
      purchaseDate: "2026-01-01",
    }),
    buildMerchItem({ name: "Item ウチワ", status: "wanted", price: 600 }),
  ];
  beforeEach(async () => {
    await renderApp({ idols: [aoi], merch });
    await openTab("Merch");
  });

  it("counts quantities, and totals Wanted items apart", () => {
    expectText("×3", "4 items · ¥4,950", "1 wanted · ¥600");
  });

  it.each([
    ["Wanted", ["Item ウチワ"]],
    ["Aoi", ["Item 10"]],
    ["Unassigned", ["Item ウチワ", "Item 2"]],
  ])("filters by %s", async (label, expected) => {
    await choose(label);
    expect(listTexts(/^Item/)).toEqual(expected);
  });

  it("filters by type, with that type's totals", async () => {
    await press("All types");
    await choose("Trading card");
    expect(listTexts(/^Item|items/)).toEqual(["3 items · ¥550", "Item 2"]);
  });

  it.each([
    ["Purchase date", ["Item 10", "Item 2", "Item ウチワ"]],
    ["Price", ["Item 10", "Item ウチワ", "Item 2"]],
    ["Name", ["Item 2", "Item 10", "Item ウチワ"]],
  ])("sorts by %s", async (label, expected) => {
    await press("Sort");
    await choose(label);
    expect(listTexts(/^Item/)).toEqual(expected);
  });

  it("searches", async () => {
    await press("Search");
    await fill("Search merch", "うちわ");
    expect(listTexts(/^Item/)).toEqual(["Item ウチワ"]);
  });

  it("clears filters that match nothing", async () => {
    await choose("Pre-ordered");
    await press("Clear filters");
    expect(listTexts(/^Item/)).toHaveLength(3);
  });
});

describe("the form", () => {
  async function openForm(sample: SampleData = {}) {
    const device = await renderApp(sample);
    await openTab("Merch");
    await press("Add merch");
    return device;
  }

  it("offers no expense for a Wanted item", async () => {
    await openForm();
    await fill("Price", "3000");
    expectText("Also record as expense");
    await choose("Wanted");
    expectNoText("Also record as expense");
  });

  it("records the whole record's price once, whatever the quantity", async () => {
    const device = await openForm();
    await fill("Name", "Cards");
    await fill("Quantity", "３");
    await fill("Price", "1,650");
    await press("Also record as expense", "checkbox");
    await press("Save");
    expect(await readUserData(device)).toMatchObject({
      merch: [{ quantity: 3, price: 1650 }],
      expenses: [{ amount: 1650 }],
    });
  });

  it.each(["0", "1000", "1.5"])("refuses the quantity %s", async (quantity) => {
    await openForm();
    await fill("Quantity", quantity);
    await press("Save");
    expectText("Enter a number from 1 to 999.");
  });

  it("shows similar items that are owned, but not wanted ones", async () => {
    await openForm({
      merch: [
        buildMerchItem({ name: "Spring card B" }),
        buildMerchItem({ name: "Spring card C", status: "wanted" }),
      ],
    });
    await fill("Name", "spring CARD");
    expect(listTexts(/^Spring/)).toEqual(["Spring card B"]);
  });

  it("adds one numbered item for each picked photo", async () => {
    const device = await openForm();
    device.pickedUris = Array.from({ length: 31 }, (_, index) => `card ${index + 1}`);
    await press("Add several from photos");
    await press("Add photos");
    await press("Choose from library");
    await fill("Name", "Blind pack");
    await fill("Price of each", "550");
    await press("Add 30 items");

    const { merch } = await readUserData(device);
    expect([merch.length, merch[0], merch[29]]).toMatchObject([
      30,
      { name: "Blind pack 1", photoPath: "card 1", price: 550 },
      { name: "Blind pack 30", photoPath: "card 30" },
    ]);
  });
});

describe("an item with a linked expense", () => {
  const item = buildMerchItem({ price: 3000 });
  const sample = {
    merch: [item],
    expenses: [buildExpense({ merchItemId: item.id, amount: 3000 })],
  };

  it.each([
    ["3500", "Update expense", [{ amount: 3500, merchItemId: item.id }]],
    ["3500", "Leave as is", [{ amount: 3000, merchItemId: item.id }]],
    ["", "Keep it unlinked", [{ amount: 3000, merchItemId: null }]],
    ["", "Delete expense", []],
  ])("follows the price %j with %s", async (price, answer, expenses) => {
    const device = await openItem(sample);
    await press("Edit");
    await fill("Price", price);
    await press("Save");
    await answerAlert(device, answer);
    expect((await readUserData(device)).expenses).toMatchObject(expenses);
  });

  it("does not offer the checkbox again", async () => {
    await openItem(sample);
    await press("Edit");
    expectNoText("Also record as expense");
  });

  it.each([
    ["Delete both", 0],
    ["Keep expense", 1],
  ])("is deleted with %s, back to the grid", async (answer, expenseCount) => {
    const device = await openItem(sample);
    await press("Edit");
    await press("Delete merch");
    await answerAlert(device, answer);
    expectText("No merch yet");
    expect((await readUserData(device)).expenses).toHaveLength(expenseCount);
  });
});

describe("a pre-order", () => {
  const sample = { merch: [buildMerchItem({ status: "preordered", expectedDate: "2026-03-21" })] };

  it("counts down and is reminded on the day", async () => {
    const device = await openItem(sample);
    expectText("D-11");
    expect(listScheduledDates(device)).toEqual(["2026-03-21"]);
  });

  it("becomes Owned in one tap, without its reminder", async () => {
    const device = await openItem(sample);
    await press("It arrived");
    expectText("Owned");
    expect(listScheduledDates(device)).toEqual([]);
  });
});

it("offers the expense when a Wanted item is bought", async () => {
  const item = buildMerchItem({ status: "wanted", price: 600 });
  const device = await openItem({ merch: [item] });
  await press("I bought it");
  await answerAlert(device, "Record expense");
  await press("Save");
  expect(await readUserData(device)).toMatchObject({
    merch: [{ status: "owned", purchaseDate: "2026-03-10" }],
    expenses: [{ amount: 600, merchItemId: item.id, categoryId: CATEGORY_IDS.merch }],
  });
});
