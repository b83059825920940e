import { instantInTanzania } from '../domain/time.js';
import { createBookingWorld } from '../server/samples/bookings.js';
import { addSupplier } from '../server/samples/parts.js';
import { addVehicle } from '../server/samples/vehicles.js';
import { dialog, field, press, radio, shown } from './support/page.js';
import { expect, test } from './support/test.js';

/** Presses `label`. The request reaches the server, and its reply does not come back. */
async function pressAndLoseReply(page, label, url) {
  await page.context().route(url, async (route) => {
    if (route.request().method() === 'GET') return route.fallback();
    await route.fetch();
    return route.abort();
  });
  await press(page, label);
  await expect(shown(page, /we do not know whether this arrived/)).toBeVisible();
  await page.context().unroute(url);
}

test('a quote and a bill are corrected after a lost reply', async ({ server, openAs }) => {
  const { owner, operator, book } = await createBookingWorld(server);
  const path = `/bookings/${(await book({}, 'accepted', 'in_progress')).id}`;
  const page = await openAs(operator, `/garage${path}/quote`);
  await field(page, 'Item 1').fill('Clutch');
  await field(page, 'Price of item 1').fill('1500000');
  await pressAndLoseReply(page, 'Send to the owner', /\/quotes$/);
  await field(page, 'Price of item 1').fill('150000');
  await press(page, 'Send to the owner');
  await expect(dialog(page)).toContainText('Arrived: Clutch TSh 1,500,000');
  await press(page, 'Use my change');
  const lastQuote = async () => (await owner.must('GET', path)).quotes.at(-1);
  await expect.poll(lastQuote).toMatchObject({ totalTzs: 150_000 });

  await owner.must('PATCH', `${path}/quotes/${(await lastQuote()).id}`, { status: 'approved' });
  await page.goto(`/app/garage${path}/finish`);
  await field(page, 'Odometer').fill('128500');
  await pressAndLoseReply(page, 'Finish and record', /\/bookings\/[^/]+$/);
  await field(page, 'Bill').fill('140000');
  await press(page, 'Finish and record');
  await expect(dialog(page)).toContainText('Arrived: TSh 150,000');
  await press(page, 'Use my change');
  const records = async () => (await owner.must('GET', '/service-records')).items;
  await expect.poll(records).toMatchObject([{ costTzs: 140_000, odometerKm: 128_500 }]);
});

test('a cart changed after a lost reply and a restart orders once', async ({ server, openAs }) => {
  const pads = await (await addSupplier(server.app, await server.signUp())).addPart({ stock: 5 });
  const owner = await server.signUp();
  const page = await openAs(owner, `/parts/${pads.id}`);
  await press(page, 'Add to cart');
  await press(page, 'View cart');
  await pressAndLoseReply(page, /Place order/, /\/orders$/);
  await page.reload();
  await press(page, 'Increase: Front brake pads');
  await press(page, 'Place order · TSh 170,000');
  await expect(dialog(page)).toContainText('Arrived: Front brake pads 1 × TSh 85,000');
  await press(page, 'Use my change');
  await page.waitForURL(/\/app\/orders\//);
  const { items } = await owner.must('GET', '/orders?state=open');
  expect(items).toMatchObject([{ totalTzs: 170_000 }]);
});

test('a booking keeps its time until another can be had', async ({ server, openAs }) => {
  const { owner, operator, garage, request } = await createBookingWorld(server);
  await operator.must('PATCH', `/garages/${garage.id}`, { bays: 1 });
  const page = await openAs(owner, `/garages/${garage.id}`);
  await press(page, /^Routine service/);
  await radio(page, 'Thursday 7 January').click();
  await radio(page, '13:00').click();
  await pressAndLoseReply(page, 'Request booking', /\/bookings$/);
  const open = async () => (await owner.must('GET', '/bookings?state=open')).items;
  const at = (time) => [{ slotStart: instantInTanzania('2027-01-07', time) }];

  await radio(page, '08:00').click();
  await press(page, 'Request booking');
  await expect(dialog(page)).toContainText('Your earlier try did arrive');
  const rival = await server.signUp();
  await rival.create('/bookings', { ...request, vehicleId: (await addVehicle(rival)).id });
  await press(page, 'Use my change');
  await expect(shown(page, /That time has just been taken/)).toBeVisible();
  expect(await open()).toMatchObject(at('13:00'));

  await radio(page, '10:00').click();
  await press(page, 'Request booking');
  await press(page, 'Use my change');
  await expect(shown(page, /Waiting for the garage to answer/)).toBeVisible();
  expect(await open()).toMatchObject(at('10:00'));
});
