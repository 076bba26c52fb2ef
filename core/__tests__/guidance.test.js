import {
  applyFix,
  applyTime,
  guidedPoint,
  hasArrived,
  moveStep,
  remainingMs,
  startGuidance,
} from "@skyway/core/guidance/guidance";
import { pointAt } from "@skyway/core/routing/walk";
import { BRIDGE, CORRIDOR, drawMap } from "../../test_utils/ascii-map";
import { winterTime } from "../../test_utils/data";
import { createRandom } from "../../test_utils/random";

/** A walker with a phone, one second at a time. */
function walker(map, from, to, at = winterTime("12:00")) {
  const { district } = map;
  const { route } = map.plan(from, to, { at });
  let now = at;
  const self = { route, history: [], guidance: startGuidance(route, at) };
  const become = (guidance) => self.history.push((self.guidance = guidance));

  self.wait = (seconds) => {
    for (let second = 0; second < seconds; second++) become(applyTime(district, self.guidance, (now += 1000)));
    return self;
  };
  /** One fix at `meters` along the first route, `north` metres to its side. */
  self.fix = (meters, { north = 0, accuracy = 5 } = {}) => {
    const { x, y } = pointAt(district, route.walk, meters);
    self.wait(1);
    become(applyFix(district, self.guidance, { ...district.plane.toPosition({ x, y: y + north }), accuracy }, now));
    return self;
  };
  self.walk = (start, end, options) => {
    for (let meters = start; meters <= end; meters += 1.3) self.fix(meters, options);
    return self;
  };
  self.stand = (seconds, meters, options) => {
    for (let second = 0; second < seconds; second++) self.fix(meters, options);
    return self;
  };
  self.press = (by) => become(moveStep(self.guidance, by, now)) && self;
  self.step = () => self.guidance.route.steps[self.guidance.shownStep].text;
  self.meters = () => self.guidance.progress.meters;
  self.changesOf = (read) => self.history.map(read).filter((value, index, all) => value !== all[index - 1]);
  return self;
}

/** From a: 200 m of Aspen, a 60 m bridge, 200 m of Birch. The way round by South Hall starts after 100 m. */
const street = (birchHours, southHours) =>
  drawMap(
    `
    A             C          E
     a----j----b--c---------d-e
          |    B            D |
          |                   |F
          |
    G     |                   |
          g-------------------h
                               H
    `,
    {
      cell: 20,
      buildings: {
        AB: { name: "Aspen" },
        CD: { name: "Birch", opening_hours: birchHours },
        EF: { name: "Cedar" },
        GH: { name: "South Hall", opening_hours: southHours },
      },
      ways: { ajb: CORRIDOR, bc: BRIDGE, cd: CORRIDOR, de: BRIDGE, jg: BRIDGE, gh: CORRIDOR, he: BRIDGE },
    },
  );
const map = street();
const start = () => walker(map, "a", "e");

describe("steps", () => {
  test("advance within 15 m of a step's end, and not before", () => {
    const me = start().walk(0, 180);
    expect(me.step()).toMatch(/through Aspen/);
    expect(me.walk(180, 190).step()).toMatch(/^Cross the bridge to Birch/);
  });

  test("come one by one, up to arrival", () => {
    const me = start().walk(0, 500);
    expect(me.changesOf(({ shownStep }) => shownStep)).toEqual([...me.route.steps.keys()]);
  });

  test("work with no position at all", () => {
    const me = start().wait(600);
    expect([me.guidance.shownStep, guidedPoint(map.district, me.guidance)]).toEqual([0, null]);
    const left = me.route.steps.slice(1).map(() => remainingMs(me.press(1).guidance));
    expect(left).toEqual([...new Set(left)].sort((a, b) => b - a));
    expect([hasArrived(me.guidance), left.at(-1)]).toEqual([true, 0]);
  });

  test("stay where Next put them while the position lags", () => {
    const me = start().walk(0, 100).press(1).walk(100, 130);
    expect(me.step()).toMatch(/^Cross the bridge to Birch/);
  });

  test("stay where Back put them until the next one is earned", () => {
    const me = start().walk(0, 200).press(-1).walk(200, 240);
    expect(me.step()).toMatch(/through Aspen/);
    expect(me.walk(240, 270).step()).toMatch(/through Birch/);
  });
});

