import {
  buildAnniversary,
  buildDiaryEntry,
  buildExpense,
  buildIdol,
  buildMerchItem,
} from "../../dev/sample/recordBuilders";
import type { SampleData } from "../../dev/sample/writeSample";
import { expectText, fill, listTexts, press, renderApp } from "../appDriver";

async function search(sample: SampleData, query: string) {
  await renderApp(sample);
  await press("Search");
  await fill("Search everything", query);
}

it("groups the results of every kind as the user types", async () => {
  await search(
    {
      idols: [buildIdol({ name: "Aoi", notes: "最推し", isMain: true })],
      anniversaries: [buildAnniversary({ title: "推しの日" })],
      diaryEntries: [buildDiaryEntry({ title: "Spring Tour", text: "推しと目が合った" })],
      merch: [buildMerchItem({ name: "推シうちわ" })],
      expenses: [buildExpense({ notes: "推し活ランチ" })],
    },
    "推し",
  );
  expect(listTexts(/^(Idols|Anniversaries|Diary|Merch|Expenses)$/)).toEqual([
    "Idols",
    "Anniversaries",
    "Diary",
    "Merch",
    "Expenses",
  ]);
  expectText("Aoi", "推しの日", "Spring Tour", "推シうちわ", "推し活ランチ");
});

it("opens a result", async () => {
  await search({ merch: [buildMerchItem({ name: "Sun bear", notes: "Made to order" })] }, "bear");
  await press(/Sun bear/);
  expectText("Made to order");
});

it("lists the rest of a large group", async () => {
  await search(
    { merch: [1, 2, 3, 4, 5, 6].map((number) => buildMerchItem({ name: `Card ${number}` })) },
    "card",
  );
  await press("See all: Merch");
  expect(listTexts(/^Card/)).toHaveLength(6);
});

it("says when nothing matches", async () => {
  await search({ merch: [buildMerchItem()] }, "%");
  expectText("No matches");
});
