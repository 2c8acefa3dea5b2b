/** Runs in the browser, so it uses nothing from outside. Returns one line for each fault. */
export function findLayoutFaults(): string[] {
  const MIN_TARGET_SIZE = 44;
  // A longer word cannot fit a 320 pt line at 200 %.
  const MAX_UNBROKEN_WORD_LENGTH = 12;
  const MIN_SCROLL_AREA_RATIO = 0.45;
  const TOLERANCE = 1;
  const CONTROLS = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab']
    .map((role) => `[role=${role}]`)
    .concat('input', 'textarea')
    .join();

  const root = Array.from(document.querySelectorAll('[aria-modal=true]')).at(-1) ?? document.body;
  const elements = Array.from(root.querySelectorAll<HTMLElement>('*')).filter(
    (element) => element.checkVisibility({ opacityProperty: true }) && !element.closest('svg'),
  );
  const faults: string[] = [];

  function isScrollable(overflow: string): boolean {
    return overflow === 'auto' || overflow === 'scroll';
  }

  function checkTarget(control: HTMLElement): void {
    // WCAG exempts a link inside a sentence.
    if (getComputedStyle(control).display === 'inline') return;
    // A press anywhere in a text field's frame focuses its input.
    const frame = control.matches('input, textarea') && control.parentElement;
    const { offsetWidth: width, offsetHeight: height } = frame || control;
    if (Math.min(width, height) < MIN_TARGET_SIZE) {
      faults.push(`target "${control.ariaLabel}" is ${width}×${height}`);
    }
  }

  function checkClipping(element: HTMLElement, text: string, bounds: DOMRect): void {
    let scrollsX = false;
    let scrollsY = false;
    for (let parent: HTMLElement | null = element; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      scrollsX ||= isScrollable(overflowX);
      scrollsY ||= isScrollable(overflowY);
      if (overflowX === 'visible') continue;
      const { left, right, top, bottom } = parent.getBoundingClientRect();
      const overflowsX = bounds.left < left - TOLERANCE || bounds.right > right + TOLERANCE;
      // A font's bounding box is taller than its line, so this tests the box's middle half.
      const margin = parseFloat(getComputedStyle(element).fontSize) / 4;
      const overflowsY = bounds.top + margin < top || bounds.bottom - margin > bottom;
      if ((overflowsX && !scrollsX) || (overflowsY && !scrollsY)) {
        return void faults.push(`text "${text}" is clipped`);
      }
    }
    if (!scrollsX && (bounds.left < -TOLERANCE || bounds.right > innerWidth + TOLERANCE)) {
      faults.push(`text "${text}" overflows the screen`);
    }
  }

  function checkText(element: HTMLElement, node: Text): void {
    // `numberOfLines` above 1 marks an excerpt, whose full text is on the next screen.
    if (getComputedStyle(element).webkitLineClamp !== 'none') return;
    const range = new Range();
    // Word by word, because a space at the end of a line may overflow.
    for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      checkClipping(element, node.data.slice(0, 40), range.getBoundingClientRect());
      const mustFitLine = word.length <= MAX_UNBROKEN_WORD_LENGTH && /^\p{L}+[,.?:]?$/u.test(word);
      if (mustFitLine && range.getClientRects().length > 1) {
        faults.push(`word "${word}" is split across lines`);
      }
    }
  }

  function checkScrollArea(element: HTMLElement): void {
    const { overflowX, overflowY } = getComputedStyle(element);
    if (!isScrollable(overflowY) || element.matches('textarea')) return;
    if (!isScrollable(overflowX) && element.scrollWidth > element.clientWidth + TOLERANCE) {
      faults.push(`content is ${element.scrollWidth} pt wide in ${element.clientWidth} pt`);
    }
    const isTooShort = element.clientHeight < innerHeight * MIN_SCROLL_AREA_RATIO;
    if (isTooShort && element.scrollHeight > element.clientHeight + TOLERANCE) {
      faults.push(`fixed parts leave ${element.clientHeight} pt for scrolling content`);
    }
  }

  for (const element of elements) {
    if (element.matches(CONTROLS)) checkTarget(element);
    checkScrollArea(element);
    // Pins at the map's edge are cut off by design.
    if (element.closest('[data-testid=schematic-map] ~ *')) continue;
    for (const node of element.childNodes) {
      if (node instanceof Text && /[\p{L}\d]/u.test(node.data)) checkText(element, node);
    }
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.push('the page scrolls sideways');
  return [...new Set(faults)];
}
