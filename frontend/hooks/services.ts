import AsyncStorage from "@react-native-async-storage/async-storage";
import { forgetParkedRamp } from "@skyway/core/storage/migration";
import { placeMatcher } from "@/lib/district";
import { driveGuidance } from "./guidance";
import { loadStoredValues } from "./storage";
import { runClock } from "./useClock";
import { watchDevice } from "./useDeviceStore";
import { watchLocation } from "./useLocationStore";
import { watchForNotice } from "./useNoticeStore";
import { sendQueuedReports } from "./useReportStore";
import { followUserInPlanner } from "./useTripStore";

const AFTER_FIRST_MAP_MS = 700;

/** Starts all that runs behind the screens, and gives a way to stop it. Nothing here holds up the first map. */
export function startServices(): () => void {
  // If the storage fails now, the next launch tries again.
  forgetParkedRamp(AsyncStorage).catch(() => undefined);
  void loadStoredValues();
  const warmSearch = setTimeout(placeMatcher, AFTER_FIRST_MAP_MS);
  const services = [
    watchDevice,
    runClock,
    watchLocation,
    followUserInPlanner,
    driveGuidance,
    watchForNotice,
    sendQueuedReports,
  ];
  const stops = services.map((start) => start());
  return () => {
    clearTimeout(warmSearch);
    stops.forEach((stop) => stop());
  };
}
