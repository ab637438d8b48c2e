import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "./expoCli.mjs";

const DEFAULT_PORT = 8081;

/** Expo would otherwise ask for another port after the preview URL has been printed. */
async function findFreePort(port) {
  const server = createServer().listen(port);
  try {
    await once(server, "listening");
    await new Promise((resolve) => server.close(resolve));
    return port;
  } catch (error) {
    if (error.code !== "EADDRINUSE") throw error;
    return findFreePort(port + 1);
  }
}

const port = await findFreePort(Number(process.env.PORT ?? DEFAULT_PORT));
const previewUrl = `http://localhost:${port}/preview.html`;
console.log(`\nBrowser preview:  ${previewUrl}\nWith sample data: ${previewUrl}?sample=typical\n`);

// Expo prints the QR code only to a terminal. Headless mode skips its downloads and mDNS.
const env = process.stdout.isTTY
  ? EXPO_ENVIRONMENT
  : { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: "1" };
const expo = spawn(
  process.execPath,
  [EXPO_CLI_PATH, "start", "--go", "--port", String(port), ...process.argv.slice(2)],
  { env, stdio: "inherit" },
);
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expo.kill(signal));
expo.on("exit", (exitCode) => process.exit(exitCode ?? 0));
