import { COUNTDOWN_SECONDS } from '../domain/emergencies/emergency.js';
import { MINUTE, SECOND } from '../domain/time.js';
import { addResponder, askForHelp, kmNorth } from '../server/samples/emergencies.js';
import { shareVehicle } from '../server/samples/sharing.js';
import { addVehicle } from '../server/samples/vehicles.js';
import { SMALL_IN_SWAHILI } from './support/devices.js';
import { button, dialog, press, radio } from './support/page.js';
import { expect, expectAccessible, test } from './support/test.js';

const coordinatesAt = (km) => ({ latitude: kmNorth(km).lat, longitude: kmNorth(km).lng });
const at = (km) => ({ geolocation: coordinatesAt(km) });
const redButton = (page, name = 'Emergency') =>
  button(page, name).or(page.getByRole('tab', { name }));

/** Stops the page's clock first, so that the countdown cannot run out under a slow test. */
async function startCountdown(page, control) {
  await expect(control).toBeVisible();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10 * SECOND);
  await control.click();
  const isOpenAfterAMoment = () => page.clock.runFor(100).then(() => dialog(page).isVisible());
  await expect.poll(isOpenAfterAMoment, { intervals: [50] }).toBe(true);
  await page.clock.runFor(SECOND);
}

async function waitOutCountdown(page) {
  await page.clock.fastForward(COUNTDOWN_SECONDS * SECOND);
  await page.clock.resume();
}

const requestsOf = async (owner) => (await owner.must('GET', '/emergencies')).items;

test('offline, the red button offers the call, and the request goes when the network returns', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.signUp(), '/', at(0));
  await expect(redButton(page)).toBeVisible();
  await page.context().setOffline(true);
  await redButton(page).click();
  await expect(button(page, 'Call the police: 112')).toBeVisible();
  await expect(page.getByText('Asking for a responder needs a connection.')).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(button(page, 'Send now')).toBeVisible();
  await page.context().setOffline(true);
  await press(page, 'Send now');
  await expect(page.getByText('your request goes when the network returns')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('No responder is available')).toBeVisible();
  await expect(button(page, 'Fire and rescue: 114')).toBeVisible();
});

test('acceptance check 7: with no responder, the request is unassigned', async ({
  server,
  openAs,
}) => {
  const owner = await server.signUp();
  // A page that is loaded again must not ask for help by itself.
  const page = await openAs(owner, '/emergency', at(0));
  await startCountdown(page, button(page, 'Ask for help'));
  await press(page, 'Cancel');
  await page.clock.resume();
  await expect(button(page, 'Call the police: 112')).toHaveCount(0);
  expect(await requestsOf(owner)).toEqual([]);

  await startCountdown(page, redButton(page));
  await expect(radio(page, 'Other')).toBeChecked();
  await waitOutCountdown(page);
  await expect(page.getByText('No responder is available')).toBeVisible();
  await expect(button(page, 'Call the police: 112')).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  expect(await requestsOf(owner)).toMatchObject([
    { status: 'unassigned', type: 'other', ...kmNorth(0) },
  ]);

  await page.goto('/app/');
  await addResponder(server, 1);
  await press(page, 'Retry');
  await expect(page.getByText('Looking for a responder')).toBeVisible();
});

test('acceptance check 8: the nearer declines, the other comes, and pings run to the end', async ({
  server,
  openAs,
}) => {
  const near = await openAs(await addResponder(server, 1, 'Sample Near'), '/responder', at(1));
  const far = await openAs(
    await addResponder(server, undefined, 'Sample Far'),
    '/responder',
    at(4),
  );
  await far.getByRole('switch', { name: 'On duty' }).click();
  await expect(far.getByText('Waiting for a request')).toBeVisible();

  const account = await server.signUp({ phone: '+255754123456' });
  const vehicle = await addVehicle(account);
  const owner = await openAs(account, '/', at(0));
  await expect(button(owner, 'Show papers')).toBeVisible();
  await startCountdown(owner, redButton(owner).last());
  await radio(owner, 'Flat tyre').click();
  await waitOutCountdown(owner);
  await expect(owner.getByText('Looking for a responder')).toBeVisible();
  const [request] = await requestsOf(account);
  expect(request).toMatchObject({ type: 'flat_tyre', plate: vehicle.plate });
  await expect(near.getByText('1.0 km away')).toBeVisible();
  await press(near, 'Decline');
  await press(far, 'Accept');
  await expect(owner.getByText('Sample Far')).toBeVisible();
  await expect(owner.getByText('4.0 km away')).toBeVisible();
  await expect(button(owner, 'Call responder')).toBeVisible();
  await press(far, 'I am on my way');

  async function moveTo(page, km) {
    await page.context().setGeolocation(coordinatesAt(km));
    await page.clock.fastForward(10_000);
  }
  await moveTo(far, 3);
  await expect(owner.getByText('3.0 km away')).toBeVisible();
  await expectAccessible(far);

  await owner.waitForURL(`**/emergencies/${request.id}`);
  await owner.goBack();
  await expect(button(owner, 'Call responder')).toHaveCount(0);
  await moveTo(owner, 1);
  await expect(far.getByText('2.0 km away')).toBeVisible();
  await redButton(owner).last().click();
  await press(far, 'I have arrived');
  await press(far, 'Mark as resolved');
  await expect(far.getByText('Waiting for a request')).toBeVisible();
  await expect(button(owner, 'Send review')).toBeVisible();

  await owner.evaluate(() => {
    navigator.geolocation.getCurrentPosition = () => (window.wasLocated = true);
  });
  await owner.clock.fastForward(10_000);
  await owner.getByRole('radio', { name: '5 stars' }).click();
  await press(owner, 'Send review');
  await expect(button(owner, 'Edit your review')).toBeVisible();
  expect(await owner.evaluate(() => window.wasLocated)).toBeUndefined();
});

