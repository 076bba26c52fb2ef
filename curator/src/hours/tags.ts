import { getOrCreate, groupBy, minBy } from "@skyway/core/collections";
import type { OpeningRule } from "@skyway/core/dataset/schema";
import { dayToIso, weekdayOf, type Day } from "@skyway/core/hours/calendar";
import type { Span } from "@skyway/core/hours/rules";
import { minutesInDay } from "date-fns/constants";
import { messageOf } from "../errors";
import { createSpanReader, toClockTime } from "./day-spans";
import { daysFrom, firstDayOf, localDate, parseHours, type Region } from "./package";

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
/** Rules by month or date are written out as dated exceptions for this many years. */
const DATED_YEARS = 5;
const MOST_DATED_RULES = 100;
const LONGEST_VALUE = 255;

export type HoursReading = Readonly<{ rules: OpeningRule[]; problem?: string }>;
export type HoursContext = Readonly<{ region: Region; holidays: readonly Day[]; year: number }>;
type SpansByWeekday = Map<number, readonly Span[]>;

function toRules(week: SpansByWeekday, extra: Partial<OpeningRule> = {}): OpeningRule[] {
  return [...groupBy([...week.keys()].sort(), (weekday) => String(week.get(weekday))).values()].flatMap((days) => {
    const spans = week.get(days[0])!;
    if (spans.length === 0) return { days, open: "00:00", close: "00:00", closed: true, ...extra };
    // One rule holds 24 hours at most, so a longer span is cut in two.
    const parts = spans.flatMap(([open, close]): Span[] =>
      close - open > minutesInDay
        ? [
            [open, close - minutesInDay],
            [close - minutesInDay, close],
          ]
        : [[open, close]],
    );
    return parts.map(([open, close]) => {
      const closeTime = toClockTime(close > minutesInDay ? close - minutesInDay : close);
      return { days, open: toClockTime(open), close: closeTime, closed: false, ...extra };
    });
  });
}

/** The spans that each weekday has most often among `days`. */
function usualWeek(days: readonly Day[], spansOn: (day: Day) => Span[]): SpansByWeekday {
  const commonest = (sameWeekday: Day[]): Span[] =>
    minBy(groupBy(sameWeekday.map(spansOn), String).values(), (alike) => -alike.length)![0];
  return new Map([...groupBy(days, weekdayOf)].map(([weekday, sameWeekday]) => [weekday, commonest(sameWeekday)]));
}

/** Dated rules for the days that differ from the usual, with like days in following weeks as one range. */
function toExceptions(oddDays: readonly Day[], spansOn: (day: Day) => Span[]): OpeningRule[] {
  const ranges: { first: Day; last: Day }[] = [];
  for (const day of oddDays) {
    const range = ranges.findLast(({ last }) => last === day - 7 && String(spansOn(last)) === String(spansOn(day)));
    if (range) range.last = day;
    else ranges.push({ first: day, last: day });
  }
  return ranges.flatMap(({ first, last }) =>
    toRules(new Map([[weekdayOf(first), spansOn(first)]]), { dates: [dayToIso(first), dayToIso(last)] }),
  );
}

function readRules(value: string, { region, holidays, year }: HoursContext): OpeningRule[] {
  if (value.length > LONGEST_VALUE) throw new Error(`it is over ${LONGEST_VALUE} characters`);
  // With no holidays known, a holiday rule applies on no day, and the rest of the value still counts.
  const parse = (text: string) => parseHours(text, region ?? { country: "us" });
  const tidy = parse(value).prettifyValue();
  const namesHolidays = /\bPH\b/.test(tidy);
  const read = createSpanReader(tidy, region ?? { country: "us" });
  const known = new Map<Day, Span[]>();
  const spansOn = (day: Day): Span[] => getOrCreate(known, day, () => read(day));

  const isWeekly = !/PH [+-]/.test(tidy) && parse(tidy.replace(/\bPH\b/g, "Su")).isWeekStable();
  const holidayTest = parse("PH 00:00-24:00");
  const isHoliday = (day: Day): boolean => namesHolidays && holidayTest.getState(localDate(day, 720));
  // The package's minutes are off on the days when the process's own zone changes its clocks.
  const isSteady = (day: Day): boolean => localDate(day).getTimezoneOffset() === localDate(day + 1).getTimezoneOffset();
  const oneOfEachWeekday = (days: readonly Day[], isFit: (day: Day) => boolean): Day[] =>
    WEEKDAYS.flatMap((weekday) => days.find((day) => weekdayOf(day) === weekday && isSteady(day) && isFit(day)) ?? []);

  const start = firstDayOf(year);
  const days = daysFrom(start, isWeekly ? start + 70 : firstDayOf(year + DATED_YEARS));
  const isOrdinary = (day: Day): boolean => !isHoliday(day);
  const week = usualWeek(isWeekly ? oneOfEachWeekday(days, isOrdinary) : days.filter(isOrdinary), spansOn);
  const holidayWeek = usualWeek(namesHolidays ? oneOfEachWeekday(holidays, isHoliday) : [], spansOn);

  const weekly = toRules(week);
  const openRules = weekly.filter((rule) => !rule.closed);
  const rules = [...(openRules.length > 0 ? openRules : weekly), ...toRules(holidayWeek, { holiday: true })];
  if (isWeekly) return rules;

  const usualOn = (day: Day) => (isHoliday(day) ? holidayWeek.get(weekdayOf(day)) : null) ?? week.get(weekdayOf(day));
  const exceptions = toExceptions(
    days.filter((day) => String(spansOn(day)) !== String(usualOn(day))),
    spansOn,
  );
  if (exceptions.length > MOST_DATED_RULES) throw new Error("it changes too often through the year");
  return [...rules, ...exceptions];
}

/** Reads `opening_hours` values. What cannot be read or expressed gives no rules, which means unknown, and says why. */
export function createHoursReader(context: HoursContext): (value: string) => HoursReading {
  const readings = new Map<string, HoursReading>();
  return (value) =>
    getOrCreate(readings, value, () => {
      try {
        return { rules: readRules(value, context) };
      } catch (error) {
        return { rules: [], problem: messageOf(error) };
      }
    });
}
