import { HOUR, later, timeInTanzania } from '../domain/time.js';
import { JOB_WORLDS, moveJob } from '../server/testing/jobWorlds.js';
import { button, dialog, field, press, radio, shown } from './support/page.js';
import { expect, test } from './support/test.js';

/** Two touches in one place, the second as soon as `appeared` is on screen. */
async function doubleTap(page, control, appeared) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const touch = () => page.touchscreen.tap(x + width * 0.75, y + height / 2);
  // Both are given one time, so that they are a double tap however busy the machine is.
  await page.evaluate(() => {
    const date = (event) =>
      event.pointerType === 'touch' && Object.defineProperty(event, 'timeStamp', { value: 1 });
    document.addEventListener('click', date, true);
  });
  await touch();
  await appeared.click({ trial: true });
  await touch();
}

test('a double tap takes one step, which the supplier can take back', async ({
  server,
  openAs,
}) => {
  const world = await JOB_WORLDS.order.make(server);
  await moveJob(world, 'confirmed');
  const page = await openAs(world.provider, world.url);
  await doubleTap(page, button(page, /ready/i), button(page, /delivered/i));
  await press(page, 'Take back the last step');
  await expect(dialog(page)).toContainText('Take back “Ready”?');
  await press(page, 'Take it back');
  await expect(button(page, /ready/i)).toBeVisible();

  const owner = await openAs(world.owner, world.url);
  await expect(shown(owner, /“Ready” was taken back/)).toBeVisible();
  await expect(button(owner, 'Take back the last step')).toBeHidden();
});

test('a yard corrects a check-out, and the owner sees it', async ({ server, openAs }) => {
  const world = await JOB_WORLDS.reservation.make(server);
  await moveJob(world, 'checked_in');
  const leftAt = timeInTanzania(later(server.clock.now(), HOUR / 2));
  await server.clock.advance(3 * HOUR);
  await moveJob(world, 'completed');
  const page = await openAs(world.provider, `/yard${world.url}`);
  await press(page, 'Correct the time it left');
  await field(page, /time/i).fill(leftAt);
  await expect(dialog(page)).toContainText('1,000');
  await press(page, 'Save');
  await press(page, 'Correct how it was paid');
  await radio(page, 'Card').click();
  await press(page, 'Save');

  const owner = await openAs(world.owner, world.url);
  await expect(shown(owner, /Check-out corrected.*3,000[^]*It was: Cash/)).toBeVisible();
});

test('with no network, Activity follows what its owner did and says when it is from', async ({
  server,
  openAs,
}) => {
  const { owner, request, url } = await JOB_WORLDS.order.make(server);
  for (let more = 0; more < 4; more++) await owner.create('/orders', request);
  const page = await openAs(owner, '/activity');
  await expect(button(page, 'Show 2 more')).toBeVisible();
  await page.goto(`/app${url}`);
  await press(page, /^Cancel/);
  await press(dialog(page), /^Cancel/);
  await expect(shown(page, 'Cancelled')).toBeVisible();

  await page.route(/\/(orders|bookings|hires|reservations|emergencies)\?/, (route) =>
    route.abort(),
  );
  await page.goto('/app/activity');
  await expect(shown(page, /^As it was on/)).toBeVisible();
  await press(page, 'Show 1 more');
  await expect(shown(page, 'Placed')).toHaveCount(4);
});

test('a yard with no network finds a code', async ({ server, openAs }) => {
  const world = await JOB_WORLDS.reservation.make(server);
  const { code } = await moveJob(world);
  const page = await openAs(world.provider, '/yard');
  await expect(shown(page, new RegExp(code))).toBeVisible();
  await page.route(/\/reservations/, (route) =>
    route.request().url().includes('/app/') ? route.continue() : route.abort(),
  );
  await page.reload();
  await expect(shown(page, /^As it was on/)).toBeVisible();
  await field(page, /code/i).fill(code);
  await field(page, /code/i).press('Enter');
  await expect(button(page, 'Check in')).toBeVisible();
});
