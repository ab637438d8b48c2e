import { CATEGORY_IDS } from "../../dev/sample/recordBuilders";
import { createTestDevice } from "../../test/fakes/testDevice";
import { createTestServices, restartServices } from "../../test/testServices";
import { listCategories } from "../repositories/categoryRepository";
import { startAppServices } from "./appServices";
import { saveCategory, setCategoryArchived } from "./categoryActions";

const listNames = async ({ database }) => (await listCategories(database)).map(({ name }) => name);

it("seeds the defaults in the app's language", async () => {
  const device = Object.assign(await createTestDevice(), { getLanguageCodes: () => ["ja"] });
  expect(await listNames(await startAppServices(device))).toEqual([
    "チケット",
    "グッズ",
    "遠征",
    "CD・配信",
    "その他",
  ]);
});

it("does not seed a renamed default again", async () => {
  const services = await createTestServices();
  await saveCategory(services, CATEGORY_IDS.travel, { name: "Tour trips", icon: "plane" });
  expect(await listNames(await restartServices(services))).toEqual([
    "Tickets",
    "Merch",
    "Tour trips",
    "Media",
    "Other",
  ]);
});

it.each(["travel", " TRAVEL ", "Ｔｒａｖｅｌ"])(
  "refuses %j although Travel is archived",
  async (name) => {
    const services = await createTestServices();
    await setCategoryArchived(services, CATEGORY_IDS.travel, true);
    await expect(saveCategory(services, null, { name, icon: "star" })).rejects.toMatchObject({
      code: "duplicateCategoryName",
    });
  },
);

it("lets a category change the case of its own name", async () => {
  const services = await createTestServices();
  await saveCategory(services, CATEGORY_IDS.tickets, { name: "TICKETS", icon: "ticket" });
  expect(await listNames(services)).toContain("TICKETS");
});

it("refuses to archive the last active category", async () => {
  const services = await createTestServices();
  const [lastId, ...otherIds] = Object.values(CATEGORY_IDS);
  for (const id of otherIds) await setCategoryArchived(services, id, true);
  await expect(setCategoryArchived(services, lastId, true)).rejects.toMatchObject({
    code: "lastActiveCategory",
  });
});
