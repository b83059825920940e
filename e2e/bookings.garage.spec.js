import { createBookingWorld } from '../server/samples/bookings.js';
import { LAPTOP } from './support/devices.js';
import { button, dialog, field, press, radio, shown, tab } from './support/page.js';
import { expect, expectAccessible, test } from './support/test.js';

const POLL = 15_000;
const OWNER = { displayName: 'Sample owner', phone: '+255700000201' };

const refuseSockets = (app) =>
  app.addHook('onRequest', async ({ url }, reply) => {
    if (url.startsWith('/ws?')) await reply.code(503).send();
  });

const followToRecord =
  ({ isCut }) =>
  async ({ server, openAs }) => {
    const { owner, operator, garage } = await createBookingWorld(server, { ownerFields: OWNER });
    const sees = async (page, locator) => {
      if (isCut) await page.clock.fastForward(POLL);
      await expect(locator).toBeVisible();
    };
    const [desk, phone] = await Promise.all([
      openAs(operator, '/garage'),
      openAs(owner, `/garages/${garage.id}/book?service=service`),
    ]);
    await expect(desk.getByText('No requests are waiting')).toBeVisible();

    await radio(phone, /14:00/).click();
    await press(phone, 'Request booking');
    await expect(phone.getByText('Waiting for the garage to answer')).toBeVisible();

    await sees(desk, button(desk, 'Accept'));
    await press(desk, 'Accept');
    await expect(desk.getByText('No requests are waiting')).toBeVisible();
    await sees(phone, phone.getByText('Bring the vehicle on'));

    await tab(desk, /Waiting.*1/).click();
    await press(desk, 'Start work');
    await tab(desk, /In bays.*1/).click();
    await expect(button(desk, 'Complete')).toBeVisible();
    await sees(phone, phone.getByText('The garage is working on your vehicle.'));

    await press(desk, 'Complete');
    await field(desk, 'Bill').fill('95,000/=');
    await field(desk, 'Odometer').fill('128500');
    await field(desk, 'Work done').fill('Oil and filter');
    await press(desk, 'Finish and record');
    await expect(tab(desk, 'In bays')).toBeVisible();

    await sees(phone, radio(phone, '4 stars'));
    await press(dialog(phone), 'Close');
    await press(phone, 'See the service record');
    await expect(phone.getByText(/Confirmed by/).filter({ visible: true })).toBeVisible();
    const { items } = await owner.must('GET', '/service-records');
    expect(items).toMatchObject([{ costTzs: 95_000, odometerKm: 128_500, garageId: garage.id }]);
    expect(server.app.websocketServer.clients.size).toBe(isCut ? 0 : 2);
  };

test(
  'acceptance check 3: the owner sees each status live, and gets a record',
  followToRecord({ isCut: false }),
);

test.describe('with the socket cut', () => {
  test.use({ serverOptions: { prepare: refuseSockets } });
  test('both sides follow by polling', followToRecord({ isCut: true }));
});

