import { ringArea, toRing, type Point } from "@skyway/core/geometry";
import { district } from "../district";
import { fromLatLon } from "./shapes";

export type Outline = Readonly<{ id: string; corners: readonly Point[]; ring: number[][]; area: number }>;

/** Each building's outline on the district's plane, by the building's id. */
export const outlines: ReadonlyMap<string, Outline> = new Map(
  district.dataset.buildings.flatMap(({ id, polygon }) => {
    if (!polygon) return [];
    const corners = polygon.map(fromLatLon);
    const ring = toRing(corners);
    return [[id, { id, corners, ring, area: ringArea(ring) }]];
  }),
);
