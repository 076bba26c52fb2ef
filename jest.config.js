const ES_MODULES_ONLY = "flatqueue|flatbush|cheap-ruler|polylabel|tinyqueue|osm-pbf|pbf|point-in|robust-";
const presets = [["@babel/preset-env", { targets: { node: "current" } }], "@babel/preset-typescript"];
const testMatch = ["**/__tests__/*.test.js"];

const rules = {
  displayName: "node",
  roots: ["core", "curator", "backend"],
  testMatch,
  // Looking these up through Jest's sandbox would take most of the time of the long sweeps.
  sandboxInjectedGlobals: ["Math", "Map", "Set", "Array", "Number", "Object"],
  globalSetup: "./test_utils/datasets.js",
  transform: { "\\.m?[jt]s$": ["babel-jest", { presets }] },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULES_ONLY})`],
};

module.exports = { testTimeout: 300_000, projects: [rules] };
