import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { countUpTo } from "../collections";
import type { DatasetMeta } from "../dataset/schema";

/** A date in the district, counted from 1970-01-01. */
export type Day = number;

/** The district's wall clock. It reads the dataset's offsets, so the phone's zone and `Intl` play no part. */
export type Calendar = Readonly<{
  dayOf(at: number): Day;
  minuteOf(at: number): number;
  /** A time that the clocks skip is the moment they skip it; one that they repeat is its first coming. */
  instantOf(day: Day, minute: number): number;
  isHoliday(day: Day): boolean;
}>;

export function dayFromIso(date: string): Day {
  return Date.parse(date) / millisecondsInDay;
}

export function dayToIso(day: Day): string {
  return new Date(day * millisecondsInDay).toISOString().slice(0, 10);
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return (day + 4) % 7;
}

export function createCalendar({ utcOffsets, holidays }: Pick<DatasetMeta, "utcOffsets" | "holidays">): Calendar {
  const changes = utcOffsets.map(([since], index) => (index === 0 ? -Infinity : since));
  const offsets = utcOffsets.map(([, minutes]) => minutes * millisecondsInMinute);
  const wallChanges = changes.map((since, index) => since + offsets[Math.max(0, index - 1)]);
  const holidayDays = new Set(holidays.map(dayFromIso));
  const wallTime = (at: number): number => at + offsets[countUpTo(changes, at) - 1];
  return {
    dayOf: (at) => Math.floor(wallTime(at) / millisecondsInDay),
    minuteOf: (at) => Math.floor((wallTime(at) % millisecondsInDay) / millisecondsInMinute),
    instantOf(day, minute) {
      const wall = day * millisecondsInDay + minute * millisecondsInMinute;
      const period = countUpTo(wallChanges, wall) - 1;
      return Math.max(changes[period], wall - offsets[period]);
    },
    isHoliday: (day) => holidayDays.has(day),
  };
}
