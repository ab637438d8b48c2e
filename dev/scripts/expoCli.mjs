import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Offline by default; the caller's own variables take precedence. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env };

export function runExpo(commandArguments, variables = {}) {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    env: { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: "1", ...variables },
    stdio: "inherit",
  });
}
