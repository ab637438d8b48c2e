import fc from "fast-check";

import { formatMoney, formatPlainAmount, MAX_AMOUNT } from "./money";
import { parseAmount } from "./parseAmount";

const parse = (text: string, decimals: number, symbol = "¥") =>
  parseAmount(text, { symbol, decimals });

it.each([
  ["69.85", 2, 6985],
  ["5,12", 2, 512],
  ["3,000", 0, 3000],
  ["３０００", 0, 3000],
  ["３，０００", 0, 3000],
  ["３、０００", 0, 3000],
  [" ￥3,000 ", 0, 3000],
  ["3000円", 0, 3000],
  ["NT$ 1,200", 0, 1200],
  ["3 000", 0, 3000],
  ["3\u202F000,5 €", 2, 300_050],
  ["1’234.50", 2, 123_450],
  ["1.234,56", 2, 123_456],
  ["1.234.567", 0, 1_234_567],
  ["1,00,000", 0, 100_000],
  ["3000.00", 0, 3000],
  ["3,000", 2, 300_000],
  [".5", 2, 50],
  ["12.", 2, 1200],
  ["0,125", 3, 125],
  ["1.234", 3, 1234],
  ["99,999,999", 0, 99_999_999],
])("reads %j with %d decimals as %d", (text, decimals, amount) => {
  expect(parse(text, decimals)).toEqual({ amount });
});

it.each([
  ["", 0, "required"],
  ["12.5", 0, "tooManyDecimals"],
  ["5,12", 0, "tooManyDecimals"],
  ["1.2345", 2, "tooManyDecimals"],
  ["3.000", 0, "ambiguousAmount"],
  ["1.234", 2, "ambiguousAmount"],
  ["1,234", 3, "ambiguousAmount"],
  ["3,0000", 0, "ambiguousAmount"],
  ["30,00", 0, "ambiguousAmount"],
  ["1000,000", 0, "ambiguousAmount"],
  ["30,0000", 2, "ambiguousAmount"],
  ["-500", 0, "invalidAmount"],
  ["1e3", 0, "invalidAmount"],
  ["3万", 0, "invalidAmount"],
  ["12 5", 0, "invalidAmount"],
  ["1,2,3", 0, "invalidAmount"],
  ["¥", 0, "invalidAmount"],
  ["10²", 0, "invalidAmount"],
  ["0", 0, "amountTooSmall"],
  ["100,000,000", 0, "amountTooLarge"],
  ["1,000,000", 2, "amountTooLarge"],
])("refuses %j with %d decimals as %s", (text, decimals, error) => {
  expect(parse(text, decimals)).toEqual({ error });
});

it("accepts the configured symbol", () => {
  expect(parse("Rs. 450", 0, "Rs.")).toEqual({ amount: 450 });
});

it("does not read an abbreviation's dot as a decimal point", () => {
  expect(parse("Rs.500", 2, "Rs")).toEqual({ amount: 50_000 });
});

it("reads back every amount as the app displays and edits it", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: MAX_AMOUNT }),
      fc.integer({ min: 0, max: 3 }),
      (amount, decimals) => {
        expect(parse(formatMoney(amount, { symbol: "$", decimals }), decimals)).toEqual({ amount });
        expect(parse(formatPlainAmount(amount, decimals), decimals)).toEqual({ amount });
      },
    ),
  );
});

it("never reads digits other than those typed", () => {
  const texts = fc.string({ unit: fc.constantFrom(..."0123456789., "), maxLength: 10 });
  const getSignificantDigits = (text: string) => text.replace(/\D/g, "").replace(/^0+|0+$/g, "");
  fc.assert(
    fc.property(texts, fc.integer({ min: 0, max: 3 }), (text, decimals) => {
      const result = parse(text, decimals);
      fc.pre("amount" in result);
      expect(getSignificantDigits(String(result.amount))).toBe(getSignificantDigits(text));
    }),
  );
});
