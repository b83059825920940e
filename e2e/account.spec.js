import { devices } from '@playwright/test';
import { DAY, HOUR } from '../domain/time.js';
import { addRole } from '../server/features/sessions/users.js';
import { addProvider } from '../server/samples/providers.js';
import { addVehicle } from '../server/samples/vehicles.js';
import { catchPrintedCodes, otherThan } from '../server/testing/codes.js';
import { button, dialog, download, field, heading, press, radio, tab } from './support/page.js';
import { expect, test } from './support/test.js';

const me = async (account) => (await account.get('/me')).body;

/** The keys of everything that the browser stores for accounts: records, answers, queue and files. */
const storedKeys = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const keys = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await resultOf(indexedDB.open(name));
      for (const table of database.objectStoreNames)
        keys.push(...(await resultOf(database.transaction(table).objectStore(table).getAllKeys())));
    }
    return keys.filter((key) => /[\da-f-]{36}\//.test(key));
  });

/** A phone that holds a vehicle, and one edit to it that cannot be sent. */
async function phoneWithUnsentEdit(server, openAs) {
  const account = await server.signUp();
  const vehicle = await addVehicle(account);
  const page = await openAs(await server.signIn(account), '/');
  await expect(page.getByText('Toyota IST').first()).toBeVisible();
  await page.context().route('**/me/sync', (route) => route.abort());
  await page.goto(`/app/vehicles/form?vehicleId=${vehicle.id}`);
  await field(page, 'Model').fill('Vitz');
  await press(page, 'Save');
  await expect(page.getByText('Toyota Vitz').first()).toBeAttached();
  return { account, page };
}

let codes;
test.beforeEach(() => void (codes = catchPrintedCodes()));
test.afterEach(() => codes.stop());

async function giveCode(page, phone) {
  await field(page, 'Phone number').fill(phone);
  await press(page, 'Send code');
  await field(page, 'Six-digit code').waitFor();
  await field(page, 'Six-digit code').fill(codes.last(phone));
}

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

test('signing out, downloading and deleting warn of unsent edits', async ({ server, openAs }) => {
  const { page } = await phoneWithUnsentEdit(server, openAs);
  for (const [path, action] of [
    ['account', 'Sign out'],
    ['settings', 'Download all my data'],
    ['settings/delete', 'Delete my account'],
  ]) {
    await page.goto(`/app/${path}`);
    await press(page, action);
    await expect(dialog(page).getByText('1 change has not reached the server')).toBeVisible();
  }
});

test('a phone signed out from elsewhere keeps only its unsent edit', async ({ server, openAs }) => {
  const { account, page } = await phoneWithUnsentEdit(server, openAs);
  await account.create('/auth/sign-out-everywhere');
  await expect(page.getByText('Your account was signed out on every device')).toBeVisible();
  await page.reload();
  await expect(page.getByText('1 unsent change is kept here')).toBeVisible();
  expect(await storedKeys(page)).toEqual([expect.stringContaining('/queue/')]);
});

test('a phone keeps nothing of an account deleted elsewhere', async ({ server, openAs }) => {
  const { account, page } = await phoneWithUnsentEdit(server, openAs);
  await account.delete('/me');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(await storedKeys(page)).toEqual([]);
});

test('a phone that the server no longer knows erases nothing', async ({ server, openAs }) => {
  const { page } = await phoneWithUnsentEdit(server, openAs);
  const before = await storedKeys(page);
  await server.app.db.deleteFrom('sessions').execute();
  await server.clock.advance(HOUR);
  await page.reload();
  await expect(page.getByText('The server no longer knows this sign-in')).toBeVisible();
  expect(await storedKeys(page)).toEqual(expect.arrayContaining(before));
});

