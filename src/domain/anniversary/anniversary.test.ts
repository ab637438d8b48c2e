import { buildAnniversary } from "../../../dev/sample/recordBuilders";
import { anniversarySchema } from "./anniversary";

it.each([
  ["29 February without a year", { month: 2, day: 29, year: null }, true],
  ["29 February in a leap year", { month: 2, day: 29, year: 2000 }, true],
  ["29 February in a common year", { month: 2, day: 29, year: 2001 }, false],
  ["31 April", { month: 4, day: 31 }, false],
  ["a non-yearly date without a year", { yearly: false, year: null }, false],
])("validates %s", (_title, fields, isValid) => {
  expect(anniversarySchema.safeParse(buildAnniversary(fields)).success).toBe(isValid);
});
