import { saveAnniversary } from "../../src/actions/anniversaryActions";
import { saveDiaryEntry } from "../../src/actions/diaryActions";
import { discardDraft } from "../../src/actions/draftActions";
import { saveExpense } from "../../src/actions/expenseActions";
import { deleteIdol, saveIdol } from "../../src/actions/idolActions";
import { saveMerchItem } from "../../src/actions/merchActions";
import { saveCurrency } from "../../src/actions/settingsActions";
import { createSmallSample } from "../backupHelpers";
import {
  createTestServices,
  expectNoOrphanedPhotos,
  ignoreWarnings,
  importDraftPhoto,
  readUserData,
  restartServices,
} from "../testServices";

ignoreWarnings();

const sample = createSmallSample();
const [[idol], [item], [entry], [anniversary], [expense]] = [
  sample.idols,
  sample.merch,
  sample.diaryEntries,
  sample.anniversaries,
  sample.expenses,
];

/** Each entry names the form whose photo it imports first, and the write. */
const WRITES = {
  saveIdol: [
    "idol",
    idol.id,
    (services, photoPath) => saveIdol(services, idol.id, { ...idol, name: "Renamed", photoPath }),
  ],
  saveMerchItem: [
    "merch",
    item.id,
    (services, photoPath) =>
      saveMerchItem(services, item.id, { ...item, price: 1, photoPath }, { kind: "update" }),
  ],
  saveDiaryEntry: [
    "diaryEntry",
    entry.id,
    (services, path) => saveDiaryEntry(services, entry.id, { ...entry, photoPaths: [path] }),
  ],
  saveAnniversary: [
    "idol",
    null,
    (services) => saveAnniversary(services, anniversary.id, { ...anniversary, day: 25 }),
  ],
  saveExpense: [
    "idol",
    null,
    (services) => saveExpense(services, expense.id, { ...expense, amount: 7 }),
  ],
  saveCurrency: ["idol", null, (services) => saveCurrency(services, { symbol: "KD", decimals: 3 })],
  deleteIdol: [
    "idol",
    null,
    (services) => deleteIdol(services, idol.id, { deleteLinkedRecords: true }),
  ],
};

it.each(Object.keys(WRITES))("%s is all or nothing when any one step fails", async (name) => {
  const [form, recordId, write] = WRITES[name];

  async function runWrite(failingIndex: number) {
    const services = await createTestServices(sample);
    const photoPath = await importDraftPhoto(services, form, recordId);
    services.faults.failWhen((_name, index) => index === failingIndex);
    const isSaved = await write(services, photoPath).then(
      () => true,
      () => false,
    );
    const stepCount = services.faults.getOperationCount();
    const restarted = await restartServices(services);
    await discardDraft(restarted, { form, recordId });
    await expectNoOrphanedPhotos(restarted);
    return { isSaved, stepCount, data: await readUserData(restarted) };
  }

  const oldData = await readUserData(await createTestServices(sample));
  const { stepCount, data: newData } = await runWrite(-1);
  expect(newData).not.toEqual(oldData);

  for (let index = 0; index < stepCount; index++) {
    const { isSaved, data } = await runWrite(index);
    expect(data).toEqual(isSaved ? newData : oldData);
  }
});
