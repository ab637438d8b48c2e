import fc from "fast-check";

import {
  buildDiaryEntry,
  buildExpense,
  buildIdol,
  buildMerchItem,
  CATEGORY_IDS,
} from "../../dev/sample/recordBuilders";
import { writeSample } from "../../dev/sample/writeSample";
import { createTestServices } from "../../test/testServices";
import { addDays } from "../domain/date/localDate";
import { sumAmounts } from "../domain/expense/statistics";
import { ALL_IDOLS, UNASSIGNED } from "../domain/idol/idolFilter";
import { MAX_AMOUNT } from "../domain/money/money";
import { loadMonthSummary } from "./monthSummary";
import { loadYearReview } from "./yearReview";

const aoi = buildIdol({ isMain: true });
const scope = { year: 2026, idol: ALL_IDOLS, today: "2026-03-10" };

it("totals the year as the sum of the overview's twelve months", async () => {
  const services = await createTestServices();
  const expense = fc
    .record({
      date: fc
        .oneof(fc.integer({ min: -20, max: 385 }), fc.constantFrom(-1, 0, 364, 365))
        .map((dayCount) => addDays("2026-01-01", dayCount)),
      amount: fc.integer({ min: 1, max: MAX_AMOUNT }),
      idolId: fc.constantFrom(aoi.id, null),
      categoryId: fc.constantFrom(...Object.values(CATEGORY_IDS)),
    })
    .map((fields) => buildExpense(fields));

  await fc.assert(
    fc.asyncProperty(
      fc.array(expense, { maxLength: 40, size: "max" }),
      fc.constantFrom(ALL_IDOLS, aoi.id, UNASSIGNED),
      async (expenses, idol) => {
        await writeSample(services, { idols: [aoi], expenses });
        const review = await loadYearReview(services.database, { ...scope, idol });
        const months = await Promise.all(
          review.monthTotals.map(({ month }) => loadMonthSummary(services.database, month, idol)),
        );

        expect(review.monthTotals.map(({ amount }) => amount)).toEqual(
          months.map(({ total }) => total),
        );
        expect([sumAmounts(review.monthTotals), sumAmounts(review.idolTotals)]).toEqual([
          review.total,
          review.total,
        ]);
      },
    ),
    { numRuns: 50 },
  );
});

it("counts neither a lost ticket nor a plan as a live attended", async () => {
  const diaryEntries = [
    buildDiaryEntry({ date: "2026-02-01" }),
    buildDiaryEntry({ date: "2026-02-02", kind: "stream" }),
    buildDiaryEntry({ date: "2026-02-03", ticketStatus: "lost" }),
    buildDiaryEntry({ date: "2026-08-01" }),
  ];
  const { database } = await createTestServices({ diaryEntries });
  expect(await loadYearReview(database, scope)).toMatchObject({ liveCount: 1, entryCount: 2 });
});

it("counts merch by quantity, without Wanted items", async () => {
  const merch = [
    buildMerchItem({ quantity: 3, purchaseDate: "2026-01-05" }),
    buildMerchItem({ status: "wanted" }),
    buildMerchItem({ purchaseDate: "2025-12-31" }),
  ];
  const { database } = await createTestServices({ merch });
  expect((await loadYearReview(database, scope)).merchCount).toBe(3);
});

it("counts merch without a purchase date in the local year of its entry", async () => {
  const { database } = await createTestServices({
    merch: [buildMerchItem({ createdAt: "2025-12-31T16:00:00.000Z" })],
  });
  expect((await loadYearReview(database, scope)).merchCount).toBe(1);
});
