import { addAdmin } from '../server/features/providers/addAdmin.js';
import { addProvider, decideAsAdmin } from '../server/samples/providers.js';
import { samplePhoto } from '../server/samples/vehicles.js';
import { button, checkbox, pickPhoto, press, tab } from './support/page.js';
import { expect, expectAccessible, test } from './support/test.js';

test('a driver applies, is rejected, applies again and is approved', async ({ server, openAs }) => {
  const applicant = await server.signUp({ phone: '+255754123456' });
  const admin = await server.signUp();
  await addAdmin(server.app, admin.user.email);
  const queue = await openAs(admin, '/admin');
  await expect(queue.getByText('Nobody is waiting')).toBeVisible();

  const page = await openAs(applicant, '/add-role');
  await press(page, /Driver/);
  await press(page, 'Send for approval');
  await expect(page.getByText('Add a photo of the licence.')).toBeVisible();
  await page.getByLabel('Name on your licence').fill('Sample Driver');
  await expect(page.getByLabel('Phone')).toHaveValue('0754 123 456');
  await page.getByRole('searchbox').fill('moshi');
  await button(page, /Moshi.*Kilimanjaro/)
    .first()
    .click();
  await expect(page.getByLabel('Address')).toHaveValue('Moshi');
  await expectAccessible(page);
  await pickPhoto(page, await samplePhoto());
  await checkbox(page, 'B').click();
  await page.getByLabel('Licence expiry date').fill('1/3/2029');
  await press(page, 'Send for approval');
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  await press(queue, /Sample Driver/);
  await expect(queue.getByText('1 Mar 2029')).toBeVisible();
  await press(queue, 'Reject');
  await press(queue, 'The photo is unreadable');
  await press(queue, 'Confirm');
  await expect(page.getByText('The photo is unreadable', { exact: true })).toBeVisible();

  await press(page, 'Apply again');
  await expect(page.getByLabel('Name on your licence')).toHaveValue('Sample Driver');
  await press(page, 'Send for approval');
  await press(queue, /Sample Driver.*Applied/);
  await expect(queue.getByText('Sample user · 6 Jan 2027, 10:00')).toBeVisible();
  await press(queue, 'Approve');
  await expect(button(page, 'Open')).toBeVisible();
  expect((await applicant.must('GET', '/me')).roles).toEqual(['owner', 'driver']);
});

test('a garage is listed with the services and hours that it chose', async ({ server, openAs }) => {
  const applicant = await server.signUp({ phone: '+255754123456' });
  const page = await openAs(applicant, '/add-role');
  await press(page, /Garage/);
  await page.getByLabel('Business name').fill('Sample Tyres');
  await page.getByRole('searchbox').fill('moshi');
  await button(page, /Moshi.*Kilimanjaro/)
    .first()
    .click();
  await pickPhoto(page, await samplePhoto());
  await press(page, 'Send for approval');
  await expect(page.getByText('Choose at least one service.')).toBeVisible();
  await checkbox(page, 'Tyres').click();
  await page.getByLabel('Saturday: Closes').fill('13:00');
  await press(page, 'Send for approval');
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  const [profile] = (await applicant.must('GET', '/providers')).items;
  await decideAsAdmin(server.app, profile);
  const { services, hours } = await applicant.must('GET', `/garages/${profile.id}`);
  expect([services, hours[5]]).toMatchObject([[{ name: 'tyres' }], { closes: '13:00' }]);
});

test("a rejected new name leaves a role's screens open, and a withdrawal shuts them", async ({
  server,
  openAs,
}) => {
  const [operator, admin] = [await server.signUp(), await server.signUp()];
  await addAdmin(server.app, admin.user.email);
  const garage = await addProvider(server.app, operator, 'garage');
  const page = await openAs(operator, '/applications');
  await press(page, 'Open');
  await tab(page, 'Garage').click();
  await press(page, 'Edit profile');
  await page.getByLabel('Business name').fill('Sample Motors');
  await press(page, 'Save');
  await press(page, 'Send for approval');
  await expect(page.getByText('Sent for approval')).toBeVisible();

  const queue = await openAs(admin, '/admin');
  await press(queue, /Sample garage.*A new name or licence/);
  await expect(queue.getByText('Sample Motors')).toBeVisible();
  await press(queue, 'Reject');
  await expect(queue.getByText('Only the change is rejected.')).toBeVisible();
  await press(queue, 'The name does not match');
  await press(queue, 'Confirm');
  await expect(queue.getByText('Nobody is waiting')).toBeVisible();
  await expect(button(page, 'Add a service')).toBeVisible();

  await decideAsAdmin(server.app, garage, 'The licence was cancelled');
  await expect(page.getByText('Why your approval was withdrawn').last()).toBeVisible();
  await expect(button(page, 'Add a service')).toHaveCount(0);
});
