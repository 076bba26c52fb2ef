import { existsSync } from "node:fs";
import { datasetSchema } from "@skyway/core/dataset/schema";
import { openDistrict, type District } from "@skyway/core/network/district";
import { z } from "zod";
import { InputError, parseWith } from "../errors";
import { decodeText, MEGABYTE, parseJson, readBytes } from "../files";

export const APP_DATASET = "frontend/assets/dataset.json";

const outlineSchema = z.object({
  meta: z.object({ sample: z.boolean() }),
  buildings: z.array(z.object({ id: z.string() })),
});

async function readJson(file: string): Promise<unknown> {
  return parseJson(decodeText(await readBytes(file, 100 * MEGABYTE), file), file);
}

export async function loadDistrict(file: string | undefined): Promise<District> {
  if (file === undefined && !existsSync(APP_DATASET))
    throw new InputError("There is no dataset here: name one with --dataset FILE");
  const path = file ?? APP_DATASET;
  return openDistrict(parseWith(datasetSchema, await readJson(path), `${path} is not a dataset`));
}

/** The buildings of an earlier dataset, in any format. The sample has none worth keeping, nor has a broken file. */
export async function readBuildingIds(file: string): Promise<string[]> {
  const { data } = outlineSchema.safeParse(await readJson(file).catch(() => null));
  return data && !data.meta.sample ? data.buildings.map(({ id }) => id) : [];
}
