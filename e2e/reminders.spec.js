import { readFile } from 'node:fs/promises';
import { instantInTanzania, MINUTE } from '../domain/time.js';
import { addVehicle } from '../server/testing/samples.js';
import { expect, expectAccessible, shot, test } from './support/test.js';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const banner = (page, text) => page.getByRole('status').filter({ hasText: text });
const remindersOf = async (owner) => (await owner.must('GET', '/reminders')).items;

/** It is 6 January 2027. */
async function ownerWithVehicle(server, user) {
  const owner = await server.signUp(user);
  const vehicleId = (await addVehicle(owner)).id;
  const add = (path, fields) => owner.create(path, { vehicleId, ...fields });
  return { owner, vehicleId, add };
}

async function addInsurance(page, expiry) {
  await button(page, 'Add document').first().click();
  await page.getByRole('radio', { name: 'Insurance', exact: true }).click();
  await page.getByRole('textbox', { name: 'Expiry date' }).fill(expiry);
  await button(page, 'Save').click();
  await page.getByRole('tab', { name: /Reminders/ }).click();
}

test('Acceptance check 2: Expiry reminder', async ({ server, openAs }) => {
  const { owner, vehicleId } = await ownerWithVehicle(server, { reminderLeadDays: 14 });
  const page = await openAs(owner, `/vehicles/${vehicleId}`);
  await addInsurance(page, '26/01/2027');

  await expect(page.getByText('Next reminder: 12 Jan 2027')).toBeVisible();
  await expect
    .poll(() => remindersOf(owner))
    .toMatchObject([{ kind: 'insurance', status: 'scheduled', notifyOn: '2027-01-12' }]);

  await server.clock.set(instantInTanzania('2027-01-12', '08:00'));
  const text = /insurance expires in 14 days, on 26 Jan 2027/i;
  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, 'Notifications, 1 new').click();
  await page.getByRole('main').getByText(text).click();
  await expect(page).toHaveURL(/\/documents\//);
  await expect.poll(async () => (await owner.must('GET', '/notices')).unread).toBe(0);
});

test.describe('at 01:00 in Tanzania', () => {
  test.use({ serverOptions: { now: instantInTanzania('2027-01-06', '01:00') } });

  for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
    test(`calendar dates are the same in ${timezoneId}`, async ({ server, openAs }) => {
      const { owner, vehicleId, add } = await ownerWithVehicle(server);
      await add('/reminders', { title: 'Loan', dueDate: '2027-01-06' });
      const page = await openAs(owner, `/vehicles/${vehicleId}`, { timezoneId });
      await addInsurance(page, '26/01/2027');

      for (const text of ['Today', '6 Jan 2027', '26 Jan 2027', 'Next reminder: 12 Jan 2027']) {
        await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
      }
      await expect
        .poll(() => remindersOf(owner))
        .toMatchObject([
          { dueDate: '2027-01-06', notifyOn: '2027-01-06' },
          { dueDate: '2027-01-26', notifyOn: '2027-01-12' },
        ]);
    });
  }
});

