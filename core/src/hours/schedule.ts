import { millisecondsInWeek, minutesInDay } from "date-fns/constants";
import { countUpTo, getOrCreate } from "../collections";
import type { OpeningRule } from "../dataset/schema";
import type { Calendar, Day } from "./calendar";
import { createDayReader, type Span } from "./rules";

/** Opening hours laid out in time. A day with unknown hours counts as open. */
export type Schedule = Readonly<{
  /** The spans that start on `day`, or null if its hours are unknown. */
  spansOn(day: Day): readonly Span[] | null;
  /** When the stretch open at `at` ends, or -Infinity if closed. Exact for a day ahead; later means "no sooner". */
  openUntil(at: number): number;
  /** The first opening after `at`, or Infinity if none comes within a year. */
  nextOpening(at: number): number;
}>;

/** Gives the schedule of some rule lists, where the first list that knows about a day decides it. */
export type ScheduleSource = (...layers: (readonly OpeningRule[] | null | undefined)[]) => Schedule;

const ALL_DAY: readonly Span[] = [[0, minutesInDay]];
const WEEKS_AHEAD = 53;
/** Covers any zone's offset, a span from the evening before and a day's look ahead. */
const MARGIN_DAYS = 2;

function createSchedule(calendar: Calendar, layers: readonly (readonly OpeningRule[])[]): Schedule {
  const readers = layers.map(createDayReader);
  const flipsByWeek = new Map<number, number[]>();
  const stretch = { from: 0, to: 0, openUntil: 0 };
  const neverOpens = layers[0]?.every((rule) => rule.closed) && layers[0].some((rule) => !rule.dates && !rule.holiday);

  function spansOn(day: Day): readonly Span[] | null {
    const isHoliday = calendar.isHoliday(day);
    for (const read of readers) {
      const spans = read(day, isHoliday);
      if (spans) return spans;
    }
    return null;
  }

  /** Openings and closings in turn. */
  function flipsOf(week: number): number[] {
    const known = flipsByWeek.get(week);
    if (known) return known;
    const flips: number[] = [];
    for (let day = week * 7 - MARGIN_DAYS; day < week * 7 + 7 + MARGIN_DAYS; day++) {
      for (const span of spansOn(day) ?? ALL_DAY) {
        const opens = calendar.instantOf(day, span[0]);
        const closes = calendar.instantOf(day, span[1]);
        const last = flips.length - 1;
        if (last > 0 && opens <= flips[last]) flips[last] = Math.max(flips[last], closes);
        else if (opens < closes) flips.push(opens, closes);
      }
    }
    flipsByWeek.set(week, flips);
    return flips;
  }

  return {
    spansOn,
    openUntil(at) {
      // A search asks about one stretch again and again.
      if (at >= stretch.from && at < stretch.to) return stretch.openUntil;
      const week = Math.floor(at / millisecondsInWeek);
      const flips = flipsOf(week);
      const passed = countUpTo(flips, at);
      stretch.from = at;
      stretch.to = Math.min(flips[passed] ?? Infinity, (week + 1) * millisecondsInWeek);
      return (stretch.openUntil = passed % 2 === 1 ? flips[passed] : -Infinity);
    },
    nextOpening(at) {
      if (neverOpens) return Infinity;
      const thisWeek = Math.floor(at / millisecondsInWeek);
      for (let week = thisWeek; week <= thisWeek + WEEKS_AHEAD; week++) {
        const flips = flipsOf(week);
        const passed = countUpTo(flips, Math.max(at, week * millisecondsInWeek - 1));
        const opening = flips[passed + (passed % 2)];
        if (opening !== undefined) return opening;
      }
      return Infinity;
    },
  };
}

/** Equal hours share one schedule, so each is laid out once. */
export function createScheduleSource(calendar: Calendar): ScheduleSource {
  const schedules = new Map<string, Schedule>();
  return (...layers) => {
    const known = layers.filter((rules): rules is readonly OpeningRule[] => Boolean(rules?.length));
    return getOrCreate(schedules, JSON.stringify(known), () => createSchedule(calendar, known));
  };
}
