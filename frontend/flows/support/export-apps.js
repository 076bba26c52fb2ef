import { createServer } from "node:http";
import { join } from "node:path";
import serveFiles from "serve-handler";
import { HAS_SHARED_DATA } from "../../../test_utils/data";
import { buildDatasetFile, datasetFile } from "../../../test_utils/datasets";
import { FRONTEND, runExpo } from "../../../test_utils/expo";

export const HOST_NAME = "host.skyway.test";

const SETTINGS = { sample: { SKYWAY_YANDEX_KEY: "test-key" }, minneapolis: {} };

export function exportOf(district) {
  return join(FRONTEND, "dist", district);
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
