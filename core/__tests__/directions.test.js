import { BRIDGE, CORRIDOR, drawMap } from "../../test_utils/ascii-map";

const street = (name) => ({ highway: "residential", name });

test("steps name each building and bridge, and turn only where there is a choice", () => {
  const map = drawMap(
    `
           1
    A      | C
     a---b-+-c---d---e
     |     |     |
     z     |     |
         B |     f---g
           2          D
    `,
    {
      buildings: { AB: { name: "Aspen" }, CD: { name: "Birch" } },
      ways: { zab: CORRIDOR, bc: BRIDGE, cde: CORRIDOR, dfg: CORRIDOR, 12: street("Elm Street") },
    },
  );
  expect(map.plan("z", "g").steps).toEqual([
    "Start in Aspen, level 2",
    "Walk north through Aspen toward Birch, 60 m",
    "Cross the bridge over Elm Street to Birch, level 2",
    "Walk through Birch, 40 m, then turn right",
    "Continue through Birch, 70 m",
    "Arrive at Birch, level 2",
  ]);
  expect(map.plan("g", "z").steps[1]).toBe("Walk west through Birch, 70 m, then turn left");
});

test.each([
  [{ highway: "footway", tunnel: "yes", level: "-1" }, "-1", "Take the tunnel under Elm Street to Birch, lower level"],
  [{ ...BRIDGE, name: "Harmon Crossing" }, "1", "Cross the Harmon Crossing to Birch, level 2"],
  [{ ...BRIDGE, name: "Minneapolis Skyway" }, "1", "Cross the bridge over Elm Street to Birch, level 2"],
])("a crossing tagged %j is called what it is", (tags, level, text) => {
  const map = drawMap(
    `
    A    1 C
     a-b-+-c-d
       B 2    D
    `,
    {
      curated: { name: "Minneapolis" },
      buildings: { AB: { name: "Aspen" }, CD: { name: "Birch" } },
      ways: { ab: { ...CORRIDOR, level }, bc: tags, cd: { ...CORRIDOR, level }, 12: street("Elm Street") },
    },
  );
  expect(map.plan("a", "d").steps[2]).toBe(text);
});

describe("a corridor that grazes a neighbour's outline (case 5)", () => {
  const map = drawMap(
    `
    A
     a-------b         e-------f
             |         |
    C        |         |        B
             c---------d





                                D
    `,
    {
      cell: 2,
      buildings: { AB: { name: "Aspen" }, CD: { name: "Locked", opening_hours: "off" } },
      ways: { abcdef: CORRIDOR },
    },
  );

  test("is one step, and the neighbour's locked door plays no part", () => {
    expect(map.plan("a", "f").steps.slice(1, -1)).toEqual(["Walk east through Aspen, 64 m"]);
  });
});

test.each([
  ["1", "Arrive at Bean in Aspen, level 2"],
  ["0", "Arrive in Aspen, level 2. Go on to level 1 for Bean"],
  [undefined, "Arrive in Aspen, level 2. Look for Bean in this building: its floor is not mapped"],
])("the last step to a place on level=%s says how to go on", (level, text) => {
  const map = drawMap(
    `
    A
     a-----b
          p
            B
    `,
    {
      buildings: { AB: { name: "Aspen" } },
      ways: { ab: CORRIDOR },
      nodes: { p: { amenity: "cafe", name: "Bean", level } },
    },
  );
  expect(map.plan("a", "Bean").steps.at(-1)).toBe(text);
});
