import { distance, interpolate, nearestShare, type Point } from "../geometry";
import type { District } from "../network/district";
import { indexAt, type Walk } from "../routing/walk";
import { doubtOf } from "./fix";

/** Lagging fixes take back this much in all, not each time. */
const MOST_GIVEN_UP_M = 10;
const LOOK_BACK_M = 30;
const LOOK_AHEAD_M = 30;
const FASTEST_WALK_MPS = 2.2;
/** How fast, in m² a second, the estimate grows stale. */
const UNCERTAINTY_GROWTH = 8;
const BEST_ACCURACY_M = 3;
/** Of two stretches equally near a fix, the one that needs the smaller jump along the route wins. */
const JUMP_PENALTY = 0.2;

/** How far along the route the walker is: a one-dimensional Kalman filter that hardly goes backwards. */
export type Progress = Readonly<{ meters: number; furthest: number; variance: number; at: number }>;

export type Sighting = Readonly<{ along: number; offBy: number }>;

export function startProgress(at: number): Progress {
  return { meters: 0, furthest: 0, variance: 100, at };
}

/**
 * Where a point falls on the part of the route that the walker can have reached. Other parts are left out, as they
 * may pass close by, or underneath. `claimed` is how far the walker says they are, by Next.
 */
export function sight(
  { points }: District,
  walk: Walk,
  progress: Progress,
  point: Point,
  accuracy: number,
  now: number,
  claimed: number,
): Sighting {
  const walkable = (FASTEST_WALK_MPS * Math.max(0, now - progress.at)) / 1000;
  const trusted = Math.max(progress.meters, claimed);
  const from = progress.meters - LOOK_BACK_M - accuracy;
  const to = trusted + LOOK_AHEAD_M + 2 * accuracy + walkable;
  let along = progress.meters;
  let offBy = distance(point, points[walk.nodes[indexAt(walk, along)]]);
  let lowestCost = Infinity;
  for (let index = indexAt(walk, from); index < walk.arcs.length && walk.meters[index] <= to; index++) {
    const [a, b] = [points[walk.nodes[index]], points[walk.nodes[index + 1]]];
    const share = nearestShare(point, a, b);
    const gap = distance(point, interpolate(a, b, share));
    const meters = walk.meters[index] + share * (walk.meters[index + 1] - walk.meters[index]);
    const jump = Math.max(0, progress.meters - meters, meters - trusted - walkable / 2);
    const cost = gap + JUMP_PENALTY * jump;
    offBy = Math.min(offBy, gap);
    if (cost < lowestCost) [along, lowestCost] = [meters, cost];
  }
  return { along, offBy };
}

export function advanceProgress(
  progress: Progress,
  { along, offBy }: Sighting,
  accuracy: number,
  now: number,
): Progress {
  const seconds = Math.max(0, now - progress.at) / 1000;
  const variance = progress.variance + UNCERTAINTY_GROWTH * seconds * Math.max(1, seconds / 2);
  // A fix that lands wide of the route is at least that wrong, whatever it claims.
  const error = Math.max(BEST_ACCURACY_M, accuracy, offBy);
  const gain = variance / (variance + error * error);
  // Where the route folds back, a little drift is a long way along it, so the estimate moves no faster than a walker.
  const blended = progress.meters + Math.min(gain * (along - progress.meters), FASTEST_WALK_MPS * seconds);
  const meters = Math.max(blended, along - error - 2 * doubtOf(error), progress.furthest - MOST_GIVEN_UP_M);
  return { meters, furthest: Math.max(meters, progress.furthest), variance: variance * (1 - gain), at: now };
}
