import { getOrCreate } from "@skyway/core/collections";
import { boxesOverlap, type Box, type Point } from "@skyway/core/geometry";
import { space } from "@/app/styles/theme";
import { groundBox, LOCATE_SIZE, type Insets, type Size, type Viewport } from "./viewport";

/** The phone's map slows down with more. One is kept for the dot. */
const MOST_MARKERS = 150;
export const GAP_PIXELS = 4;

type Piece = Size & Readonly<{ point: Point }>;

/** Keeps track of which parts of the view are taken. */
export type Board<Item extends Piece> = Readonly<{
  items: Item[];
  shows(point: Point): boolean;
  reserve(point: Point, size: Size): void;
  /** Adds the item only if it is wholly in view and touches nothing. */
  add(item: Item): boolean;
  force(item: Item): void;
}>;

export function createBoard<Item extends Piece>(viewport: Viewport, { top, bottom }: Insets): Board<Item> {
  const { center, metersPerPixel } = viewport;
  const whole = groundBox(center, viewport, metersPerPixel);
  const view: Box = [whole[0], whole[1] + bottom * metersPerPixel, whole[2], whole[3] - top * metersPerPixel];
  // Cells a label wide, so that each try looks at its neighbours only.
  const cellSize = 96 * metersPerPixel;
  const cells = new Map<number, Box[]>();
  const items: Item[] = [];

  function cellsUnder([west, south, east, north]: Box): Box[][] {
    const found: Box[][] = [];
    for (let x = Math.floor(west / cellSize); x * cellSize <= east; x++) {
      for (let y = Math.floor(south / cellSize); y * cellSize <= north; y++)
        found.push(getOrCreate(cells, x * 65536 + y, () => []));
    }
    return found;
  }

  const boxOf = (point: Point, size: Size): Box =>
    groundBox(point, { width: size.width + GAP_PIXELS, height: size.height + GAP_PIXELS }, metersPerPixel);

  function reserve(point: Point, size: Size): void {
    const box = boxOf(point, size);
    for (const cell of cellsUnder(box)) cell.push(box);
  }

  function force(item: Item): void {
    reserve(item.point, item);
    items.push(item);
  }

  const inFromCorner = (LOCATE_SIZE / 2 + space.l) * metersPerPixel;
  reserve({ x: view[2] - inFromCorner, y: view[1] + inFromCorner }, { width: LOCATE_SIZE, height: LOCATE_SIZE });

  return {
    items,
    reserve,
    force,
    shows: ({ x, y }) => x > view[0] && x < view[2] && y > view[1] && y < view[3],
    add(item) {
      const box = boxOf(item.point, item);
      const isInView = box[0] >= view[0] && box[1] >= view[1] && box[2] <= view[2] && box[3] <= view[3];
      if (!isInView || items.length >= MOST_MARKERS - 1) return false;
      if (cellsUnder(box).some((cell) => cell.some((other) => boxesOverlap(box, other)))) return false;
      force(item);
      return true;
    },
  };
}
