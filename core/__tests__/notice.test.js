import { createUpdateNotice } from "@skyway/core/notice/notice";
import { createRandom } from "../../test_utils/random";

const DAY = 86_400_000;
const VERSIONS = ["1.0.0", "1.1.0", "1.10.0"];
const FAULTS = ["<html>Sign in</html>", '{"bad":"1.0.0"}', null];

/** A phone and a host. Its faults list each rule that the notice breaks. */
function createWorld(random) {
  const world = {
    now: 1e12,
    signal: true,
    stage: true,
    hostOk: true,
    diskOk: true,
    bad: [],
    version: VERSIONS[0],
    run: 0,
  };
  Object.assign(world, { disk: new Map(), shownIn: new Map(), lastRequest: -Infinity, lifeLeft: Infinity, faults: [] });
  world.launch = () => {
    const [run, version] = [++world.run, world.version];
    const isAlive = () => run === world.run && world.lifeLeft > 0;
    const onDisk = (action) => async (key, value) => {
      world.lifeLeft--;
      if (!isAlive() || (!world.diskOk && random.chance(0.5))) throw new Error("storage");
      return action(key, value);
    };
    return createUpdateNotice({
      installedVersion: version,
      storage: {
        getItem: onDisk((key) => world.disk.get(key) ?? null),
        setItem: onDisk((key, value) => void world.disk.set(key, value)),
      },
      now: () => world.now,
      hasSignal: () => world.signal,
      isStageFree: () => world.stage,
      async fetchManifest() {
        if (!world.signal) world.faults.push("asked without signal");
        if (Math.abs(world.now - world.lastRequest) < DAY) world.faults.push("asked twice in a day");
        world.lastRequest = world.now;
        if (world.hostOk) return JSON.stringify({ latest: "2.0.0", bad: world.bad, updateUrl: "https://example.com" });
        return random.pick(FAULTS) ?? Promise.reject(new Error("refused"));
      },
      onChange({ banner }) {
        if (!banner || !isAlive()) return;
        if (!world.signal || !world.stage) world.faults.push("shown at the wrong time");
        if ((world.shownIn.get(version) ?? run) !== run) world.faults.push("shown twice");
        world.shownIn.set(version, run);
      },
    });
  };
  return world;
}

test("10,000 random histories break no rule, and a bad version is told in the end", async () => {
  for (let seed = 0; seed < 10_000; seed++) {
    const random = createRandom(seed);
    const world = createWorld(random);
    let notice = world.launch();
    const relaunch = (change) => {
      Object.assign(world, { lifeLeft: Infinity }, change);
      notice = world.launch();
    };
    const events = [
      () => relaunch({}),
      () => relaunch({ version: random.pick(VERSIONS) }),
      () => (world.lifeLeft = Math.min(world.lifeLeft, random.int(0, 4))),
      () => (world.signal = !world.signal),
      () => (world.stage = !world.stage),
      () => (world.hostOk = !world.hostOk),
      () => (world.diskOk = !world.diskOk),
      () => (world.now += (random.next() * 3 - 1) * DAY),
      () => (world.bad = VERSIONS.filter(() => random.chance(0.6))),
      () => world.shownIn.get(world.version) === world.run && notice.dismiss(),
      () => relaunch({ disk: world.disk.set("skyway.manifest", "{") }),
      () => relaunch({ disk: world.disk.set("skyway.manifestCheckedAt", "?"), lastRequest: -Infinity }),
    ];
    for (let step = 0; step < 10; step++) {
      await random.pick(events)();
      await Promise.all([notice.check(), notice.check(), notice.review()]);
    }
    relaunch({ signal: true, stage: true, hostOk: true, diskOk: true, bad: VERSIONS, now: world.now + 30 * DAY });
    // A kill between recording a showing and drawing it spends that showing, by design.
    const isOnRecord = world.disk.get("skyway.notice")?.includes(`"${world.version}"`);
    await notice.check();
    if (!isOnRecord && !world.shownIn.has(world.version)) world.faults.push("never told");
    expect([seed, ...world.faults]).toEqual([seed]);
  }
});
