import {
  buildExpense,
  buildIdol,
  buildMerchItem,
  CATEGORY_IDS,
} from "../../dev/sample/recordBuilders";
import { createTestServices, readUserData } from "../../test/testServices";
import { findExpense } from "../repositories/expenseRepository";
import { findMerchItem } from "../repositories/merchRepository";
import { deleteExpense } from "./expenseActions";
import { addMerchItems, saveMerchItem } from "./merchActions";

const aoi = buildIdol({ isMain: true });
const item = buildMerchItem({ idolId: aoi.id, price: 3000, purchaseDate: "2026-02-03" });
const expense = buildExpense({ merchItemId: item.id, amount: 3000, date: "2026-02-10" });
const createExpense = { kind: "create", categoryId: CATEGORY_IDS.merch };
const createLinkedServices = () =>
  createTestServices({ idols: [aoi], merch: [item], expenses: [expense] });

it("records an expense from the item, linked both ways", async () => {
  const services = await createTestServices({ idols: [aoi] });

  const id = await saveMerchItem(services, null, item, createExpense);

  const { linkedExpenseId } = await findMerchItem(services.database, id);
  expect(await findExpense(services.database, linkedExpenseId)).toMatchObject({
    amount: 3000,
    date: "2026-02-03",
    idolId: aoi.id,
    merchItemId: id,
  });
});

it("dates the expense today when there is no purchase date", async () => {
  const services = await createTestServices();
  await saveMerchItem(services, null, buildMerchItem({ price: 500 }), createExpense);
  expect((await readUserData(services)).expenses).toMatchObject([{ date: "2026-03-10" }]);
});

it("refuses an expense for a Wanted item", async () => {
  const services = await createTestServices();
  await expect(
    saveMerchItem(services, null, buildMerchItem({ price: 500, status: "wanted" }), createExpense),
  ).rejects.toThrow("cannot have an expense");
});

it("updates only the expense fields that the edit changed", async () => {
  const services = await createLinkedServices();
  await saveMerchItem(services, item.id, { ...item, price: 3500 }, { kind: "update" });
  expect(await findExpense(services.database, expense.id)).toMatchObject({
    amount: 3500,
    date: "2026-02-10",
  });
});

it("keeps the merch and clears its link when the expense is deleted", async () => {
  const services = await createLinkedServices();
  await deleteExpense(services, expense.id);
  expect(await findMerchItem(services.database, item.id)).toMatchObject({
    price: 3000,
    linkedExpenseId: null,
  });
});

it("drops the expected date of an item that is no longer pre-ordered", async () => {
  const services = await createTestServices();
  const id = await saveMerchItem(
    services,
    null,
    buildMerchItem({ status: "owned", expectedDate: "2026-05-20" }),
    { kind: "keep" },
  );
  expect((await findMerchItem(services.database, id)).expectedDate).toBeNull();
});

it("adds no item of a bulk add when its expenses fail", async () => {
  const services = await createTestServices();
  services.faults.failWhen((name) => name.includes("INSERT INTO expenses"));

  const inputs = [buildMerchItem({ price: 500 }), buildMerchItem({ price: 500 })];
  await expect(
    addMerchItems(services, { inputs, expenseCategoryId: CATEGORY_IDS.merch }),
  ).rejects.toThrow("injected failure");

  expect((await readUserData(services)).merch).toEqual([]);
});
