import { MOST_MANIFEST_BYTES } from "@skyway/core/notice/manifest";
import type { Wretch } from "wretch";
import { queryClient } from "../api";

async function getManifestText(host: Wretch, signal: AbortSignal): Promise<string> {
  const response = await host.options({ signal }).get("/manifest.json").res();
  if (Number(response.headers.get("Content-Length")) > MOST_MANIFEST_BYTES)
    throw new Error("The manifest is too large");
  return response.text();
}

export function fetchManifest(host: Wretch, signal: AbortSignal): Promise<string> {
  return queryClient.fetchQuery({ queryKey: ["manifest"], queryFn: () => getManifestText(host, signal) });
}
