import fc from "fast-check";

import {
  buildAnniversary,
  buildDiaryEntry,
  buildExpense,
  buildIdol,
  buildMerchItem,
  CATEGORY_IDS,
} from "../../dev/sample/recordBuilders";
import { deleteAnniversary, saveAnniversary } from "../../src/actions/anniversaryActions";
import { deleteDiaryEntry, saveDiaryEntry } from "../../src/actions/diaryActions";
import { deleteExpense, saveExpense } from "../../src/actions/expenseActions";
import { deleteIdol, saveIdol } from "../../src/actions/idolActions";
import { deleteMerchItem, markMerchItemOwned, saveMerchItem } from "../../src/actions/merchActions";
import { runLaunchMaintenance } from "../../src/actions/runLaunchMaintenance";
import { saveCurrency } from "../../src/actions/settingsActions";
import { addDays, getDateParts, MAX_DATE, MIN_DATE } from "../../src/domain/date/localDate";
import { TICKET_STATUSES } from "../../src/domain/diary/diaryEntry";
import { sumAmounts } from "../../src/domain/expense/statistics";
import { ALL_IDOLS } from "../../src/domain/idol/idolFilter";
import { canHaveExpense } from "../../src/domain/merch/linkedExpense";
import { MERCH_STATUSES } from "../../src/domain/merch/merchItem";
import { REMINDER_OFFSETS } from "../../src/domain/reminder/reminderOffset";
import { planReminders } from "../../src/domain/reminder/reminderPlan";
import { loadMonthSummary } from "../../src/queries/monthSummary";
import { listEntriesDueIn } from "../../src/repositories/diaryEntryRepository";
import { findMerchItem } from "../../src/repositories/merchRepository";
import { exportBytes, restoreBytes } from "../backupHelpers";
import { setNow } from "../clock";
import {
  createTestServices,
  expectNoOrphanedPhotos,
  importDraftPhoto,
  readUserData,
  type TestServices,
} from "../testServices";

const selector = fc.nat();
const amounts = fc.integer({ min: 1, max: 9000 });
const dates = fc.integer({ min: -40, max: 40 }).map((dayCount) => addDays("2026-03-10", dayCount));
const reminders = fc.subarray([...REMINDER_OFFSETS]);

const randomStep = fc.record({
  target: selector,
  other: selector,
  flag: fc.boolean(),
  amount: amounts,
  date: dates,
  reminders,
  status: fc.constantFrom(...MERCH_STATUSES),
  ticketStatus: fc.constantFrom(null, ...TICKET_STATUSES),
});

/** Returns one of `records`, or null, which stands for a new record or no link. */
const pickId = (records, index) => records[index % (records.length + 1)]?.id ?? null;

