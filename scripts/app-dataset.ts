import { buildFile } from "@skyway/curator/commands/build";
import { APP_DATASET } from "@skyway/curator/commands/dataset-file";
import { InputError } from "@skyway/curator/errors";
import { chooseSource } from "@skyway/curator/sources";

/** Builds the dataset that the app bundles, and says from what. */
export async function buildAppDataset(acceptLoss: boolean): Promise<void> {
  const source = await chooseSource(process.env);
  console.log(`Building the dataset from ${source.description}`);
  try {
    const { dataset } = await buildFile({ ...source, out: APP_DATASET, acceptLoss });
    console.log(`${dataset.meta.name}: ${dataset.buildings.length} buildings, ${dataset.places.length} places`);
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    console.error(`skyway: ${error.message}`);
    process.exit(2);
  }
}
