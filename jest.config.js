const presets = [["@babel/preset-env", { targets: { node: "current" } }], "@babel/preset-typescript"];

module.exports = {
  roots: ["core"],
  testMatch: ["**/__tests__/*.test.js"],
  testTimeout: 300_000,
  transform: { "\\.m?[jt]s$": ["babel-jest", { presets }] },
  // These ship as ES modules only.
  transformIgnorePatterns: [
    "node_modules/(?!flatqueue|flatbush|cheap-ruler|polylabel|tinyqueue|osm-pbf|pbf|point-in|robust-)",
  ],
};
