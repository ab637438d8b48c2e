const paletteColors = [
  "background",
  "surface",
  "fill",
  "line",
  "primary",
  "outline",
  "accent",
  "tint",
  "danger",
  "warning",
];

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./src/**/*.tsx", "./dev/**/*.tsx"],
  presets: [require("nativewind/preset")],
  // The palette selects the appearance; this only stops NativeWind from following the system itself.
  darkMode: "class",
  theme: {
    extend: {
      // ThemeScope sets these variables from the palette.
      colors: Object.fromEntries(paletteColors.map((name) => [name, `var(--color-${name})`])),
      borderRadius: { input: "12px", button: "14px", card: "16px", sheet: "24px" },
    },
  },
};
