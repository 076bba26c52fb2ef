import type { Point } from "../geometry";
import type { District } from "./district";

/** Indoor drift up to this far is put back on the network. */
export const SNAP_RADIUS_M = 50;
/** Someone further than this from the network has to pick where they enter it. */
export const ORIGIN_RADIUS_M = 150;

/** The nearest node within `radius`, on `level` if one is given. */
export function nearestNode(district: District, point: Point, radius: number, level?: number): number | null {
  const { points, dataset } = district;
  const { x, y } = point;
  const [west, east] = [x - radius, x + radius];
  let nearest: number | null = null;
  let best = radius * radius;
  for (let node = 0; node < points.length; node++) {
    const candidate = points[node];
    if (candidate.x < west || candidate.x > east) continue;
    const squared = (candidate.x - x) * (candidate.x - x) + (candidate.y - y) * (candidate.y - y);
    if (squared <= best && (level === undefined || dataset.nodes[node].level === level)) {
      nearest = node;
      best = squared;
    }
  }
  return nearest;
}

/** Where a walk from `point` starts. GPS knows no floors, so the last known level comes first. */
export function entryNode(district: District, point: Point, level: number, radius: number): number | null {
  return nearestNode(district, point, SNAP_RADIUS_M, level) ?? nearestNode(district, point, radius);
}
