import { addVehicle, samplePhoto, uploadPhoto } from '../server/samples/vehicles.js';
import { rewindPoint } from '../server/testing/operations.js';
import { fillVehicle } from './support/fillVehicle.js';
import { button, heading, pickPhoto, press, shown } from './support/page.js';
import { expect, expectAccessible, test } from './support/test.js';

/** Cuts off the sync and uploads alone, so that pages can still load. */
async function holdSync(page) {
  const paths = /\/(me\/sync|files)$/;
  await page.context().route(paths, (route) => route.abort());
  return () => page.context().unroute(paths);
}

async function saveVehicle(page, plate) {
  await page.goto('/app/vehicles/form');
  await fillVehicle(page, plate);
  await press(page, 'Save');
  await expect(button(page, 'Edit vehicle')).toBeVisible();
  await page.waitForURL(/vehicles\/(?!form)/);
  return page.url().match(/vehicles\/([\w-]+)/)[1];
}

async function switchTo(page, { user, accessToken, refreshToken }, path) {
  const session = JSON.stringify({ userId: user.id, accessToken, refreshToken });
  await page.evaluate((value) => localStorage.setItem('session', value), session);
  await page.goto(path);
}

const platesOf = async (owner) =>
  (await owner.get('/vehicles')).body.items.map(({ plate }) => plate).sort();

test('two tabs share one queue, and another account sees none of it', async ({
  server,
  openAs,
}) => {
  const [owner, stranger] = [await server.signUp(), await server.signUp()];
  const first = await openAs(owner);
  const releaseSync = await holdSync(first);
  const second = await first.context().newPage();
  await saveVehicle(first, 'T100AAA');
  await first.goto('/app/sync');
  await saveVehicle(second, 'T200BBB');
  await expect(heading(first, 'New vehicle')).toHaveCount(2);
  await second.close();

  await switchTo(first, stranger, '/app/sync');
  await expect(first.getByText('Everything is sent')).toBeVisible();
  await releaseSync();
  await first.goto('/app/');
  await expect(first.getByText('Add your first vehicle')).toBeVisible();

  await switchTo(first, owner, '/app/sync');
  await expect.poll(() => platesOf(owner)).toEqual(['T100AAA', 'T200BBB']);
  expect(await platesOf(stranger)).toEqual([]);
});

async function withRefusedVehicle(server, openAs) {
  const owner = await server.signUp();
  const page = await openAs(owner);
  const releaseSync = await holdSync(page);
  const vehicleId = await saveVehicle(page, 'T123ABC');
  await page.goto(`/app/documents/form?vehicleId=${vehicleId}&type=insurance`);
  await pickPhoto(page, await samplePhoto());
  await expect(button(page, 'View file 1')).toBeVisible();
  await press(page, 'Save');
  await expect(page).not.toHaveURL(/form/);

  const existing = await addVehicle(owner);
  await releaseSync();
  await page.goto('/app/');
  await shown(page, /1 change was refused/).click();
  await expect(page.getByText('You already have a vehicle with this plate.')).toBeVisible();
  return { owner, page, existing };
}

test('the paper behind a duplicate plate moves to the existing vehicle', async ({
  server,
  openAs,
}) => {
  const { owner, page, existing } = await withRefusedVehicle(server, openAs);
  await expectAccessible(page);
  await owner.patch('/me', { language: 'sw' });
  await press(page, 'Hamishia mabadiliko 2 kwenye gari lililopo');
  await expect(page.getByText('Kila kitu kimetumwa')).toBeVisible();
  expect((await owner.get('/documents')).body.items).toMatchObject([
    { vehicleId: existing.id, fileType: 'image/jpeg' },
  ]);
});

test('a refused vehicle is corrected in its own form', async ({ server, openAs }) => {
  const { owner, page } = await withRefusedVehicle(server, openAs);
  await press(page, 'Correct');
  await page.getByLabel('Plate', { exact: true }).fill('T124ABC');
  await press(page, 'Save');
  await expect.poll(() => platesOf(owner)).toEqual(['T123ABC', 'T124ABC']);
  await expect.poll(async () => (await owner.get('/documents')).body.items).toHaveLength(1);
});

async function addInsurance(owner, vehicleId) {
  const fileUrl = await uploadPhoto(owner);
  await owner.create('/documents', {
    vehicleId,
    type: 'insurance',
    expiryDate: '2027-09-01',
    fileUrl,
  });
}

test('papers wait for a yes on mobile data, and go back to a server that lost their account', async ({
  server,
  openAs,
}) => {
  const cleanups = [];
  const rewind = await rewindPoint({ after: (step) => cleanups.push(step) }, server);
  const owner = await server.signUp();
  const { id } = await addVehicle(owner);
  const page = await openAs(owner);
  await page
    .context()
    .route(/files\/sizes$/, (route) => route.fulfill({ json: { bytes: [84 * 2 ** 20] } }));
  await addInsurance(owner, id);
  await page.goto(`/app/vehicles/${id}`);
  await expect(shown(page, 'Not downloaded yet')).toBeVisible();
  await press(page, 'Download 84 MB');
  await expect(page.getByText('Not downloaded yet')).toHaveCount(0);

  await rewind({ exact: false });
  await page.goto('/app/');
  await expect(page.getByText('The server no longer knows this sign-in')).toBeVisible();
  const again = await server.signUp({ email: owner.user.email });
  await switchTo(page, again, '/app/');
  await shown(page, 'The server lost recent changes').click();
  await expect(heading(page, 'New document')).toBeVisible();
  await expect(page.getByText('Everything is sent')).toHaveCount(0);
  await expectAccessible(page);
  await press(page, 'Send again');
  await expect(page.getByText('Everything is sent')).toBeVisible();
  const [paper] = (await again.get('/documents')).body.items;
  expect((await again.get(paper.fileUrl)).status).toBe(200);
  for (const step of cleanups) await step();
});
