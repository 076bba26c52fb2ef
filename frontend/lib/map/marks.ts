import { getOrCreate } from "@skyway/core/collections";
import { isBuilding, UNNAMED_RAMP } from "@skyway/core/dataset/labels";
import type { Category, Place } from "@skyway/core/dataset/schema";
import { distance, interpolate, type Point } from "@skyway/core/geometry";
import type { IconName } from "@/app/icons";
import { district } from "../district";
import { iconOf } from "../places";
import { createBoard, GAP_PIXELS, type Board } from "./board";
import { layOutText, type LabelText } from "./label-text";
import { outlines } from "./outlines";
import { fromLatLon } from "./shapes";
import type { Insets, Size, Viewport } from "./viewport";

const PIN: Size = { width: 26, height: 26 };
const MAIN_PIN: Size = { width: 34, height: 34 };
const START: Size = { width: 18, height: 18 };
const ROUTE_PIXELS = 8;
/** Closer than this, in metres a pixel, businesses are named with no layer on. */
const TENANT_SCALE = 0.45;
/** Further out than this, pins go without names. */
const PIN_NAME_SCALE = 2.2;

/** Something that stays upright and the same size on the map, centred on `point`. */
export type Mark = Size &
  Readonly<{ key: string; point: Point; place?: Place }> &
  Readonly<
    | { kind: "pin" | "main-pin"; icon: IconName }
    | { kind: "start" }
    | { kind: "building" | "tenant"; text: string }
    | { kind: "street"; text: string; degrees: number; textWidth: number }
  >;

export type MarkRequest = Readonly<{
  viewport: Viewport;
  /** What the header and the sheet cover. */
  insets: Insets;
  layers: readonly Category[];
  /** The selected place, or the destination. */
  main: Place | null;
  routeNodes: readonly number[];
}>;

type Site = Readonly<{ place: Place; point: Point }>;

const sites: readonly Site[] = district.dataset.places
  .map((place) => ({ place, point: district.plane.toPoint(place), area: outlines.get(place.id)?.area ?? 0 }))
  .sort((a, b) => b.area - a.area);

const streetSegments = district.dataset.streets
  .flatMap(({ name, line }) =>
    line.slice(1).map((end, index) => ({ name, a: fromLatLon(line[index]), b: fromLatLon(end) })),
  )
  .map((segment) => ({ ...segment, meters: distance(segment.a, segment.b) }))
  .sort((a, b) => b.meters - a.meters);

const texts = new Map<Place, LabelText>();

function textOf(place: Place): LabelText {
  // On the map, where it is says which one it is.
  if (place.name.startsWith(UNNAMED_RAMP)) return getOrCreate(texts, place, () => layOutText(UNNAMED_RAMP));
  return getOrCreate(texts, place, () => layOutText(isBuilding(place) ? district.buildingName(place.id) : place.name));
}

function addLabel(board: Board<Mark>, { place, point }: Site, metersPerPixel: number, pin?: Size): void {
  const text = textOf(place);
  const kind = isBuilding(place) || pin ? "building" : "tenant";
  const clear = pin ? pin.height / 2 + GAP_PIXELS + 1 : ROUTE_PIXELS + GAP_PIXELS;
  const [down, across] = [clear + text.height / 2, clear + text.width / 2];
  // Moved far, a name would sit on the building next door.
  const asides = [
    [0, -down],
    [0, down],
    [across, 0],
    [-across, 0],
  ].filter(([x, y]) => pin || Math.hypot(x, y) * metersPerPixel < 45);
  (pin ? asides : [[0, 0], ...asides]).some(([x, y]) =>
    board.add({
      ...text,
      kind,
      key: `label ${place.id}`,
      place,
      point: { x: point.x + x * metersPerPixel, y: point.y + y * metersPerPixel },
    }),
  );
}

function addStreetNames(board: Board<Mark>, metersPerPixel: number): void {
  const named = new Set<string>();
  for (const { name, a, b, meters } of streetSegments) {
    const stops = Math.floor(meters / (50 * metersPerPixel));
    for (let stop = 1; stop < stops && !named.has(name); stop++) {
      const point = interpolate(a, b, stop / stops);
      if (!board.shows(point)) continue;
      const { text, width, height } = layOutText(name, Infinity);
      const angle = Math.atan((a.y - b.y) / (b.x - a.x));
      const [cos, sin] = [Math.cos(angle), Math.abs(Math.sin(angle))];
      const size = { width: Math.ceil(width * cos + height * sin), height: Math.ceil(width * sin + height * cos) };
      const degrees = Math.round((angle * 180) / Math.PI);
      if (
        board.add({ ...size, kind: "street", key: `street ${name} ${degrees}`, point, text, degrees, textWidth: width })
      )
        named.add(name);
    }
  }
}

/** The pins and names that fit in view without touching each other or hiding the route, the most wanted first. */
export function placeMarks({ viewport, insets, layers, main, routeNodes }: MarkRequest): Mark[] {
  const { metersPerPixel } = viewport;
  const board = createBoard<Mark>(viewport, insets);
  const inView = sites.filter(({ place, point }) => place !== main && board.shows(point));
  const route = routeNodes.map((node) => district.points[node]);

  if (route.length > 0) board.force({ ...START, kind: "start", key: "start", point: route[0] });
  const mainSite = main && { place: main, point: district.plane.toPoint(main) };
  if (mainSite) board.force({ ...MAIN_PIN, ...mainSite, kind: "main-pin", key: `main ${main.id}`, icon: iconOf(main) });
  route.slice(1).forEach((end, index) => {
    const steps = Math.ceil(distance(route[index], end) / (ROUTE_PIXELS * 2 * metersPerPixel));
    for (let step = 0; step < steps; step++) {
      const point = interpolate(route[index], end, step / steps);
      if (board.shows(point)) board.reserve(point, { width: ROUTE_PIXELS / 2, height: ROUTE_PIXELS / 2 });
    }
  });
  if (mainSite) addLabel(board, mainSite, metersPerPixel, MAIN_PIN);

  const onRoute = new Set(routeNodes.map((node) => district.dataset.nodes[node].buildingId));
  const [pinnable, plain] = [true, false].map((isOn) =>
    inView.filter(({ place }) => layers.includes(place.category) === isOn),
  );
  const pinned = new Set<Site>();
  for (const site of pinnable) {
    if (!board.add({ ...PIN, ...site, kind: "pin", key: `pin ${site.place.id}`, icon: iconOf(site.place) })) continue;
    pinned.add(site);
    // A hand-added ramp has no outline, so its name is all that says what it is.
    if (site.place.source === "curated") addLabel(board, site, metersPerPixel, PIN);
  }

  const buildings = inView.filter((site) => isBuilding(site.place) && !pinned.has(site));
  const label = (site: Site): void => addLabel(board, site, metersPerPixel, pinned.has(site) ? PIN : undefined);
  buildings.filter(({ place }) => onRoute.has(place.id)).forEach(label);
  if (metersPerPixel < PIN_NAME_SCALE) [...pinned].filter(({ place }) => place.source !== "curated").forEach(label);
  buildings.filter(({ place }) => !onRoute.has(place.id)).forEach(label);
  addStreetNames(board, metersPerPixel);
  if (metersPerPixel < TENANT_SCALE) plain.filter(({ place }) => !isBuilding(place)).forEach(label);
  return board.items;
}
