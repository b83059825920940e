import { expect, expectAccessible, shot, test } from './support/test.js';

for (const [language, tab, call] of [
  ['en', 'Emergency', 'Call the police: 112'],
  ['sw', 'Dharura', 'Piga polisi: 112'],
]) {
  test(`the red button offers the emergency call offline (${language})`, async ({
    server,
    openAs,
  }) => {
    const page = await openAs(await server.signUp({ language }), '/', { language });
    const button = page
      .getByRole('button', { name: tab, exact: true })
      .or(page.getByRole('tab', { name: tab }));
    await expect(button).toBeVisible();
    await page.context().setOffline(true);
    await button.click();
    await expect(page.getByRole('button', { name: call })).toBeVisible();
    await expectAccessible(page);
    await shot(page, `emergency-${language}`);
  });
}
