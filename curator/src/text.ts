/** One spelling of a text however it was typed or pasted; undefined if nothing is left. */
export function tidyText(text: string | undefined): string | undefined {
  return (
    text
      ?.normalize("NFC")
      .replace(/[\s\p{Cc}]+/gu, " ")
      .trim() || undefined
  );
}
