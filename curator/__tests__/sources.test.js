import { once } from "node:events";
import { existsSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { chooseSource, SAMPLE } from "@skyway/curator/sources";
import { scratchFolder } from "../../test_utils/host";

const MAP = '{"elements":[{"type":"node","id":1,"lat":45,"lon":-93}]}';
let server, files, environment, requests, answer;

beforeEach(async () => {
  const folder = scratchFolder();
  files = { snapshot: join(folder, "snapshot.json"), cache: join(folder, "cache.json") };
  [requests, answer] = [[], (response) => response.end(MAP)];
  server = createServer(async (request, response) => {
    requests.push({
      agent: request.headers["user-agent"],
      query: new URLSearchParams(await text(request)).get("data"),
    });
    answer(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  environment = { OVERPASS_URL: `http://127.0.0.1:${server.address().port}/api/interpreter` };
});
afterEach(() => server.close().closeAllConnections());

const choose = async (more) => (await chooseSource({ ...environment, ...more }, files)).osm;

test("a named file comes first, then the snapshot, and offline the sample", async () => {
  expect(await choose({ SKYWAY_OFFLINE: "1" })).toBe(SAMPLE.osm);
  writeFileSync(files.snapshot, MAP);
  expect([await choose({ SKYWAY_OSM: "mine.osm" }), await choose()]).toEqual(["mine.osm", files.snapshot]);
  expect(requests).toEqual([]);
});

test("a download says who asks, and is made once", async () => {
  expect([await choose(), await choose()]).toEqual([files.cache, files.cache]);
  expect(requests).toEqual([
    { agent: "skyway-navigator-curator", query: expect.stringContaining("[bbox:44.966,-93.286,44.987,-93.254]") },
  ]);
});

test.each([
  ["busy", (response) => response.writeHead(429).end()],
  ["an HTML page", (response) => response.end("<html>Error</html>")],
  ["timed out", (response) => response.end(MAP.replace("{", '{"remark":"Query timed out",'))],
  ["failed", (response) => response.writeHead(200, { "Content-Length": 999 }).write("{", () => response.destroy())],
])("a reply that is %s is not kept, and the sample is used with the reason", async (cause, fault) => {
  answer = fault;
  expect(await chooseSource(environment, files)).toMatchObject({
    osm: SAMPLE.osm,
    description: expect.stringContaining(cause),
  });
  expect(existsSync(files.cache)).toBe(false);
});
