const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "nativewind",
  "lucide-react-native",
  "i18next",
  "uuid",
  "sql-template-tag",
  "react-error-boundary",
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    testEnvironment: "./test/setup/environment.js",
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    moduleNameMapper: { "\\.css$": "<rootDir>/test/setup/emptyStylesheet.js" },
    modulePathIgnorePatterns: ["<rootDir>/dist/"],
    setupFilesAfterEnv: ["./test/setup/nativeMocks.tsx", "./test/setup/globalHooks.ts"],
    fakeTimers: {
      enableGlobally: true,
      // Records that a test file builds at import time are dated by this clock.
      now: Date.parse("2026-03-10T12:00Z"),
      doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject("ios", ["**/*.test.ts?(x)"]),
    // Only rendering and the adapters differ by platform.
    createProject("android", ["**/*.test.tsx", "**/platform/**/*.test.ts"]),
  ],
};
