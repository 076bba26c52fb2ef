import type { Point } from "@skyway/core/geometry";
import { memo, useEffect, useImperativeHandle, useRef, useState, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Marker, Polygon, Polyline, UrlTile, type LatLng, type Region } from "react-native-maps";
import { depthOf, fromLatLon, toLatLon, type Shapes } from "@/lib/map/shapes";
import { FINEST_TILE_ZOOM, TILE_URL } from "@/lib/map/tiles";
import { CAMERA_MOVE_MS, groundBox, ZOOM_RANGE, type Camera, type Size } from "@/lib/map/viewport";
import type { CanvasProps, MarkerProps } from "./canvas-types";

/** Apple's map can only be hidden behind a tile overlay, so with no Yandex key it gets one pixel of our ground. */
const BLANK_TILE =
  "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVQI12P4/OENAAWpAtCZNSrLAAAAAElFTkSuQmCC";
const FIRST_DRAW_MS = 500;
const CENTRE = { x: 0.5, y: 0.5 };

function toLatLng([latitude, longitude]: readonly number[]): LatLng {
  return { latitude, longitude };
}

function toPoint({ latitude, longitude }: LatLng): Point {
  return fromLatLon([latitude, longitude]);
}

function toRegion({ center, metersPerPixel }: Camera, size: Size): Region {
  const [west, south, east, north] = groundBox(center, size, metersPerPixel);
  const [low, high] = [toLatLon({ x: west, y: south }), toLatLon({ x: east, y: north })];
  return { ...toLatLng(toLatLon(center)), latitudeDelta: high[0] - low[0], longitudeDelta: high[1] - low[1] };
}

function toCamera(region: Region, { width }: Size): Camera {
  const center = toPoint(region);
  const aWidthEast = toPoint({ ...region, longitude: region.longitude + region.longitudeDelta });
  return { center, metersPerPixel: (aWidthEast.x - center.x) / width };
}

/** Mounted once with steady props: toggling it crashes Android, and changing it makes iOS add every overlay again. */
const Tiles = memo(function Tiles(): ReactElement | null {
  const isAndroid = Platform.OS === "android";
  if (!TILE_URL && isAndroid) return null;
  return (
    <UrlTile
      urlTemplate={TILE_URL ?? BLANK_TILE}
      maximumNativeZ={FINEST_TILE_ZOOM}
      // When a coarse tile fails, Android asks for the fine one unless this forbids it. On iOS it would hide the tiles.
      maximumZ={isAndroid ? FINEST_TILE_ZOOM : undefined}
      shouldReplaceMapContent
      zIndex={-1}
    />
  );
});

export function MapCanvas({
  ref,
  size,
  initialCamera,
  onCameraRest,
  onPan,
  onTap,
  children,
}: CanvasProps): ReactElement {
  const map = useRef<MapView>(null);
  // Android drops a move that comes before its map is ready.
  const early = useRef<Region | null | "ready">(null);

  useImperativeHandle(ref, () => ({
    moveTo(camera) {
      if (early.current === "ready") map.current?.animateToRegion(toRegion(camera, size), CAMERA_MOVE_MS);
      else early.current = toRegion(camera, size);
    },
  }));

  function catchUp(): void {
    if (early.current && early.current !== "ready") map.current?.animateToRegion(early.current, 1);
    early.current = "ready";
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(initialCamera, size)}
      mapType={Platform.OS === "android" ? "none" : "standard"}
      userInterfaceStyle="light"
      minZoomLevel={Platform.OS === "android" ? ZOOM_RANGE.least : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsPointsOfInterests={false}
      onMapReady={catchUp}
      onRegionChangeComplete={(region) => onCameraRest(toCamera(region, size))}
      onPanDrag={onPan}
      onPress={({ nativeEvent }) => nativeEvent.action !== "marker-press" && onTap(toPoint(nativeEvent.coordinate))}
    >
      <Tiles />
      {children}
    </MapView>
  );
}

export const MapShapes = memo(function MapShapes({ shapes }: Readonly<{ shapes: Shapes }>): ReactElement[] {
  const { name, paths, color, width, fill } = shapes;
  return paths.map((path, index) => {
    const drawing = {
      testID: name,
      coordinates: path.map(toLatLng),
      strokeColor: color,
      strokeWidth: width,
      zIndex: depthOf(name),
    };
    return fill ? (
      <Polygon key={index} {...drawing} fillColor={fill} />
    ) : (
      <Polyline key={index} {...drawing} lineCap="round" lineJoin="round" />
    );
  });
});

export function MapMarker({ point, width, height, depth, onPress, children }: MarkerProps): ReactElement {
  // Android redraws a tracked marker every 40 ms, so each is tracked only until it has been drawn.
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={toLatLng(toLatLon(point))}
      anchor={CENTRE}
      zIndex={depth}
      tracksViewChanges={isNew}
      onPress={onPress}
    >
      <View style={{ width, height }} collapsable={false}>
        {children}
      </View>
    </Marker>
  );
}
