import fc from "fast-check";

import { MAX_AMOUNT } from "../money/money";
import { getCategoryShares, getChangePercent } from "./statistics";

const toTotals = (amounts: number[]) =>
  amounts.map((amount, index) => ({ categoryId: String(index), amount, count: 1 }));

it.each([
  [15_000, 10_000, 50],
  [0, 10_000, -100],
  [9999, 10_000, 0],
  [500, 0, null],
])("gives the change to %d from %d as %s", (total, previousTotal, expected) => {
  expect(getChangePercent(total, previousTotal)).toBe(expected);
});

it("gives the rounding remainder to the largest category", () => {
  expect(
    getCategoryShares(toTotals([3000, 19_600, 8200, 11_800])).map(({ permille }) => permille),
  ).toEqual([461, 277, 192, 70]);
});

it("makes the percentages add up to exactly 100, with none negative", () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: MAX_AMOUNT }), { minLength: 1, maxLength: 30 }),
      (amounts) => {
        const permilles = getCategoryShares(toTotals(amounts)).map(({ permille }) => permille);
        expect(permilles.reduce((sum, permille) => sum + permille)).toBe(1000);
        expect(Math.min(...permilles)).toBeGreaterThanOrEqual(0);
      },
    ),
  );
});
