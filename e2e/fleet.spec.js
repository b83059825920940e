import { inviteAndAccept } from '../server/samples/invitations.js';
import { addVehicle } from '../server/samples/vehicles.js';
import { heading, press } from './support/page.js';
import { expect, expectAccessible, test } from './support/test.js';

const LAPTOP = { viewport: { width: 1366, height: 768 } };
const cell = (page, name) => page.getByRole('button', { name });

async function addFleet(server, size) {
  const owner = await server.signUp();
  const expiries = { 102: '2027-01-05', 101: '2027-01-15', 100: '2027-02-10' };
  for (let number = 100; number < 100 + size; number += 1) {
    const facts = { plate: `T${number}ABC`, use: 'commercial' };
    const { id: vehicleId } = await addVehicle(owner, facts);
    const expiryDate = expiries[number] ?? '2027-09-01';
    await owner.create('/documents', { vehicleId, type: 'insurance', expiryDate });
    if (number !== 100) continue;
    await owner.create('/assignments', { vehicleId, name: '<i>Juma</i>', since: '2026-12-01' });
  }
  return owner;
}

test('a clerk filters, searches, renews offline and prints every row', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await addFleet(server, 60), '/', LAPTOP);
  await cell(page, /^All my 60 vehicles/).click();
  const plates = page.getByRole('rowheader');
  await expect(plates).toContainText([/T 102/, /T 101/, /T 100/]);
  await expectAccessible(page);

  await page.context().setOffline(true);
  await press(page, 'Print');
  const printed = page.frameLocator('iframe');
  await expect(printed.locator('tbody tr')).toHaveCount(60);
  await expect(printed.locator('thead th').last()).toHaveText('This month');
  await expect(printed.locator('tbody tr').nth(2)).toContainText('<i>Juma</i>10 Feb 2027');

  const search = page.getByRole('searchbox', { name: 'Plate, make or driver' });
  await search.fill('juma');
  await expect(plates).toHaveText([/T 100/]);
  await search.clear();
  await page.getByRole('tab', { name: /^Expired/ }).click();
  await expect(plates).toHaveText([/T 102/]);

  await cell(page, 'Insurance, T 102 ABC: Expired 5 Jan').click();
  await page.getByRole('textbox', { name: 'Expiry date' }).fill('5/12/2027');
  await press(page, 'Save');
  await press(page, 'Show all');
  await search.fill('t 102');
  await expect(cell(page, 'Insurance, T 102 ABC: 5 Dec')).toBeVisible();
});

test('on a phone the rows are grouped by month, and a missing paper is added', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await addFleet(server, 3), '/fleet');
  await expect(heading(page, '3 vehicles')).toBeVisible();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Expired',
    'January',
    'February',
  ]);
  await expectAccessible(page);
  await cell(page, 'LATRA, T 102 ABC: + Add').click();
  await page.getByRole('textbox', { name: 'Expiry date' }).fill('3/11/2027');
  await press(page, 'Save');
  await expect(cell(page, 'LATRA, T 102 ABC: 3 Nov')).toBeVisible();
});

test('a managed fleet stays apart from one’s own car, and exports to Excel', async ({
  server,
  openAs,
}) => {
  const [owner, manager] = [await addFleet(server, 3), await server.signUp()];
  await inviteAndAccept(owner, manager, { kind: 'manager' });
  await addVehicle(manager, { plate: 'T999OWN' });
  const page = await openAs(manager, '/', LAPTOP);
  await expect(page.getByRole('group', { name: /^T \d+/ })).toHaveText([/T 999 OWN/]);
  await cell(page, /: 3 vehicles/).click();
  await expect(page.getByRole('rowheader')).toHaveText([/T 102/, /T 101/, /T 100/]);
  const download = page.waitForEvent('download');
  await press(page, 'Excel');
  expect((await download).suggestedFilename()).toBe('Vehicles 2027-01-06.xlsx');

  await cell(page, 'T 102 ABC · Toyota IST').click();
  await press(page, 'Edit vehicle');
  await page.getByRole('radio', { name: 'Bajaji' }).click();
  await press(page, 'Save');
  await expect(heading(page, 'Edit vehicle')).toBeHidden();
  await press(page, 'Back');
  await expect(page.getByRole('rowheader').getByRole('img', { name: 'Bajaji' })).toBeVisible();
});
