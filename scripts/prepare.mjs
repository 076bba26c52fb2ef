import { copyFileSync, existsSync } from "node:fs";
import { bundleCommand } from "./bundle-command.mjs";

await bundleCommand();
if (existsSync("package-lock.json")) copyFileSync("package-lock.json", "node_modules/.installed-lock.json");
