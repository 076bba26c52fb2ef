import { z } from "zod";
import type { RecordKind } from "./records";

const MOST_RECENT_SEARCHES = 20;

const recentSearchSchema = z.object({ id: z.string(), query: z.string(), at: z.iso.datetime() });
export type RecentSearch = z.infer<typeof recentSearchSchema>;

export const RECENT_SEARCHES: RecordKind<RecentSearch[]> = {
  key: "skyway.recentSearches",
  format: 1,
  schema: z.array(recentSearchSchema),
  empty: [],
};

export function withRecentSearch(recent: RecentSearch[], typed: string, id: string, now: number): RecentSearch[] {
  const query = typed.trim();
  if (query === "") return recent;
  const others = recent.filter((search) => search.query.toLowerCase() !== query.toLowerCase());
  return [{ id, query, at: new Date(now).toISOString() }, ...others].slice(0, MOST_RECENT_SEARCHES);
}
