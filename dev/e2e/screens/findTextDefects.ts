/**
 * Describes each visible text that is unformatted, breaks inside a word or leaves its box.
 * Playwright runs it in the page, so it can use nothing from outside its own body.
 */
export function findTextDefects(translationSections: string[]): string[] {
  const TOLERANCE_PX = 1.5;
  const UNFORMATTED_TEXT = new RegExp(
    `\\{\\{|NaN|undefined|Invalid date|^expected |\\[object |\\b(${translationSections.join('|')})\\.[a-z]`,
  );
  // A line may break after a space, a dash or a slash.
  const WORD = /[^\s/–-]+/g;

  function listVisibleTextNodes(): { node: Node; element: Element }[] {
    return [...document.querySelectorAll('body :not(textarea, option, script, noscript)')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .flatMap((element) => [...element.childNodes].map((node) => ({ node, element })))
      .filter(({ node }) => node.nodeType === Node.TEXT_NODE);
  }

  /** Returns the nearest ancestor that clips or has a visible edge. */
  function findContainer(element: Element): Element {
    const { overflowX, borderLeftWidth, backgroundColor } = getComputedStyle(element);
    const hasEdge =
      overflowX !== 'visible' ||
      borderLeftWidth !== '0px' ||
      backgroundColor !== 'rgba(0, 0, 0, 0)';
    return hasEdge || !element.parentElement ? element : findContainer(element.parentElement);
  }

  function isOutside(rect: DOMRect, container: Element): boolean {
    const { left, right, top, bottom } = container.getBoundingClientRect();
    const { overflowX, overflowY, webkitLineClamp } = getComputedStyle(container);
    const middleY = rect.top + rect.height / 2;
    // A line clamp marks an excerpt, whose whole text is on another screen.
    const mayExceedHeight = overflowY === 'auto' || webkitLineClamp !== 'none';
    const exceedsWidth = rect.left < left - TOLERANCE_PX || rect.right > right + TOLERANCE_PX;
    const exceedsHeight = middleY < top || middleY > bottom;
    return (exceedsWidth && overflowX !== 'auto') || (exceedsHeight && !mayExceedHeight);
  }

  function describeDefect(node: Node, element: Element): string | undefined {
    const text = node.textContent ?? '';
    if (UNFORMATTED_TEXT.test(text)) return `unformatted text: ${text}`;

    const container = findContainer(element);
    // A station key is one random token, longer than a line.
    const mayBreakWord = element.matches('[data-testid=station-key]');
    const range = document.createRange();
    for (const { 0: word, index } of text.matchAll(WORD)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rects = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (!mayBreakWord && new Set(rects.map(({ top }) => top)).size > 1)
        return `broken word: ${word}`;
      if (rects.some((rect) => isOutside(rect, container))) return `overflowing text: ${text}`;
    }
    return undefined;
  }

  return listVisibleTextNodes().flatMap(({ node, element }) => describeDefect(node, element) ?? []);
}
