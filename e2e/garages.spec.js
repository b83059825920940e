import { addApplication, addProvider, decideAsAdmin } from '../server/samples/providers.js';
import { addSampleJob } from '../server/testing/sampleJob.js';
import { IN_DAR, LAPTOP, SMALL_IN_SWAHILI } from './support/devices.js';
import { button, press, radio } from './support/page.js';
import { expect, expectAccessible, test } from './support/test.js';

const KARIAKOO = { address: 'Kariakoo, Dar es Salaam', lat: -6.8204, lng: 39.2758 };

test('acceptance check 4: an unapproved provider is hidden', async ({ server, openAs }) => {
  const { app } = server;
  const far = { businessName: 'Sample Tyre Centre', ...KARIAKOO };
  await addProvider(app, await server.signUp(), 'garage', far);
  const near = { businessName: 'Sample New Garage' };
  const pending = await addApplication(app, await server.signUp(), 'garage', near);

  const page = await openAs(await server.signUp(), '/services', IN_DAR);
  await press(page, /Find a garage/);
  await expect(button(page, /Verified/)).toHaveText([/Sample Tyre Centre.*6\.1 km.*Open now/]);
  await expect(page.getByText('Sample New Garage')).toHaveCount(0);

  await decideAsAdmin(app, pending);
  await page.waitForURL('/app/garages');
  await page.reload();
  await expect(button(page, /Verified/)).toHaveText([/Sample New Garage/, /Sample Tyre Centre/]);

  await press(page, 'Show map');
  await press(page, 'Sample Tyre Centre');
  await expect(button(page, /Verified/)).toHaveText([/Sample Tyre Centre/]);
  await expectAccessible(page);
});

test('with location denied, a typed place and a service find a garage', async ({
  server,
  openAs,
}) => {
  const operator = await server.signUp();
  const fields = {
    businessName: 'Sample Safari Motors',
    address: 'Njiro, Arusha',
    lat: -3.4,
    lng: 36.7,
  };
  const { id } = await addProvider(server.app, operator, 'garage', fields);
  await operator.create(`/garages/${id}/services`, { name: 'brakes', priceFromTzs: 45000 });
  await addProvider(server.app, await server.signUp(), 'garage');

  const page = await openAs(await server.signUp(), '/garages', SMALL_IN_SWAHILI);
  await expect(page.getByText('Programu haijaruhusiwa kujua ulipo.')).toBeVisible();
  await page.getByRole('searchbox').fill('ALUSHA');
  await press(page, /Arusha City/);
  await expect(button(page, /Imethibitishwa/)).toHaveText([/Safari Motors/, /Sample garage/]);
  await radio(page, 'Breki').click();
  await expect(button(page, /Imethibitishwa/)).toHaveText([/Safari.*Breki.*TSh 45,000/]);

  await press(page, /Imethibitishwa/);
  await expect(page.getByText('saa 2:00 asubuhi (08:00)')).toBeVisible();

  await page.goto('/app/garages');
  await expect(button(page, /Karibu na Arusha/)).toBeVisible();
});

test('a garage sets its services and hours', async ({ server, openAs }) => {
  const operator = await server.signUp();
  const { id } = await addProvider(server.app, operator, 'garage');
  const page = await openAs(operator, '/garage/profile');

  await press(page, 'Add a service');
  await press(page, 'Brakes');
  await page.getByLabel('Price from').fill('45,000/=');
  await press(page, 'Save');
  await expect(button(page, /Brakes.*from TSh 45,000/)).toBeVisible();
  await press(page, 'Remove Other repairs');
  await expect(button(page, 'Remove Other repairs')).toHaveCount(0);

  await press(page, 'Edit hours and bays');
  await page.getByLabel('Monday: Closes').fill('5');
  await press(page, 'Save');
  await expect(page.getByText('Closing must be after opening')).toBeVisible();
  await page.getByLabel('Monday: Closes').fill('6.30 pm');
  await press(page, 'Use these times for every day');
  await page.getByRole('switch', { name: 'Saturday' }).click();
  await press(page, 'Increase: Bays');
  await page.getByLabel('Closed day', { exact: true }).fill('12/1/2027');
  await page.setViewportSize(LAPTOP.viewport);
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(page.getByText('08:00 – 18:30')).toBeVisible();

  const day = { opens: '08:00', closes: '18:30' };
  expect(await operator.must('GET', `/garages/${id}`)).toMatchObject({
    hours: [day, day, day, day, day, null, null],
    closedDays: ['2027-01-12'],
    bays: 3,
    services: [{ name: 'service' }, { name: 'brakes', priceFromTzs: 45000 }],
  });
});

test('a review reaches the garage live, is answered, and can be changed', async ({
  server,
  openAs,
}) => {
  const [owner, operator] = [await server.signUp(), await server.signUp()];
  const garage = await addProvider(server.app, operator, 'garage');
  const form = `/review/sample/${addSampleJob(server.app, owner, garage).subjectId}`;
  const [page, dashboard] = [await openAs(owner, form), await openAs(operator, '/garage/reviews')];
  await expect(dashboard.getByText('No reviews yet')).toBeVisible();

  await press(page, 'Send review');
  await expect(page.getByText('Choose from 1 to 5 stars.')).toBeVisible();
  await radio(page, '4 stars').click();
  await page.getByLabel('Comment').fill('Ready on time, at the price we agreed.');
  await press(page, 'Send review');

  await press(dashboard, 'Reply');
  await dashboard.getByLabel('Your reply').fill('Karibu tena.');
  await press(dashboard, 'Publish reply');
  await expect(button(dashboard, 'Edit reply')).toBeVisible();

  await page.goto(`/app${form}`);
  await radio(page, '5 stars').click();
  await press(page, 'Save');
  await expect(dashboard.getByText('5.0')).toBeVisible();
  await page.goto(`/app/garages/${garage.id}`);
  await expect(page.getByText('Karibu tena.')).toBeVisible();
  await expect(page.getByText('1 review', { exact: true })).toBeVisible();
});