/** The idol actions also update `model`, which holds the expected idols and main idol. */
const ACTIONS = {
  async saveIdol(services, data, step, model) {
    const id = pickId(data.idols, step.target);
    const savedId = await saveIdol(
      services,
      id,
      buildIdol({ isMain: step.flag, photoPath: await importDraftPhoto(services, "idol", id) }),
    );
    if (id === null) model.idolIds.push(savedId);
    if (step.flag || model.mainId === null) model.mainId = savedId;
  },
  async deleteIdol(services, data, step, model) {
    const id = pickId(data.idols, step.target);
    if (id === null) return;
    await deleteIdol(services, id, { deleteLinkedRecords: step.flag });
    model.idolIds = model.idolIds.filter((other) => other !== id);
    if (model.mainId === id) model.mainId = model.idolIds[0] ?? null;
  },
  saveAnniversary: (services, data, step) =>
    saveAnniversary(
      services,
      pickId(data.anniversaries, step.target),
      buildAnniversary({
        ...getDateParts(step.date),
        yearly: step.flag,
        reminders: step.reminders,
        idolId: pickId(data.idols, step.other),
      }),
    ),
  deleteAnniversary: (services, data, step) =>
    deleteAnniversary(services, pickId(data.anniversaries, step.target) ?? ""),
  async saveMerchItem(services, data, step) {
    const id = pickId(data.merch, step.target);
    const photoPath = await importDraftPhoto(services, "merch", id);
    const input = buildMerchItem({
      status: step.status,
      price: step.flag ? step.amount : null,
      expectedDate: step.date,
      photoPath,
      idolId: pickId(data.idols, step.other),
    });
    const isLinked = data.expenses.some(({ merchItemId }) => id !== null && merchItemId === id);
    await saveMerchItem(
      services,
      id,
      input,
      !isLinked && canHaveExpense(input)
        ? { kind: "create", categoryId: CATEGORY_IDS.merch }
        : { kind: "update" },
    );
  },
  markMerchItemOwned: (services, data) =>
    data.merch[0] && markMerchItemOwned(services, data.merch[0].id),
  deleteMerchItem: (services, data, step) =>
    deleteMerchItem(services, pickId(data.merch, step.target) ?? "", {
      deleteLinkedExpense: step.flag,
    }),
  saveExpense: (services, data, step) =>
    saveExpense(
      services,
      null,
      buildExpense({
        amount: step.amount,
        date: step.date,
        idolId: pickId(data.idols, step.other),
        diaryEntryId: pickId(data.diaryEntries, step.target),
      }),
    ),
  deleteExpense: (services, data, step) =>
    deleteExpense(services, pickId(data.expenses, step.target) ?? ""),
  async saveDiaryEntry(services, data, step) {
    const id = pickId(data.diaryEntries, step.target);
    const photoPaths = [await importDraftPhoto(services, "diaryEntry", id)];
    const { date, reminders, ticketStatus } = step;
    const deadline = addDays(date, -5);
    await saveDiaryEntry(
      services,
      id,
      buildDiaryEntry({
        date,
        reminders,
        ticketStatus,
        resultDate: deadline,
        paymentDeadline: deadline,
        photoPaths,
        idolId: pickId(data.idols, step.other),
      }),
    );
  },
  deleteDiaryEntry: (services, data, step) =>
    deleteDiaryEntry(services, pickId(data.diaryEntries, step.target) ?? ""),
  changeDecimals: (services, _data, step) =>
    saveCurrency(services, { symbol: "$", decimals: step.target % 3 }).catch((error) =>
      expect(error.code).toBe("amountsWouldRound"),
    ),
  restoreOwnBackup: async (services) => restoreBytes(services, await exportBytes(services)),
  async advanceTime(services, _data, step) {
    jest.setSystemTime(Date.now() + (step.target % 200) * 3_600_000);
    services.notifications.deliverDueNotifications();
    await runLaunchMaintenance(services);
  },
};

/** Reading the data validates every schema and reference, as a restore would. */
async function expectInvariants(services: TestServices, model) {
  const { idols, anniversaries, merch, expenses, diaryEntries } = await readUserData(services);

  expect(idols.map(({ id }) => id)).toEqual(model.idolIds);
  expect(idols.find(({ isMain }) => isMain)?.id ?? null).toBe(model.mainId);

  for (const { id, merchItemId } of expenses.filter((expense) => expense.merchItemId !== null)) {
    const item = await findMerchItem(services.database, merchItemId);
    expect([item.linkedExpenseId, canHaveExpense(item)]).toEqual([id, true]);
  }

  const summary = await loadMonthSummary(services.database, "2026-03", ALL_IDOLS);
  expect(summary.total).toBe(sumAmounts(expenses.filter(({ date }) => date.startsWith("2026-03"))));
  for (const { id, expenseTotal } of await listEntriesDueIn(services.database, {
    start: MIN_DATE,
    end: MAX_DATE,
  })) {
    expect(expenseTotal).toBe(
      sumAmounts(expenses.filter(({ diaryEntryId }) => diaryEntryId === id)),
    );
  }

  await expectNoOrphanedPhotos(services);

  const plan = planReminders({ anniversaries, diaryEntries, merchItems: merch }, new Date());
  expect([...services.notifications.pending.keys()].sort()).toEqual(
    plan.map(({ id }) => id).sort(),
  );
}

it("keeps the invariants through random sequences of actions", async () => {
  const sequences = fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), randomStep), {
    minLength: 10,
    maxLength: 50,
    size: "max",
  });
  await fc.assert(
    fc.asyncProperty(sequences, async (sequence) => {
      setNow("2026-03-10T10:00");
      const services = await createTestServices();
      const model = { idolIds: [], mainId: null };
      for (const [name, step] of sequence) {
        await ACTIONS[name](services, await readUserData(services), step, model);
        await expectInvariants(services, model);
      }
    }),
    { numRuns: 40 },
  );
});
