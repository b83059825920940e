import { createBookingWorld } from '../server/features/bookings/samples.js';
import { expect, expectAccessible, shot, test } from './support/test.js';

const LAPTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };
const POLL = 15_000;
const OWNER = { displayName: 'Sample owner', phone: '+255700000201' };

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const tab = (page, name) => page.getByRole('tab', { name });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const inDialog = (page) => page.getByRole('dialog');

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

    await phone.getByRole('radio', { name: /14:00/ }).click();
    await button(phone, 'Request booking').click();
    await expect(phone.getByText('Waiting for the garage to answer')).toBeVisible();

    await sees(desk, button(desk, 'Accept'));
    await button(desk, 'Accept').click();
    await expect(desk.getByText('No requests are waiting')).toBeVisible();
    await sees(phone, phone.getByText('Bring the vehicle on'));

    await tab(desk, /Today.*1/).click();
    await button(desk, 'Start work').click();
    await expect(button(desk, 'Complete')).toBeVisible();
    await sees(phone, phone.getByText('The garage is working on your vehicle.'));

    await button(desk, 'Complete').click();
    await field(desk, 'Bill').fill('95,000/=');
    await field(desk, 'Odometer').fill('128500');
    await field(desk, 'Work done').fill('Oil and filter');
    await button(desk, 'Finish and record').click();
    await expect(tab(desk, /Done.*1/)).toBeVisible();

    await sees(phone, phone.getByRole('radio', { name: '4 stars' }));
    await button(inDialog(phone), 'Close').click();
    await button(phone, 'See the service record').click();
    await expect(phone.getByText(/Confirmed by/).filter({ visible: true })).toBeVisible();
    const { items } = await owner.must('GET', '/service-records');
    expect(items).toMatchObject([{ costTzs: 95_000, odometerKm: 128_500, garageId: garage.id }]);
    expect(server.app.websocketServer.clients.size).toBe(isCut ? 0 : 2);
  };

test('the owner sees each status live, and gets a record', followToRecord({ isCut: false }));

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

  await button(page, 'Write a quote').click();
  await field(page, 'Item 1').fill('Front pads');
  await field(page, 'Price of item 1').fill('85k');
  await button(page, 'Send to the owner').click();
  await expect(shown(page, 'Awaiting answer')).toBeVisible();
  await answerLast('declined');
  await expect(page.getByText('No quote is approved')).toBeVisible();

  await button(page, 'Revise the quote').click();
  await expect(field(page, 'Price of item 1')).toHaveValue('85,000');
  await field(page, 'Price of item 1').fill('70000');
  await button(page, 'Add a part or labour').click();
  await button(page, 'Add a part or labour').click();
  await field(page, 'Item 3').fill('Labour');
  await field(page, 'Price of item 3').fill('25,000');
  await button(page, 'Remove item 2').click();
  await expect(shown(page, 'TSh 95,000')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'quote-form');
  await button(page, 'Send to the owner').click();
  await expect(shown(page, 'Awaiting answer')).toBeVisible();
  await answerLast('approved');
  await expect(page.getByText('approved a bill of up to TSh 95,000')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Complete').click();
  await expect(field(page, 'Work done')).toHaveValue('Front pads, Labour');
  await field(page, 'Bill').fill('95001');
  await field(page, 'Odometer').fill('12850');
  await button(page, 'Finish and record').click();
  await expect(page.getByText('more than the approved quote')).toBeVisible();
  await shot(page, 'completion-form');
  await field(page, 'Bill').fill('90000');
  await button(page, 'Finish and record').click();
  await expect(page.getByText('The vehicle had 128,000 km')).toBeVisible();
  await button(page, 'Yes, save it').click();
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
  await button(phone, 'Invitations').click();
  await expect(phone.getByText('No invitations are waiting')).toBeVisible();

  await button(desk, 'Invite a mechanic').click();
  await inDialog(desk).getByRole('textbox').fill('0700000202');
  await button(desk, 'Invite').click();
  await expect(button(desk, 'Withdraw the invitation to 0700 000 202')).toBeVisible();
  await expect(button(phone, 'Accept')).toBeVisible();
  await shot(phone, 'invitations');
  await button(phone, 'Accept').click();
  await expect(button(desk, 'Remove Sample mechanic')).toBeVisible();
  await button(phone, 'Back').click();
  await phone.getByRole('radio', { name: 'Mechanic' }).click();
  await expect(phone.getByText('No jobs are assigned to you')).toBeVisible();

  await tab(desk, 'Bookings').click();
  await tab(desk, /Later.*2/).click();
  await button(desk, /Other repairs/).click();
  await desk.getByRole('radio', { name: 'Sample mechanic' }).click();
  await button(phone, 'Start work').click();
  await expect(button(desk, 'Wait for parts')).toBeVisible();
  await expect(phone.getByText('Routine service')).toHaveCount(0);
  await expectAccessible(phone);
  await button(phone, /Other repairs/).click();
  await expect(shown(phone, '128,000 km')).toBeVisible();
  await expect(button(phone, /quote|Cancel/)).toHaveCount(0);

  await button(desk, 'Back').click();
  await tab(desk, 'Mechanics').click();
  await button(desk, 'Remove Sample mechanic').click();
  await button(desk, 'Remove').click();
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
    await button(page, action).click();
    await inDialog(page).getByRole('textbox').fill(reason);
    await button(inDialog(page), action).click();
  };
  await expect(button(page, 'Wait for parts')).toBeVisible();
  await expectAccessible(page);
  await giveReason('Decline', 'The lift is broken');
  await expect(page.getByText('No requests are waiting')).toBeVisible();

  await owner.create(`/bookings/${started.id}/cancel-request`, { reason: 'I am travelling' });
  await expect(shown(page, 'Owner asks to cancel')).toBeVisible();
  await button(page, /Routine service/).click();
  await expect(shown(page, 'I am travelling')).toBeVisible();
  await giveReason('Cancel booking', 'As you asked');
  await expect(button(page, 'Wait for parts')).toHaveCount(0);
  const seenByOwner = ({ id }) => owner.must('GET', `/bookings/${id}`);
  expect([await seenByOwner(request), await seenByOwner(started)]).toMatchObject([
    { status: 'declined', reason: 'The lift is broken' },
    { status: 'cancelled', reason: 'As you asked' },
  ]);

  await button(page, 'Back').click();
  await button(page, 'Block or free a bay').click();
  await button(page, 'Block a bay').click();
  await button(page, '3 hours').click();
  await field(page, 'What for').fill('Walk-in');
  await button(page, 'Save').click();
  await expect(button(page, 'Free the bay')).toBeVisible();
  const freeAtNoon = async () => {
    const { items } = await owner.must('GET', `/garages/${garage.id}/slots?date=2027-01-06`);
    return items.find(({ start }) => start === '2027-01-06T09:00:00.000Z').free;
  };
  expect(await freeAtNoon()).toBe(1);
  await button(page, 'Free the bay').click();
  await expect(page.getByText('No bay is blocked')).toBeVisible();
  expect(await freeAtNoon()).toBe(2);
});
