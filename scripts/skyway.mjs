// The `skyway` command inside the checkout: bundled again if its source has changed.
import "./install.mjs";
import { spawnSync } from "node:child_process";
import { existsSync, readdirSync, statSync } from "node:fs";
import { join } from "node:path";

const bundledAt = statSync("dist/skyway.mjs", { throwIfNoEntry: false })?.mtimeMs ?? 0;
const sources = ["core/src", "curator/src", "curator/districts"].flatMap((folder) =>
  readdirSync(folder, { recursive: true }).map((file) => join(folder, file)),
);
if (sources.some((file) => statSync(file).mtimeMs > bundledAt))
  await (await import("./bundle-command.mjs")).bundleCommand();

const args = process.argv.slice(2);
const needsAppDataset = ["route", "search"].includes(args[0]) && !args.some((arg) => arg.startsWith("--dataset"));
if (needsAppDataset && !existsSync("frontend/assets/dataset.json")) {
  spawnSync("npm run -s dataset", { shell: true, stdio: ["ignore", 2, 2] });
}
await import("../dist/skyway.mjs");
