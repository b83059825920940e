import { addAdmin } from '../server/features/providers/addAdmin.js';
import { addProvider, decideAsAdmin } from '../server/features/providers/samples.js';
import { samplePhoto } from '../server/testing/samples.js';
import { expect, expectAccessible, shot, test } from './support/test.js';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

async function attachLicence(page, colour) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  const buffer = await samplePhoto(colour);
  await (await chooser).setFiles({ name: 'licence.jpg', mimeType: 'image/jpeg', buffer });
}

test('a driver applies, is rejected, applies again and is approved', async ({ server, openAs }) => {
  const [applicant, admin] = [await server.signUp(), await server.signUp()];
  await addAdmin(server.app, admin.user.email);
  const queue = await openAs(admin, '/admin');
  await expect(queue.getByText('Nobody is waiting')).toBeVisible();

  const page = await openAs(applicant, '/add-role');
  await expect(button(page, /Driver/)).toBeVisible();
  await shot(page, 'add-role');
  await button(page, /Driver/).click();
  await button(page, 'Send for approval').click();
  await expect(page.getByText('Add a photo of the licence.')).toBeVisible();
  await page.getByLabel('Name on your licence').fill('Sample Driver');
  await page.getByLabel('Phone').fill('0754123456');
  await page.getByRole('searchbox').fill('moshi');
  await button(page, /Moshi.*Kilimanjaro/)
    .first()
    .click();
  await expect(page.getByLabel('Address')).toHaveValue('Moshi');
  await expectAccessible(page);
  await shot(page, 'application');
  await attachLicence(page, 'tan');
  await page.getByRole('checkbox', { name: 'B', exact: true }).click();
  await page.getByLabel('Licence expiry date').fill('1/3/2029');
  await shot(page, 'application-licence');
  await button(page, 'Send for approval').click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  await expect(button(queue, /Sample Driver/)).toBeVisible();
  await shot(queue, 'admin-queue');
  await button(queue, /Sample Driver/).click();
  await expect(queue.getByText('1 Mar 2029')).toBeVisible();
  await button(queue, 'Reject').click();
  await button(queue, 'The photo is unreadable').click();
  await button(queue, 'Confirm').click();
  await expect(page.getByText('The photo is unreadable', { exact: true })).toBeVisible();
  await shot(page, 'application-rejected');

  await button(page, 'Apply again').click();
  await expect(page.getByLabel('Name on your licence')).toHaveValue('Sample Driver');
  await button(page, 'Send for approval').click();
  await button(queue, /Sample Driver.*Applied/).click();
  await expect(queue.getByText('Sample user · 6 Jan 2027, 10:00')).toBeVisible();
  await expectAccessible(queue);
  await shot(queue, 'admin-application');
  await button(queue, 'Approve').click();
  await expect(button(page, 'Open')).toBeVisible();
  expect((await applicant.must('GET', '/me')).roles).toEqual(['owner', 'driver']);
});

test("a new name or a withdrawal shuts a role's screens", async ({ server, openAs }) => {
  const operator = await server.signUp();
  const garage = await addProvider(server.app, operator, 'garage');
  const page = await openAs(operator, '/applications');
  await button(page, 'Open').click();
  await page.getByRole('tab', { name: 'Garage' }).click();
  await expect(button(page, 'Edit profile')).toBeVisible();
  await shot(page, 'garage-settings');

  await button(page, 'Edit profile').click();
  await page.getByLabel('Business name').fill('Sample Motors');
  await button(page, 'Save').click();
  await button(page, 'Send for approval').click();
  await expect(page.getByText('An admin is checking your licence').last()).toBeVisible();

  await decideAsAdmin(server.app, garage);
  await expect(button(page, 'Add a service')).toBeVisible();
  await decideAsAdmin(server.app, garage, 'The licence was cancelled');
  await expect(page.getByText('Why your approval was withdrawn').last()).toBeVisible();
  await expect(button(page, 'Add a service')).toHaveCount(0);
  await shot(page, 'garage-withdrawn');
});
