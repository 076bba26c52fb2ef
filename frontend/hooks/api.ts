import { QueryClient } from "@tanstack/react-query";
import { Platform } from "react-native";
import wretch, { type Wretch } from "wretch";
import { settings } from "@/lib/settings";

// The core says when to call and when to try again, so react-query neither retries, waits for signal nor keeps replies.
const ONE_TRY = { retry: false, networkMode: "always", gcTime: 0 } as const;
export const queryClient = new QueryClient({ defaultOptions: { queries: ONE_TRY, mutations: ONE_TRY } });

/** The team's host, or null when the build has none. */
export const host: Wretch | null = settings.hostUrl
  ? wretch(settings.hostUrl)
      .options({ credentials: "omit", referrerPolicy: "no-referrer" })
      // A phone's own User-Agent names the app's build and the system's version, and its Accept-Language the user's.
      .headers(Platform.OS === "web" ? {} : { "User-Agent": "Skyway", "Accept-Language": "en" })
  : null;
