import { readFileSync } from "node:fs";

import { expect } from "@playwright/test";

import { createDriver, test } from "./preview";

test("a backup restores in a fresh profile, with its photos", async ({ driver, browser }) => {
  await driver.open("?sample=typical");
  await driver.openTab("Settings");
  const backup = await driver.download("Export backup");
  expect(backup.suggestedFilename()).toBe("tomoshi-backup-2026-03-10.zip");

  const fresh = createDriver(await browser.newPage());
  await fresh.open();
  await fresh.upload("Restore from a backup", await backup.path());
  await fresh.press("Replace");
  await fresh.press("Done");
  await fresh.open();
  await fresh.openTab("Merch");

  await expect(fresh.findText("15 items · ¥28,600")).toBeVisible();
  await expect(fresh.find("button", /^Sun bear/).locator("img")).toHaveJSProperty(
    "naturalWidth",
    900,
  );
});

test("the year in review is shared as a portrait PNG", async ({ driver }) => {
  await driver.open("?sample=typical");
  await driver.openTab("Expenses");
  await driver.press("Year in review");
  await driver.press("Share");

  const png = readFileSync(await (await driver.download("Share image")).path());

  expect(png.subarray(1, 4).toString()).toBe("PNG");
  expect(png.readUInt32BE(20) / png.readUInt32BE(16)).toBeCloseTo(1.25, 1);
});
