import { buildExpense, buildIdol, buildMerchItem } from "../../dev/sample/recordBuilders";
import { createTestDevice } from "../../test/fakes/testDevice";
import { createTestServices, restartServices } from "../../test/testServices";
import { startAppServices } from "../actions/appServices";
import { listCategories } from "../repositories/categoryRepository";
import { upsertExpenses } from "../repositories/expenseRepository";
import { listIdols, upsertIdols } from "../repositories/idolRepository";

it("keeps a read out of a concurrent transaction that rolls back", async () => {
  const { database } = await createTestServices();

  const failedWrite = database.runTransaction(async (transaction) => {
    await upsertIdols(transaction, [buildIdol()]);
    throw new Error("rollback");
  });
  const idols = listIdols(database);

  await expect(failedWrite).rejects.toThrow("rollback");
  expect(await idols).toEqual([]);
});

it("enforces at most one main idol", async () => {
  const { database } = await createTestServices();
  await expect(
    upsertIdols(database, [buildIdol({ isMain: true }), buildIdol({ isMain: true })]),
  ).rejects.toThrow("UNIQUE");
});

it("enforces at most one expense for a merch item", async () => {
  const item = buildMerchItem();
  const { database } = await createTestServices({
    merch: [item],
    expenses: [buildExpense({ merchItemId: item.id })],
  });
  await expect(upsertExpenses(database, [buildExpense({ merchItemId: item.id })])).rejects.toThrow(
    "UNIQUE",
  );
});

it("stores text that looks like SQL as text", async () => {
  const { database } = await createTestServices({
    idols: [buildIdol({ name: "'); DROP TABLE idols; -- ?" })],
  });
  expect(await listIdols(database)).toMatchObject([{ name: "'); DROP TABLE idols; -- ?" }]);
});

it("leaves a database from a newer version untouched", async () => {
  const device = await createTestDevice();
  device.sqlite.exec("CREATE TABLE future (value); PRAGMA user_version = 2");
  const bytesBefore = device.sqlite.export();

  await expect(startAppServices(device)).rejects.toMatchObject({ code: "newerDatabase" });

  expect(device.sqlite.export()).toEqual(bytesBefore);
});

it("completes a first launch that was interrupted", async () => {
  const device = await createTestDevice();
  device.faults.failWhen((name) => name === "execute COMMIT");
  await expect(startAppServices(device)).rejects.toThrow("injected failure");

  const { database } = await restartServices(device);

  expect(await listCategories(database)).toHaveLength(5);
});
