/**
 * Runs in the page. It scales the text styles, present and to come, as a phone's text size setting
 * does; icons have their size inline, and stay as they are.
 */
export function enlargeText(scale) {
  function enlarge({ style }) {
    for (const name of ['fontSize', 'lineHeight']) {
      if (style?.[name].endsWith('px')) style[name] = `${parseFloat(style[name]) * scale}px`;
    }
  }
  for (const sheet of document.styleSheets) [...sheet.cssRules].forEach(enlarge);
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function insertEnlarged(...args) {
    const index = insertRule.apply(this, args);
    enlarge(this.cssRules[index]);
    return index;
  };
}

/** Runs in the page. The texts that pass a side of the window, other than in a row that scrolls. */
export function textsOffScreen() {
  const scrollsSideways = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const range = document.createRange();
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => {
      range.selectNodeContents(text);
      const box = getComputedStyle(text).textOverflow === 'ellipsis' ? text : range;
      const { left, right } = box.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
    })
    .map((text) => text.textContent);
}
