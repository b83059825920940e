import {
  addApplication,
  addProvider,
  decideAsAdmin,
} from '../server/features/providers/samples.js';
import { addSampleJob } from '../server/features/reviews/samples.js';
import { expect, expectAccessible, shot, test } from './support/test.js';

const IN_DAR = { geolocation: { latitude: -6.79, longitude: 39.23 } };
const KARIAKOO = { address: 'Kariakoo, Dar es Salaam', lat: -6.8204, lng: 39.2758 };
const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

test('check 4: an unapproved provider is hidden', async ({ server, openAs }) => {
  const { app } = server;
  const far = { businessName: 'Sample Tyre Centre', ...KARIAKOO };
  await addProvider(app, await server.signUp(), 'garage', far);
  const near = { businessName: 'Sample New Garage' };
  const pending = await addApplication(app, await server.signUp(), 'garage', near);

  const page = await openAs(await server.signUp(), '/services', IN_DAR);
  await button(page, /Find a garage/).click();
  await expect(button(page, /Verified/)).toHaveText([/Sample Tyre Centre.*6\.1 km.*Open now/]);
  await expect(page.getByText('Sample New Garage')).toHaveCount(0);

  await decideAsAdmin(app, pending);
  await page.reload();
  await expect(button(page, /Verified/)).toHaveText([/Sample New Garage/, /Sample Tyre Centre/]);
  await expectAccessible(page);
  await shot(page, 'garage-search');

  await button(page, 'Show map').click();
  await button(page, 'Sample Tyre Centre').click();
  await expect(button(page, /Verified/)).toHaveText([/Sample Tyre Centre/]);
  await expectAccessible(page);
  await shot(page, 'garage-map');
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

  const options = { language: 'sw', viewport: { width: 320, height: 640 } };
  const page = await openAs(await server.signUp(), '/garages', options);
  await expect(page.getByText('Programu haijaruhusiwa kujua ulipo.')).toBeVisible();
  await shot(page, 'garage-no-location-sw');
  await page.getByRole('searchbox').fill('ALUSHA');
  await button(page, /Arusha City/).click();
  await expect(button(page, /Imethibitishwa/)).toHaveText([/Safari Motors/, /Sample garage/]);
  await page.getByRole('radio', { name: 'Breki' }).click();
  await expect(button(page, /Imethibitishwa/)).toHaveText([/Safari.*Breki.*TSh 45,000/]);
  await shot(page, 'garage-search-sw');

  await button(page, /Imethibitishwa/).click();
  await expect(page.getByText('saa 2:00 asubuhi (08:00)')).toBeVisible();
  await expectAccessible(page);
  await page.getByText('saa 2:00 asubuhi (08:00)').scrollIntoViewIfNeeded();
  await shot(page, 'garage-profile-sw');

  await page.goto('/app/garages');
  await expect(button(page, /Karibu na Arusha/)).toBeVisible();
});

test('a garage sets its services and hours', async ({ server, openAs }) => {
  const operator = await server.signUp();
  const { id } = await addProvider(server.app, operator, 'garage');
  const page = await openAs(operator, '/garage/profile');

  await button(page, 'Add a service').click();
  await button(page, 'Brakes').click();
  await page.getByLabel('Price from').fill('45,000/=');
  await shot(page, 'garage-service-sheet');
  await button(page, 'Save').click();
  await expect(button(page, /Brakes.*from TSh 45,000/)).toBeVisible();
  await button(page, 'Remove Other repairs').click();
  await expect(button(page, 'Remove Other repairs')).toHaveCount(0);

  await button(page, 'Edit hours and bays').click();
  await page.getByLabel('Monday: Closes').fill('5');
  await button(page, 'Save').click();
  await expect(page.getByText('Closing must be after opening')).toBeVisible();
  await shot(page, 'garage-hours');
  await page.getByLabel('Monday: Closes').fill('6.30 pm');
  await button(page, 'Use these times for every day').click();
  await page.getByRole('switch', { name: 'Saturday' }).click();
  await button(page, 'Increase: Bays').click();
  await page.getByLabel('Closed day', { exact: true }).fill('12/1/2027');
  await page.setViewportSize({ width: 1280, height: 800 });
  await expectAccessible(page);
  await shot(page, 'garage-hours-laptop');
  await button(page, 'Save').click();
  await expect(page.getByText('08:00 – 18:30')).toBeVisible();
  await shot(page, 'garage-settings-laptop');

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

  await button(page, 'Send review').click();
  await expect(page.getByText('Choose from 1 to 5 stars.')).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Comment').fill('Ready on time, at the price we agreed.');
  await shot(page, 'review-form');
  await button(page, 'Send review').click();

  await button(dashboard, 'Reply').click();
  await dashboard.getByLabel('Your reply').fill('Karibu tena.');
  await button(dashboard, 'Publish reply').click();
  await expect(button(dashboard, 'Edit reply')).toBeVisible();
  await shot(dashboard, 'garage-reviews');

  await page.goto(`/app${form}`);
  await page.getByRole('radio', { name: '5 stars' }).click();
  await button(page, 'Save').click();
  await expect(dashboard.getByText('5.0')).toBeVisible();
  await page.goto(`/app/garages/${garage.id}`);
  await expect(page.getByText('Karibu tena.')).toBeVisible();
  await expect(page.getByText('1 review', { exact: true })).toBeVisible();
  await shot(page, 'garage-profile');
});
