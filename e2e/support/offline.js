import { expect } from '@playwright/test';

const countFiles = async () => {
  if (!(await indexedDB.databases()).some(({ name }) => name === 'garage-files')) return 0;
  const resultOf = (request) =>
    new Promise((done) => (request.onsuccess = () => done(request.result)));
  const database = await resultOf(indexedDB.open('garage-files'));
  return resultOf(database.transaction('files').objectStore('files').count());
};

/** Waits until the browser holds the app itself and this many of the account's files. */
export async function waitUntilStoredOffline(page, { files }) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect.poll(() => page.evaluate(countFiles), { timeout: 60_000 }).toBe(files);
}
