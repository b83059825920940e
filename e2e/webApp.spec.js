import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { webFolder } from '../scripts/lib/buildWeb.js';
import { finishWebExport } from '../scripts/lib/finishWebExport.js';
import { listFiles } from '../scripts/lib/project.js';
import { tab } from './support/page.js';
import { test as base, expect } from './support/test.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
  async serverOptions({}, use) {
    const webDir = mkdtempSync(path.join(tmpdir(), 'web-app-'));
    cpSync(webFolder, webDir, { recursive: true });
    await use({ webDir });
    rmSync(webDir, { recursive: true });
  },
});

const versionMark = (page) => page.locator('meta[name="next-version"]');

async function publishNextVersion(webDir) {
  const derived = listFiles([webDir]).filter((file) => /(\.br|\.gz|sw\.js)$/.test(file));
  derived.forEach((file) => rmSync(file));
  const index = path.join(webDir, 'index.html');
  writeFileSync(
    index,
    readFileSync(index, 'utf8').replace('<title>', '<meta name="next-version">$&'),
  );
  await finishWebExport(webDir, { quick: true });
}

async function openInstalled(openAs, server) {
  const page = await openAs(await server.signUp(), '/services', { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return page;
}

async function reconnect(page) {
  await page.context().setOffline(true);
  await page.context().setOffline(false);
}

const hasWaitingVersion = (page) =>
  page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state === 'installed');

test('the web app can be installed, and opens offline on any link', async ({ server, openAs }) => {
  const page = await openInstalled(openAs, server);
  await expect(tab(page, 'Services')).toBeVisible();
  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  const obstacles = installabilityErrors.map(({ errorId }) => errorId);
  expect(obstacles.filter((id) => id !== 'in-incognito')).toEqual([]);

  await tab(page, 'Activity').click();
  await page.waitForURL('/app/activity');
  await page.context().setOffline(true);
  await devTools.send('Network.clearBrowserCache');
  expect((await page.reload()).fromServiceWorker()).toBe(true);
  await expect(page.getByRole('tab', { name: 'Activity', selected: true })).toBeVisible();
});

test('an untouched page takes a new version by itself', async ({ openAs, server }) => {
  const page = await openInstalled(openAs, server);
  await publishNextVersion(server.config.webDir);
  await reconnect(page);
  await expect(versionMark(page)).toBeAttached();
  await expect(page.getByRole('tab', { name: 'Services', selected: true })).toBeVisible();
});

test('a form being typed holds a new version back in every tab', async ({ openAs, server }) => {
  const typing = await openInstalled(openAs, server);
  await typing.evaluate(() => document.body.prepend(document.createElement('textarea')));
  await typing.locator('textarea').fill('Noise at the front left');
  const other = await typing.context().newPage();
  await other.goto('/app/');

  await publishNextVersion(server.config.webDir);
  await reconnect(other);
  await expect.poll(() => hasWaitingVersion(other)).toBe(true);
  for (let minute = 0; minute < 3; minute++) await other.clock.fastForward('01:00');
  expect(await hasWaitingVersion(other)).toBe(true);
  await expect(typing.locator('textarea')).toHaveValue('Noise at the front left');
  await expect(versionMark(other)).not.toBeAttached();

  await typing.close();
  await expect(versionMark(other)).toBeAttached();
});
