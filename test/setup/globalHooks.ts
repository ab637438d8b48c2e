import fc from "fast-check";

import { setNow, setTimeZone } from "../clock";

fc.configureGlobal({ seed: 20260310, numRuns: 200 });

// Hermes lacks these, so the app must work without them.
Reflect.deleteProperty(Intl, "PluralRules");
Reflect.deleteProperty(Intl, "Segmenter");
Reflect.deleteProperty(Intl, "RelativeTimeFormat");
Reflect.deleteProperty(Array.prototype, "toSorted");

const consoleErrors = [];

beforeEach(() => {
  setTimeZone("Asia/Tokyo");
  setNow("2026-03-10T10:00");
  // React reports misuse through console.error, so it fails the test unless the test replaces this.
  jest.spyOn(console, "error").mockImplementation((...args) => void consoleErrors.push(args));
});

afterEach(() => {
  expect(consoleErrors.splice(0)).toEqual([]);
});
