import type { Position } from "../geometry";

/** A position from the phone, with its accuracy in metres. It lives in memory only. */
export type Fix = Position & Readonly<{ accuracy: number }>;

/** A fix that is vaguer than this could be anywhere downtown. */
const WORST_USABLE_ACCURACY_M = 150;

export function isUsable({ lat, lon, accuracy }: Fix): boolean {
  return Number.isFinite(lat) && Number.isFinite(lon) && accuracy <= WORST_USABLE_ACCURACY_M;
}

/** A fix this sharp is taken at its word. */
const SHARP_M = 5;

/** The metres by which a fix of some accuracy has to be doubted. */
export function doubtOf(accuracy: number): number {
  return Math.max(0, accuracy - SHARP_M);
}
