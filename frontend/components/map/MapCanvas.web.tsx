import L from "leaflet";
import "leaflet/dist/leaflet.css";
import {
  createContext,
  memo,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from "react";
import { createPortal } from "react-dom";
import { View } from "react-native";
import { mapColors } from "@/app/styles/theme";
import { depthOf, fromLatLon, toLatLon, type Shapes } from "@/lib/map/shapes";
import { FINEST_TILE_ZOOM, TILE_URL } from "@/lib/map/tiles";
import { scaleAtZoomZero, ZOOM_RANGE, type Camera } from "@/lib/map/viewport";
import type { CanvasProps, MarkerProps } from "./canvas-types";

/** Leaflet keeps its own lines at this depth, above tiles and below markers. */
const OVERLAY_DEPTH = 400;
const MapContext = createContext<L.Map | null>(null);

function toView({ center, metersPerPixel }: Camera): [L.LatLngTuple, number] {
  const position = toLatLon(center);
  return [position, Math.log2(scaleAtZoomZero(position[0]) / metersPerPixel)];
}

export function MapCanvas({
  ref,
  size,
  initialCamera,
  onCameraRest,
  onPan,
  onTap,
  children,
}: CanvasProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);

  const handle = useEffectEvent((target: L.Map, event: L.LeafletEvent): void => {
    if (event.type === "dragstart") return onPan();
    const { lat, lng } = event.type === "click" ? (event as L.LeafletMouseEvent).latlng : target.getCenter();
    if (event.type === "click") return onTap(fromLatLon([lat, lng]));
    onCameraRest({ center: fromLatLon([lat, lng]), metersPerPixel: scaleAtZoomZero(lat) / 2 ** target.getZoom() });
  });
  const firstView = useEffectEvent(() => toView(initialCamera));

  useLayoutEffect(() => {
    const options = { zoomControl: false, attributionControl: false, zoomSnap: 0, trackResize: false };
    const created = L.map(element.current!, { ...options, minZoom: ZOOM_RANGE.least, maxZoom: ZOOM_RANGE.most });
    created.setView(...firstView());
    created.on("dragstart click moveend", (event) => handle(created, event));
    if (TILE_URL) L.tileLayer(TILE_URL, { maxNativeZoom: FINEST_TILE_ZOOM, maxZoom: ZOOM_RANGE.most }).addTo(created);
    setMap(created);
    return () => void created.remove();
  }, []);
  useLayoutEffect(() => void map?.invalidateSize(), [map, size]);
  // Not animated: Leaflet drops a move that comes during a zoom, and a zoom behind another screen never ends.
  useImperativeHandle(ref, () => ({ moveTo: (camera) => map?.setView(...toView(camera), { animate: false }) }));

  return (
    <>
      <div
        ref={element}
        data-testid="map"
        style={{ position: "absolute", left: 0, top: 0, ...size, zIndex: 0, background: mapColors.ground }}
      />
      {map && <MapContext value={map}>{children}</MapContext>}
    </>
  );
}

export const MapShapes = memo(function MapShapes({ shapes }: Readonly<{ shapes: Shapes }>): null {
  const map = use(MapContext)!;
  useLayoutEffect(() => {
    const { name, paths, color, width, fill } = shapes;
    if (paths.length === 0) return undefined;
    (map.getPane(name) ?? map.createPane(name)).style.zIndex = String(OVERLAY_DEPTH + depthOf(name));
    const style = { pane: name, className: `shapes-${name}`, color, weight: width, interactive: false };
    const lines = paths.map((path) => [...path]);
    const layer = fill
      ? L.polygon(
          lines.map((ring) => [ring]),
          { ...style, fillColor: fill, fillOpacity: 1, fillRule: "nonzero" },
        )
      : L.polyline(lines, style);
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, shapes]);
  return null;
});

export function MapMarker({ point, width, height, depth, onPress, children }: MarkerProps): ReactElement {
  const map = use(MapContext)!;
  const [content] = useState(() => document.createElement("div"));
  const [marker] = useState(() =>
    L.marker(toLatLon(point), {
      icon: L.divIcon({ html: content, className: "", iconSize: [width, height] }),
      zIndexOffset: depth * 10_000,
      interactive: onPress !== undefined,
      keyboard: false,
    }),
  );
  const press = useEffectEvent(() => onPress?.());
  useEffect(() => {
    marker.on("click", () => press()).addTo(map);
    return () => void marker.remove().off("click");
  }, [map, marker]);
  useEffect(() => void marker.setLatLng(toLatLon(point)), [marker, point]);
  return createPortal(<View style={{ width, height }}>{children}</View>, content);
}
