import { readFileSync } from "node:fs";
import { openDistrict } from "@skyway/core/network/district";
import { winterTime } from "../test_utils/data";
import { createRandom } from "../test_utils/random";
import { simulateWalkers } from "../test_utils/walkers";

const district = openDistrict(JSON.parse(readFileSync("frontend/assets/dataset.json", "utf8")));
console.log(simulateWalkers(district, createRandom(Number(process.argv[2] ?? 1)), winterTime("12:00"), 500));
