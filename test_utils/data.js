import { existsSync, readFileSync } from "node:fs";
import { resolve } from "node:path";

export const ROOT = resolve(__dirname, "..");

/** Map data that is not ours to commit lives beside the checkout. */
export function sharedFile(name) {
  return resolve(ROOT, "../shared/data", name);
}

export function readSharedJson(name) {
  return JSON.parse(readFileSync(sharedFile(name), "utf8"));
}

export const HAS_SHARED_DATA = existsSync(sharedFile("minneapolis.osm.json"));

export const SAMPLE_OSM = resolve(ROOT, "curator/districts/sample.osm");
export const SAMPLE_CURATED = resolve(ROOT, "curator/districts/sample.json");

/** A time on Minneapolis's winter clocks. 2027-01-13 is a Wednesday. */
export function winterTime(clock, day = "2027-01-13") {
  return Date.parse(`${day}T${clock.padEnd(8, ":00")}-06:00`);
}

export function describeWithSharedData(title, tests) {
  if (HAS_SHARED_DATA) describe(title, tests);
  else test.skip(`${title}: skipped, as ../shared/data is missing`, tests);
}
