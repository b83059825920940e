import { button, heading, tab } from './support/page.js';
import { expect, test } from './support/test.js';

test('tabs have addresses that survive a reload and the back button', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.signUp(), '/services');
  await expect(heading(page, 'Services')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/services$/);

  await tab(page, 'Activity').click();
  await expect(page).toHaveURL(/\/app\/activity$/);
  await page.goBack();
  await expect(heading(page, 'Services')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Services')).toBeVisible();
});

test('a screen that could not be downloaded comes with the network, in Swahili', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.signUp(), '/home', { language: 'sw' });
  await expect(tab(page, 'Shughuli')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Bila mtandao')).toBeVisible();

  await tab(page, 'Shughuli').click();
  await expect(button(page, 'Jaribu tena')).toBeVisible();
  await page.context().setOffline(false);
  await expect(heading(page, 'Shughuli')).toBeVisible();
});
