import { press } from './page.js';

/** Fills the open vehicle form: a 2012 Toyota IST with 128,400 km. */
export async function fillVehicle(page, plate) {
  await page.getByLabel('Plate', { exact: true }).fill(plate);
  await press(page, 'Toyota');
  await press(page, 'IST');
  await page.getByLabel('Year').fill('2012');
  await page.getByLabel('Odometer').fill('128,400');
}
