import { buildAppDataset } from "./app-dataset";

void buildAppDataset(process.argv.includes("--accept-loss"));
