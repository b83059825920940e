import { SETTLING_TIME } from '../domain/noticeHours.js';
import { instantInTanzania, MINUTE, SECOND } from '../domain/time.js';
import { addVehicle } from '../server/samples/vehicles.js';
import { SMALL_IN_SWAHILI } from './support/devices.js';
import { button, download, field, press, radio, shown, tab } from './support/page.js';
import { expect, expectAccessible, test } from './support/test.js';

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
  await radio(page, 'Insurance').click();
  await field(page, 'Expiry date').fill(expiry);
  await press(page, 'Save');
  await tab(page, /Reminders/).click();
}

test('acceptance check 2: expiry reminder', async ({ server, openAs }) => {
  const { owner, vehicleId } = await ownerWithVehicle(server, { reminderLeadDays: 14 });
  const page = await openAs(owner, `/vehicles/${vehicleId}`);
  await addInsurance(page, '26/01/2027');

  await expect(page.getByText('Next reminder: 12 Jan 2027')).toBeVisible();
  await expect
    .poll(() => remindersOf(owner))
    .toMatchObject([{ kind: 'insurance', status: 'scheduled', notifyOn: '2027-01-12' }]);

  await server.clock.set(instantInTanzania('2027-01-12', '08:00'));
  const text = /insurance expires in 14 days, on 26 Jan 2027/i;
  await expect(banner(page, text)).toBeVisible();
  // The banner lies over the bell until its time is up.
  await page.clock.fastForward(10 * SECOND);
  await tab(page, 'Home').click();
  await press(page, 'Notifications, 1 new');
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
        await expect(shown(page, text)).toBeVisible();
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
  await press(page, 'Add reminder');
  await field(page, 'Due date').fill('31/1/27');
  await radio(page, 'Every month').click();
  await field(page, 'Days of warning').fill('91');
  await press(page, 'Save');
  await expect(page.getByText('Enter 1 to 90 days.')).toBeVisible();
  await field(page, 'Days of warning').fill('3');
  await press(page, 'Loan instalment');
  await press(page, 'Save');

  const nextOn = (date) => page.getByText(`Next reminder: ${date}`).filter({ visible: true });
  await expect(nextOn('28 Jan 2027')).toBeVisible();
  // The button moves when this badge goes.
  await expect(page.getByText('Not sent yet')).toBeHidden();
  await button(page, 'Mark done').dblclick({ delay: 100 });
  await expect(nextOn('25 Feb 2027')).toBeVisible();
  await press(page, 'Change reminder: Loan instalment');
  await field(page, 'Due date').fill('31/1/27');
  await press(page, 'Save');
  await expect(nextOn('28 Jan 2027')).toBeVisible();
  await press(page, 'Mark done');
  await expect(nextOn('25 Feb 2027')).toBeVisible();
  // On the web a button that was busy looks enabled a moment before it takes a press.
  await button(page, 'Mark done').click({ trial: true });
  await press(page, 'Mark done');
  await expect(nextOn('28 Mar 2027')).toBeVisible();
  await press(page, 'Undo');
  await expect(nextOn('25 Feb 2027')).toBeVisible();

  await press(page, 'Change reminder: Loan instalment');
  await press(page, 'Stop');
  await expect.poll(() => remindersOf(owner)).toMatchObject([{ status: 'dismissed' }]);
  await press(page, 'Reopen');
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
  await press(page, /Service interval/);
  await field(page, 'Kilometres between services').fill('3,000');
  await press(page, 'Save');
  await expect(
    page.getByText('131,000 km, around 30 Jan 2027').filter({ visible: true }),
  ).toHaveCount(1);
  await expect.poll(() => remindersOf(owner)).toMatchObject([{ dueDate: '2027-01-30' }]);

  const calendar = await download(page, 'Add to calendar');
  expect(calendar.name).toBe('T123ABC.ics');
  expect(String(calendar.bytes)).toContain('DATE:20270130');
});

test('banners come from the server, and from the device while offline, in Swahili', async ({
  server,
  openAs,
}) => {
  const { owner, vehicleId, add } = await ownerWithVehicle(server, { language: 'sw' });
  await add('/service-records', { date: '2026-06-01', description: 'Oili' });
  await add('/reminders', { title: 'Rejesho la mkopo', dueDate: '2027-01-21' });
  for (let wait = 0; wait < 2; wait += 1) await server.clock.advance(SETTLING_TIME);
  const page = await openAs(owner, '/notices', SMALL_IN_SWAHILI);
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

  const other = await openAs(
    await server.signIn(owner),
    `/vehicles/${vehicleId}/reminders`,
    SMALL_IN_SWAHILI,
  );
  await expect(button(other, 'Weka miadi ya sevisi')).toBeVisible();
  await other.goto('/app/');
  await expect(other.getByText('Rejesho la mkopo').first()).toBeVisible();
  await press(other, /muda unaisha/);
  await expect(other).toHaveURL(/\/documents\//);
});
