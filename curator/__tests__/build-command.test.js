import { readFileSync, truncateSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { refusal, skyway } from "../../test_utils/command";
import { describeWithSharedData, SAMPLE_CURATED, SAMPLE_OSM, sharedFile } from "../../test_utils/data";
import { readDataset } from "../../test_utils/datasets";
import { scratchFolder } from "../../test_utils/host";

const XML = readFileSync(SAMPLE_OSM, "utf8");
const CURATED = readFileSync(SAMPLE_CURATED, "utf8");
const ZONE = ["--time-zone", "America/Chicago"];
let folder, out;

beforeEach(() => {
  folder = scratchFolder();
  writeFileSync((out = join(folder, "dataset.json")), "earlier");
});

function fileOf(name, contents) {
  writeFileSync(join(folder, name), contents);
  return join(folder, name);
}
const build = (osm, options = ZONE) => skyway(["build", "--osm", osm, "--out", out, ...options]);
const built = () => JSON.parse(readFileSync(out, "utf8"));

async function expectRefusal(result, cause) {
  expect(await result).toEqual(refusal(cause));
  expect(readFileSync(out, "utf8")).toBe("earlier");
}

test.each([
  ["map.osm", XML.slice(0, 9000), "cut short"],
  ["map.json", '{"elements":[{"type":"node","id":1,', "cut short"],
  ["map.json", "", "is empty"],
  ["map.osm.pbf", "", "is empty"],
  ["map.osm.pbf", "<html>Not found</html>", "cut short or damaged"],
  ["map.json", "<!DOCTYPE html><html><body>Too many requests</body></html>", "an HTML page"],
  ["map.json", '{"remark":"runtime error: Query timed out","elements":[]}', "Query timed out"],
  ["map.osm", XML.replace("</osm>", "<remark> runtime error: out of memory </remark></osm>"), "out of memory"],
  ["map.json", '{"type":"FeatureCollection","features":[]}', "a list of map elements"],
  ["map.json", '{"elements":[]}', "no map elements"],
  ["map.json", '{"elements":[{"type":"node","id":1,"lat":95,"lon":0}]}', "node 1: lat"],
  ["map.json", '{"elements":[{"type":"node","id":1,"lat":45,"lon":0}]}', "no enclosed walkway"],
  ["map.json", '{"elements":[{"type":"Node","id":1,"lat":45,"lon":0}]}', "Node 1: type"],
  ["map.json", '{"elements":[{"type":"node","id":1,"lat":45,"lon":0,"tags":{"name":null}}]}', "tags.name"],
  ["map.osm", Buffer.from(XML, "latin1"), "save it as UTF-8"],
])("bad map %# is refused, and the earlier dataset stays", (name, contents, cause) =>
  expectRefusal(build(fileOf(name, contents)), cause),
);

test.each([
  ["map.osm", 100],
  ["map.osm.pbf", 10],
])("%s over %i MB is refused", (name, megabytes) => {
  const file = fileOf(name, "");
  truncateSync(file, megabytes * 2 ** 20 + 1);
  return expectRefusal(build(file), `limit of ${megabytes} MB`);
});

test.each([
  [["--time-zone", "Minnesota"], "not a time zone"],
  [["--curated", "missing.json"], "no such file"],
  [["--curated", SAMPLE_CURATED, ...ZONE], "cannot be used with"],
])("the options %j are refused", (options, cause) => expectRefusal(build(SAMPLE_OSM, options), cause));

test("a misspelt field in the curated file is refused by name", () =>
  expectRefusal(build(SAMPLE_OSM, ["--curated", fileOf("curated.json", CURATED.replace("ramps", "rampz"))]), "rampz"));

test("files as editors save them give the same dataset", async () => {
  const asSaved = (text) => `\ufeff${text.replaceAll("\n", "\r\n")}\r\n\r\n`;
  const typed = CURATED.replace("{", "{ // Checked in May")
    .replace("Quarry Ramp", " Quarry\u00a0Ramp")
    .replace("45.9991", '"45.9991"')
    .replace(/\]\s*\}\s*$/, "],}");
  const curated = fileOf("curated.json", asSaved(typed));
  await build(fileOf("map.osm", asSaved(XML)), ["--curated", curated]);
  expect(built().meta.version).toBe(readDataset("sample").meta.version);
});

test("a way with a missing node is reported, and the rest is built", async () => {
  const { status, out: report } = await build(
    fileOf("map.osm", XML.replace(/(<nd [^>]*>\s*)(<tag k="highway" v="corridor")/, '$1<nd ref="404"/>$2')),
  );
  expect([status, built().buildings.length]).toEqual([0, readDataset("sample").buildings.length]);
  expect(report).toMatch(/A walkway lacks 1 of its nodes {2}https:\/\/www.openstreetmap.org\/way\//);
});

test("losing over a tenth of the buildings needs the curator's say-so", async () => {
  const without = (names) => fileOf("map.osm", XML.replace(new RegExp(`<way id="-(${names})".*?</way>`, "gs"), ""));
  await build(SAMPLE_OSM);
  const before = built();
  expect(await build(without("101|102"))).toEqual(refusal("lacks 2 of the .* --accept-loss"));
  expect(built()).toEqual(before);
  expect((await build(without("101"))).status).toBe(0);
  expect((await build(without("101|102|103"), [...ZONE, "--accept-loss"])).status).toBe(0);
});

describeWithSharedData("a real .osm.pbf file", () => {
  test.each([1000, 400_000, 821_000])("cut short at %i bytes is refused", (length) => {
    const bytes = readFileSync(sharedFile("zuerich-hb.osm.pbf")).subarray(0, length);
    return expectRefusal(build(fileOf("map.osm.pbf", bytes)), "cut short");
  });
});
