import fc from "fast-check";

import { buildAnniversary } from "../../dev/sample/recordBuilders";
import { writeSample } from "../../dev/sample/writeSample";
import { ALL_ROWS, createTestServices } from "../../test/testServices";
import { getNextOccurrence } from "../domain/anniversary/occurrence";
import { addDays, getDateParts } from "../domain/date/localDate";
import { ALL_IDOLS } from "../domain/idol/idolFilter";
import { listAnniversaries } from "./anniversaryRepository";

it("sorts as getNextOccurrence does, with passed anniversaries last", async () => {
  const services = await createTestServices();
  const dates = fc.oneof(
    fc.integer({ min: 0, max: 2000 }).map((dayCount) => addDays("2024-01-01", dayCount)),
    fc.constantFrom("2028-02-29", "2027-02-28", "2027-03-01"),
  );
  const anniversary = fc
    .tuple(dates, fc.constantFrom("fixed", "yearly", "yearless"))
    .map(([date, mode]) =>
      buildAnniversary({
        ...getDateParts(date),
        yearly: mode !== "fixed",
        ...(mode === "yearless" && { year: null }),
      }),
    );

  await fc.assert(
    fc.asyncProperty(fc.array(anniversary), dates, async (anniversaries, today) => {
      await writeSample(services, { anniversaries });
      const rows = await listAnniversaries(
        services.database,
        { idol: ALL_IDOLS, query: "", today },
        ALL_ROWS,
      );
      const occurrences = rows.map((row) => getNextOccurrence(row, today) ?? "passed");
      expect(occurrences).toEqual([...occurrences].sort());
    }),
  );
});