test('with the socket down, a responder polls, accepts and pings', async ({ server, openAs }) => {
  const page = await openAs(await addResponder(server, 2), '/', at(2));
  await page.routeWebSocket(/\/ws/, (socket) => socket.close());
  await page.goto('/app/responder');
  await expect(page.getByText('Waiting for a request')).toBeVisible();
  const request = await askForHelp(server);
  await page.clock.fastForward(15_000);
  const pinged = page.waitForResponse('**/pings');
  await press(page, 'Accept');
  expect((await pinged).status()).toBe(204);
  expect((await request.read()).status).toBe('assigned');
});

test('a stalled socket does not stop an accept, and a stale responder is told', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await addResponder(server, 2), '/', at(2));
  await page.routeWebSocket(/\/ws/, (socket) => {
    socket.connectToServer();
    socket.onMessage(() => {});
  });
  await page.goto('/app/responder');
  await expect(page.getByText('Waiting for a request')).toBeVisible();
  const request = await askForHelp(server);
  await press(page, 'Accept');
  await expect(button(page, 'I am on my way')).toBeVisible();
  await page.context().setGeolocation({ ...coordinatesAt(2), accuracy: 2000 });
  await request.move(request.owner, 'cancelled');
  await expect(page.getByText('Your location is not being shared')).toBeVisible();
  await server.clock.advance(6 * MINUTE);
  await page.clock.fastForward(30 * SECOND);
  await expect(page.getByText('You are not getting requests')).toBeVisible();
});

test('a driver with an approximate position confirms a place, then corrects the request', async ({
  server,
  openAs,
}) => {
  const responder = await addResponder(server, 1);
  const [boss, driver] = [await server.signUp(), await server.signUp()];
  await addVehicle(driver, { plate: 'T333CCC' });
  await shareVehicle(boss, driver, await addVehicle(boss, { plate: 'T111AAA' }));
  const page = await openAs(driver, '/emergency', {
    geolocation: { ...coordinatesAt(2), accuracy: 2000 },
  });
  await press(page, 'Ask for help');
  await press(page, 'Send now');
  await expect(page.getByText('only an approximate location')).toBeVisible();
  await page.getByLabel('Landmark').fill('Morogoro Road near Ubungu');
  await page.getByRole('button', { name: /^Did you mean Ubungo\?.*Dar es Salaam/ }).click();
  await press(page, 'Send request');
  await expect(page.getByText('Looking for a responder')).toBeVisible();
  const [{ id, ...sent }] = await requestsOf(driver);
  expect(sent).toMatchObject({ plate: null, placeName: 'Ubungo' });

  await press(page, 'Add a number');
  await page.getByLabel('Number to call you on').fill('0754123456');
  await radio(page, 'T 111 AAA').click();
  await press(page, 'Save');
  await expect(button(page, 'Add a number')).toHaveCount(0);
  expect(await requestsOf(driver)).toMatchObject([
    { plate: 'T111AAA', placeName: 'Ubungo', owner: { phone: '+255754123456' } },
  ]);
  await responder.must('POST', `/emergencies/${id}/decline`);
  await expect(page.getByText('Nobody on duty can come')).toBeVisible();
});

test.describe('the demo', () => {
  test.use({ serverOptions: { demo: true } });

  test('with location denied, a landmark brings the scripted responder (Swahili)', async ({
    server,
    openAs,
  }) => {
    const page = await openAs(await server.signUp(), '/', SMALL_IN_SWAHILI);
    await page.getByRole('switch', { name: 'Msaada: haupo' }).click();
    await expect(page.getByRole('switch', { name: 'Msaada: upo' })).toBeChecked();
    await startCountdown(page, redButton(page, 'Dharura'));
    await expect(button(page, 'Tuma sasa')).toBeVisible();
    await waitOutCountdown(page);
    await page.getByLabel('Alama ya mahali').fill('Kituo cha mafuta Morogoro');
    await page.getByRole('button', { name: /^Morogoro/ }).click();
    await press(page, 'Tuma ombi');
    await expect(page.getByText('Tunatafuta mtoa msaada')).toBeVisible();
    await server.clock.advance(3000);
    await expect(page.getByText('Umbali wa takriban 3.0 km')).toBeVisible();
    await expect(button(page, 'Piga polisi: 112')).toBeVisible();
  });
});
