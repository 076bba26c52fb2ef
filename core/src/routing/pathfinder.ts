import FlatQueue from "flatqueue";
import { AT_DEAD_END, AT_JUNCTION, type Graph } from "../network/graph";
import { admitsEnd, ANY_PASSAGE, type Passage } from "./passage";

/** About six days: later than any walk, yet sums of two still fit the engines' small integers. */
export const UNREACHED = 2 ** 29 - 1;
const NOT_ASKED = -2;
const NO_TARGET = -1;
const LANDMARK_COUNT = 4;

/** The quickest way to each node: its time, and the arc that ends it. */
export type PathTree = Readonly<{ arrivalMs: Int32Array; arrivedBy: Int32Array }>;

export type Pathfinder = Readonly<{
  /** The arcs of the quickest walk, or null. Every arc is checked for the time at which it is walked. */
  findPath(from: number, to: number, passage: Passage): number[] | null;
  explore(from: number, passage: Passage): PathTree;
}>;

/** A* on walking time, bounded from below by the times from a few far-apart landmark nodes. */
export function createPathfinder(graph: Graph): Pathfinder {
  const { nodeCount, firstOut, outArcs, arcHead, arcMs, arcGate, arcOnward, gates } = graph;
  const arrivalMs = new Int32Array(nodeCount);
  const arrivedBy = new Int32Array(nodeCount);
  const settled = new Uint8Array(nodeCount);
  const clearUntil = new Int32Array(gates.length);
  const landmarkMs = new Int32Array(nodeCount * LANDMARK_COUNT);
  const queue = new FlatQueue<number>();

  function admits(passage: Passage, gate: number, enterMs: number, leaveMs: number): boolean {
    if (clearUntil[gate] === NOT_ASKED) {
      const ms = passage.clearFor(gates[gate], 0);
      clearUntil[gate] = ms < 0 ? -1 : ms < UNREACHED ? ms : UNREACHED;
    }
    if (leaveMs <= clearUntil[gate] || passage.clearFor(gates[gate], enterMs) >= leaveMs - enterMs) return true;
    passage.refused?.add(gates[gate]);
    return false;
  }

  function leastMsBetween(node: number, target: number): number {
    let least = 0;
    for (let a = node * LANDMARK_COUNT, b = target * LANDMARK_COUNT, end = a + LANDMARK_COUNT; a < end; a++, b++) {
      const gap = landmarkMs[a] - landmarkMs[b];
      if (gap > least) least = gap;
      else if (-gap > least) least = -gap;
    }
    return least;
  }

  function search(from: number, target: number, passage: Passage): void {
    arrivalMs.fill(UNREACHED);
    settled.fill(0);
    clearUntil.fill(NOT_ASKED);
    queue.clear();
    arrivalMs[from] = 0;
    for (let node: number | undefined = from; node !== undefined && node !== target; node = queue.pop()) {
      if (settled[node] === 1) continue;
      settled[node] = 1;
      for (let slot = firstOut[node], end = firstOut[node + 1]; slot < end; slot++) {
        let arc = outArcs[slot];
        let enterMs = arrivalMs[node];
        // Most nodes are bends in a corridor: walk straight past them, and queue only the junctions.
        while (arc !== AT_DEAD_END) {
          const head = arcHead[arc];
          const leaveMs = enterMs + arcMs[arc];
          if (leaveMs >= arrivalMs[head]) break;
          if (leaveMs > clearUntil[arcGate[arc]] && !admits(passage, arcGate[arc], enterMs, leaveMs)) break;
          arrivalMs[head] = enterMs = leaveMs;
          arrivedBy[head] = arc;
          arc = arcOnward[arc];
          if (arc === AT_JUNCTION || head === target) {
            queue.push(head, target === NO_TARGET ? leaveMs : leaveMs + leastMsBetween(head, target));
            break;
          }
        }
      }
    }
  }

  function placeLandmarks(): void {
    const gapMs = new Int32Array(nodeCount).fill(UNREACHED);
    // The builder lists the largest part first. Elsewhere the bound is zero, and the search is plain Dijkstra.
    let landmark = 0;
    for (let index = -1; index < LANDMARK_COUNT; index++) {
      search(landmark, NO_TARGET, ANY_PASSAGE);
      let widest = 0;
      for (let node = 0; node < nodeCount; node++) {
        const ms = arrivalMs[node];
        if (index >= 0) landmarkMs[node * LANDMARK_COUNT + index] = ms;
        if (ms === UNREACHED) continue;
        if (index === 0 || ms < gapMs[node]) gapMs[node] = ms;
        if (gapMs[node] > widest) {
          widest = gapMs[node];
          landmark = node;
        }
      }
    }
  }
  placeLandmarks();

  return {
    findPath(from, to, passage) {
      if (!admitsEnd(graph, passage, from, 0)) return null;
      search(from, to, passage);
      if (arrivalMs[to] === UNREACHED || !admitsEnd(graph, passage, to, arrivalMs[to])) return null;
      const arcs: number[] = [];
      for (let node = to; node !== from; node = arcHead[arrivedBy[node] ^ 1]) arcs.push(arrivedBy[node]);
      return arcs.reverse();
    },
    explore(from, passage) {
      search(from, NO_TARGET, passage);
      return { arrivalMs: arrivalMs.slice(), arrivedBy: arrivedBy.slice() };
    },
  };
}
