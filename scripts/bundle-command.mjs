import { rmSync } from "node:fs";
import { build } from "esbuild";

/** Some of the bundled packages are CommonJS, and expect these two. */
const BANNER = `#!/usr/bin/env node
import { createRequire } from "node:module";
const require = createRequire(import.meta.url);
const __filename = import.meta.filename;`;

/** Bundles the `skyway` command into dist/, so that it installs and starts without the workspace. */
export async function bundleCommand() {
  rmSync("dist", { recursive: true, force: true });
  await build({
    entryPoints: { skyway: "curator/src/main.ts" },
    outdir: "dist",
    outExtension: { ".js": ".mjs" },
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    // LGPL: it stays a package of its own, which users can replace.
    external: ["opening_hours"],
    banner: { js: BANNER },
  });
}
