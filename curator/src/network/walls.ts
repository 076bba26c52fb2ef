import { groupBy } from "@skyway/core/collections";
import type { Finding } from "../findings";
import { isYes } from "../osm/model";
import { indexOutlines, type Outline, type OutlineIndex } from "../osm/outlines";
import { crossingShare } from "../spatial";
import {
  bridgedVertices,
  cutLink,
  isRide,
  linkBetween,
  midpointOf,
  type Link,
  type Vertex,
  type Walkway,
} from "./model";

/** A wall this near a vertex, or another wall, is at it. */
const SLIVER_M = 0.4;
/** A nameless building this small, on or at a bridge, is that bridge or its stair tower. */
const LARGEST_BRIDGE_M2 = 200;

export type Split = Readonly<{ links: Link[]; buildings: OutlineIndex }>;

function cutAtWalls(link: Link, outlines: OutlineIndex): Link[] {
  // A ride is one edge, so that it is paid for once.
  if (isRide(link)) return [link];
  const segment = { a: link.a.point, b: link.b.point };
  const sliver = SLIVER_M / link.meters;
  const crossings = outlines
    .near([segment.a, segment.b])
    .flatMap(({ walls }) => walls.flatMap((wall) => crossingShare(segment, wall) ?? []))
    .sort((a, b) => a - b);
  const shares: number[] = [];
  for (const share of crossings) if (share - (shares.at(-1) ?? 0) > sliver && share < 1 - sliver) shares.push(share);
  return cutLink(link, shares);
}

function isCover({ tags, area }: Outline, inside: readonly Link[], bridged: ReadonlySet<Vertex>): boolean {
  if (/^(roof|bridge|skyway|canopy|carport)$/.test(tags.building!) || isYes(tags.bridge)) return true;
  const isAnonymous = !tags.name && !tags["addr:housenumber"] && !tags.amenity;
  return (
    isAnonymous &&
    area <= LARGEST_BRIDGE_M2 &&
    inside.some(({ way }) => way.vertices.some((vertex) => bridged.has(vertex)))
  );
}

/** Cuts the walkways so that each link lies in one building or none. Bridges and roofs are not buildings. */
export function splitAtWalls(
  walkways: readonly Walkway[],
  outlines: readonly Outline[],
  all: OutlineIndex,
  findings: Finding[],
): Split {
  const links = walkways
    .flatMap((way) => way.vertices.slice(1).map((b, index) => linkBetween(way.vertices[index], b, way)))
    .flatMap((link) => cutAtWalls(link, all));

  const linksIn = groupBy(links, (link) => all.at(midpointOf(link)));
  const bridged = bridgedVertices(walkways);
  const covers = new Set(outlines.filter((outline) => isCover(outline, linksIn.get(outline) ?? [], bridged)));
  const buildings = indexOutlines(outlines.filter((outline) => !covers.has(outline)));
  for (const [outline, inside] of linksIn) {
    const cover = outline && covers.has(outline) ? outline : null;
    if (cover)
      findings.push({
        topic: "notBuilding",
        osmId: cover.id,
        detail: `building=${cover.tags.building}, ${Math.round(cover.area)} m²`,
      });
    for (const link of inside)
      Object.assign(link, { cover, building: cover ? buildings.at(midpointOf(link)) : outline });
  }
  return { links, buildings };
}
