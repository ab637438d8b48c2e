import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { findChromium } from "./findChromium.mjs";

const MONOCHROME_CSS = ".glow { display: none } .part { fill: white }";

/** `scale` is the drawing's share of the canvas; Android masks all but the central two thirds. */
const ICONS = [
  { name: "icon", size: 1024, scale: 1, css: "html { background: #E86A9E }" },
  { name: "adaptive-icon", size: 1024, scale: 0.66, css: "" },
  { name: "monochrome-icon", size: 1024, scale: 0.66, css: MONOCHROME_CSS },
  { name: "splash-icon", size: 1024, scale: 0.9, css: "" },
  { name: "notification-icon", size: 96, scale: 1.15, css: MONOCHROME_CSS },
];

const drawing = readFileSync("assets/penlight.svg", "utf8");
const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, scale, css } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<style>body { margin: 0; overflow: hidden } svg { display: block; scale: ${scale} } ${css}</style>${drawing}`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== "icon" });
}
await browser.close();
