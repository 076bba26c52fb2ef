import { existsSync } from "node:fs";
import minneapolis from "../../districts/minneapolis.json";
import { buildDataset, type Built } from "../build";
import { parseCurated, readCuratedFile, type Curated } from "../curated";
import { InputError } from "../errors";
import { replaceFile } from "../files";
import type { OsmData } from "../osm/model";
import { downloadOsm } from "../osm/overpass";
import { readOsmFile } from "../osm/read";
import { formatReport } from "../report";
import { readBuildingIds } from "./dataset-file";

const MOST_LOST_SHARE = 0.1;

export type BuildOptions = Readonly<{
  osm: string;
  out: string;
  curated?: string;
  timeZone?: string;
  acceptLoss?: boolean;
}>;

export const MINNEAPOLIS: Curated = parseCurated(minneapolis, "Minneapolis's curated file");

async function chooseCurated({ curated, timeZone }: BuildOptions, osm: OsmData): Promise<Curated> {
  if (curated) return readCuratedFile(curated);
  if (timeZone) return parseCurated({ timeZone }, "--time-zone");
  // The default file also serves a small extract, which lacks most of the buildings that the file names.
  const isMapped = (id?: string | null): boolean =>
    (id?.[0] === "r" ? osm.relations : osm.ways).has(Number(id?.slice(1)));
  return {
    ...MINNEAPOLIS,
    defaultOrigin: isMapped(MINNEAPOLIS.defaultOrigin) ? MINNEAPOLIS.defaultOrigin : undefined,
    ramps: MINNEAPOLIS.ramps.filter((ramp) => isMapped(ramp.buildingId)),
    exceptions: MINNEAPOLIS.exceptions.filter(({ id }) =>
      id[0] === "n" ? osm.nodes.has(Number(id.slice(1))) : isMapped(id),
    ),
  };
}

async function refuseLargeLoss({ dataset }: Built, out: string): Promise<void> {
  const before = existsSync(out) ? await readBuildingIds(out) : [];
  const kept = new Set(dataset.buildings.map(({ id }) => id));
  const lost = before.filter((id) => !kept.has(id)).length;
  if (lost > before.length * MOST_LOST_SHARE) {
    throw new InputError(
      `The new dataset lacks ${lost} of the ${before.length} connected buildings in ${out}; if that is right, add --accept-loss`,
    );
  }
}

export async function buildFile(options: BuildOptions): Promise<Built> {
  const osm = await readOsmFile(options.osm);
  const built = buildDataset(osm, await chooseCurated(options, osm), new Date());
  if (!options.acceptLoss) await refuseLargeLoss(built, options.out);
  await replaceFile(options.out, JSON.stringify(built.dataset));
  return built;
}

export async function runBuild(options: BuildOptions): Promise<string> {
  return `${formatReport(await buildFile(options))}\n\nWrote ${options.out}`;
}

export async function runDownload({ out, curated }: Readonly<{ out: string; curated?: string }>): Promise<string> {
  if (process.env.SKYWAY_OFFLINE === "1") throw new InputError("SKYWAY_OFFLINE=1 is set, so nothing is downloaded");
  const { bounds } = curated ? await readCuratedFile(curated) : MINNEAPOLIS;
  if (!bounds) throw new InputError(`${curated} gives no "bounds" to download`);
  await downloadOsm(bounds, out, process.env.OVERPASS_URL);
  return `Wrote ${out}`;
}
