// Stands in for react-native-maps. It keeps each element's props for the tests to read, and counts its drawings.
import { createElement, useEffect, useImperativeHandle } from "react";

export const drawings = [];

function standIn(type) {
  return function StandIn(props) {
    drawings.push(props.testID ?? type);
    return createElement(type, props);
  };
}

export const [Marker, Polygon, Polyline, UrlTile] = ["Marker", "Polygon", "Polyline", "UrlTile"].map(standIn);

export default function MapView({ ref, ...props }) {
  const { onMapReady, onRegionChangeComplete } = props;
  useImperativeHandle(ref, () => ({ animateToRegion: onRegionChangeComplete }));
  useEffect(() => onMapReady(), [onMapReady]);
  return createElement("MapView", { ...props, testID: "map" });
}
