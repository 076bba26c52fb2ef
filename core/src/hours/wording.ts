import { minutesInDay } from "date-fns/constants";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { dayToIso, type Calendar, type Day } from "./calendar";
import type { Span } from "./rules";
import type { OpenStatus } from "./status";

export const STATUS_LABELS: Record<OpenStatus["state"], string> = {
  open: "Open",
  "closing-soon": "Closing soon",
  closed: "Closed",
  unknown: "Hours unknown",
};

function formatMinute(minuteOfDay: number): string {
  const minute = minuteOfDay % minutesInDay;
  if (minute === 0) return "midnight";
  const hour = Math.floor(minute / 60);
  return `${hour % 12 || 12}:${String(minute % 60).padStart(2, "0")} ${hour < 12 ? "AM" : "PM"}`;
}

/** `pattern` is date-fns's. The date is read and written in the phone's zone, so that zone cancels out. */
export function formatDay(day: Day, pattern: string): string {
  return format(parseISO(dayToIso(day)), pattern);
}

export function formatTime(calendar: Calendar, at: number): string {
  return formatMinute(calendar.minuteOf(at));
}

/** "at 6:00 AM" today, and otherwise with the day: "Monday at 6:00 AM". */
export function formatMoment(calendar: Calendar, at: number, now: number): string {
  const day = calendar.dayOf(at);
  const daysAhead = day - calendar.dayOf(now);
  if (daysAhead === 0) return `at ${formatTime(calendar, at)}`;
  // "Monday at midnight" would be read as Monday night.
  const time = calendar.minuteOf(at) === 0 ? "12:00 AM" : formatTime(calendar, at);
  return `${formatDay(day, daysAhead < 7 ? "EEEE" : "EEEE, MMMM d")} at ${time}`;
}

export function formatSpans(spans: readonly Span[] | null): string {
  if (spans === null) return STATUS_LABELS.unknown;
  if (spans.length === 0) return STATUS_LABELS.closed;
  if (spans[0][0] === 0 && spans[0][1] >= minutesInDay) return "Open 24 hours";
  return spans.map(([open, close]) => `${formatMinute(open)} – ${formatMinute(close)}`).join(", ");
}

export function formatStatus(calendar: Calendar, status: OpenStatus, now: number): string {
  const label = STATUS_LABELS[status.state];
  if (status.state === "closed" && status.opensAt !== null) {
    return `${label} · opens ${formatMoment(calendar, status.opensAt, now)}`;
  }
  if ("closesAt" in status && status.closesAt !== null) {
    return `${label} · until ${formatTime(calendar, status.closesAt)}`;
  }
  return label;
}
