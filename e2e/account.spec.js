import { addRole } from '../server/features/sessions/users.js';
import { addVehicle } from '../server/samples/vehicles.js';
import { catchPrintedCodes, otherThan } from '../server/testing/codes.js';
import { button, dialog, download, field, heading, press, radio, tab } from './support/page.js';
import { expect, test } from './support/test.js';

const me = async (account) => (await account.get('/me')).body;

let codes;
test.beforeEach(() => void (codes = catchPrintedCodes()));
test.afterEach(() => codes.stop());

test('a new owner signs in with a phone, a code and a name', async ({ openAs }) => {
  const page = await openAs(null, '/');
  await field(page, 'Phone number').fill('0754 123 456');
  await press(page, 'Send code');
  await expect(page.getByText('printed in the server’s terminal')).toBeVisible();
  const code = codes.last('+255754123456');
  await field(page, 'Six-digit code').fill(otherThan(code));
  await expect(page.getByText('This code is wrong')).toBeVisible();
  await field(page, 'Six-digit code').fill(code);
  await field(page, 'Your name').fill('Sample Asha');
  await press(page, 'Continue');
  await expect(page.getByText('Add your first vehicle').first()).toBeVisible();
});

test('a link opened while signed out is followed after sign-in', async ({ server, openAs }) => {
  const { id } = await addVehicle(await server.signUp({ phone: '+255754123456' }));
  const page = await openAs(null, `/vehicles/${id}/history`);
  await field(page, 'Phone number').fill('0754123456');
  await press(page, 'Send code');
  await field(page, 'Six-digit code').waitFor();
  await field(page, 'Six-digit code').fill(codes.last('+255754123456'));
  await expect(page).toHaveURL(`/app/vehicles/${id}/history`);
});

test.describe('in the demo', () => {
  test.use({ serverOptions: { demo: true } });

  test('one tap opens a sample account in its role, in the chosen language', async ({ openAs }) => {
    const page = await openAs(null, '/', { viewport: { width: 320, height: 640 } });
    await press(page, 'Kiswahili');
    await press(page, 'Gereji');
    await tab(page, 'Akaunti').click();
    await expect(radio(page, 'Gereji')).toBeChecked();
  });
});

test('settings reach the account, a language chosen offline too', async ({ server, openAs }) => {
  const account = await server.signUp();
  const page = await openAs(account, '/settings');
  await field(page, 'Days of warning').fill('91');
  await press(page, 'Save');
  await expect(page.getByText('Enter 1 to 90 days.')).toBeVisible();
  await field(page, 'Days of warning').fill('30');
  await press(page, 'Save');
  await expect(page.getByRole('switch')).toHaveCount(1);
  await page.getByRole('switch', { name: 'Reminders on this device' }).click();
  await expect
    .poll(() => me(account))
    .toMatchObject({ reminderLeadDays: 30, remindersOnDevice: false });

  await radio(page, 'Kiswahili').click();
  await expect.poll(() => me(account)).toMatchObject({ language: 'sw' });
  await page.context().setOffline(true);
  await radio(page, 'English').click();
  await expect(heading(page, 'Settings')).toBeVisible();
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

  const page = await openAs(account, '/account');
  await press(page, /Phone number/);
  await field(page, 'Phone number').fill('0754000002');
  await press(page, 'Send code');
  await expect(field(page, 'Six-digit code')).toBeVisible();
  await field(page, 'Six-digit code').fill(codes.last('+255754000002'));
  await expect(button(page, /0754 000 002/)).toBeVisible();
  await press(page, 'Settings');
  await press(page, 'Sign out everywhere');
  await press(dialog(page), 'Sign out');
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
  await field(page, 'Model').fill('Vitz');
  await press(page, 'Save');
  await expect(page.getByText('Toyota Vitz').first()).toBeAttached();
  await page.goto('/app/account');
  await press(page, 'Sign out');
  await expect(page.getByText('1 change has not reached the server')).toBeVisible();
});

test('an owner downloads their data, then deletes the account', async ({ server, openAs }) => {
  const account = await server.signUp();
  const page = await openAs(account, '/settings/delete');
  expect((await download(page, 'Download all my data')).bytes.includes('records.json')).toBe(true);
  await press(page, 'Delete my account');
  await press(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByText('Sign in or register')).toBeVisible();
  expect((await account.get('/me')).status).toBe(401);
});
