import { readFileSync } from "node:fs";
import { openDistrict } from "@skyway/core/network/district";
import { endAt, planTrip } from "@skyway/core/routing/plan";
import { buildDataset } from "@skyway/curator/build";
import { MINNEAPOLIS } from "@skyway/curator/commands/build";
import { readOsmFile } from "@skyway/curator/osm/read";
import { HAS_SHARED_DATA, sharedFile } from "../../test_utils/data";

(HAS_SHARED_DATA ? describe : describe.skip)("Minneapolis (skipped without ../shared/data)", () => {
  let district;
  beforeAll(async () => {
    const osm = await readOsmFile(sharedFile("minneapolis.osm.json"));
    district = openDistrict(buildDataset(osm, MINNEAPOLIS, new Date("2027-01-06")).dataset);
  });

  test("holds 140 buildings less 3 bridges and a roof, and the hospital's 6, all readably named", () => {
    expect(district.dataset.buildings).toHaveLength(142);
    expect(district.dataset.buildings.filter(({ name }) => /\d{6}|^Unnamed/.test(name))).toEqual([]);
  });

  test.each([...Array(12).keys()])("reference trip %i", (index) => {
    const trip = JSON.parse(readFileSync(sharedFile("reference-routes.json"), "utf8"))[index];
    const [from, to] = [trip.from, trip.to].map((id) => endAt(district, district.places.get(id)));
    const plan = planTrip(district, { from, to, avoidStairs: Boolean(trip.avoidStairs) }, Date.parse(trip.at));
    expect(plan.status).toBe(trip.open ? "ok" : "closed");
    if (!trip.open) return;
    expect(plan.route.walk.totalMeters).toBeGreaterThan(trip.doorToDoorM * 0.95 - 30);
    expect(plan.route.walk.totalMeters).toBeLessThan(trip.centreToCentreM * 1.05 + 30);
  });
});
