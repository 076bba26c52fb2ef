import type { OpeningRule } from "@skyway/core/dataset/schema";
import type { Plane } from "@skyway/core/geometry";
import type { Curated } from "../curated";
import type { Finding } from "../findings";
import type { HoursBook } from "../hours/book";
import { isYes, type OsmData } from "../osm/model";
import { findOutlines, indexOutlines } from "../osm/outlines";
import type { Streets } from "../osm/streets";
import { findEnclosedParts } from "./enclosure";
import { markDoors, smoothGrazes } from "./grazes";
import { separateLevels } from "./levels";
import { endsOf, type Link, type Vertex } from "./model";
import { findOutdoorLinks } from "./outdoor-links";
import { describeSpans } from "./spans";
import { findWalkways } from "./walkways";
import { splitAtWalls } from "./walls";
import { guessSkywayLevel } from "./way-levels";

export type Network = Readonly<{ links: readonly Link[]; skywayLevel: number }>;

/** From all that is mapped to the links that a walker may use, each with its building and level. */
export function buildNetwork(
  osm: OsmData,
  plane: Plane,
  streets: Streets,
  curated: Curated,
  findings: Finding[],
): Network {
  const outlines = findOutlines(osm, plane, (tags) => isYes(tags.building), findings);
  const roofs = indexOutlines(outlines);
  const walkways = findWalkways(osm, plane, roofs, findings);
  const { links: mapped, buildings } = splitAtWalls(walkways, outlines, roofs, findings);
  const parts = findEnclosedParts(mapped, buildings);
  const chosen = [...parts.flat(), ...findOutdoorLinks(parts, mapped, findings)];
  const skywayLevel = curated.skywayLevel ?? guessSkywayLevel(chosen);
  const links = separateLevels(chosen, buildings, skywayLevel, findings);
  smoothGrazes(links);
  markDoors(links, buildings);
  describeSpans(links, streets, curated.name);
  return { links, skywayLevel };
}

/** Gives links their own hours, and returns those of doors. */
export function applyPassageHours(links: readonly Link[], hours: HoursBook): Map<Vertex, OpeningRule[]> {
  for (const link of links) {
    const own = hours.ofPassage(link.way.osmId, link.way.tags);
    const cover = link.building || own.some((rule) => !rule.dates) ? null : link.cover;
    const rules = [...(cover ? hours.ofPassage(cover.id, cover.tags) : []), ...own];
    if (rules.length > 0) link.hours = rules;
  }
  const doors = endsOf(links).filter(({ tags }) => tags.door ?? tags.entrance ?? tags.barrier);
  return new Map(
    doors
      .map((door) => [door, hours.ofPassage(door.osmId!, door.tags)] as const)
      .filter(([, rules]) => rules.length > 0),
  );
}
