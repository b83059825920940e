import { readFile } from 'node:fs/promises';
import { addRole } from '../server/features/sessions/users.js';
import { catchPrintedCodes, otherThan } from '../server/testing/codes.js';
import { addVehicle } from '../server/testing/samples.js';
import { expect, expectAccessible, shot, test } from './support/test.js';

const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
const box = (page, name) => page.getByRole('textbox', { name });
const me = async (account) => (await account.get('/me')).body;

let codes;
test.beforeEach(() => void (codes = catchPrintedCodes()));
test.afterEach(() => codes.stop());

test('a new owner signs in with a phone, a code and a name', async ({ openAs }) => {
  const page = await openAs(null, '/');
  await box(page, 'Phone number').fill('0754 123 456');
  await expectAccessible(page);
  await shot(page, 'account-sign-in');
  await press(page, 'Send code');
  await expect(page.getByText('printed in the server’s terminal')).toBeVisible();
  const code = codes.last('+255754123456');
  await box(page, 'Six-digit code').fill(otherThan(code));
  await expect(page.getByText('This code is wrong')).toBeVisible();
  await shot(page, 'account-code');
  await box(page, 'Six-digit code').fill(code);
  await box(page, 'Your name').fill('Sample Asha');
  await shot(page, 'account-name');
  await press(page, 'Continue');
  await expect(page.getByText('Add your first vehicle').first()).toBeVisible();
});

test('a link opened while signed out is followed after sign-in', async ({ server, openAs }) => {
  const { id } = await addVehicle(await server.signUp({ phone: '+255754123456' }));
  const page = await openAs(null, `/vehicles/${id}/history`);
  await box(page, 'Phone number').fill('0754123456');
  await press(page, 'Send code');
  await box(page, 'Six-digit code').waitFor();
  await box(page, 'Six-digit code').fill(codes.last('+255754123456'));
  await expect(page).toHaveURL(`/app/vehicles/${id}/history`);
});

test.describe('in the demo', () => {
  test.use({ serverOptions: { demo: true } });

  test('one tap opens a sample account in its role, in the chosen language', async ({ openAs }) => {
    const page = await openAs(null, '/', { viewport: { width: 320, height: 640 } });
    await press(page, 'Kiswahili');
    await expect(page.getByRole('button', { name: 'Gereji' })).toBeVisible();
    await shot(page, 'account-demo-sw');
    await press(page, 'Gereji');
    await page.getByRole('tab', { name: 'Akaunti' }).click();
    await expect(page.getByRole('radio', { name: 'Gereji' })).toBeChecked();
    await shot(page, 'account-tab-sw');
  });
});

test('settings reach the account, a language chosen offline too', async ({ server, openAs }) => {
  const account = await server.signUp();
  const page = await openAs(account, '/settings');
  await box(page, 'Days of warning').fill('91');
  await press(page, 'Save');
  await expect(page.getByText('Enter 1 to 90 days.')).toBeVisible();
  await box(page, 'Days of warning').fill('30');
  await press(page, 'Save');
  await expect(page.getByRole('switch')).toHaveCount(1);
  await page.getByRole('switch', { name: 'Reminders on this device' }).click();
  await expect
    .poll(() => me(account))
    .toMatchObject({ reminderLeadDays: 30, remindersOnDevice: false });
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Kiswahili' }).click();
  await expect.poll(() => me(account)).toMatchObject({ language: 'sw' });
  await shot(page, 'account-settings-sw');
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => me(account)).toMatchObject({ language: 'en' });
});

test('after a lost SIM the number changes and the lost phone is signed out', async ({
  server,
  openAs,
}) => {
  const account = await server.signUp({ phone: '+255754000001', email: 'sample@example.com' });
  await addRole(server.app.db, account.user.id, 'garage');
  const lostPhone = await openAs(await server.signIn(account), '/account');
  await expect(lostPhone.getByText('0754 000 001')).toBeVisible();
  await expectAccessible(lostPhone);
  await shot(lostPhone, 'account-tab');

  const page = await openAs(account, '/account');
  await page.getByRole('button', { name: 'Phone number' }).click();
  await box(page, 'Phone number').fill('0754000002');
  await shot(page, 'account-contact');
  await press(page, 'Send code');
  await expect(box(page, 'Six-digit code')).toBeVisible();
  await box(page, 'Six-digit code').fill(codes.last('+255754000002'));
  await expect(page.getByRole('button', { name: '0754 000 002' })).toBeVisible();
  await press(page, 'Settings');
  await press(page, 'Sign out everywhere');
  await press(page, 'Sign out');
  for (const device of [page, lostPhone])
    await expect(device.getByText('Sign in or register')).toBeVisible();
});

test('signing out warns of unsent edits', async ({ server, openAs }) => {
  const account = await server.signUp();
  const vehicle = await addVehicle(account);
  const page = await openAs(account, '/');
  await expect(page.getByText('Toyota IST').first()).toBeVisible();
  await page.context().route('**/me/sync', (route) => route.abort());
  await page.goto(`/app/vehicles/form?vehicleId=${vehicle.id}`);
  await box(page, 'Model').fill('Vitz');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Toyota Vitz').first()).toBeAttached();
  await page.goto('/app/account');
  await press(page, 'Sign out');
  await expect(page.getByText('1 change has not reached the server')).toBeVisible();
});

test('an owner downloads their data, then deletes the account', async ({ server, openAs }) => {
  const account = await server.signUp();
  const page = await openAs(account, '/settings/delete');
  const downloading = page.waitForEvent('download');
  await press(page, 'Download all my data');
  expect((await readFile(await (await downloading).path())).includes('records.json')).toBe(true);
  await shot(page, 'account-delete');
  await press(page, 'Delete my account');
  await press(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByText('Sign in or register')).toBeVisible();
  expect((await account.get('/me')).status).toBe(401);
});
