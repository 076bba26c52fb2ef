/** Raised whenever a change to the dataset's shape would mislead an older reader. */
export const DATASET_FORMAT = 1;
