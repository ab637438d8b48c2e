import Papa from "papaparse";

import { buildExpense, buildIdol } from "../../dev/sample/recordBuilders";
import type { SampleData } from "../../dev/sample/writeSample";
import { createTestServices } from "../../test/testServices";
import { exportExpensesCsv } from "./exportExpensesCsv";

async function exportCsvText(sample: SampleData) {
  const services = await createTestServices(sample);
  return Buffer.from(
    services.temporaryDirectory.files.get(await exportExpensesCsv(services)),
  ).toString();
}

it("writes UTF-8 with a byte order mark and CRLF, as Excel needs", async () => {
  const idol = buildIdol({ name: "あおい", isMain: true });
  const expenses = [buildExpense({ amount: 123_450, idolId: idol.id, notes: '遠征, "day 2"' })];
  expect(
    await exportCsvText({
      idols: [idol],
      expenses,
      settings: { currencySymbol: "$", currencyDecimals: 2 },
    }),
  ).toBe(
    '\uFEFFDate,Amount ($),Category,Idol,Notes\r\n2026-03-10,1234.50,Tickets,あおい,"遠征, ""day 2"""\r\n',
  );
});

it.each(["=1+1", "+81", "-2", "@home", "=LOVE\nsecond line", "＝LOVE"])(
  "keeps %j as text",
  async (notes) => {
    const { data } = Papa.parse(await exportCsvText({ expenses: [buildExpense({ notes })] }));
    expect(data[1][4]).toBe(`'${notes}`);
  },
);

it("writes every expense across pages", async () => {
  const expenses = Array.from({ length: 1001 }, (_, index) => buildExpense({ amount: index + 1 }));
  const { data } = Papa.parse(await exportCsvText({ expenses }), {
    header: true,
    skipEmptyLines: true,
  });
  expect(new Set(data.map((row) => row["Amount (¥)"])).size).toBe(1001);
});
