/** Keeps a number on one line with its unit. */
export function keepUnits(text: string): string {
  return text.replace(/(\d) (m|h|min|AM|PM)\b/g, "$1\u00a0$2");
}
