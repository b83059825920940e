import { addVehicle } from '../server/samples/vehicles.js';
import { button, field, press, shown } from './support/page.js';
import { expect, expectAccessible, test } from './support/test.js';

test('a clerk follows the link, works for the owner, and is removed', async ({
  server,
  openAs,
}) => {
  const owner = await server.signUp({ displayName: 'Mmiliki' });
  const clerk = await server.signUp({ displayName: 'Karani', email: 'karani@example.com' });
  await addVehicle(owner);
  const page = await openAs(owner, '/managers');
  await press(page, 'Invite a manager');
  await page.getByRole('tab', { name: 'By e-mail' }).click();
  await page.getByRole('textbox').fill('karani@example.com');
  await press(page, 'Invite');
  await expect(button(page, 'Send by WhatsApp')).toBeVisible();
  await expectAccessible(page);
  const link = (await shown(page, /to answer: http/).innerText()).split('/app').at(-1);

  const other = await openAs(await server.signUp(), link);
  await expect(shown(other, 'This invitation is not open to you')).toBeVisible();

  const desk = await openAs(clerk, link);
  await press(desk, 'Accept');
  await expect(button(desk, /Mmiliki: 1 vehicle/)).toBeVisible();
  await desk.goto(desk.url().replace(/\/app.*/, '/app/vehicles/form'));
  await expect(desk.getByRole('radio', { name: 'Mmiliki' })).toBeChecked();
  await field(desk, /plate/i).fill('T777MGR');
  await press(desk, 'Save');

  await page.reload();
  await expect(shown(page, 'Karani')).toBeVisible();
  await press(page, 'Recent changes');
  await expect(shown(page, 'T 777 MGR · New vehicle')).toBeVisible();
  await expect(shown(page, /^Karani · /)).toBeVisible();

  await page.goBack();
  await press(page, 'Remove: Karani');
  await press(page, 'Remove');
  await expect(shown(desk, /T 777 MGR/)).toHaveCount(0);
});
