/**
 * Describes each layout fault of the visible screen, or of the open sheet.
 * Playwright serializes this function into the page, so it can use nothing outside its body.
 */
export function findLayoutFaults(): string[] {
  const TOLERANCE = 1;
  const MIN_TARGET_SIZE = 44;
  const AMOUNT_PATTERN = /[−-]?₹[\d,.]*\d/g;
  // An identifier, such as a UPI ID, or a longer word can be wider than the screen.
  const WORD_PATTERN = /(?<=^|\s)[\p{L}\p{M}]{2,14}(?=$|\s)/gu;
  const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]';
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ] as const;
  type Axis = (typeof AXES)[number];

  const root = document.querySelector('[aria-modal=true]') ?? document.querySelector('#app')!;

  function listVisibleElements(selector: string) {
    return [...root.querySelectorAll<HTMLElement>(selector)].filter(
      element => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  }

  function isOutside(inner: DOMRect, outer: DOMRect, { start, end }: Axis) {
    return inner[start] < outer[start] - TOLERANCE || inner[end] > outer[end] + TOLERANCE;
  }

  /** Lists the ancestors up to the nearest one that scrolls along `axis`, which is excluded. */
  function listFixedAncestors(element: Element, axis: Axis): Element[] {
    const parent = element.parentElement;
    if (!parent || /auto|scroll/.test(getComputedStyle(parent)[axis.overflow])) {
      return [];
    }
    return [parent, ...listFixedAncestors(parent, axis)];
  }

  /** Checks every clipping ancestor, the viewport among them, and the nearest filled one. */
  function isOverflowing(element: Element, axis: Axis) {
    const ancestors = listFixedAncestors(element, axis);
    const surface = ancestors.find(
      ancestor => getComputedStyle(ancestor).backgroundColor !== 'rgba(0, 0, 0, 0)',
    );
    const box = element.getBoundingClientRect();
    return ancestors
      .filter(
        ancestor =>
          (ancestor === surface && element.matches('[dir=auto]')) ||
          ancestor === root ||
          getComputedStyle(ancestor)[axis.overflow] !== 'visible',
      )
      .some(ancestor => isOutside(box, ancestor.getBoundingClientRect(), axis));
  }

  function findRanges(element: Element, pattern: RegExp) {
    const textNodes = [...element.childNodes].filter(node => node instanceof Text);
    return textNodes.flatMap(node =>
      [...node.data.matchAll(pattern)].map(match => {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return range;
      }),
    );
  }

  function isWrapped(range: Range) {
    const lines = [...range.getClientRects()];
    return lines.some(line => line.top > lines[0]!.top + line.height / 2);
  }

  function isTruncated(range: Range, text: Element) {
    const box = text.getBoundingClientRect();
    const line = range.getBoundingClientRect();
    return line.top + line.height / 2 > box.bottom || isOutside(line, box, AXES[0]);
  }

  function hasBrokenAmount(text: Element) {
    return findRanges(text, AMOUNT_PATTERN).some(
      range => isWrapped(range) || isTruncated(range, text),
    );
  }

  function hasBrokenWord(text: Element) {
    return findRanges(text, WORD_PATTERN).some(isWrapped);
  }

  function isTargetSmall(control: HTMLElement) {
    const { width, height } = control.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < MIN_TARGET_SIZE;
  }

  function describeElement(element: Element) {
    const { width, height } = element.getBoundingClientRect();
    const label = element.ariaLabel ?? element.textContent;
    return `"${label?.slice(0, 60)}" (${Math.round(width)}x${Math.round(height)})`;
  }

  // react-native-web sets `dir` on each outermost `Text`.
  const texts = listVisibleElements('[dir=auto]:not(:empty)');
  const controls = listVisibleElements(CONTROL_SELECTOR);

  return [
    ...[...texts, ...controls]
      .filter(element => AXES.some(axis => isOverflowing(element, axis)))
      .map(element => `Overflows its container or the viewport: ${describeElement(element)}`),
    ...texts
      .filter(hasBrokenAmount)
      .map(text => `Amount is truncated or wrapped: ${describeElement(text)}`),
    ...texts
      .filter(hasBrokenWord)
      .map(text => `Word is split across lines: ${describeElement(text)}`),
    ...controls
      .filter(isTargetSmall)
      .map(control => `Touch target is under ${MIN_TARGET_SIZE}: ${describeElement(control)}`),
  ];
}
