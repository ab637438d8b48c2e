import { expect } from "@playwright/test";
import axe from "axe-core";

import { test } from "./preview";
import { EMPTY_SCENES, SAMPLE_SCENES } from "./scenes";

const RUNS = [
  { name: "light", query: "?sample=typical", scenes: SAMPLE_SCENES, colorScheme: "light" },
  { name: "dark", query: "?permissions=denied", scenes: EMPTY_SCENES, colorScheme: "dark" },
] as const;

for (const { name, query, scenes, colorScheme } of RUNS) {
  test.describe(name, () => {
    test.use({ colorScheme });
    for (const [sceneName, showScene] of Object.entries(scenes)) {
      test(`${sceneName} has no serious or critical axe violation`, async ({ driver, page }) => {
        await driver.open(query);
        await showScene(driver);
        // Contrast is measured after the entrance transitions.
        await page.waitForTimeout(500);
        await page.evaluate(axe.source);

        const { violations } = await page.evaluate<axe.AxeResults>("axe.run()");

        const seriousViolations = violations
          .filter(({ impact }) => impact === "serious" || impact === "critical")
          .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
        expect(seriousViolations).toEqual([]);
      });
    }
  });
}
