import { execFile } from "node:child_process";
import { createServer } from "node:http";
import { join } from "node:path";
import { promisify } from "node:util";
import serveFiles from "serve-handler";
import { HAS_SHARED_DATA, ROOT, SAMPLE_CURATED, SAMPLE_OSM, sharedFile } from "../../../test_utils/data";

export const HOST_NAME = "host.skyway.test";
const FRONTEND = join(ROOT, "frontend");

const DISTRICTS = {
  sample: { build: ["--osm", SAMPLE_OSM, "--curated", SAMPLE_CURATED], settings: { SKYWAY_YANDEX_KEY: "test-key" } },
  minneapolis: { build: ["--osm", sharedFile("minneapolis.osm.json")], settings: {} },
};

export function datasetOf(district) {
  return join(FRONTEND, ".cache", `${district}.json`);
}

export function exportOf(district) {
  return join(FRONTEND, "dist", district);
}

function runNode(args, cwd, settings = {}) {
  const outside = Object.entries(process.env).filter(([name]) => !name.startsWith("SKYWAY_"));
  const env = { ...Object.fromEntries(outside), EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...settings };
  return promisify(execFile)(process.execPath, args, { cwd, env });
}

/** The web build of a district, as a release would have it. */
export async function exportApp(district) {
  const { build, settings } = DISTRICTS[district];
  await runNode(["scripts/skyway.mjs", "build", ...build, "--out", datasetOf(district), "--accept-loss"], ROOT);
  await runNode(
    [require.resolve("expo/bin/cli"), "export", "--platform", "web", "--output-dir", exportOf(district)],
    FRONTEND,
    {
      ...settings,
      SKYWAY_DATASET: datasetOf(district),
      SKYWAY_HOST_URL: `https://${HOST_NAME}`,
    },
  );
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
