import { getOrCreate } from "@skyway/core/collections";

/** Joins lists of node ids that share an end into the longest lines and rings they make. */
export function joinChains(lines: readonly (readonly number[])[]): number[][] {
  const unused = new Set(lines);
  const byEnd = new Map<number, (readonly number[])[]>();
  for (const line of lines) for (const end of [line[0], line.at(-1)!]) getOrCreate(byEnd, end, () => []).push(line);

  function extend(chain: number[]): number[] {
    while (chain[0] !== chain.at(-1)) {
      const next = byEnd.get(chain.at(-1)!)?.find((line) => unused.has(line));
      if (!next) break;
      unused.delete(next);
      chain.push(...(next[0] === chain.at(-1) ? next : next.toReversed()).slice(1));
    }
    return chain;
  }

  return lines.flatMap((line) => (unused.delete(line) ? [extend(extend([...line]).reverse()).reverse()] : []));
}
