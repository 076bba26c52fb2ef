import { sumBy } from "../collections";
import type { Place } from "../dataset/schema";
import { CLOSING_SOON_MS, statusAt } from "../hours/status";
import type { District } from "../network/district";
import { doorUses, type Walk } from "./walk";

export type Warning =
  /** `placeId` is set when it is the destination itself that closes. With neither id, it is a bridge or a door. */
  | Readonly<{ kind: "closing-soon"; buildingId?: string; placeId?: string; closesAt: number }>
  | Readonly<{ kind: "closed"; buildingId: string; placeId: string; opensAt: number | null }>
  | Readonly<{ kind: "outdoor"; meters: number }>
  | Readonly<{ kind: "hours-unknown"; buildingId: string }>
  | Readonly<{ kind: "holiday" }>;

function doorWarnings(district: District, walk: Walk, departure: number): Warning[] {
  const warnings = new Map<string, Warning>();
  for (const { door, enterMs, leaveMs } of doorUses(district, walk)) {
    const { buildingId, schedule } = door;
    const closesAt = schedule.openUntil(departure + enterMs);
    if (closesAt <= departure + leaveMs + CLOSING_SOON_MS) {
      warnings.set(`closing ${buildingId}`, { kind: "closing-soon", buildingId: buildingId ?? undefined, closesAt });
    } else if (buildingId !== null && schedule.spansOn(district.calendar.dayOf(departure + enterMs)) === null) {
      warnings.set(`unknown ${buildingId}`, { kind: "hours-unknown", buildingId });
    }
  }
  return [...warnings.values()];
}

export function findWarnings(district: District, walk: Walk, departure: number, destination?: Place): Warning[] {
  const { calendar } = district;
  const warnings = doorWarnings(district, walk, departure);
  const arrival = departure + walk.totalMs;

  if (destination) {
    const { id: placeId, buildingId } = destination;
    const status = statusAt(calendar, district.hoursOf(destination), arrival);
    const isSaid = warnings.some((warning) => warning.kind === "closing-soon" && warning.buildingId === placeId);
    if (status.state === "closed") warnings.push({ kind: "closed", buildingId, placeId, opensAt: status.opensAt });
    if (status.state === "closing-soon" && !isSaid) {
      warnings.push({ kind: "closing-soon", buildingId, placeId, closesAt: status.closesAt });
    }
  }

  const outdoors = walk.edges.filter((edge) => edge.kind === "outdoor" || edge.openAir);
  if (outdoors.length > 0) {
    warnings.push({ kind: "outdoor", meters: Math.max(1, Math.round(sumBy(outdoors, (edge) => edge.lengthM))) });
  }
  if ([departure, arrival].some((at) => calendar.isHoliday(calendar.dayOf(at)))) warnings.push({ kind: "holiday" });
  return warnings;
}
