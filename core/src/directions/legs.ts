import type { EdgeKind } from "../dataset/schema";
import type { District } from "../network/district";
import type { Walk } from "../routing/walk";
import { turnAt, type Turn } from "./turns";

/** Level walking shorter than this is part of the step beside it. */
const SHORTEST_STEP_M = 6;

/** The stretch of a walk that one step covers, from node index `first` to `last`. */
export type Leg = {
  kind: EdgeKind;
  tunnel: boolean;
  buildingId: string | null;
  name: string | null;
  /** The next building that the walk enters. */
  leadsTo: string | null;
  first: number;
  last: number;
  /** What to do at its end. */
  turns: Turn[];
};

export function changesLevel(kind: string): boolean {
  return kind === "elevator" || kind === "escalator" || kind === "stair";
}

function continues(leg: Leg, next: Leg): boolean {
  if (leg.turns.length > 0 || leg.kind !== next.kind) return false;
  const isSameSpace = leg.buildingId === next.buildingId && (leg.buildingId !== null || leg.leadsTo === next.leadsTo);
  // A flight of stairs is one step even where it crosses a wall; each ride is a step of its own.
  return leg.kind === "stair" || (!changesLevel(leg.kind) && isSameSpace);
}

function append(legs: Leg[], leg: Leg): void {
  const previous = legs[legs.length - 1];
  if (!previous || !continues(previous, leg)) return void legs.push(leg);
  previous.last = leg.last;
  previous.turns = leg.turns;
  previous.leadsTo = leg.leadsTo;
  previous.name ??= leg.name;
  previous.tunnel ||= leg.tunnel;
}

export function splitIntoLegs(district: District, walk: Walk, finalBuilding: string | null): Leg[] {
  const exact: Leg[] = [];
  walk.edges.forEach(({ kind, buildingId, name, tunnel = false }, first) => {
    const turn = turnAt(district, walk, first + 1);
    append(exact, { kind, tunnel, buildingId, name, leadsTo: null, first, last: first + 1, turns: turn ? [turn] : [] });
  });
  exact.reduceRight(
    ([next, afterNext], leg) => {
      const isInNext = leg.buildingId === next;
      leg.leadsTo = isInNext ? afterNext : next;
      return isInNext || leg.buildingId === null ? [next, afterNext] : [leg.buildingId, next];
    },
    [finalBuilding, null],
  );

  const legs: Leg[] = [];
  let first = 0;
  for (const leg of exact) {
    const previous = legs[legs.length - 1];
    const isLevel = leg.kind === "corridor" || leg.kind === "bridge";
    if (!isLevel || walk.meters[leg.last] - walk.meters[leg.first] >= SHORTEST_STEP_M) {
      append(legs, { ...leg, first });
    } else if (previous) {
      previous.last = leg.last;
      previous.turns = [...previous.turns, ...leg.turns];
    } else {
      // Too near the start for a turn to mean anything: the first step gives a heading instead.
      continue;
    }
    first = leg.last;
  }
  return legs;
}
