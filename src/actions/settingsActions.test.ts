import { buildExpense, buildMerchItem } from "../../dev/sample/recordBuilders";
import { createTestServices, readUserData, type TestServices } from "../../test/testServices";
import { formatAmount } from "../domain/money/money";
import { saveCurrency } from "./settingsActions";

function createMoneyServices(currencyDecimals: number, [amount, price, monthlyBudget]: number[]) {
  return createTestServices({
    settings: { currencyDecimals, monthlyBudget },
    expenses: [buildExpense({ amount })],
    merch: [buildMerchItem({ price })],
  });
}

async function formatAmounts(services: TestServices) {
  const { expenses, merch, settings } = await readUserData(services);
  return [expenses[0].amount, merch[0].price, settings.monthlyBudget].map((amount) =>
    formatAmount(amount, settings.currencyDecimals),
  );
}

it("keeps face values when decimals are added", async () => {
  const services = await createMoneyServices(0, [3000, 3000, 50_000]);
  await saveCurrency(services, { symbol: "$", decimals: 2 });
  expect(await formatAmounts(services)).toEqual(["3,000.00", "3,000.00", "50,000.00"]);
});

it("keeps face values when decimals are removed", async () => {
  const services = await createMoneyServices(2, [1200, 500, 10_000]);
  await saveCurrency(services, { symbol: "¥", decimals: 0 });
  expect(await formatAmounts(services)).toEqual(["12", "5", "100"]);
});

it("refuses to round, says how many amounts would be, and changes none", async () => {
  const services = await createMoneyServices(2, [1250, 500, 10_001]);
  await expect(saveCurrency(services, { symbol: "¥", decimals: 0 })).rejects.toMatchObject({
    code: "amountsWouldRound",
    count: 2,
  });
  expect(await formatAmounts(services)).toEqual(["12.50", "5.00", "100.01"]);
});

it("refuses to take an amount out of range", async () => {
  const services = await createMoneyServices(0, [999_999, 1_000_000, 1]);
  await expect(saveCurrency(services, { symbol: "$", decimals: 2 })).rejects.toMatchObject({
    code: "amountsOutOfRange",
    count: 1,
  });
});
