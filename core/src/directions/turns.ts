import { bearing, distance, turnAngle, type Point } from "../geometry";
import type { District } from "../network/district";
import { arcsFrom } from "../network/graph";
import { pointAt, type Walk } from "../routing/walk";

export type Turn = "turn left" | "turn right" | "keep left" | "keep right" | "go straight";

/** Directions are taken this far from the junction, past the kinks with which corridors are drawn. */
const SIGHT_M = 6;
const TURN_DEGREES = 40;

function lookAlong({ graph, points }: District, firstArc: number): Point {
  const start = points[graph.arcHead[firstArc ^ 1]];
  let arc = firstArc;
  while (distance(start, points[graph.arcHead[arc]]) < SIGHT_M) {
    const onward = graph.arcOnward[arc];
    if (onward < 0 || onward === firstArc) break;
    arc = onward;
  }
  return points[graph.arcHead[arc]];
}

/** What to do at node `index` of a walk, or null where there is no choice or the way on is plain. */
export function turnAt(district: District, walk: Walk, index: number): Turn | null {
  const { graph, dataset, points } = district;
  if (index === 0 || index >= walk.arcs.length || graph.arcOnward[walk.arcs[index - 1]] >= 0) return null;
  // Nobody knows which way they face on stepping out of an elevator.
  if (walk.edges[index - 1].kind === "elevator" || walk.edges[index].kind === "elevator") return null;

  const others = arcsFrom(graph, walk.nodes[index]).filter(
    (arc) =>
      arc !== walk.arcs[index] && arc !== (walk.arcs[index - 1] ^ 1) && dataset.edges[arc >> 1].kind !== "elevator",
  );
  if (others.length === 0) return null;

  const here = points[walk.nodes[index]];
  const heading = bearing(pointAt(district, walk, walk.meters[index] - SIGHT_M), here);
  const angleOf = (arc: number): number => turnAngle(heading, bearing(here, lookAlong(district, arc)));
  const angle = angleOf(walk.arcs[index]);
  if (Math.abs(angle) >= TURN_DEGREES) return angle > 0 ? "turn right" : "turn left";

  const rivals = others.map(angleOf).filter((other) => Math.abs(other) < TURN_DEGREES);
  if (rivals.length === 0) return null;
  if (rivals.every((other) => other > angle)) return "keep left";
  return rivals.every((other) => other < angle) ? "keep right" : "go straight";
}
