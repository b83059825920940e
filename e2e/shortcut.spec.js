import { addVehicle, uploadPhoto } from '../server/samples/vehicles.js';
import { waitUntilStoredOffline } from './support/offline.js';
import { button, press, shown, tab } from './support/page.js';
import { expect, test } from './support/test.js';

async function addInsured(owner, plate) {
  const { id: vehicleId } = await addVehicle(owner, { plate });
  const fileUrl = await uploadPhoto(owner);
  await owner.create('/documents', { vehicleId, type: 'insurance', fileUrl });
  return vehicleId;
}

const paper = (page) => page.getByAltText(/page 1 of/);

test("the icon's shortcut shows the only vehicle's papers offline, and closes to Home", async ({
  server,
  openAs,
}) => {
  const owner = await server.signUp();
  await addInsured(owner, 'T123ABC');
  const page = await openAs(owner, '/', { serviceWorkers: 'allow' });
  const { shortcuts } = await (await page.request.get('/app/manifest.json')).json();
  await waitUntilStoredOffline(page, { files: 1 });
  await page.context().setOffline(true);

  await page.goto(shortcuts[0].url);
  await expect(paper(page)).toBeVisible();
  await press(page, 'Close');
  await expect(button(page, 'Show papers')).toBeVisible();
  await tab(page, 'Services').click();
  await page.waitForURL('/app/services');
  await expect(page.getByRole('heading', { name: 'Services' })).toBeVisible();
});

test('of several vehicles it shows the one last shown, and Home until there is one', async ({
  server,
  openAs,
}) => {
  const owner = await server.signUp();
  await addInsured(owner, 'T123ABC');
  await addInsured(owner, 'T456DEF');
  const page = await openAs(owner, '/papers');
  await expect(button(page, 'Show papers')).toHaveCount(2);

  await button(page, 'Show papers').last().click();
  await expect(paper(page)).toBeVisible();
  await page.goto('/app/papers');
  await expect(paper(page)).toBeVisible();
  await expect(shown(page, 'T 456 DEF')).toBeVisible();
});

test('Home needs neither the code that lazy screens share nor their texts', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.signUp(), '/');
  await expect(shown(page, 'Add your first vehicle')).toBeVisible();
  const scripts = [];
  page.on('request', (request) => {
    const [, name] = request.url().match(/\/([\w-]+)-\w{32}\.js$/) ?? [];
    if (name) scripts.push(name);
  });
  await page.reload();
  await expect(shown(page, 'Add your first vehicle')).toBeVisible();
  expect(scripts.sort()).toEqual(['__expo-metro-runtime', 'firstTexts-en', 'index']);
});
