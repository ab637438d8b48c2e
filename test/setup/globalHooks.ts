import fc from "fast-check";

import { setNow, setTimeZone } from "../clock";

fc.configureGlobal({ seed: 20260310, numRuns: 200 });

// Hermes lacks these, so the app must work without them.
Reflect.deleteProperty(Intl, "PluralRules");
Reflect.deleteProperty(Intl, "Segmenter");
Reflect.deleteProperty(Intl, "RelativeTimeFormat");
Reflect.deleteProperty(Array.prototype, "toSorted");

beforeEach(() => {
  setTimeZone("Asia/Tokyo");
  setNow("2026-03-10T10:00");
  jest.spyOn(console, "error").mockClear();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
});
