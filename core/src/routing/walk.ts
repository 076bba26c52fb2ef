import { countUpTo } from "../collections";
import type { Edge } from "../dataset/schema";
import { interpolate, type Point } from "../geometry";
import type { District } from "../network/district";
import type { Door } from "../network/gates";

/** A path with running totals. `nodes`, `meters` and `ms` have one entry more than `arcs` and `edges`. */
export type Walk = Readonly<{
  arcs: readonly number[];
  edges: readonly Edge[];
  nodes: readonly number[];
  meters: readonly number[];
  ms: readonly number[];
  totalMeters: number;
  totalMs: number;
}>;

/** A stretch of a walk during which a door has to be open. */
export type DoorUse = Readonly<{ door: Door; enterMs: number; leaveMs: number }>;

export function measureWalk({ graph, dataset }: District, from: number, arcs: readonly number[]): Walk {
  const edges = arcs.map((arc) => dataset.edges[arc >> 1]);
  const nodes = [from];
  const meters = [0];
  const ms = [0];
  arcs.forEach((arc, index) => {
    nodes.push(graph.arcHead[arc]);
    meters.push(meters[index] + edges[index].lengthM);
    ms.push(ms[index] + graph.arcMs[arc]);
  });
  return { arcs, edges, nodes, meters, ms, totalMeters: meters[arcs.length], totalMs: ms[arcs.length] };
}

/** The index of the last node at or before `meters`. */
export function indexAt(walk: Walk, meters: number): number {
  return Math.max(0, countUpTo(walk.meters, meters) - 1);
}

export function pointAt({ points }: District, walk: Walk, meters: number): Point {
  const index = indexAt(walk, meters);
  const start = points[walk.nodes[index]];
  if (index === walk.arcs.length || meters <= 0) return start;
  const share = (meters - walk.meters[index]) / (walk.meters[index + 1] - walk.meters[index]);
  return interpolate(start, points[walk.nodes[index + 1]], share);
}

/** Each unbroken use of a door from node `first` on, in walking order. */
export function doorUses({ graph }: District, walk: Walk, first: number = 0): DoorUse[] {
  const uses: { door: Door; enterMs: number; leaveMs: number }[] = [];
  const latest = new Map<Door, (typeof uses)[number]>();
  const note = (doors: readonly Door[], enterMs: number, leaveMs: number): void => {
    for (const door of doors) {
      const earlier = latest.get(door);
      if (earlier && earlier.leaveMs >= enterMs) earlier.leaveMs = Math.max(earlier.leaveMs, leaveMs);
      else latest.set(door, uses[uses.push({ door, enterMs, leaveMs }) - 1]);
    }
  };
  const last = walk.arcs.length;
  if (first === 0) note(graph.endAccess[walk.nodes[0]].doors, 0, 0);
  for (let start = first, end = first + 1; start < last; end++) {
    const access = graph.edgeAccess[walk.arcs[start] >> 1];
    if (end < last && graph.edgeAccess[walk.arcs[end] >> 1] === access) continue;
    note(access.doors, walk.ms[start], walk.ms[end]);
    start = end;
  }
  note(graph.endAccess[walk.nodes[last]].doors, Math.max(0, walk.totalMs - 1), walk.totalMs);
  return uses;
}

/** The doors that would be shut in the walker's face on a walk that starts at `departure`. */
export function shutDoors(uses: readonly DoorUse[], departure: number): Door[] {
  const isShut = ({ door, enterMs, leaveMs }: DoorUse): boolean =>
    door.schedule.openUntil(departure + enterMs) < departure + leaveMs;
  return uses.filter(isShut).map((use) => use.door);
}

export function buildingsBehind(doors: readonly Door[]): string[] {
  return [...new Set(doors.flatMap((door) => door.buildingId ?? []))];
}
