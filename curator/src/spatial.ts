import { boxAround, type Point } from "@skyway/core/geometry";
import Flatbush from "flatbush";

export type Segment = Readonly<{ a: Point; b: Point }>;

/** Finds the items whose boxes come within `margin` of the box around some points. */
export type BoxSearch<Item> = (points: readonly Point[], margin?: number) => Item[];

export function indexByBox<Item>(items: readonly Item[], pointsOf: (item: Item) => readonly Point[]): BoxSearch<Item> {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const item of items) index.add(...boxAround(pointsOf(item)));
  index.finish();
  return (points, margin) =>
    index
      .search(...boxAround(points, margin))
      .sort((a, b) => a - b)
      .map((position) => items[position]);
}

export function segmentsOf(line: readonly Point[]): Segment[] {
  return line.slice(1).map((b, index) => ({ a: line[index], b }));
}

/** How far along `segment`, from 0 to 1, `other` crosses it; null if it does not. */
export function crossingShare({ a, b }: Segment, other: Segment): number | null {
  const [dx, dy, ex, ey] = [b.x - a.x, b.y - a.y, other.b.x - other.a.x, other.b.y - other.a.y];
  const cross = dx * ey - dy * ex;
  const share = ((other.a.x - a.x) * ey - (other.a.y - a.y) * ex) / cross;
  const otherShare = ((other.a.x - a.x) * dy - (other.a.y - a.y) * dx) / cross;
  return share >= 0 && share <= 1 && otherShare >= 0 && otherShare <= 1 ? share : null;
}
