import type { Page } from "@playwright/test";

import { test } from "./preview";
import { EMPTY_SCENES, SAMPLE_SCENES, type Scene } from "./scenes";

type Variant = {
  name: string;
  query: string;
  scenes: Record<string, Scene>;
  locale: string;
  colorScheme: "light" | "dark";
  viewport: { width: number; height: number };
  hasLargeText?: boolean;
};

const STANDARD = { width: 390, height: 844 };
const NARROW = { width: 320, height: 640 };
const WIDE = { width: 430, height: 932 };

/** Each risk appears in at least one variant: content, language, appearance, width and colour. */
const VARIANTS: Variant[] = [
  {
    name: "typical-blue",
    query: "sample=typical",
    scenes: SAMPLE_SCENES,
    locale: "en-GB",
    colorScheme: "light",
    viewport: STANDARD,
  },
  {
    name: "japanese-dark-black",
    query: "sample=typical&color=000000",
    scenes: SAMPLE_SCENES,
    locale: "ja-JP",
    colorScheme: "dark",
    viewport: WIDE,
  },
  {
    name: "longest-narrow-white",
    query: "sample=longest&color=FFFFFF",
    scenes: SAMPLE_SCENES,
    locale: "en-GB",
    colorScheme: "light",
    viewport: NARROW,
  },
  {
    name: "large-text-yellow",
    query: "sample=typical&color=F5B301",
    scenes: SAMPLE_SCENES,
    locale: "en-GB",
    colorScheme: "light",
    viewport: STANDARD,
    hasLargeText: true,
  },
  {
    name: "empty",
    query: "permissions=denied",
    scenes: EMPTY_SCENES,
    locale: "en-GB",
    colorScheme: "light",
    viewport: STANDARD,
  },
  {
    name: "empty-japanese-dark-narrow",
    query: "permissions=denied",
    scenes: EMPTY_SCENES,
    locale: "ja-JP",
    colorScheme: "dark",
    viewport: NARROW,
  },
];

/** Approximates 200% system text, which a browser lacks: small text doubles, large text grows less. */
function enlargeText(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (const { style } of document.querySelectorAll<HTMLElement>("[style*=font-size]")) {
      const fontSize = Number.parseFloat(style.fontSize);
      if (fontSize > 40) continue;
      const scale = fontSize >= 13 && fontSize <= 18 ? 2 : 1.3;
      style.fontSize = `${fontSize * scale}px`;
      if (style.lineHeight) style.lineHeight = `${Number.parseFloat(style.lineHeight) * scale}px`;
    }
  });
}

for (const { name, query, scenes, hasLargeText, ...options } of VARIANTS) {
  test.describe(name, () => {
    test.use(options);
    for (const [sceneName, showScene] of Object.entries(scenes)) {
      test(sceneName, async ({ driver, page, context }) => {
        const session = await context.newCDPSession(page);
        const insets = options.viewport === NARROW ? { top: 20 } : { top: 47, bottom: 34 };
        await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
        await driver.open(`?${query}`);
        await showScene(driver);
        await page.waitForTimeout(700);
        if (hasLargeText) {
          await enlargeText(page);
          await page.waitForTimeout(300);
        }
        await page.screenshot({ path: `dist/screenshots/${name}/${sceneName}.png` });
      });
    }
  });
}
