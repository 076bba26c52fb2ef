/** A line for whoever runs the host. It never holds an address, of a network or of a reporter. */
export type Log = (line: string) => void;

/** An error's code alone: its message may quote an address. */
export function codeOf(error: unknown): string {
  const { code, responseCode } = (error ?? {}) as { code?: unknown; responseCode?: unknown };
  return [code ?? "unknown error", responseCode].filter(Boolean).join(" ");
}
