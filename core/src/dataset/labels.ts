import type { Category, NetworkNode, Place } from "./schema";

export const UNNAMED_RAMP = "Parking ramp (unnamed)";

const CATEGORY_LABELS: Record<Category, string> = {
  restaurant: "Food",
  coffee: "Coffee",
  restroom: "Restroom",
  elevator: "Elevator",
  landmark: "Landmark",
  parking: "Parking",
  business: "Business",
};

export function isBuilding(place: Place): boolean {
  return place.id === place.buildingId;
}

export function categoryLabel(place: Place): string {
  return place.category === "business" && isBuilding(place) ? "Building" : CATEGORY_LABELS[place.category];
}

/** OpenStreetMap counts the ground floor as 0; signs count it as 1. */
export function floorLabel({ level, levelRef }: Pick<NetworkNode, "level" | "levelRef">): string {
  if (levelRef) return `level ${levelRef}`;
  if (level >= 0) return `level ${level + 1}`;
  return level === -1 ? "lower level" : `lower level ${-level}`;
}
