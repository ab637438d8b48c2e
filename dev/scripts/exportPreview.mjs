import { execFileSync } from "node:child_process";
import { cpSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";

import { runExpo } from "./expoCli.mjs";

const OUTPUT_DIRECTORY = "dist/preview";
const TAILWIND_CLI_PATH = createRequire(import.meta.url).resolve("tailwindcss/lib/cli.js");

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
cpSync("dev/public", OUTPUT_DIRECTORY, {
  recursive: true,
  filter: (path) => !path.endsWith("preview.html"),
});

runExpo([
  "export:embed",
  "--platform=web",
  "--entry-file=dev/main.tsx",
  "--dev=false",
  "--minify=true",
  `--bundle-output=${OUTPUT_DIRECTORY}/main.js`,
  `--assets-dest=${OUTPUT_DIRECTORY}`,
]);

execFileSync(
  process.execPath,
  [
    TAILWIND_CLI_PATH,
    "--input",
    "global.css",
    "--output",
    `${OUTPUT_DIRECTORY}/tailwind.css`,
    "--minify",
  ],
  {
    env: { ...process.env, NATIVEWIND_OS: "web" },
    stdio: "inherit",
  },
);

const page = readFileSync("dev/public/preview.html", "utf8")
  .replace(/src="[^"]+"/, 'src="main.js"')
  .replace("</head>", '<link rel="stylesheet" href="tailwind.css" /></head>');
writeFileSync(`${OUTPUT_DIRECTORY}/index.html`, page);
console.log(`Wrote ${OUTPUT_DIRECTORY}/index.html`);
