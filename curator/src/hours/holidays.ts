import { dayToIso, weekdayOf, type Day } from "@skyway/core/hours/calendar";
import { InputError, messageOf } from "../errors";
import { daysFrom, firstDayOf, localDate, parseHours, type Region } from "./package";

const NOON = 12 * 60;
const FRIDAY = 5;

export function listHolidays(region: Region, firstYear: number, lastYear: number): Day[] {
  if (!region) return [];
  // The package has both a weekend holiday and the weekday on which it is observed, except across New Year.
  const isObservedNewYear = (day: Day): boolean =>
    region.country === "us" && weekdayOf(day) === FRIDAY && dayToIso(day).endsWith("12-31");
  try {
    const holidays = parseHours("PH 11:00-13:00", region);
    // Day by day, as the package loops without end when asked for these as intervals.
    const days = daysFrom(firstDayOf(firstYear), firstDayOf(lastYear + 1));
    return days.filter((day) => holidays.getState(localDate(day, NOON)) || isObservedNewYear(day));
  } catch (error) {
    throw new InputError(`No public holidays are known for "${region.country}": ${messageOf(error)}`);
  }
}
