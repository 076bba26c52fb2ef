import { groupBy } from "@skyway/core/collections";
import type { OpeningRule } from "@skyway/core/dataset/schema";
import type { Curated } from "../curated";
import { InputError } from "../errors";
import type { Finding } from "../findings";
import type { Tags } from "../osm/model";
import { createHoursReader, WEEKDAYS, type HoursContext } from "./tags";

/** The hours of everything in a district, from its tags and the curator's exceptions. */
export type HoursBook = Readonly<{
  /** Empty when the tag is missing or cannot be read. */
  fromTag(osmId: string, value: string | undefined): OpeningRule[];
  /** For hours that the curator wrote, where a value that cannot be read stops the build. */
  fromCurator(value: string, subject: string): OpeningRule[];
  withExceptions(osmId: string, rules: OpeningRule[]): OpeningRule[];
  /** The hours of a walkway, door or elevator: its skyway hours if it has any. */
  ofPassage(osmId: string, tags: Tags): OpeningRule[];
  assertExceptionsUsed(): void;
}>;

export function createHoursBook(context: HoursContext, curated: Curated, findings: Finding[]): HoursBook {
  const read = createHoursReader(context);
  const exceptions = groupBy(curated.exceptions, (exception) => exception.id);
  const unused = new Set(exceptions.keys());

  function fromTag(osmId: string, value: string | undefined): OpeningRule[] {
    if (!value) return [];
    const { rules, problem } = read(value);
    if (problem) findings.push({ topic: "unreadHours", osmId, detail: `"${value}": ${problem}` });
    return rules;
  }

  function fromCurator(value: string, subject: string): OpeningRule[] {
    const { rules, problem } = read(value);
    if (problem) throw new InputError(`The hours of ${subject}, "${value}", cannot be read: ${problem}`);
    return rules;
  }

  function withExceptions(osmId: string, rules: OpeningRule[]): OpeningRule[] {
    unused.delete(osmId);
    return (exceptions.get(osmId) ?? []).reduce((earlier, { from, to = from, hours }) => {
      const subject = `the exception for ${osmId} on ${from}`;
      const open = fromCurator(hours, subject);
      if (open.some((rule) => rule.dates || rule.holiday)) {
        throw new InputError(`The hours of ${subject} may name only weekdays and times`);
      }
      const closedDays = WEEKDAYS.filter((weekday) => !open.some((rule) => rule.days.includes(weekday)));
      const closed = closedDays.length > 0 ? [{ days: closedDays, open: "00:00", close: "00:00", closed: true }] : [];
      const dated = [...open, ...closed].map((rule): OpeningRule => ({ ...rule, dates: [from, to] }));
      return [...earlier.filter((rule) => String(rule.dates) !== `${from},${to}`), ...dated];
    }, rules);
  }

  return {
    fromTag,
    fromCurator,
    withExceptions,
    ofPassage: (osmId, tags) =>
      withExceptions(osmId, fromTag(osmId, tags["opening_hours:skyway"] ?? tags.opening_hours)),
    assertExceptionsUsed() {
      for (const osmId of unused) {
        throw new InputError(
          `The curated file has an exception for ${osmId}, which is not a building, walkway or place on the network`,
        );
      }
    },
  };
}
