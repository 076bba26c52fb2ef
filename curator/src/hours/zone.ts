import { tzOffset } from "@date-fns/tz";
import type { DatasetMeta } from "@skyway/core/dataset/schema";
import { millisecondsInMinute, millisecondsInWeek } from "date-fns/constants";

/** The zone's offset at the start of `firstYear`, and each change to it until the end of `lastYear`. */
export function listUtcOffsets(timeZone: string, firstYear: number, lastYear: number): DatasetMeta["utcOffsets"] {
  const offsetAt = (at: number): number => tzOffset(timeZone, new Date(at));
  const start = Date.UTC(firstYear, 0, 1);
  const offsets: DatasetMeta["utcOffsets"] = [[start, offsetAt(start)]];
  for (let week = start; week < Date.UTC(lastYear + 1, 0, 1); week += millisecondsInWeek) {
    const current = offsets[offsets.length - 1][1];
    let [before, after] = [week, week + millisecondsInWeek];
    if (offsetAt(after) === current) continue;
    while (after - before > millisecondsInMinute) {
      const middle = before + Math.floor((after - before) / millisecondsInMinute / 2) * millisecondsInMinute;
      if (offsetAt(middle) === current) before = middle;
      else after = middle;
    }
    offsets.push([after, offsetAt(after)]);
  }
  return offsets;
}
