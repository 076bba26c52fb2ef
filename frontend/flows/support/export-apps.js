import { execFile } from "node:child_process";
import { createServer } from "node:http";
import { join } from "node:path";
import { promisify } from "node:util";
import serveFiles from "serve-handler";
import { HAS_SHARED_DATA, ROOT } from "../../../test_utils/data";
import { buildDatasetFile, datasetFile } from "../../../test_utils/datasets";

export const HOST_NAME = "host.skyway.test";
const FRONTEND = join(ROOT, "frontend");

const SETTINGS = { sample: { SKYWAY_YANDEX_KEY: "test-key" }, minneapolis: {} };

export function exportOf(district) {
  return join(FRONTEND, "dist", district);
}

/** Runs Expo's command in the app's folder, with these settings and no others. */
export function runExpo(args, settings) {
  const outside = Object.entries(process.env).filter(([name]) => !name.startsWith("SKYWAY_"));
  const env = { ...Object.fromEntries(outside), EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...settings };
  return promisify(execFile)(process.execPath, [require.resolve("expo/bin/cli"), ...args], { cwd: FRONTEND, env });
}

/** The web build of a district, as a release would have it. */
export async function exportApp(district) {
  await buildDatasetFile(district);
  await runExpo(["export", "--platform", "web", "--output-dir", exportOf(district)], {
    ...SETTINGS[district],
    SKYWAY_DATASET: datasetFile(district),
    SKYWAY_HOST_URL: `https://${HOST_NAME}`,
  });
}

/** A plain static server. */
export async function serveApp(district) {
  const server = createServer((request, response) => serveFiles(request, response, { public: exportOf(district) }));
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  const close = () => new Promise((resolve) => server.close(resolve).closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}/`, close };
}

export default async function exportApps() {
  await exportApp("sample");
  if (HAS_SHARED_DATA) await exportApp("minneapolis");
}
