import { tab } from './support/page.js';
import { expect, test } from './support/test.js';

test('the harness reports a raw text key and an uncaught error', async ({
  server,
  openAs,
  faults,
}) => {
  const page = await openAs(await server.signUp(), '/services');
  await page.evaluate(() => {
    document.body.append('owner@example.com history.csv', 'errors.no_such_text');
    reportError(new Error('Sample failure'));
  });
  await expect
    .poll(() => [...faults].sort())
    .toEqual([expect.stringContaining('Sample failure'), 'Untranslated text: errors.no_such_text']);
  faults.clear();
});

test('a page speaks the chosen language and keeps the server’s date', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.signUp(), '/services', { language: 'sw' });
  await expect(tab(page, 'Huduma')).toBeVisible();
  await server.clock.set('2027-01-20T09:00:00.000Z');
  expect(await page.evaluate(() => new Date().toISOString())).toMatch(/^2027-01-20T09:0/);
});
