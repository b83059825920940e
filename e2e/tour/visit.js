import { expect } from '@playwright/test';

// Runs in the page.
async function isStill() {
  const isShown = (element) => !element.closest('[aria-hidden=true]');
  for (let frame = 0; frame < 4; frame++) {
    await new Promise(requestAnimationFrame);
    const spinners = document.querySelectorAll('[role=progressbar]:not([aria-valuenow])');
    if ([...spinners].some(isShown)) return false;
  }
  return true;
}

/** Gives `visit(path)`, which opens a screen without a reload and waits until it has loaded. */
export function visitorOf(page) {
  const pending = new Set();
  page.on('request', (request) => pending.add(request));
  page.on('requestfinished', (request) => pending.delete(request));
  page.on('requestfailed', (request) => pending.delete(request));
  const hasLoaded = async () =>
    pending.size === 0 && (await page.evaluate(isStill)) && pending.size === 0;

  return async function visit(path) {
    await page.getByRole('heading').first().waitFor();
    await page.evaluate((address) => {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/app${path}`);
    const patience = { message: `${path} has loaded`, intervals: [20], timeout: 15_000 };
    await expect.poll(hasLoaded, patience).toBe(true);
  };
}
