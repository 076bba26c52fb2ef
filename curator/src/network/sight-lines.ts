import { distance, interpolate, signedRingArea, toRing, type Point } from "@skyway/core/geometry";
import FlatQueue from "flatqueue";
import { distanceToOutline, type Outline } from "../osm/outlines";
import { crossingShare, indexByBox, type Segment } from "../spatial";

/** A line is added only where the walk would otherwise be longer than the shortest by this share and these metres. */
const DETOUR = { share: 1.15, meters: 5 };
/** A line that starts on a wall, or runs along one, does not cross it. */
const TOUCH_M = 0.02;

type Pair = readonly [number, number];
type Tree = Readonly<{ meters: number[]; previous: number[] }>;

/** For each corner of a ring, whether it juts into the floor. */
export function jutsIn(ring: readonly Point[], isHole: boolean): boolean[] {
  const winding = signedRingArea(toRing(ring));
  return ring.map((here, index) => {
    const [before, after] = [ring.at(index - 1)!, ring[(index + 1) % ring.length]];
    const turn = (here.x - before.x) * (after.y - here.y) - (here.y - before.y) * (after.x - here.x);
    return turn * winding <= 0 !== isHole;
  });
}

function findSightLines(floor: Outline, partitions: readonly Segment[], points: readonly Point[]): number[][] {
  const wallsNear = indexByBox([...floor.walls, ...partitions], ({ a, b }) => [a, b]);
  const inSight = points.map((): number[] => []);
  points.forEach((a, from) => {
    points.slice(0, from).forEach((b, to) => {
      const touch = TOUCH_M / distance(a, b);
      const isCrossed = wallsNear([a, b]).some((wall) => {
        const share = crossingShare({ a, b }, wall);
        return share !== null && share > touch && share < 1 - touch;
      });
      if (isCrossed || distanceToOutline(floor, interpolate(a, b, 0.5)) > TOUCH_M) return;
      inSight[from].push(to);
      inSight[to].push(from);
    });
  });
  return inSight;
}

function shortestFrom(start: number, neighbours: readonly number[][], points: readonly Point[]): Tree {
  const tree = { meters: points.map((_, index) => (index === start ? 0 : Infinity)), previous: points.map(() => -1) };
  const queue = new FlatQueue<number>();
  for (let here: number | undefined = start; here !== undefined; here = queue.pop()) {
    for (const next of neighbours[here]) {
      const meters = tree.meters[here] + distance(points[here], points[next]);
      if (meters >= tree.meters[next]) continue;
      [tree.meters[next], tree.previous[next]] = [meters, here];
      queue.push(next, meters);
    }
  }
  return tree;
}

/** Few lines, all inside `floor`, on which the walk between any two of the first `doorCount` points is near the shortest. */
export function joinInSight(
  floor: Outline,
  partitions: readonly Segment[],
  points: readonly Point[],
  doorCount: number,
): Pair[] {
  if (doorCount < 2) return [];
  const inSight = findSightLines(floor, partitions, points);
  const best = points.slice(0, doorCount).map((_, door) => shortestFrom(door, inSight, points));
  const walks = best
    .flatMap(({ meters }, from) => meters.slice(0, from).map((length, to) => ({ from, to, length })))
    .filter(({ length }) => length < Infinity)
    .sort((a, b) => a.length - b.length);

  const joined = points.map((): number[] => []);
  const known: number[][] = [];
  for (const { from, to, length } of walks) {
    const isServed = (): boolean => known[from]?.[to] <= length * DETOUR.share + DETOUR.meters;
    if (!isServed()) known[from] = shortestFrom(from, joined, points).meters;
    if (isServed()) continue;
    for (let here = to; here !== from; here = best[from].previous[here]) {
      const next = best[from].previous[here];
      if (joined[here].includes(next)) continue;
      joined[here].push(next);
      joined[next].push(here);
    }
  }
  return joined.flatMap((others, from) => others.filter((to) => to < from).map((to): Pair => [from, to]));
}
