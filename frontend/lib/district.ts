import { openDistrict, type District } from "@skyway/core/network/district";
import { createMatcher, type Matcher } from "@skyway/core/search/matcher";
import dataset from "skyway-dataset";

/** The builder validated the dataset, so start-up does not pay to do it again. */
export const district: District = openDistrict(dataset);

let matcher: Matcher | undefined;

/** Built on first use, which keeps it out of the way of the first map. */
export function placeMatcher(): Matcher {
  return (matcher ??= createMatcher(district));
}
