import { act, fireEvent, screen, within } from "@testing-library/react-native";
import * as Location from "expo-location";
import { Platform } from "react-native";
import { mapColors } from "@/app/styles/theme";
import { district } from "@/lib/district";
import { createBoard } from "@/lib/map/board";
import { drawings } from "../test_utils/maps";
import { elementsOf, launch, plan, press, sendFix, show, wait } from "../test_utils/phone";

const { dataset } = district;
const placeNamed = (name) => dataset.places.find((place) => place.name === name);
const propsOf = (testID) => screen.queryAllByTestId(testID).map(({ props }) => props);

test("Yandex's tiles lie under everything, in place of the system's map, and no finer than zoom 16", async () => {
  await launch();
  expect(elementsOf("UrlTile").map(({ props }) => props)).toMatchObject([
    {
      urlTemplate:
        "https://tiles.api-maps.yandex.ru/v1/tiles/?apikey=test%20key&lang=en_US&l=map&x={x}&y={y}&z={z}&projection=web_mercator",
      maximumNativeZ: 16,
      shouldReplaceMapContent: true,
      zIndex: -1,
    },
  ]);
  expect(propsOf("map")[0].mapType).toBe(Platform.select({ android: "none", ios: "standard" }));
  expect(propsOf("map")[0].showsUserLocation).toBeUndefined();
});

test("the skyway is a few unbroken runs that cover every edge", async () => {
  await launch();
  const runs = propsOf("skyway").map(({ coordinates }) => coordinates.map((at) => `${at.latitude},${at.longitude}`));
  const drawn = new Set(runs.flatMap((run) => run.slice(1).map((end, index) => `${[run[index], end].sort()}`)));
  const positions = Object.fromEntries(dataset.nodes.map(({ id, lat, lon }) => [id, `${lat},${lon}`]));
  const edges = dataset.edges.filter(({ lengthM }) => lengthM > 0);
  expect(drawn).toEqual(new Set(edges.map(({ fromId, toId }) => `${[positions[fromId], positions[toId]].sort()}`)));
  expect(runs.length).toBeLessThan(edges.length / 4);
});

test("the route is one line, with its casing under it and in a colour that no label has (case 22)", async () => {
  await launch();
  await plan("Aspen Tower", "Cedar Court");
  const [[casing], [route]] = [propsOf("casing"), propsOf("route")];
  expect(
    elementsOf("Polyline")
      .slice(-2)
      .map(({ props }) => props.testID),
  ).toEqual(["casing", "route"]);
  expect([casing.coordinates, casing.zIndex + 1]).toEqual([route.coordinates, route.zIndex]);
  expect(route.strokeColor).toBe(mapColors.route);
  expect(within(screen.getByTestId("map")).getByText("Birch Plaza")).toHaveStyle({ color: mapColors.label });
});

test("a hand-added ramp is a labelled pin with no outline", async () => {
  await launch();
  await show("Quarry Ramp");
  expect(screen.getByTestId("pin-ramp-quarry")).toBeOnTheScreen();
  expect(within(screen.getByTestId("map")).getByText("Quarry Ramp")).toBeOnTheScreen();
  expect(elementsOf("Polygon")).toHaveLength(dataset.buildings.length);
});

test("a tap 12 px off a pin opens it, and one further off opens the building (case 22)", async () => {
  await launch();
  await fireEvent.press(screen.getByRole("checkbox", { name: "Coffee" }));
  const cafe = placeNamed("Morning Bell Coffee");
  const metersPerPixel = 0.2;
  const { lat, lon } = district.plane.toPosition({
    ...district.plane.toPoint(cafe),
    x: district.plane.toPoint(cafe).x + 390 * metersPerPixel,
  });
  const region = { latitude: lat, longitude: cafe.lon, longitudeDelta: lon - cafe.lon };
  async function tapEastOfPin(pixels) {
    await act(async () => propsOf("map")[0].onRegionChangeComplete(region));
    const coordinate = { latitude: lat, longitude: cafe.lon + (region.longitudeDelta * (13 + pixels)) / 390 };
    await fireEvent(screen.getByTestId("map"), "press", { nativeEvent: { coordinate } });
    return within(screen.getByTestId("sheet")).getAllByRole("heading")[0];
  }
  expect(await tapEastOfPin(12)).toHaveTextContent(cafe.name);
  expect(await tapEastOfPin(24)).toHaveTextContent(district.buildingName(cafe.buildingId));
});

test("markers stop being redrawn, and the dot lies under every name (case 22)", async () => {
  await launch({ permission: "granted" });
  await sendFix(placeNamed("Fir Market"));
  await wait(1000);
  const depthsOf = (testID) =>
    elementsOf("Marker").flatMap((marker) => (within(marker).queryByTestId(testID) ? marker.props.zIndex : []));
  expect(Math.min(...depthsOf("map-label"))).toBeGreaterThan(depthsOf("user-dot")[0]);
  expect(elementsOf("Marker").filter(({ props }) => props.tracksViewChanges)).toEqual([]);
});

test("a position fix redraws only the dot and the walked part", async () => {
  const aspen = placeNamed("Aspen Tower");
  await launch({ permission: "granted" });
  await sendFix(aspen);
  await show("Cedar Court");
  await press(/Directions/);
  await press(/Start/);
  await wait(5000);
  drawings.length = 0;
  await sendFix({ ...aspen, lon: aspen.lon + 0.0001 });
  expect(drawings.sort()).toEqual(["Marker", "walked"]);
});

test("at most 150 markers are mounted, the dot among them", () => {
  const viewport = { center: { x: 0, y: 0 }, width: 9000, height: 800, metersPerPixel: 1 };
  const board = createBoard(viewport, { top: 0, bottom: 0 });
  for (let x = -4000; x < 4000; x += 20) board.add({ point: { x, y: 0 }, width: 10, height: 10 });
  expect(board.items).toHaveLength(149);
});

test("after a denial Directions never asks again, and locate does only where a one-time grant looks the same", async () => {
  const ask = Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: "denied" });
  await launch({ permission: "denied" });
  await plan("Aspen Tower", "Cedar Court");
  expect(ask).not.toHaveBeenCalled();
  await press("Show my location");
  await press("Show my location");
  expect(ask).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
