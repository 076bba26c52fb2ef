/** The built dataset. Metro finds it: see metro.config.js. */
declare module "skyway-dataset" {
  const dataset: import("@skyway/core/dataset/schema").Dataset;
  export default dataset;
}
