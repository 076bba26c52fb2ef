import { floorLabel, isBuilding } from "../dataset/labels";
import type { EdgeKind, NetworkNode, Place } from "../dataset/schema";
import { bearing } from "../geometry";
import type { District } from "../network/district";
import { pointAt, type Walk } from "../routing/walk";
import { formatMeters } from "../wording";
import { splitIntoLegs, type Leg } from "./legs";
import type { Turn } from "./turns";

export type Step = Readonly<{
  kind: EdgeKind | "start" | "arrive";
  text: string;
  meters: number;
  /** The first turn at its end. */
  turn: Turn | null;
  /** The step's nodes in the walk. */
  first: number;
  last: number;
}>;

const RIDE_NAMES: Partial<Record<EdgeKind, string>> = { elevator: "elevator", escalator: "escalator", stair: "stairs" };
const COMPASS = ["north", "northeast", "east", "southeast", "south", "southwest", "west", "northwest"];
const HEADING_SIGHT_M = 12;

function withArticle(floor: string): string {
  return floor === "lower level" ? `the ${floor}` : floor;
}

function nameInSentence({ name }: Place): string {
  return name === "Elevator" || name === "Restroom" ? `the ${name.toLowerCase()}` : name;
}

function whereIs(district: District, node: NetworkNode, place?: Place): string {
  const buildingId = place?.buildingId ?? node.buildingId;
  return `${buildingId === null ? "the skyway" : district.buildingName(buildingId)}, ${floorLabel(node)}`;
}

function startText(where: string, node: NetworkNode, place?: Place): string {
  if (!place || isBuilding(place)) return `Start in ${where}`;
  const name = nameInSentence(place);
  if (place.source === "curated")
    return `Start in ${where}. The way there from ${name} is not mapped: follow the signs`;
  const isOtherFloor = place.floor !== "" && place.floor !== floorLabel(node);
  return isOtherFloor ? `From ${name} on ${withArticle(place.floor)}, go to ${where}` : `Start at ${name} in ${where}`;
}

function arriveText(where: string, node: NetworkNode, place?: Place): string {
  if (!place || isBuilding(place)) return `Arrive at ${where}`;
  const name = nameInSentence(place);
  if (place.source === "curated") return `Arrive in ${where}. The way on to ${name} is not mapped: follow the signs`;
  if (place.floor === "") return `Arrive in ${where}. Look for ${name} in this building: its floor is not mapped`;
  if (place.floor === floorLabel(node)) return `Arrive at ${name} in ${where}`;
  return `Arrive in ${where}. Go on to ${withArticle(place.floor)} for ${name}`;
}

/** Puts a walk into words that name what is on the signs: buildings, streets and levels. */
export function writeSteps(district: District, walk: Walk, origin?: Place, destination?: Place): Step[] {
  const end = walk.arcs.length;
  const nodeAt = (index: number): NetworkNode => district.dataset.nodes[walk.nodes[index]];
  // Rounding the running total, not each step, keeps the steps' sum equal to the walk's length.
  const metersOf = (first: number, last: number): number =>
    Math.round(walk.meters[last]) - Math.round(walk.meters[first]);
  const legs = splitIntoLegs(district, walk, destination?.buildingId ?? nodeAt(end).buildingId);
  const onward = ({ leadsTo }: Leg, preposition: string): string =>
    leadsTo === null ? "" : ` ${preposition} ${district.buildingName(leadsTo)}`;

  function heading({ first }: Leg): string {
    const ahead = pointAt(district, walk, walk.meters[first] + HEADING_SIGHT_M);
    return COMPASS[Math.round(bearing(district.points[walk.nodes[first]], ahead) / 45) % 8];
  }

  function rideText(leg: Leg): string {
    const rise = nodeAt(leg.last).level - nodeAt(leg.first).level;
    const change = rise === 0 ? "" : ` ${rise > 0 ? "up" : "down"} to ${withArticle(floorLabel(nodeAt(leg.last)))}`;
    const toward = onward(leg, "toward");
    // Stairs with no length are a change of level that is mapped without its means.
    const ride =
      leg.kind === "stair" && walk.edges[leg.first].lengthM === 0
        ? "Find the stairs or elevator"
        : `Take the ${RIDE_NAMES[leg.kind]}`;
    return `${ride}${change}${leg.buildingId ? ` in ${district.buildingName(leg.buildingId)}` : toward}`;
  }

  function indoorText(leg: Leg, index: number, buildingId: string): string {
    const previous = legs[index - 1];
    const lacksBearings = !previous || previous.kind === "elevator";
    const verb = lacksBearings ? `Walk ${heading(leg)}` : previous.buildingId === buildingId ? "Continue" : "Walk";
    const isWayOut = leg.turns.length === 0 && legs[index + 1]?.buildingId !== buildingId;
    const toward = isWayOut ? onward(leg, "toward") : "";
    return `${verb} through ${district.buildingName(buildingId)}${toward}, ${formatMeters(metersOf(leg.first, leg.last))}`;
  }

  function legText(leg: Leg, index: number): string {
    if (RIDE_NAMES[leg.kind]) return rideText(leg);
    if (leg.kind === "outdoor")
      return `Go outdoors for ${formatMeters(metersOf(leg.first, leg.last))}${onward(leg, "to")}`;
    if (leg.buildingId !== null) return indoorText(leg, index, leg.buildingId);
    const [verb, noun] = leg.tunnel
      ? ["Take", "tunnel"]
      : leg.kind === "bridge"
        ? ["Cross", "bridge"]
        : ["Take", "covered walkway"];
    const previous = legs[index - 1];
    const goesOn = previous?.kind === leg.kind && previous.buildingId === null && previous.leadsTo === leg.leadsTo;
    return `${goesOn ? "Continue along" : verb} the ${leg.name ?? noun}${onward(leg, "to")}, ${floorLabel(nodeAt(leg.last))}`;
  }

  const steps = legs.map((leg, index): Step => {
    const { kind, first, last, turns } = leg;
    const text = legText(leg, index) + turns.map((turn) => `, then ${turn}`).join("");
    return { kind, text, meters: metersOf(first, last), turn: turns[0] ?? null, first, last };
  });
  const leftOver = legs.length === 0 ? metersOf(0, end) : 0;
  return [
    {
      kind: "start",
      text: startText(whereIs(district, nodeAt(0), origin), nodeAt(0), origin),
      meters: 0,
      turn: null,
      first: 0,
      last: 0,
    },
    ...steps,
    {
      kind: "arrive",
      text: arriveText(whereIs(district, nodeAt(end), destination), nodeAt(end), destination),
      meters: leftOver,
      turn: null,
      first: end,
      last: end,
    },
  ];
}