test('a code answered after the retry message still signs in', async ({ openAs }) => {
  const page = await openAs(null, '/');
  await field(page, 'Phone number').fill('0754 123 456');
  await press(page, 'Send code');
  await field(page, 'Six-digit code').waitFor();
  const held = new Promise((hold) => page.route('**/auth/verify', hold));
  await field(page, 'Six-digit code').fill(codes.last('+255754123456'));
  const request = await held;
  await page.clock.fastForward(15_000);
  await expect(page.getByText('The server took too long to answer')).toBeVisible();
  await request.continue();
  await expect(field(page, 'Your name')).toBeVisible();
});

test('a late answer to Send code leads on to the code', async ({ openAs }) => {
  const page = await openAs(null, '/');
  const held = new Promise((hold) => page.route('**/auth/code', hold));
  await field(page, 'Phone number').fill('\u2066+255 754 123 456\u2069');
  await press(page, 'Send code');
  const request = await held;
  await page.clock.fastForward(15_000);
  await expect(page.getByText('The server took too long to answer')).toBeVisible();
  await request.continue();
  await expect(field(page, 'Six-digit code')).toBeVisible();
});

test('a phone whose sign-in had ended hears of a later deletion', async ({ server, openAs }) => {
  const { account, page } = await phoneWithUnsentEdit(server, openAs);
  const ended = { revokedAt: server.clock.now(), endReason: 'session_expired' };
  await server.app.db.updateTable('sessions').set(ended).execute();
  await server.clock.advance(HOUR);
  await page.reload();
  await expect(page.getByText('Your sign-in expired')).toBeVisible();
  await (await server.signIn(account)).delete('/me');
  await page.reload();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(await storedKeys(page)).toEqual([]);
});

test('after 90 days the owner of a number answers for the account', async ({ server, openAs }) => {
  const phone = '+255754123456';
  await addVehicle(await server.signUp({ phone }));
  await server.clock.advance(90 * DAY);
  const page = await openAs(null, '/');
  await giveCode(page, phone);
  await field(page, 'Your name on the account').fill('sample user');
  await field(page, 'Plate of one of your vehicles').fill('t123abc');
  await field(page, 'Model').fill('ist');
  await field(page, 'Year').fill('2011');
  await press(page, 'Continue');
  await expect(page.getByText('Tries left: 4')).toBeVisible();
  await field(page, 'Year').fill('2012');
  await press(page, 'Continue');
  await expect(page.getByText('Toyota IST').first()).toBeVisible();
});

test('an undo opens the account in the role last used', async ({ server, openAs }) => {
  const phone = '+255754123456';
  const account = await server.signUp({ phone, email: 'sample@example.com' });
  await addVehicle(account);
  await addProvider(server.app, account, 'garage');
  const first = await openAs(account, '/account');
  await radio(first, 'Garage').click();
  await expect.poll(() => me(account)).toMatchObject({ lastRole: 'garage' });
  await account.must('DELETE', '/me/contacts/phone');

  const page = await openAs(null, '/');
  await giveCode(page, phone);
  await press(page, 'Undo and sign in');
  await tab(page, 'Account').click();
  await expect(radio(page, 'Garage')).toBeChecked();
  await expect(first.getByText('A change of the account’s contacts was undone')).toBeVisible();
});

test('only an iPhone is led to the Home Screen', async ({ server, openAs }) => {
  const account = await server.signUp();
  const hint = (page) => page.getByText('Add this app to your Home Screen');
  const iPhone = await openAs(account, '/', { userAgent: devices['iPhone 13'].userAgent });
  await expect(hint(iPhone)).toBeVisible();
  await press(iPhone, 'Close');
  await expect(hint(iPhone)).toBeHidden();
  const other = await openAs(account, '/settings');
  await expect(button(other, 'Download all my data')).toBeVisible();
  await expect(hint(other)).toBeHidden();
});

test('an owner downloads their data, then deletes the account', async ({ server, openAs }) => {
  const account = await server.signUp();
  const page = await openAs(account, '/settings/delete');
  expect((await download(page, 'Download all my data')).bytes.includes('records.json')).toBe(true);
  await press(page, 'Delete my account');
  await press(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByText('Sign in or register')).toBeVisible();
  expect((await account.get('/me')).status).toBe(401);
});
