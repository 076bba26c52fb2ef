import { groupBy, minBy, unique } from "@skyway/core/collections";
import { parseLevels } from "../osm/levels";
import { junctionsOf, metersOf, type Link, type Vertex, type Walkway } from "./model";
import { directionOf, isBridge, isElevator, isTunnel } from "./tags";

/** The level of each way at its first and last vertex. */
export type WayLevels = ReadonlyMap<Walkway, readonly [first: number, last: number]>;

export function taggedLevels(way: Walkway): number[] {
  return parseLevels(way.tags.level);
}

/** Neither stairs nor a ride, nor a ramp between two levels. */
export function isFlat(way: Walkway): boolean {
  return way.kind === "level" && taggedLevels(way).length < 2;
}

/** In the order of its vertices, which for a one-way is the way it runs. */
export function descends({ tags }: Walkway): boolean {
  return /^(down|-)/.test(tags.incline ?? "") !== directionOf(tags) < 0;
}

/** The level on which most of the bridges are, or with none tagged, most of the walking. */
export function guessSkywayLevel(links: readonly Link[]): number {
  const tagged = links.filter(({ way }) => isFlat(way) && taggedLevels(way).length === 1);
  const bridges = tagged.filter(({ way }) => isBridge(way.tags));
  const byLevel = groupBy(bridges.length > 0 ? bridges : tagged, ({ way }) => taggedLevels(way)[0]);
  return (
    minBy(byLevel, ([, onLevel]) => -metersOf(onLevel))?.[0] ?? (links.some(({ way }) => isBridge(way.tags)) ? 1 : 0)
  );
}

/** Gives every way its levels: from its tags, else from the ways around it, else from what kind of way it is. */
export function settleWayLevels(links: readonly Link[], skywayLevel: number): WayLevels {
  const junctions = junctionsOf(links);
  const ways = unique(links.map((link) => link.way));
  const [flats, slopes] = [ways.filter(isFlat), ways.filter((way) => !isFlat(way))];
  const levels = new Map<Walkway, readonly [number, number]>();
  const endsOf = ({ vertices }: Walkway): Vertex[] => [vertices[0], vertices.at(-1)!];
  // An elevator's ways may be on any of its floors, so it passes no level on.
  const waysAt = (vertex: Vertex): Walkway[] =>
    isElevator(vertex.tags) ? [] : (junctions.get(vertex) ?? []).map((link) => link.way);

  function spread(from: readonly Vertex[], level: number): void {
    const front = [...from];
    for (const vertex of front) {
      for (const way of waysAt(vertex)) {
        if (levels.has(way) || !isFlat(way) || (level > 0 && isTunnel(way.tags))) continue;
        levels.set(way, [level, level]);
        front.push(...way.vertices);
      }
    }
  }

  function settleFlat(way: Walkway, level: number): void {
    levels.set(way, [level, level]);
    spread(way.vertices, level);
  }

  function levelAt(vertex: Vertex): number | undefined {
    const settled = waysAt(vertex).filter((way) => levels.has(way) && (isFlat(way) || endsOf(way).includes(vertex)));
    const way = settled.find(isFlat) ?? settled[0];
    return way && levels.get(way)![vertex === way.vertices[0] ? 0 : 1];
  }

  /** The level that a slope reaches from `level`, walked forwards (1) or backwards (-1). */
  function across(way: Walkway, level: number, direction: number): number {
    const far = minBy(taggedLevels(way), (other) => -Math.abs(other - level)) ?? level;
    // Stairs may be a few steps within a floor, but an escalator that names one level leads to the next.
    const leavesFloor = far === level && way.kind === "escalator" && way.tags.incline !== undefined;
    return leavesFloor ? level + (descends(way) ? -direction : direction) : far;
  }

  function byIncline(way: Walkway): number {
    return taggedLevels(way).at(descends(way) ? -1 : 0) ?? skywayLevel;
  }

  function settleSlope(way: Walkway): void {
    const ends = endsOf(way);
    const [first, last] = ends.map(levelAt);
    const start = first ?? (last === undefined ? byIncline(way) : across(way, last, -1));
    const both = [start, last ?? across(way, start, 1)] as const;
    levels.set(way, both);
    ends.forEach((end, index) => spread([end], both[index]));
  }

  function settleSlopes(isReady: (way: Walkway) => boolean): void {
    for (let changed = true; changed;) {
      changed = false;
      for (const way of slopes) {
        if (levels.has(way) || !isReady(way)) continue;
        settleSlope(way);
        changed = true;
      }
    }
  }

  const tagged = flats.filter((way) => taggedLevels(way).length === 1);
  for (const way of tagged) levels.set(way, [taggedLevels(way)[0], taggedLevels(way)[0]]);
  const rank = (way: Walkway): number => (levels.get(way)![0] === skywayLevel ? -1e3 : levels.get(way)![0]);
  for (const way of tagged.sort((a, b) => rank(a) - rank(b))) spread(way.vertices, levels.get(way)![0]);

  const isReached = (way: Walkway): boolean => endsOf(way).some((end) => levelAt(end) !== undefined);
  const isTold = (way: Walkway): boolean => taggedLevels(way).length > 1 && isReached(way);
  settleSlopes(isTold);
  for (const way of flats) if (!levels.has(way) && isTunnel(way.tags)) settleFlat(way, -1);
  for (const way of flats) {
    if (!levels.has(way) && (isBridge(way.tags) || /skyway/i.test(way.tags.name ?? ""))) settleFlat(way, skywayLevel);
  }
  settleSlopes(isTold);
  settleSlopes((way) => taggedLevels(way).length > 0 && (isReached(way) || way.tags.incline !== undefined));
  settleSlopes(isReached);
  for (const way of flats) {
    const beside = way.vertices.flatMap((vertex) => junctions.get(vertex) ?? []).find((link) => levels.has(link.way));
    if (!levels.has(way)) settleFlat(way, beside ? levels.get(beside.way)![0] : skywayLevel);
  }
  settleSlopes(() => true);
  return levels;
}
