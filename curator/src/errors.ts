import type { z } from "zod";

/** A fault in what the curator gave us: one line on standard error, and exit status 2. */
export class InputError extends Error {}

export function messageOf(error: unknown): string {
  return (error instanceof Error ? error.message : String(error)).replace(/\s+/g, " ").trim();
}

export function parseWith<Schema extends z.ZodType>(schema: Schema, value: unknown, source: string): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new InputError(`${source}: ${path.length > 0 ? `${path.join(".")}: ` : ""}${message}`);
}
