import { press } from './support/page.js';
import { expect, test } from './support/test.js';

// Runs in the page: a browser whose question about location stays open until `allow()`.
function askSlowly() {
  const answered = new Promise((resolve) => (window.allow = resolve));
  navigator.permissions.query = async () => ({ state: 'prompt' });
  navigator.geolocation.getCurrentPosition = (found) => {
    window.isAsking = true;
    answered.then(() => found({ coords: { latitude: -6.8, longitude: 39.28, accuracy: 10 } }));
  };
}

test("the time for finding a position starts with the answer to the browser's question", async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.signUp(), '/services');
  await page.evaluate(askSlowly);
  await press(page, /garage/i);
  await page.waitForFunction(() => window.isAsking);
  await page.clock.fastForward(20_000);
  const searched = page.waitForRequest(/\/garages\?.*lat=-6\.8/);
  await page.evaluate(() => window.allow());
  expect((await searched).method()).toBe('GET');
});
