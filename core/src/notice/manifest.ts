import { z } from "zod";
import { isSameRelease, isVersion } from "./versions";

export const MOST_MANIFEST_BYTES = 64 * 1024;

/** By pattern, as React Native's `URL` is not a whole one. A name before the host could disguise the host. */
export function isHttpsUrl(text: string): boolean {
  return /^https:\/\/[a-z\d]([a-z\d.-]*[a-z\d])?(:\d{1,5})?([/?#][!-~]*)?$/i.test(text);
}

export const manifestSchema = z.object({
  latest: z.string().refine(isVersion, "not a version"),
  bad: z.array(z.unknown()).transform((entries) => entries.filter(isVersion)),
  updateUrl: z.string().trim().refine(isHttpsUrl, "not an https link"),
});

export type Manifest = z.output<typeof manifestSchema>;
export type ManifestReading = Readonly<{ manifest: Manifest; problem?: never } | { manifest?: never; problem: string }>;

export function readManifest(text: string): ManifestReading {
  if (text.length > MOST_MANIFEST_BYTES || new TextEncoder().encode(text).length > MOST_MANIFEST_BYTES) {
    return { problem: "it is over 64 KB" };
  }
  try {
    const { data, error } = manifestSchema.safeParse(JSON.parse(text.trim()));
    return data ? { manifest: data } : { problem: [...error.issues[0].path, error.issues[0].message].join(": ") };
  } catch {
    return { problem: "it is not JSON" };
  }
}

export function flagsVersion(manifest: Manifest, installed: string | undefined): boolean {
  return manifest.bad.some((version) => isSameRelease(version, installed));
}
