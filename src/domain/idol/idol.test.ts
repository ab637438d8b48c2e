import { buildIdol } from "../../../dev/sample/recordBuilders";
import { countFanDays, createIdolInputSchema, parseHexColor } from "./idol";

it("counts the start date as day 1", () => {
  expect([
    countFanDays("2026-03-10", "2026-03-10"),
    countFanDays("2023-04-01", "2026-03-10"),
  ]).toEqual([1, 1075]);
});

it("has no day count without a start date", () => {
  expect(countFanDays(null, "2026-03-10")).toBeNull();
});

it("rejects a start date in the future", () => {
  const { error } = createIdolInputSchema("2026-03-10").safeParse(
    buildIdol({ fanSince: "2026-03-11" }),
  );
  expect(error.issues).toMatchObject([{ path: ["fanSince"], message: "futureDate" }]);
});

it.each([
  ["3a7bd5", "#3A7BD5"],
  [" ＃３Ａ７ＢＤ５ ", "#3A7BD5"],
  ["#f0a", "#FF00AA"],
  ["blue", null],
  ["#3A7BD", null],
])("reads the colour %j as %s", (text, expected) => {
  expect(parseHexColor(text)).toBe(expected);
});