describe("the dot", () => {
  test("gives up about 10 m in all to fixes that lag further and further (case 13)", () => {
    const me = start().walk(0, 120);
    const furthest = me.meters();
    for (let lag = 8; lag <= 48; lag += 8) me.fix(120 - lag);
    expect(furthest - me.meters()).toBeGreaterThan(0);
    expect(furthest - me.meters()).toBeLessThanOrEqual(10);
  });

  test("does not creep forward while the walker stands still (case 13)", () => {
    const random = createRandom(13);
    const me = start().walk(0, 120);
    for (let second = 0; second < 600; second++) me.fix(120 + random.normal() * 10, { accuracy: 15 });
    expect(Math.abs(me.meters() - 120)).toBeLessThan(8);
    const before = me.meters();
    expect(me.wait(120).meters()).toBe(before);
  });

  test.each([5, 90])("stays on the route after one fix 90 m aside that claims %i m (case 14)", (accuracy) => {
    const me = start().walk(0, 60).fix(61, { north: 90, accuracy }).wait(15);
    expect(guidedPoint(map.district, me.guidance)).toEqual(pointAt(map.district, me.route.walk, me.meters()));
    expect(me.guidance).toMatchObject({ route: me.route, notice: null });
  });

  test("takes no notice of a fix with 2 km of accuracy (case 14)", () => {
    const me = start().walk(0, 60);
    const before = me.meters();
    expect(me.stand(30, 400, { accuracy: 2000 }).meters()).toBe(before);
  });

  test("follows a whole walk through 45 m of drift (case 14)", () => {
    const drift = { north: 45, accuracy: 30 };
    const me = start().walk(0, 500, drift).stand(90, 500, drift);
    expect(me.changesOf(({ route }) => route)).toHaveLength(1);
    expect(me.changesOf(({ notice }) => notice)).toEqual([null]);
    expect(hasArrived(me.guidance)).toBe(true);
  });
});

describe("leaving the route", () => {
  test("recalculates after more than 40 m for 10 s", () => {
    const me = start().walk(0, 100).stand(60, 100, { north: -38 });
    expect(me.guidance.route).toBe(me.route);
    expect(me.stand(9, 100, { north: -60 }).guidance.route).toBe(me.route);
    expect(me.stand(2, 100, { north: -60 }).guidance.notice.text).toBe("You have left the route. Here is a new route.");
    expect(me.guidance.route.trip.to).toBe(me.route.trip.to);
  });

  test("does not count as arriving, though the end was near when the fixes stopped", () => {
    const me = start().walk(0, 490, { accuracy: 20 }).wait(120);
    expect(hasArrived(me.guidance)).toBe(false);
  });

  test("gives one notice, not a loop, to someone standing 60 m off the network (case 15)", () => {
    const me = start().walk(0, 60).stand(120, 60, { north: 60 });
    expect(me.changesOf(({ route }) => route)).toHaveLength(1);
    expect(me.changesOf(({ notice }) => notice)).toEqual([null, expect.objectContaining({ until: Infinity })]);
    expect(me.fix(60).guidance.notice).toBeNull();
  });
});

describe.each([
  ["doubles back 10 m from itself", CORRIDOR, {}],
  ["passes under itself", { ...CORRIDOR, level: "0" }, { b: { highway: "elevator", level: "0;1" } }],
])("a route that %s (case 16)", (_, returnLeg, nodes) => {
  const hairpin = drawMap(
    `
    A
     a-----------j---b-y
     d-----------k---c
                 |     B
                 z
    `,
    { buildings: { AB: { name: "Aspen" } }, nodes, ways: { ajby: CORRIDOR, bckd: returnLeg, kz: returnLeg } },
  );

  test("skips no step and does not arrive early, even with fixes nearer the way back", () => {
    const me = walker(hairpin, "a", "d").stand(30, 0, { north: -8 }).walk(0, 130, { north: -8 });
    expect(me.guidance.shownStep).toBe(1);
    expect(hasArrived(me.walk(130, 160).stand(45, 160).walk(160, 305).guidance)).toBe(false);
    expect(me.walk(305, 330).changesOf(({ shownStep }) => shownStep)).toEqual([...me.route.steps.keys()]);
  });
});

describe("time", () => {
  test.each([0, 20, 40])("the arrival minute never flips back, leaving at %i s past (case 17)", (seconds) => {
    const random = createRandom(seconds);
    const me = walker(map, "a", "e", winterTime("12:00") + seconds * 1000);
    for (let meters = 0; meters < 500; meters += 1.1) me.fix(meters + random.normal() * 12, { accuracy: 15 });
    const minutes = me.changesOf(({ arrivalAt }) => Math.floor(arrivalAt / 60_000));
    expect(minutes).toEqual([...new Set(minutes)]);
  });

  test("guidance carries on after 20 s with no fix (case 17)", () => {
    const me = start().walk(0, 170).wait(20).walk(197, 205);
    expect([me.step(), me.guidance.notice]).toEqual([expect.stringMatching(/^Cross the bridge to Birch/), null]);
  });

  test("a slow walker is sent round a building that will have closed, and told why", () => {
    const me = walker(street("06:00-18:00"), "a", "e", winterTime("17:53")).walk(0, 40).stand(45, 40);
    expect(me.guidance.route).toBe(me.route);
    expect(me.stand(20, 40).guidance.notice.text).toBe("Birch will be closed when you get there. Here is a new route.");
    expect(me.guidance.route.steps.map(({ text }) => text).join()).not.toContain("Birch");
  });

  test("with no way round, the rest of the trip goes back to the planner", () => {
    const me = walker(street("06:00-18:00", "off"), "a", "e", winterTime("17:53")).walk(0, 40).stand(90, 40);
    expect(me.guidance.blocked).toMatchObject({ to: me.route.trip.to });
  });
});
