import type { Point } from "@skyway/core/geometry";
import { guidedPoint } from "@skyway/core/guidance/guidance";
import { useMemo } from "react";
import { useShallow } from "zustand/shallow";
import { district } from "@/lib/district";
import { snappedPoint, useLocationStore } from "./useLocationStore";
import { useTripStore } from "./useTripStore";

/** Where the dot is. Each fix draws the caller again, so only the dot and the camera use this. */
export function useUserPoint(): Point | null {
  const fix = useLocationStore((state) => state.fix);
  const level = useLocationStore((state) => state.level);
  const onRoute = useTripStore(useShallow(({ guidance }) => guidance && guidedPoint(district, guidance)));
  return useMemo(() => fix && (onRoute ?? snappedPoint(fix, level)), [fix, level, onRoute]);
}
