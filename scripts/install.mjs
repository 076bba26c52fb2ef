// Runs before anything is installed, so it uses Node alone.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

/** `prepare` copies the lockfile here after every install. */
const INSTALLED = "node_modules/.installed-lock.json";

if (!existsSync(INSTALLED) || !readFileSync(INSTALLED).equals(readFileSync("package-lock.json"))) {
  console.error("Installing packages…");
  const verb = existsSync("node_modules") ? "install" : "ci";
  // To standard error, as standard output may be some command's JSON.
  const { status } = spawnSync(`npm ${verb} --include=dev --loglevel=warn`, { shell: true, stdio: ["ignore", 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
}
