import { drawPart } from '../server/demo/drawPart.js';
import { addSupplier, orderOf } from '../server/features/parts/samples.js';
import { addVehicle } from '../server/testing/samples.js';
import { expect, expectAccessible, shot, test } from './support/test.js';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const newSupplier = async (server, businessName = 'Sample Spares') =>
  addSupplier(server.app, await server.signUp(), { businessName });

test('check 10: the quantity is capped at the stock', async ({ server, openAs }) => {
  await (await newSupplier(server)).addPart({ stock: 2 });
  const rival = await newSupplier(server, 'Sample Tyre Shop');
  const tyre = await rival.addPart({ name: 'Tyre', category: 'tyres', compatibleMakes: ['Tata'] });
  const owner = await server.signUp();
  await addVehicle(owner);

  const page = await openAs(owner, '/services');
  await button(page, /Spare parts/).click();
  await expect(button(page, /in stock/)).toHaveCount(2);
  await expectAccessible(page);
  await shot(page, 'parts-shop');
  await page.getByRole('radio', { name: 'Fits my Toyota' }).click();
  await expect(button(page, /in stock/)).toHaveText([/Front brake pads/]);
  await button(page, /Front brake pads/).click();
  await button(page, 'Add to cart').click();
  await button(page, 'Increase: Front brake pads').click();
  await expect(button(page, 'Cart: 2')).toBeVisible();
  await button(page, 'Increase: Front brake pads').click();
  await expect(shown(page, 'Only 2 in stock, so your cart has 2.')).toBeVisible();
  await shot(page, 'parts-capped');

  await page.goto(`${server.url}/app/parts/${tyre.id}`);
  await expect(button(page, 'Cart: 2')).toBeVisible();
  await expect(page.getByText(/Not listed for your Toyota/)).toBeVisible();
  await button(page, 'Add to cart').click();
  await button(page, 'Start new cart').click();
  await expect(button(page, 'Cart: 1')).toBeVisible();
});

test('an order goes from the cart to its payment', async ({ server, openAs }) => {
  const supplier = await newSupplier(server);
  const pads = await supplier.addPart();
  const buyer = await openAs(await server.signUp(), `/parts/${pads.id}`);
  await button(buyer, 'Add to cart').click();
  const cartChecked = buyer.waitForResponse(/\/parts\?ids=/);
  await button(buyer, 'View cart').click();
  await cartChecked;
  await buyer.getByRole('radio', { name: 'Delivery' }).click();
  await button(buyer, 'Place order · TSh 85,000').click();
  await expect(buyer.getByText('Enter the address to deliver to.')).toBeVisible();
  await buyer.getByLabel('Delivery address').fill('Sinza, by the market');

  await supplier.must('PATCH', `/parts/${pads.id}`, { priceTzs: 90000 });
  await button(buyer, 'Place order · TSh 85,000').click();
  await expect(buyer.getByText('The price was TSh 85,000, and is now TSh 90,000.')).toBeVisible();
  await expectAccessible(buyer);
  await shot(buyer, 'parts-cart');
  await button(buyer, 'Place order · TSh 90,000').click();
  await expect(button(buyer, 'Cancel order')).toBeVisible();

  const shop = await openAs(supplier, '/supplier');
  await button(shop, /1 × Front brake pads/).click();
  await expect(shown(shop, 'Sinza, by the market')).toBeVisible();
  await button(shop, 'Confirm order').click();
  await button(shop, 'Mark ready').click();
  await expect(button(shop, 'Mark delivered')).toBeVisible();
  await expectAccessible(shop);
  await shot(shop, 'parts-order');
  await button(shop, 'Mark delivered').click();
  await expect(button(shop, 'Mark delivered')).toHaveCount(0);
  await button(shop, 'Record payment').click();
  await shop.getByRole('radio', { name: 'Mobile money' }).click();
  await button(shop.getByRole('dialog'), 'Record payment').click();

  await expect(buyer.getByText(/^Mobile money · /)).toBeVisible();
  expect((await supplier.must('GET', `/parts/${pads.id}`)).stock).toBe(1);
  await buyer.goto(`${server.url}/app/cart`);
  await expect(buyer.getByText('Your cart is empty')).toBeVisible();
});

test('a supplier lists a part, and is told when its stock moved', async ({ server, openAs }) => {
  const supplier = await newSupplier(server);
  const page = await openAs(supplier, '/supplier/parts');
  await button(page, 'Add part').click();
  await page.getByLabel('Name', { exact: true }).fill('Oil filter');
  await page.getByLabel('Price').fill('15000');
  await page.getByLabel('Stock').fill('5');
  await page.getByRole('radio', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Toyota' }).click();
  await page.getByLabel('Other makes').fill('Hino');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  const buffer = await drawPart('filters');
  await (await chooser).setFiles({ name: 'filter.jpg', mimeType: 'image/jpeg', buffer });
  await button(page, 'Save').click();
  const card = button(page, /Oil filter.*Toyota, Hino.*TSh 15,000/);
  await expect(card.locator('img')).toBeVisible();

  await card.click();
  await expect(button(page, 'Remove part')).toBeVisible();
  await page.getByLabel('Stock').fill('10');
  const [part] = (await supplier.must('GET', '/parts')).items;
  const { id } = await (await server.signUp()).create('/orders', orderOf([part, 2]));
  await supplier.must('PATCH', `/orders/${id}`, { status: 'confirmed' });
  await button(page, 'Save').click();
  await expect(page.getByText(/The stock changed to 3/)).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Stock').fill('8');
  await button(page, 'Save').click();
  await expect(card).toHaveText(/8 in stock/);
});
