import { createBookingWorld } from '../server/samples/bookings.js';
import { LAPTOP } from './support/devices.js';
import { button, checkbox, dialog, field, press, radio, shown, tab } from './support/page.js';
import { expect, expectAccessible, test } from './support/test.js';

const CUSTOMER = { customerName: 'Sample customer', customerPhone: '+255700000301' };

test('a walk-in takes two fields, waits for a bay, and is finished', async ({ server, openAs }) => {
  const { operator, walkIn } = await createBookingWorld(server);
  const first = await walkIn({ plate: 'T100AAA' }, 'in_progress');
  await walkIn({ plate: 'T200AAA' }, 'in_progress');
  const page = await openAs(operator, '/garage');
  await expect(shown(page, 'T 200 AAA')).toBeVisible();
  await press(page, 'New job');
  await expect(field(page, 'Plate')).toBeFocused();
  await page.keyboard.type('t555abc');
  await field(page, 'Work').fill('Horn');
  await press(page, 'Add to the board');
  await expect(shown(page, 'T 555 ABC')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Start work');
  await press(dialog(page), 'Let it wait');
  await operator.must('PATCH', `/job-cards/${first.id}`, { status: 'cancelled' });
  await press(page, 'Start work');
  await tab(page, /In bays/).click();
  await expect(page.getByText('No vehicle is waiting')).toBeHidden();
  await press(page, /Horn/);
  await press(page, 'Write a quote');
  await field(page, 'Item 1').fill('New horn');
  await field(page, 'Price of item 1').fill('30k');
  await page.getByRole('switch', { name: 'Agreed in person' }).click();
  await press(page, 'Save');
  await expect(page.getByText('approved a bill of up to TSh 30,000')).toBeVisible();
  await press(page, 'Change the details');
  await field(page, 'Odometer on arrival').fill('90000');
  await press(page, 'Save');
  await expect(shown(page, '90,000 km')).toBeVisible();
  await press(page, 'Complete');
  await expect(field(page, 'Odometer')).toHaveValue('90,000');
  await field(page, 'Work done').fill('Oil and filter');
  await expect(checkbox(page, 'Oil change')).toBeChecked();
  await field(page, 'Odometer').clear();
  await press(page, 'Finish and record');
  const stored = async () => (await operator.must('GET', '/job-cards?state=ended')).items;
  await expect
    .poll(stored)
    .toContainEqual(
      expect.objectContaining({ plate: 'T555ABC', costTzs: 30_000, odometerKm: null }),
    );
});

test('a returning plate brings its customer, and a call gets a slot', async ({
  server,
  openAs,
}) => {
  const { operator, walkIn } = await createBookingWorld(server);
  await walkIn(CUSTOMER, 'in_progress', 'completed');
  const page = await openAs(operator, '/garage');
  await press(page, 'Search a plate');
  await page.getByRole('searchbox').fill('907');
  await expect(button(page, /Noise in front wheel/)).toBeVisible();
  await press(page, 'Back');

  await press(page, 'New job');
  await field(page, 'Plate').fill('T907CBA');
  await expect(field(page, 'Customer’s phone')).toHaveValue('0700 000 301');
  await expect(shown(page, 'Oil and filter')).toBeVisible();
  await field(page, 'Plate').fill('T907CBB');
  await expect(field(page, 'Customer’s name')).toHaveValue('');
  await field(page, 'Plate').fill('T907CBA');
  await expect(field(page, 'Customer’s name')).toHaveValue('Sample customer');
  await press(page, 'Routine service');
  await page.getByRole('switch', { name: /Coming later/ }).click();
  await press(page, 'Add to the board');
  await radio(page, '15:00').click();
  await press(page, 'Add to the board');
  await expect(shown(page, 'Wed 6 Jan · 15:00')).toBeVisible();
  const { items } = await operator.must('GET', '/job-cards?state=open');
  expect(items).toMatchObject([{ ...CUSTOMER, origin: 'call', serviceName: 'service' }]);
});

test('a laptop shows columns, which stay readable offline', async ({ server, openAs }) => {
  const { operator, walkIn, book } = await createBookingWorld(server);
  await book({ serviceName: 'repairs' });
  await book({}, 'accepted');
  await walkIn({ plate: 'T100AAA', description: 'Oil' }, 'in_progress', 'completed');
  await walkIn({ plate: 'T218BKL', description: 'Clutch' }, 'in_progress', 'awaiting_parts');
  await walkIn(CUSTOMER);
  const page = await openAs(operator, '/garage', LAPTOP);
  async function expectBoard() {
    for (const [name, text] of [
      ['To answer · 1', 'Other repairs'],
      ['Waiting · 1', 'Noise in front wheel'],
      ['In the bays · 1 of 2', 'Clutch'],
      ['Done', 'T 100 AAA'],
    ]) {
      await expect(page.getByRole('region', { name }).getByText(text)).toBeVisible();
    }
  }
  await expectBoard();
  await expectAccessible(page);

  await page.context().route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.reload();
  await expectBoard();
  await press(page, 'New job');
  await field(page, 'Plate').fill('T555ABC');
  await field(page, 'Work').fill('Horn');
  await press(page, 'Add to the board');
  await expect(page.getByRole('alert').filter({ hasText: /connection/ })).toBeVisible();
  await expect(field(page, 'Work')).toHaveValue('Horn');
});
