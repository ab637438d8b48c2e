import { readFileSync } from "node:fs";

import { runExpo } from "./expoCli.mjs";

const OUTPUT_DIRECTORY = "dist/bundles";
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test|e2e|benchmarks)\/|\.test\.tsx?$|node_modules\/(sql\.js|react-native-web)\//;

// Without .env, the preview's public directory is not copied into the export.
runExpo(
  [
    "export",
    "--platform=ios",
    "--platform=android",
    "--source-maps",
    `--output-dir=${OUTPUT_DIRECTORY}`,
  ],
  { EXPO_NO_DOTENV: "1" },
);

const { fileMetadata } = JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/metadata.json`, "utf8"));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${bundle}.map`, "utf8"));
  if (!bundle.endsWith(".hbc") || !sources.includes("/src/App.tsx")) {
    throw new Error(`${platform} bundle ${bundle} is not Hermes bytecode of /src/App.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${platform} bundle holds development sources: ${forbiddenSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
