import { compareVersions } from "compare-versions";

/** At least two numbers, so that a build number is not taken for a version, and no wildcards. */
const VERSION = /^v?\d{1,9}\.\d{1,9}(\.\d{1,9}(-[\da-z-]+(\.[\da-z-]+)*)?(\+[\da-z-]+(\.[\da-z-]+)*)?)?$/i;

export function isVersion(value: unknown): value is string {
  return typeof value === "string" && VERSION.test(value.trim());
}

/** Negative if `a` is the older. Both must be versions. */
export function compareReleases(a: string, b: string): number {
  return compareVersions(a.trim(), b.trim());
}

export function isSameRelease(a: unknown, b: unknown): boolean {
  return isVersion(a) && isVersion(b) && compareReleases(a, b) === 0;
}
