/** Shorter words are one slip away from too many others. */
const SHORTEST_CORRECTED = 4;

function startsWithOneSlip(term: string, typed: string): boolean {
  let at = 0;
  while (at < typed.length && term[at] === typed[at]) at++;
  const rest = typed.slice(at + 1);
  return (
    (at < term.length && term.startsWith(rest, at + 1)) ||
    term.startsWith(rest, at) ||
    term.startsWith(typed.slice(at), at + 1) ||
    (term[at] === typed[at + 1] && term[at + 1] === typed[at] && term.startsWith(rest.slice(1), at + 2))
  );
}

/** The terms that start with `typed` but for one wrong, extra, missing or swapped letter. */
export function corrections(terms: readonly string[], typed: string): string[] {
  if (typed.length < SHORTEST_CORRECTED || /^\d+$/.test(typed)) return [];
  const [first, second] = typed;
  // One slip leaves one of the first two letters among the first two: a cheap test that most terms fail.
  const isNear = (term: string): boolean =>
    term[0] === first || term[1] === second || term[0] === second || term[1] === first;
  return terms.filter((term) => isNear(term) && startsWithOneSlip(term, typed));
}
