import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";
import { ROOT } from "./data";

export const FRONTEND = join(ROOT, "frontend");

/** Runs Expo's command offline, with these build settings and no others. */
export function runExpo(args, settings, cwd = FRONTEND) {
  const outside = Object.entries(process.env).filter(([name]) => !name.startsWith("SKYWAY_"));
  const env = { ...Object.fromEntries(outside), EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...settings };
  return promisify(execFile)(process.execPath, [require.resolve("expo/bin/cli"), ...args], { cwd, env });
}
