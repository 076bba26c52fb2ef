import { execFile } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { HAS_SHARED_DATA, ROOT, SAMPLE_CURATED, SAMPLE_OSM, sharedFile } from "./data";

export const BUILD_OPTIONS = {
  sample: ["--osm", SAMPLE_OSM, "--curated", SAMPLE_CURATED],
  minneapolis: ["--osm", sharedFile("minneapolis.osm.json")],
  zuerich: ["--osm", sharedFile("zuerich-hb.osm.pbf"), "--time-zone", "Europe/Zurich"],
};

/** Inside the app's folder, where Metro can bundle it. */
export function datasetFile(name) {
  return join(ROOT, "frontend/.cache", `${name}.json`);
}

export function readDataset(name) {
  return JSON.parse(readFileSync(datasetFile(name), "utf8"));
}

export function buildArguments(name, options = BUILD_OPTIONS[name]) {
  return ["build", ...options, "--out", datasetFile(name), "--accept-loss"];
}

export function buildDatasetFile(name) {
  return promisify(execFile)(process.execPath, ["scripts/skyway.mjs", ...buildArguments(name)], { cwd: ROOT });
}

/** Builds each district once, with the real command, for all the tests that read it. */
export default async function buildDatasets() {
  await buildDatasetFile("sample");
  if (HAS_SHARED_DATA) await buildDatasetFile("minneapolis");
}
