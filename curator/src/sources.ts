import { existsSync } from "node:fs";
import { MINNEAPOLIS } from "./commands/build";
import { messageOf } from "./errors";
import { downloadOsm } from "./osm/overpass";

export type Source = Readonly<{ description: string; osm: string; curated?: string }>;
export type SourceFiles = Readonly<{ snapshot: string; cache: string }>;

/** Relative to the checkout. */
const SOURCE_FILES: SourceFiles = {
  snapshot: "../shared/data/minneapolis.osm.json",
  cache: ".cache/minneapolis.osm.json",
};
export const SAMPLE: Source = {
  description: "the sample district, which is invented",
  osm: "curator/districts/sample.osm",
  curated: "curator/districts/sample.json",
};

/** The best map that can be had for the app's dataset. */
export async function chooseSource(
  environment: Readonly<Record<string, string | undefined>>,
  { snapshot, cache }: SourceFiles = SOURCE_FILES,
): Promise<Source> {
  const { SKYWAY_OSM: osm, SKYWAY_CURATED: curated } = environment;
  if (osm) return { description: `${osm} (SKYWAY_OSM)`, osm, curated };
  if (existsSync(snapshot)) return { description: snapshot, osm: snapshot };
  if (environment.SKYWAY_OFFLINE === "1" && !existsSync(cache)) return SAMPLE;
  try {
    if (!existsSync(cache)) await downloadOsm(MINNEAPOLIS.bounds!, cache, environment.OVERPASS_URL);
    return { description: `an Overpass download, kept in ${cache}`, osm: cache };
  } catch (error) {
    return { ...SAMPLE, description: `${SAMPLE.description} (${messageOf(error)})` };
  }
}
