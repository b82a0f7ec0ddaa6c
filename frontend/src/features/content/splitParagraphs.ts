/** Splits a content item's `body` at its empty lines. */
export function splitParagraphs(body: string): string[] {
  return body.split(/\n\s*\n/).map((paragraph) => paragraph.trim());
}
