/** Runs in the page. Lists text that reaches past the screen or its control, or is squeezed into a sliver. */
export function overflowingText() {
  const found = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const {parentElement: element, textContent} = texts.currentNode;
    if (element.closest('[aria-hidden=true], .leaflet-container') || !element.checkVisibility()) {
      continue;
    }
    let scrollsSideways = false;
    for (let outer = element; outer; outer = outer.parentElement) {
      const {overflowX, overflowY} = getComputedStyle(outer);
      scrollsSideways ||= overflowX === 'auto' && overflowY === 'hidden';
    }
    const {left, right, width, height} = element.getBoundingClientRect();
    const size = parseFloat(getComputedStyle(element).fontSize);
    if (width < 4 * size && height > 3.5 * size) {
      found.push(`"${textContent.slice(0, 40)}" is squeezed`);
    }
    const control = element.closest('button, [role=radio], [role=checkbox], [role=tab]');
    const isOffScreen = !scrollsSideways && (left < -1 || right > innerWidth + 1);
    if (isOffScreen || right > control?.getBoundingClientRect().right + 1) {
      found.push(`"${textContent.slice(0, 40)}" overflows`);
    }
  }
  return found;
}
