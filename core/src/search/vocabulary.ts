import type { Category } from "../dataset/schema";

/** What people type when they want any place of a kind. */
export const EVERYDAY_WORDS: Record<Category, readonly string[]> = {
  restaurant: ["food", "restaurants", "eat", "lunch", "dinner", "dining"],
  coffee: ["coffee", "coffee shops", "cafes", "espresso", "latte"],
  restroom: ["restrooms", "bathrooms", "toilets", "washrooms", "wc", "lavatory", "loo"],
  elevator: ["elevators", "lifts"],
  landmark: ["landmarks", "sights", "attractions"],
  parking: ["parking", "parking ramps", "parking garages", "ramps", "garages", "car parks"],
  business: [],
};

/** A name with the word on the left is also found by those on the right. */
export const OTHER_SPELLINGS: ReadonlyMap<string, string> = new Map([
  ["st", "saint street"],
  ["saint", "st"],
  ["ave", "avenue"],
  ["building", "bldg"],
  ["center", "centre ctr"],
  ["centre", "center"],
  ["theater", "theatre"],
  ["theatre", "theater"],
  ["minneapolis", "mpls"],
]);
