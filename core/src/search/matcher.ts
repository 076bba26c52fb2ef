import { getOrCreate, unique } from "../collections";
import type { Category, Place } from "../dataset/schema";
import type { District } from "../network/district";
import { keyWords, plainWords } from "./fold";
import { corrections } from "./typos";
import { EVERYDAY_WORDS, OTHER_SPELLINGS } from "./vocabulary";

export const LONGEST_QUERY = 100;

/** How well a place answers a query; lower is better. */
const Fit = { wholeName: 0, startOfName: 1, inName: 2, byKind: 3, withBuilding: 4 } as const;
export type Match = Readonly<{ place: Place; fit: number; byName: boolean }>;
export type Matcher = (query: string, category?: Category | null) => Match[];

/**
 * Each field is a list of terms with a space before each, so that `includes(" wel")` finds any term with that start.
 * A name's terms run from each word to its end ("wellsfargocenter fargocenter center"), which finds joined words too.
 */
type Entry = Readonly<{ place: Place; wholeNames: string; names: string; own: string; all: string }>;
type Terms = Readonly<{ whole: string; terms: string }>;

/** The ways to read one typed word, each with its leading space. */
type Readings = readonly string[];

function termsOf(name: string): Terms {
  const words = plainWords(name);
  const kept = keyWords(words);
  let whole = "";
  let terms = "";
  for (const list of kept.length === words.length ? [words] : [words, kept]) {
    let tail = "";
    for (let index = list.length - 1; index >= 0; index--) {
      tail = list[index] + tail;
      const spellings = OTHER_SPELLINGS.get(list[index]);
      terms += spellings ? ` ${tail} ${spellings}` : ` ${tail}`;
    }
    whole += ` ${tail} `;
  }
  return { whole, terms };
}

function buildEntries(district: District): Entry[] {
  const known = new Map<string, Terms>();
  const read = (name: string): Terms => getOrCreate(known, name, () => termsOf(name));
  const join = (names: readonly string[]): string => names.reduce((text, name) => text + read(name).terms, "");
  const kinds = new Map<Category, string>();
  return district.dataset.places.map((place) => {
    const allNames = [place.name, ...(place.otherNames ?? [])];
    const names = join(allNames);
    const kind = getOrCreate(kinds, place.category, () => join(EVERYDAY_WORDS[place.category]));
    const own = names + kind + join(place.keywords ?? []);
    // Nobody in Minneapolis says "Minneapolis Convention Center".
    const localName = place.name.replace(district.dataset.meta.name, "");
    const wholeNames = unique([...allNames, localName]).reduce((text, name) => text + read(name).whole, "");
    return { place, wholeNames, names, own, all: own + read(district.buildingName(place.buildingId)).terms };
  });
}

function holds(field: string, readings: Readings): boolean {
  for (let index = 0; index < readings.length; index++) if (field.includes(readings[index])) return true;
  return false;
}

/** Every word is found, alone or joined to the next one ("star bucks"). */
function holdsAll(field: string, words: readonly Readings[], pairs: readonly string[]): boolean {
  for (let index = 0; index < words.length; index++) {
    if (index < pairs.length && field.includes(pairs[index])) index++;
    else if (!holds(field, words[index]) && !(index > 0 && field.includes(pairs[index - 1]))) return false;
  }
  return true;
}

function categoryNamed(typed: string): Category | undefined {
  const isTyped = (word: string): boolean => [typed, `${typed}s`].includes(word.replace(" ", ""));
  return (Object.keys(EVERYDAY_WORDS) as Category[]).find((category) => EVERYDAY_WORDS[category].some(isTyped));
}

export function createMatcher(district: District): Matcher {
  const entries = buildEntries(district);
  let vocabulary: string[] | undefined;

  function correct(word: string): Readings {
    vocabulary ??= unique(
      entries
        .map((entry) => entry.all)
        .join("")
        .split(" "),
    );
    const starts = corrections(vocabulary, word).map((term) => term.slice(0, word.length + 1));
    return unique([word, ...starts]).map((start) => ` ${start}`);
  }

  return (query, category) => {
    const candidates = category ? entries.filter((entry) => entry.place.category === category) : entries;
    const typed = plainWords(query.slice(0, LONGEST_QUERY));
    if (typed.length === 0) {
      const isBrowsing = category && query.trim() === "";
      return isBrowsing ? candidates.map(({ place }) => ({ place, fit: Fit.byKind, byName: false })) : [];
    }
    const words = keyWords(typed);
    const pairs = words.slice(1).map((word, index) => ` ${words[index]}${word}`);
    const starts = unique([` ${typed.join("")}`, ` ${words.join("")}`]);
    const wholes = starts.map((start) => `${start} `);
    const wanted = categoryNamed(words.join(""));

    function fitOf(entry: Entry, readings: readonly Readings[]): number | null {
      if (!holdsAll(entry.all, readings, pairs) && !(words.length > 2 && holds(entry.names, starts))) return null;
      if (holds(entry.wholeNames, wholes)) return Fit.wholeName;
      if (holds(entry.wholeNames, starts)) return Fit.startOfName;
      if (holdsAll(entry.names, readings, pairs)) return Fit.inName;
      if (holdsAll(entry.own, readings, pairs)) return Fit.byKind;
      // "starbucks ids" narrows by building; "ids" alone does not list every tenant.
      return readings.some((word) => holds(entry.own, word)) ? Fit.withBuilding : null;
    }

    function matchAll(readings: readonly Readings[]): Match[] {
      const matches: Match[] = [];
      for (const entry of candidates) {
        const { place } = entry;
        // Someone who types "coffee" wants the nearest, whatever it is called.
        const isWanted = place.category === wanted;
        const fit = isWanted ? Fit.wholeName : fitOf(entry, readings);
        if (fit !== null) matches.push({ place, fit, byName: !isWanted && fit <= Fit.inName });
      }
      return matches;
    }

    const exact = matchAll(words.map((word) => [` ${word}`]));
    return exact.length > 0 ? exact : matchAll(words.map(correct));
  };
}
