import CheapRuler from "cheap-ruler";
import pointInPolygon from "point-in-polygon-hao";

export type Position = Readonly<{ lat: number; lon: number }>;
/** Metres east and north of a district's reference point. */
export type Point = Readonly<{ x: number; y: number }>;

export type Plane = Readonly<{
  toPoint(position: Position): Point;
  toPosition(point: Point): Position;
}>;

/** A downtown is small enough to treat as flat: the error stays under 0.1%. */
export function createPlane({ lat, lon }: Position): Plane {
  const ruler = new CheapRuler(lat, "meters");
  const metersPerLon = ruler.distance([0, 0], [1, 0]);
  const metersPerLat = ruler.distance([0, 0], [0, 1]);
  return {
    toPoint: (position) => ({ x: (position.lon - lon) * metersPerLon, y: (position.lat - lat) * metersPerLat }),
    toPosition: ({ x, y }) => ({ lat: lat + y / metersPerLat, lon: lon + x / metersPerLon }),
  };
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function interpolate(a: Point, b: Point, share: number): Point {
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

/** How far along the segment, from 0 to 1, its nearest point to `point` lies. */
export function nearestShare(point: Point, a: Point, b: Point): number {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const squaredLength = dx * dx + dy * dy;
  return squaredLength === 0 ? 0 : clamp(((point.x - a.x) * dx + (point.y - a.y) * dy) / squaredLength, 0, 1);
}

export function distanceToSegment(point: Point, a: Point, b: Point): number {
  return distance(point, interpolate(a, b, nearestShare(point, a, b)));
}

/** Degrees clockwise from north. */
export function bearing(from: Point, to: Point): number {
  return ((Math.atan2(to.x - from.x, to.y - from.y) * 180) / Math.PI + 360) % 360;
}

/** From -180 to 180; positive is to the right. */
export function turnAngle(fromBearing: number, toBearing: number): number {
  return ((toBearing - fromBearing + 540) % 360) - 180;
}

/** Closed rings of [x, y]; a ring inside another is a hole. */
export type Rings = number[][][];

export function toRing(points: readonly Point[]): number[][] {
  return [...points, points[0]].map(({ x, y }) => [x, y]);
}

export function ringsContain(rings: Rings, { x, y }: Point): boolean {
  return pointInPolygon([x, y], rings) !== false;
}

/** Positive for a ring that runs anticlockwise. */
export function signedRingArea(ring: number[][]): number {
  return ring.slice(1).reduce((sum, [x, y], index) => sum + ring[index][0] * y - x * ring[index][1], 0) / 2;
}

export function ringArea(ring: number[][]): number {
  return Math.abs(signedRingArea(ring));
}

export type Box = readonly [west: number, south: number, east: number, north: number];

export function boxAround(points: readonly Point[], margin: number = 0): Box {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    if (x < west) west = x;
    if (x > east) east = x;
    if (y < south) south = y;
    if (y > north) north = y;
  }
  return [west - margin, south - margin, east + margin, north + margin];
}

export function boxesOverlap(a: Box, b: Box): boolean {
  return a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];
}
