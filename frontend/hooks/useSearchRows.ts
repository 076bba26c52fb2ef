import type { Category, Place } from "@skyway/core/dataset/schema";
import type { Route } from "@skyway/core/routing/plan";
import type { Distance, Reach } from "@skyway/core/routing/reach";
import { rankMatches } from "@skyway/core/search/results";
import type { RecentSearch } from "@skyway/core/storage/recent-searches";
import { useMemo } from "react";
import { district, placeMatcher } from "@/lib/district";
import { useRecentSearches, useSavedPlaces } from "./storage";

export type SearchRow = Readonly<{ key: string }> &
  Readonly<
    | { kind: "heading"; text: string }
    | { kind: "recent"; search: RecentSearch }
    | { kind: "place"; place: Place; title: string; distance: Distance | null }
  >;

function section(text: string, rows: SearchRow[]): SearchRow[] {
  return rows.length > 0 ? [{ kind: "heading", key: text, text }, ...rows] : [];
}

function placeRow(place: Place, distance: Distance | null, title: string = place.name): SearchRow {
  return { kind: "place", key: place.id, place, title, distance };
}

/** The results, or before anything is asked for, the recent searches and saved places. */
export function useSearchRows(
  query: string,
  category: Category | undefined,
  reach: Reach,
  route: Route | null,
): SearchRow[] {
  const recent = useRecentSearches((state) => state.value);
  const saved = useSavedPlaces((state) => state.value);
  return useMemo(() => {
    if (query.trim() === "" && !category) {
      const savedRows = saved.flatMap(({ placeId, label }) => {
        const place = district.places.get(placeId);
        return place ? placeRow(place, reach(place), label) : [];
      });
      const recentRows = recent.map((search): SearchRow => ({ kind: "recent", key: search.id, search }));
      return [...section("Recent searches", recentRows), ...section("Saved places", savedRows)];
    }
    const results = rankMatches(placeMatcher()(query, category), reach, route);
    const rows = results.map(({ place, distance }) => placeRow(place, distance));
    const along = results.filter((result) => result.alongTheWay).length;
    return along === 0
      ? rows
      : [...section("Along the way", rows.slice(0, along)), ...section("Elsewhere", rows.slice(along))];
  }, [query, category, reach, route, recent, saved]);
}
