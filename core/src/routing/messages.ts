import { millisecondsInDay } from "date-fns/constants";
import { formatMoment, formatTime } from "../hours/wording";
import type { District } from "../network/district";
import { formatDuration, formatList, formatMeters } from "../wording";
import type { Plan, Route } from "./plan";
import type { Warning } from "./warnings";

export type Tone = "alert" | "caution" | "note";
export type Message = Readonly<{ tone: Tone; text: string }>;
export type Refusal = Readonly<{ title: string; lines: readonly string[] }>;

function nameBuildings(district: District, ids: readonly string[], singular: string, plural: string): string {
  return `${formatList(ids.map(district.buildingName))} ${ids.length === 1 ? singular : plural}`.trim();
}

function closingMessages(district: District, warnings: readonly Warning[]): Message[] {
  const namesByTime = new Map<number, string[]>();
  for (const warning of warnings) {
    if (warning.kind !== "closing-soon") continue;
    const name =
      district.places.get(warning.placeId ?? warning.buildingId ?? "")?.name ?? "A bridge or door on the way";
    const label = warning.buildingId && !warning.placeId ? district.buildingName(warning.buildingId) : name;
    namesByTime.set(warning.closesAt, [...(namesByTime.get(warning.closesAt) ?? []), label]);
  }
  return [...namesByTime]
    .sort(([a], [b]) => a - b)
    .map(([closesAt, names]) => ({
      tone: "caution",
      text: `${formatList(names, Infinity)} ${names.length === 1 ? "closes" : "close"} soon, at ${formatTime(district.calendar, closesAt)}`,
    }));
}

/** A route's warnings in words, the most pressing first. */
export function routeMessages(district: District, route: Route, avoids: readonly string[] = []): Message[] {
  const messages = closingMessages(district, route.warnings);
  for (const warning of route.warnings) {
    if (warning.kind === "closed") {
      const opens = warning.opensAt && formatMoment(district.calendar, warning.opensAt, route.departure);
      const text = `${district.places.get(warning.placeId)!.name} will be closed when you arrive`;
      messages.unshift({ tone: "alert", text: opens ? `${text}. It opens ${opens}` : text });
    }
    if (warning.kind === "outdoor") {
      messages.push({ tone: "caution", text: `${formatMeters(warning.meters)} of this walk is outdoors` });
    }
    if (warning.kind === "holiday") messages.push({ tone: "note", text: "Public holiday: hours may differ" });
  }
  if (avoids.length > 0) {
    const closed = nameBuildings(district, avoids, "is", "are");
    messages.push({ tone: "note", text: `This way is longer because ${closed} closed` });
  }
  const unknown = route.warnings.flatMap((warning) => (warning.kind === "hours-unknown" ? warning.buildingId : []));
  if (unknown.length > 0) {
    messages.push({ tone: "note", text: `Hours unknown for ${nameBuildings(district, unknown, "", "")}` });
  }
  return messages;
}

/** Why there is no route, and what the walker can do about it. */
export function explainRefusal(district: District, plan: Exclude<Plan, { status: "ok" }>, now: number): Refusal {
  if (plan.status === "no-route") {
    return plan.reason === "stairs"
      ? { title: "No stair-free route is mapped", lines: ["Turn off Avoid stairs to see the route with stairs."] }
      : { title: "These places are not connected by skyway", lines: ["No indoor walkway is mapped between them."] };
  }
  const lines: string[] = [];
  if (plan.later) {
    const wait = plan.later.departure - now;
    const countdown = wait < millisecondsInDay ? `, in ${formatDuration(wait / 1000)}` : "";
    lines.push(`The whole walk opens ${formatMoment(district.calendar, plan.later.departure, now)}${countdown}.`);
  } else if (plan.neverOpen.length > 0) {
    lines.push(`${nameBuildings(district, plan.neverOpen, "never opens", "never open")} to skyway walkers.`);
  } else {
    lines.push("The doors on the way are never all open together.");
  }
  const closed = plan.blockedBy.filter((id) => !plan.neverOpen.includes(id));
  if (closed.length > 0) lines.push(`Closed on the way: ${nameBuildings(district, closed, "", "")}.`);
  if (plan.blockedBy.length === 0) lines.push("A bridge or door on the way is closed.");
  return { title: "No indoor route is open now", lines };
}
