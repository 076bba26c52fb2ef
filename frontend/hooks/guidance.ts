import {
  applyFix,
  applyTime,
  currentLevel,
  moveStep,
  startGuidance,
  type Guidance,
} from "@skyway/core/guidance/guidance";
import { planTrip, type Trip } from "@skyway/core/routing/plan";
import { district } from "@/lib/district";
import { toast } from "@/lib/toast";
import { useLocationStore } from "./useLocationStore";
import { setEnds, userEnd, useTripStore, type ChosenEnd } from "./useTripStore";

const TICK_MS = 1000;

function update(change: (guidance: Guidance, now: number) => Guidance): void {
  const before = useTripStore.getState().guidance;
  if (!before) return;
  const guidance = change(before, Date.now());
  if (guidance.blocked) {
    // The planner says which doors are shut, and until when.
    setEnds({ origin: guidance.blocked.from, destination: guidance.blocked.to });
    if (guidance.notice) toast("error", guidance.notice.text);
    return;
  }
  useTripStore.setState({ guidance });
  const level = currentLevel(district, guidance);
  if (level !== useLocationStore.getState().level) useLocationStore.setState({ level });
}

/** Plans afresh, as the walker and the clock may both have moved on since the plan on screen was made. */
export function startWalking(trip: Trip): void {
  const now = Date.now();
  const from = ((trip.from as ChosenEnd).isUser && userEnd()) || trip.from;
  const plan = planTrip(district, { ...trip, from }, now);
  if (plan.status !== "ok") return setEnds({ origin: from, destination: trip.to });
  useTripStore.setState({ guidance: startGuidance(plan.route, now) });
  const { fix } = useLocationStore.getState();
  if (fix) update((guidance) => applyFix(district, guidance, fix, now));
}

export function stepBy(by: 1 | -1): void {
  update((guidance, now) => moveStep(guidance, by, now));
}

/** Feeds guidance with positions and with the passing time. */
export function driveGuidance(): () => void {
  let timer: ReturnType<typeof setInterval> | undefined;
  const stopTrip = useTripStore.subscribe((now, before) => {
    if (Boolean(now.guidance) === Boolean(before.guidance)) return;
    clearInterval(timer);
    if (now.guidance) timer = setInterval(() => update((guidance, at) => applyTime(district, guidance, at)), TICK_MS);
  });
  const stopFixes = useLocationStore.subscribe(({ fix }, before) => {
    if (fix && fix !== before.fix) update((guidance, now) => applyFix(district, guidance, fix, now));
  });
  return () => {
    clearInterval(timer);
    stopTrip();
    stopFixes();
  };
}
