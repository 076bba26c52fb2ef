import { openDistrict } from "@skyway/core/network/district";
import { describeWithSharedData, winterTime } from "../../test_utils/data";
import { readDataset } from "../../test_utils/datasets";
import { createRandom } from "../../test_utils/random";
import { simulateWalkers } from "../../test_utils/walkers";

/** The spec's 15 m, and the 25 m by which a fix of this accuracy may be out. */
const EARLY_M = 40;

describeWithSharedData("walkers with indoor GPS", () => {
  test("500 arrive undisturbed, and 500 who take a wrong bridge are rerouted", () => {
    const district = openDistrict(readDataset("minneapolis"));
    const outcome = simulateWalkers(district, createRandom(1), winterTime("12:00"), 500);
    expect(outcome.arrived).toBeGreaterThanOrEqual(0.99);
    expect(outcome.mostShortByM).toBeLessThanOrEqual(EARLY_M);
    expect(outcome.needlesslyRecalculated).toBeLessThanOrEqual(0.02);
    expect(outcome.reroutedInTime).toBeGreaterThanOrEqual(0.95);
  });
});
