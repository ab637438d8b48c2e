import { buildExpense, buildMerchItem, CATEGORY_IDS } from "../../dev/sample/recordBuilders";
import { createTestServices } from "../../test/testServices";
import { searchRecords } from "./search";

async function searchNames(names: string[], query: string) {
  const { database } = await createTestServices({
    merch: names.map((name) => buildMerchItem({ name })),
  });
  const groups = await searchRecords(database, query, "2026-03-10");
  return groups.flatMap(({ results }) => results.map(({ record }) => record.name));
}

it.each([
  ["case", "ÉTÉ Tour", "été tOUR"],
  ["character width", "Tour ２０２６", "ＴＯＵＲ 2026"],
  ["half-width katakana", "ペンライト", "ﾍﾟﾝﾗ"],
  ["hiragana versus katakana", "アクスタ", "あくすた"],
  ["curly apostrophes", "Aoi's badge", "aoi’s"],
  ["the form of a wave dash", "夏〜恋〜", "夏～恋～"],
  ["word order", "Spring tour towel", "towel　spring"],
])("ignores %s", async (_title, name, query) => {
  expect(await searchNames([name, "Other"], query)).toEqual([name]);
});

it.each(["推", "推し"])("finds the short query %s", async (query) => {
  expect(await searchNames(["最推しうちわ", "Other"], query)).toEqual(["最推しうちわ"]);
});

it.each(["%", "_", "!", "\\"])("treats %s as text", async (character) => {
  expect(await searchNames([`a${character}b`, "axb"], character)).toEqual([`a${character}b`]);
});

it("finds nothing for a blank query", async () => {
  expect(await searchNames(["Badge"], " 　")).toEqual([]);
});

it("finds an expense by its category's name", async () => {
  const { database } = await createTestServices({
    expenses: [buildExpense({ categoryId: CATEGORY_IDS.travel }), buildExpense()],
  });
  expect(await searchRecords(database, "travel", "2026-03-10")).toMatchObject([
    { kind: "expense", results: [{ record: { categoryId: CATEGORY_IDS.travel } }] },
  ]);
});
