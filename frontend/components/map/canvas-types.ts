import type { Point } from "@skyway/core/geometry";
import type { ReactNode, Ref } from "react";
import type { Camera, Size } from "@/lib/map/viewport";

/** What the phone's map and its browser twin both offer. */
export type CanvasHandle = Readonly<{ moveTo(camera: Camera): void }>;

export type CanvasProps = Readonly<{
  ref: Ref<CanvasHandle>;
  size: Size;
  initialCamera: Camera;
  onCameraRest(camera: Camera): void;
  onPan(): void;
  onTap(point: Point): void;
  children: ReactNode;
}>;

export type MarkerProps = Size & Readonly<{ point: Point; depth: number; onPress?(): void; children: ReactNode }>;
