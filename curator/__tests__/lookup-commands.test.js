import { refusal, skyway } from "../../test_utils/command";
import { datasetFile } from "../../test_utils/datasets";

const DATASET = ["--dataset", datasetFile("sample")];
const NOON = "2027-01-13T12:00:00-06:00";
const ask = async (...args) => JSON.parse((await skyway([...args, ...DATASET, "--json"])).out);

test("route answers with the documented fields", async () => {
  expect(await ask("route", "aspen tower", "w-103", "--at", "2027-01-13 17:40")).toMatchObject({
    status: "ok",
    meters: 200,
    seconds: expect.closeTo(200 / 1.3, 0),
    path: expect.arrayContaining([[expect.any(Number), expect.any(Number), 1]]),
    buildings: [{ name: "Aspen Tower", enterS: 0 }, { name: "Birch Plaza" }, { name: "Cedar Court" }],
    steps: ["start", "corridor", "bridge", "corridor", "bridge", "corridor", "arrive"].map((kind) => ({ kind })),
    warnings: [{ kind: "closing-soon", buildingId: "w-102" }],
  });
});

test("a batch answers line for line, a bad line too", async () => {
  const lines = [
    { from: "Aspen Tower", to: "Birch Plaza", at: "2027-01-13T19:00-06:00" },
    { from: "Aspen Tower" },
    { from: "Aspen Tower", to: "Oak Clinic", at: NOON },
  ];
  const { status, out, err } = await skyway(
    ["route", "--batch", ...DATASET],
    `\ufeff${lines.map((line) => JSON.stringify(line)).join("\r\n")}`,
  );
  expect(out.split("\n").map((line) => JSON.parse(line))).toMatchObject([
    { status: "closed", opensAt: "2027-01-14T06:00:00-06:00", blockedBy: ["w-102"] },
    { status: "error" },
    { status: "no-route" },
  ]);
  expect([status, err]).toEqual([2, expect.stringContaining("Line 2")]);
});

test("search lists the best first, with the walk", async () => {
  expect(await ask("search", "old mill", "--from", "Aspen Tower", "--at", NOON)).toMatchObject([
    { id: "w-103", name: "Cedar Court", category: "business", buildingId: "w-103", meters: 200 },
  ]);
});

test.each([
  [["route", "Aspen Tower"], "needs FROM and TO"],
  [["route", "Aspen Tower", "zzzzz"], "No skyway place matches"],
  [["route", "Aspen Tower", "coffee"], "could be .* give the id"],
  [["route", "w-101", "w-102", "--at", "2027-02-30T12:00"], "is not a time"],
  [["search", "x".repeat(101)], "100 characters at most"],
])("%j is refused", async (args, cause) => {
  expect(await skyway([...args, ...DATASET])).toEqual(refusal(cause));
});
