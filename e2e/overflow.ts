/**
 * Runs in the page. Lists text that reaches past the screen or its control, is squeezed into a sliver, or
 * cannot be scrolled into view.
 */
export function overflowingText() {
  const LEAST_SCROLLING_HEIGHT = 120;
  const found = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const {parentElement: element, textContent} = texts.currentNode;
    if (
      element.closest('[aria-hidden=true], .leaflet-container, textarea') ||
      !element.checkVisibility()
    ) {
      continue;
    }
    const report = fault => found.push(`"${textContent.slice(0, 40)}" ${fault}`);
    let scrollsSideways = false;
    let scroller;
    for (let outer = element; outer; outer = outer.parentElement) {
      const {overflowX, overflowY} = getComputedStyle(outer);
      scrollsSideways ||= overflowX === 'auto' && overflowY === 'hidden';
      scroller ??=
        overflowY === 'auto' && outer.scrollHeight > outer.clientHeight ? outer : undefined;
    }
    if (getComputedStyle(document.body).overflowY !== 'hidden') {
      scroller ??= document.body;
    }
    const {left, right, top, bottom, width, height} = element.getBoundingClientRect();
    const size = parseFloat(getComputedStyle(element).fontSize);
    if (width < 4 * size && height > (width < 3 * size ? 2.5 : 3.5) * size) {
      report('is squeezed');
    }
    const control = element.closest('button, [role=radio], [role=checkbox], [role=tab]');
    const isOffScreen = !scrollsSideways && (left < -1 || right > innerWidth + 1);
    if (isOffScreen || right > control?.getBoundingClientRect().right + 1) {
      report('overflows');
    }
    if (
      scroller
        ? scroller.clientHeight < LEAST_SCROLLING_HEIGHT
        : top < -1 || bottom > innerHeight + 1
    ) {
      report('is out of reach');
    }
  }
  return found;
}
