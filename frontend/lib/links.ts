import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { toast } from "./toast";

export const OSM_COPYRIGHT_URL = "https://www.openstreetmap.org/copyright";
export const OSM_FIX_URL = "https://www.openstreetmap.org/fixthemap";

/** Says whether the link opened. */
export async function tryLink(url: string): Promise<boolean> {
  // In a browser expo-linking would replace the app's own page, and the walk with it.
  if (Platform.OS === "web") {
    const tab = window.open(url, "_blank");
    if (tab) tab.opener = null;
    return tab !== null;
  }
  return openURL(url).then(
    () => true,
    () => false,
  );
}

export async function openLink(url: string): Promise<void> {
  if (!(await tryLink(url))) toast("error", "The link could not be opened");
}
