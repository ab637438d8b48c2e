import { expect } from "@playwright/test";

import { type Driver, test } from "./preview";

const MAX_MOUNTED_ROW_COUNT = 60;

const LISTS = {
  "merch grid": ({ openTab }: Driver) => openTab("Merch"),
  "month's expenses": async ({ openTab, press }: Driver) => {
    await openTab("Expenses");
    await press("Previous month");
  },
  "diary timeline": ({ press }: Driver) => press("Diary"),
};

for (const [name, openList] of Object.entries(LISTS)) {
  test(`scrolling the ${name} keeps the mounted rows bounded`, async ({ driver, page }) => {
    await driver.open("?sample=heavy");
    await openList(driver);
    await page.mouse.move(195, 500);
    const seenRows = new Set<string>();

    for (let scrollCount = 0; scrollCount < 25; scrollCount++) {
      await page.mouse.wheel(0, 1200);
      await page.waitForTimeout(150);
      const rows = await page.getByRole("button").allInnerTexts();
      expect(rows.length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
      for (const row of rows) seenRows.add(row);
    }

    // More than two pages have passed through the same cells.
    expect(seenRows.size).toBeGreaterThan(80);
  });
}
