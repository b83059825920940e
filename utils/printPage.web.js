let frame;

/** Prints a whole HTML page from a frame, since the app's own page holds only the rows in view. */
export async function printPage(html) {
  // Some browsers print after `print()` has returned, so a frame stays until the next one.
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { srcdoc: html, tabIndex: -1 });
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
