import { addVehicle } from '../server/samples/vehicles.js';
import { signUpAdmin } from '../server/testing/desk.js';
import { expect, test } from './support/test.js';

const phone = '+255754123456';
const reason = 'Showed the registration card';
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('an admin gives a new number, and the holder stops it', async ({ server, openAs }) => {
  const owner = await server.signUp({ phone, displayName: 'Sample owner' });
  const desk = await openAs(await signUpAdmin(server), '/admin/desk');
  await desk.getByLabel('Number or e-mail').fill('0754 123 456');
  await press(desk, 'Find');
  await desk.getByText('Sample owner').click();
  await press(desk, 'Give a new contact');
  await desk.getByLabel('Number or e-mail').last().fill('0755 000 789');
  await desk.getByLabel('Reason').fill(reason);
  await press(desk, 'Confirm');
  await expect(desk.getByText('The account gets 0755 000 789')).toBeVisible();

  const page = await openAs(owner, '/notices');
  await page.getByText('gets the new contact …789').click();
  await press(page, 'This was not me: stop it');
  await expect(page.getByText('No change is waiting')).toBeVisible();
});

test('a suspended account’s papers still open on its phone', async ({ server, openAs }) => {
  const [owner, admin] = [await server.signUp({ phone }), await signUpAdmin(server)];
  const vehicleId = (await addVehicle(owner)).id;
  const paper = { vehicleId, type: 'insurance', number: 'POL-77', expiryDate: '2027-06-01' };
  await owner.create('/documents', paper);
  const page = await openAs(owner, `/papers/${vehicleId}`);
  await expect(page.getByText('POL-77').first()).toBeVisible();
  await admin.create(`/admin/accounts/${owner.user.id}/suspend`, { reason });
  const refused = page.waitForResponse((response) => response.status() === 423);
  await page.reload();
  await refused;
  await expect(page.getByText('POL-77').first()).toBeVisible();
});