test('a quote is revised, approved, and limits the bill', async ({ server, openAs }) => {
  const { owner, operator, book } = await createBookingWorld(server, { ownerFields: OWNER });
  const { id } = await book({ notes: 'Noise at the front left' }, 'accepted', 'in_progress');
  const answerLast = async (status) => {
    const { quotes } = await owner.must('GET', `/bookings/${id}`);
    await owner.must('PATCH', `/bookings/${id}/quotes/${quotes.at(-1).id}`, { status });
  };
  const page = await openAs(operator, `/garage/bookings/${id}`);
  await expect(shown(page, 'Noise at the front left')).toBeVisible();
  await expect(shown(page, '0700 000 201')).toBeVisible();

  await press(page, 'Write a quote');
  await field(page, 'Item 1').fill('Front pads');
  await field(page, 'Price of item 1').fill('85k');
  await press(page, 'Send to the owner');
  await expect(shown(page, 'Awaiting answer')).toBeVisible();
  await answerLast('declined');
  await expect(page.getByText('No quote is approved')).toBeVisible();

  await press(page, 'Revise the quote');
  await expect(field(page, 'Price of item 1')).toHaveValue('85,000');
  await field(page, 'Price of item 1').fill('70000');
  await press(page, 'Add a part or labour');
  await press(page, 'Add a part or labour');
  await field(page, 'Item 3').fill('Labour');
  await field(page, 'Price of item 3').fill('25,000');
  await press(page, 'Remove item 2');
  await expect(shown(page, 'TSh 95,000')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Send to the owner');
  await expect(shown(page, 'Awaiting answer')).toBeVisible();
  await answerLast('approved');
  await expect(page.getByText('approved a bill of up to TSh 95,000')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Complete');
  await expect(field(page, 'Work done')).toHaveValue('Front pads, Labour');
  await field(page, 'Bill').fill('95001');
  await field(page, 'Odometer').fill('12850');
  await press(page, 'Finish and record');
  await expect(page.getByText('more than the approved quote')).toBeVisible();
  await field(page, 'Bill').fill('90000');
  await press(page, 'Finish and record');
  await expect(page.getByText('The vehicle had 128,000 km')).toBeVisible();
  await press(page, 'Yes, save it');
  await expect(shown(page, 'TSh 90,000')).toBeVisible();
  await expect(button(page, 'Revise the quote')).toHaveCount(0);
});

test('a mechanic is invited, assigned and removed', async ({ server, openAs }) => {
  const { operator, book } = await createBookingWorld(server);
  const mechanic = await server.signUp({ displayName: 'Sample mechanic', phone: '+255700000202' });
  await book({ serviceName: 'repairs' }, 'accepted');
  await book({}, 'accepted');
  const [desk, phone] = await Promise.all([
    openAs(operator, '/garage/mechanics'),
    openAs(mechanic, '/account'),
  ]);
  await press(phone, 'Invitations');
  await expect(phone.getByText('No invitations are waiting')).toBeVisible();

  await press(desk, 'Invite a mechanic');
  await dialog(desk).getByRole('textbox').fill('0700000202');
  await press(desk, 'Invite');
  await press(desk.getByRole('dialog', { name: 'Send the link' }), 'Close');
  await expect(button(desk, 'Withdraw the invitation to 0700 000 202')).toBeVisible();
  await press(phone, 'Accept');
  await expect(button(desk, 'Remove Sample mechanic')).toBeVisible();
  await expect(phone.getByText('No jobs are assigned to you')).toBeVisible();

  await tab(desk, 'Board').click();
  await tab(desk, 'Waiting').click();
  await press(desk, /Other repairs/);
  await radio(desk, 'Sample mechanic').click();
  await press(phone, 'Start work');
  await expect(button(desk, 'Wait for parts')).toBeVisible();
  await expect(phone.getByText('Routine service')).toHaveCount(0);
  await press(phone, /Other repairs/);
  await expect(shown(phone, '128,000 km')).toBeVisible();
  await expect(button(phone, /quote|Cancel/)).toHaveCount(0);

  await press(desk, 'Back');
  await tab(desk, 'Mechanics').click();
  await press(desk, 'Remove Sample mechanic');
  await press(desk, 'Remove');
  await expect(desk.getByText('No mechanics yet')).toBeVisible();
  await expect(phone.getByText('Add your first vehicle')).toBeVisible();
  await expect(phone.getByText('Other repairs')).toHaveCount(0);
});

test('on a laptop, a garage declines, cancels and blocks a bay', async ({ server, openAs }) => {
  const { owner, operator, garage, book } = await createBookingWorld(server);
  const request = await book({ serviceName: 'repairs' });
  const started = await book({}, 'accepted', 'in_progress');
  const page = await openAs(operator, '/garage', LAPTOP);
  const giveReason = async (action, reason) => {
    await press(page, action);
    await dialog(page).getByRole('textbox').fill(reason);
    await press(dialog(page), action);
  };
  await expect(button(page, 'Wait for parts')).toBeVisible();
  await expectAccessible(page);
  await giveReason('Decline', 'The lift is broken');
  await expect(page.getByText('No requests are waiting')).toBeVisible();

  await owner.create(`/bookings/${started.id}/cancel-request`, { reason: 'I am travelling' });
  await expect(button(page, 'Keep the booking')).toHaveCount(2);
  await button(page, /Routine service/)
    .first()
    .click();
  await expect(button(page, 'Keep the booking')).toHaveCount(1);
  await giveReason('Keep the booking', 'The engine is open');
  await expect(button(page, 'Keep the booking')).toHaveCount(0);
  await giveReason('Cancel booking', 'As you asked');
  await expect(button(page, 'Wait for parts')).toHaveCount(0);
  const seenByOwner = ({ id }) => owner.must('GET', `/bookings/${id}`);
  expect([await seenByOwner(request), await seenByOwner(started)]).toMatchObject([
    { status: 'declined', reason: 'The lift is broken' },
    { status: 'cancelled', reason: 'As you asked' },
  ]);

  await press(page, 'Back');
  await tab(page, 'Garage').click();
  await press(page, 'Block or free a bay');
  await press(page, 'Block a bay');
  await press(page, '3 hours');
  await field(page, 'What for').fill('Broken lift');
  await press(page, 'Save');
  await expect(button(page, 'Free the bay')).toBeVisible();
  const freeAtNoon = async () => {
    const { items } = await owner.must('GET', `/garages/${garage.id}/slots?date=2027-01-06`);
    return items.find(({ start }) => start === '2027-01-06T09:00:00.000Z').free;
  };
  expect(await freeAtNoon()).toBe(1);
  await press(page, 'Free the bay');
  await expect(page.getByText('No bay is blocked')).toBeVisible();
  expect(await freeAtNoon()).toBe(2);
});

test('a closed day puts a booking in doubt, and the two agree a new time', async ({
  server,
  openAs,
}) => {
  const { owner, operator, book } = await createBookingWorld(server);
  const { id } = await book({}, 'accepted');
  const [desk, phone] = await Promise.all([
    openAs(operator, '/garage/hours'),
    openAs(owner, `/bookings/${id}`),
  ]);
  await field(desk, 'Closed day').fill('7/1/2027');
  await press(desk, 'Save');
  await expect(shown(desk, 'You are now closed at this time')).toBeVisible();
  await expect(shown(phone, 'Time in doubt')).toBeVisible();
  await expect(phone.getByText('Bring the vehicle on')).toBeHidden();
  await expectAccessible(desk);

  await press(desk, 'Propose another time');
  await radio(desk, 'Friday 8 January').click();
  await radio(desk, '09:00').click();
  await press(desk, 'Propose');
  await expect(desk.getByText('No requests are waiting')).toBeVisible();
  await press(phone, 'Agree');
  await expect(phone.getByText('Bring the vehicle on Fri 8 Jan, 09:00')).toBeVisible();
});
