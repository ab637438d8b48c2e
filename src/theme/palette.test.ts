import fc from "fast-check";

import { getPalette } from "./palette";

const colors = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, "0")}`);
const examples = [["#FFFFFF"], ["#000000"], ["#FFFF00"], ["#777777"], ["#808080"], ["#0000FF"]];

/** WCAG's formula, independent of the colour library. */
function getContrast(...hexColors: string[]) {
  const [darker, lighter] = hexColors
    .map((hex) => {
      const [red, green, blue] = [1, 3, 5]
        .map((index) => Number.parseInt(hex.slice(index, index + 2), 16) / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
      return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
    })
    .sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(["light", "dark"])("in the %s appearance", (scheme) => {
  it("keeps text on the primary colour and its gradient at 4.5 for any colour", () => {
    fc.assert(
      fc.property(colors, (color) => {
        const { gradient, onPrimary } = getPalette(color, scheme);
        return gradient.every((background) => getContrast(onPrimary, background) >= 4.5);
      }),
      { examples },
    );
  });

  it("keeps the accent at 4.5 on the background, the surface and the tint for any colour", () => {
    fc.assert(
      fc.property(colors, (color) => {
        const { accent, background, surface, tint } = getPalette(color, scheme);
        return [background, surface, tint].every((other) => getContrast(accent, other) >= 4.5);
      }),
      { examples },
    );
  });
});

it.each(["#3A7BD5", "#E86A9E"])("puts black text on exactly %s", (color) => {
  expect(getPalette(color, "light")).toMatchObject({ primary: color, onPrimary: "#000000" });
});

it("outlines a fill that would vanish into its background", () => {
  expect([getPalette("#FFFFFF", "light").outline, getPalette("#000000", "dark").outline]).toEqual([
    "#6B645F",
    "#A8A29E",
  ]);
});
