import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../server/testing/server.js';
import { newPhoneContext } from './newPhoneContext.js';
import { onClockMove } from './onClockMove.js';
import { watchForFaults } from './watchForFaults.js';

export { expect };

export const test = base.extend({
  /** Set with `test.use({ serverOptions })`; they go to `startTestServer`. */
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, use) {
    const server = await startTestServer({ ...serverOptions, listen: true });
    await use(server);
    await server.close();
  },

  /** What went wrong in the pages. A test that provokes a fault checks it, then clears the set. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
  async faults({}, use) {
    const faults = new Set();
    await use(faults);
    expect([...faults], 'faults in the page').toEqual([]);
  },

  /** `openAs(account, path, options)`: a page on a device of its own; no account is signed out. */
  async openAs({ browser, server, faults }, use) {
    const contexts = [];
    const followClock = (context) => context.clock.setSystemTime(server.clock.now());
    onClockMove(server.clock, () =>
      Promise.all(contexts.filter((context) => context.pages().length > 0).map(followClock)),
    );

    await use(async (account, path = '/', options = {}) => {
      const context = await newPhoneContext(browser, server, account, options);
      contexts.push(context);
      await watchForFaults(context, server.url, faults);
      await followClock(context);
      const page = await context.newPage();
      await page.goto(`/app${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Waits until fonts are in and nothing has moved or faded for three frames, or a second at most. */
const settle = (page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    let stillFrames = 0;
    const observer = new MutationObserver(() => (stillFrames = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frame = 0; frame < 60 && stillFrames++ < 3; frame++) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  });

export async function expectAccessible(page) {
  await settle(page);
  // Legacy mode checks in the page itself and opens no second one, which also works offline.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const problems = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(problems, 'accessibility problems').toEqual([]);
}
