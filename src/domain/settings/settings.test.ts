import { currencySchema, DEFAULT_SETTINGS, isBackupReminderDue, resolveLanguage } from "./settings";

it.each([
  ["no change is unexported", null, null, false],
  ["the first change is 29 days old", "2026-02-09T03:00:00Z", null, false],
  ["the first change is 30 days old", "2026-02-08T03:00:00Z", null, true],
  ["it was dismissed yesterday", "2026-01-01T03:00:00Z", "2026-03-09T03:00:00Z", false],
  ["it was dismissed 30 days ago", "2026-01-01T03:00:00Z", "2026-02-08T03:00:00Z", true],
])(
  "decides on the backup reminder when %s",
  (_title, unexportedSince, backupReminderDismissedAt, isDue) => {
    expect(
      isBackupReminderDue(
        { ...DEFAULT_SETTINGS, unexportedSince, backupReminderDismissedAt },
        "2026-03-10",
      ),
    ).toBe(isDue);
  },
);

it("follows the first supported system language", () => {
  expect([
    resolveLanguage("system", ["ko", "ja", "en"]),
    resolveLanguage("system", ["fr"]),
  ]).toEqual(["ja", "en"]);
});

it("rejects a currency symbol that holds a digit", () => {
  expect(currencySchema.safeParse({ symbol: "１$", decimals: 0 }).success).toBe(false);
});
