import { readFileSync } from "node:fs";
import { openDistrict } from "@skyway/core/network/district";
import { winterTime } from "../test_utils/data";
import { createRandom } from "../test_utils/random";
import { simulateWalkers } from "../test_utils/walkers";

const [seed = 1, count = 500] = process.argv.slice(2);
const district = openDistrict(JSON.parse(readFileSync("frontend/assets/dataset.json", "utf8")));
console.log(simulateWalkers(district, createRandom(Number(seed)), winterTime("12:00"), Number(count)));