test('a repeating reminder is added, done, undone, stopped and reopened', async ({
  server,
  openAs,
}) => {
  const { owner, vehicleId } = await ownerWithVehicle(server);
  const page = await openAs(owner, `/vehicles/${vehicleId}/reminders`);
  await expect(page.getByText('No reminders yet')).toBeVisible();
  await shot(page, 'reminders-empty');
  await button(page, 'Add reminder').click();
  await page.getByRole('textbox', { name: 'Due date' }).fill('31/1/27');
  await page.getByRole('radio', { name: 'Every month' }).click();
  await page.getByRole('textbox', { name: 'Days before' }).fill('91');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter 1 to 90 days.')).toBeVisible();
  await shot(page, 'reminder-form');
  await page.getByRole('textbox', { name: 'Days before' }).fill('3');
  await button(page, 'Loan instalment').click();
  await expectAccessible(page);
  await button(page, 'Save').click();

  const nextOn = (date) => page.getByText(`Next reminder: ${date}`).filter({ visible: true });
  await expect(nextOn('28 Jan 2027')).toBeVisible();
  await button(page, 'Mark done').click();
  await expect(nextOn('25 Feb 2027')).toBeVisible();
  await button(page, 'Mark done').click();
  await expect(nextOn('28 Mar 2027')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(nextOn('25 Feb 2027')).toBeVisible();

  await button(page, 'Change reminder: Loan instalment').click();
  await button(page, 'Stop').click();
  await expect.poll(() => remindersOf(owner)).toMatchObject([{ status: 'dismissed' }]);
  await button(page, 'Reopen').click();
  await expect
    .poll(() => remindersOf(owner))
    .toMatchObject([{ status: 'scheduled', dueDate: '2027-02-28', leadDays: 3 }]);
});

test('the service interval moves the reminder, which leads to a calendar file', async ({
  server,
  openAs,
}) => {
  const { owner, vehicleId, add } = await ownerWithVehicle(server);
  await add('/service-records', { date: '2026-12-01', odometerKm: 128_000, description: 'Oil' });
  await add('/odometer-readings', { date: '2026-12-31', odometerKm: 129_500 });
  const page = await openAs(owner, `/vehicles/${vehicleId}/reminders`);
  await button(page, /Service interval/).click();
  await page.getByRole('textbox', { name: 'Kilometres between services' }).fill('3,000');
  await shot(page, 'reminder-service');
  await button(page, 'Save').click();
  await expect(
    page.getByText('131,000 km, around 30 Jan 2027').filter({ visible: true }),
  ).toHaveCount(1);
  await expect.poll(() => remindersOf(owner)).toMatchObject([{ dueDate: '2027-01-30' }]);
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  expect((await download).suggestedFilename()).toBe('T123ABC.ics');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('DATE:20270130');
});

test('banners come from the server, and from the device while offline, in Swahili', async ({
  server,
  openAs,
}) => {
  const { owner, vehicleId, add } = await ownerWithVehicle(server, { language: 'sw' });
  await add('/service-records', { date: '2026-06-01', description: 'Oili' });
  await add('/reminders', { title: 'Rejesho la mkopo', dueDate: '2027-01-21' });
  await server.clock.advance(0);
  const smallPhone = { language: 'sw', viewport: { width: 320, height: 740 } };
  const page = await openAs(owner, '/notices', smallPhone);
  await expect(page.getByText(/sevisi imechelewa/)).toBeVisible();
  await expect.poll(() => server.app.websocketServer.clients.size).toBe(1);
  await page.waitForLoadState('networkidle');

  await add('/documents', {
    type: 'insurance',
    preset: 'insurance_comprehensive',
    expiryDate: '2027-01-15',
  });
  await expect(banner(page, 'unaisha baada ya siku 9')).toBeVisible();
  await expect(page.getByRole('main').getByText(/baada ya siku 9/)).toBeVisible();

  await page.context().setOffline(true);
  await page.clock.setSystemTime(instantInTanzania('2027-01-07', '08:00'));
  await page.clock.fastForward(MINUTE);
  await expect(banner(page, 'Rejesho la mkopo. Zimebaki siku 14')).toBeVisible();
  await expect(page.getByRole('main').getByRole('button', { name: /T 123 ABC/ })).toHaveCount(3);
  await expectAccessible(page);
  await shot(page, 'notices-offline-sw');

  const other = await openAs(
    await server.signIn(owner),
    `/vehicles/${vehicleId}/reminders`,
    smallPhone,
  );
  await expect(button(other, 'Weka miadi ya sevisi')).toBeVisible();
  await shot(other, 'reminders-sw');
  await other.goto('/app/');
  await other.getByText('Rejesho la mkopo').scrollIntoViewIfNeeded();
  await shot(other, 'coming-up-sw');
  await button(other, /muda unaisha/).click();
  await expect(other).toHaveURL(/\/documents\//);
});

test('a driver sees the deadlines of a shared vehicle and can change none', async ({
  server,
  openAs,
}) => {
  const { vehicleId, add } = await ownerWithVehicle(server);
  const driver = await server.signUp();
  const grant = { id: vehicleId, vehicleId, userId: driver.user.id, until: null };
  await server.app.db.insertInto('vehicleGrants').values(grant).execute();
  await add('/documents', { type: 'insurance', expiryDate: '2027-03-01' });
  await add('/reminders', { title: 'Loan', dueDate: '2027-02-01' });

  const page = await openAs(driver, `/vehicles/${vehicleId}/reminders`);
  await expect(button(page, 'Open document')).toBeVisible();
  await expect(button(page, /Add reminder|Change reminder|Service interval|Mark done/)).toHaveCount(
    0,
  );
});
