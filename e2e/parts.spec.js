import { drawPart } from '../server/demo/drawPart.js';
import { addSupplier, orderOf } from '../server/samples/parts.js';
import { addVehicle } from '../server/samples/vehicles.js';
import { button, checkbox, dialog, pickPhoto, press, radio, shown } from './support/page.js';
import { expect, expectAccessible, test } from './support/test.js';

const newSupplier = async (server, businessName = 'Sample Spares') =>
  addSupplier(server.app, await server.signUp(), { businessName });

test('acceptance check 10: the quantity is capped at the stock', async ({ server, openAs }) => {
  await (await newSupplier(server)).addPart({ stock: 2 });
  const rival = await newSupplier(server, 'Sample Tyre Shop');
  const tyre = await rival.addPart({ name: 'Tyre', category: 'tyres', compatibleMakes: ['Tata'] });
  const owner = await server.signUp();
  await addVehicle(owner);

  const page = await openAs(owner, '/services');
  await press(page, /Spare parts/);
  await expect(button(page, /in stock/)).toHaveCount(2);
  await radio(page, 'For Toyota').click();
  await expect(button(page, /in stock/)).toHaveText([/Front brake pads/]);
  await press(page, /Front brake pads/);
  await press(page, 'Add to cart');
  await press(page, 'Increase: Front brake pads');
  await expect(button(page, 'Cart: 2')).toBeVisible();
  await press(page, 'Increase: Front brake pads');
  await expect(shown(page, 'Only 2 in stock, so your cart has 2.')).toBeVisible();

  await page.goto(`/app/parts/${tyre.id}`);
  await expect(button(page, 'Cart: 2')).toBeVisible();
  await expect(page.getByText(/Not listed for your Toyota/)).toBeVisible();
  await press(page, 'Add to cart');
  await press(page, 'Start new cart');
  await expect(button(page, 'Cart: 1')).toBeVisible();
});

test('an order goes from the cart to its payment', async ({ server, openAs }) => {
  const supplier = await newSupplier(server);
  const pads = await supplier.addPart();
  const buyer = await openAs(await server.signUp(), `/parts/${pads.id}`);
  await press(buyer, 'Add to cart');
  const cartChecked = buyer.waitForResponse(/\/parts\?ids=/);
  await press(buyer, 'View cart');
  await cartChecked;
  await radio(buyer, 'Delivery').click();
  await press(buyer, 'Place order · TSh 85,000');
  await expect(buyer.getByText('Enter the address to deliver to.')).toBeVisible();
  await buyer.getByLabel('Delivery address').fill('Sinza, by the market');

  await supplier.must('PATCH', `/parts/${pads.id}`, { priceTzs: 90000 });
  await press(buyer, 'Place order · TSh 85,000');
  await expect(buyer.getByText('The price was TSh 85,000, and is now TSh 90,000.')).toBeVisible();
  await expectAccessible(buyer);
  await press(buyer, 'Place order · TSh 90,000');
  await expect(button(buyer, 'Cancel order')).toBeVisible();

  const shop = await openAs(supplier, '/supplier');
  await press(shop, /1 × Front brake pads/);
  await expect(shown(shop, 'Sinza, by the market')).toBeVisible();
  await press(shop, 'Confirm order');
  await press(shop, 'Mark ready');
  await expect(button(shop, 'Mark delivered')).toBeVisible();
  await press(shop, 'Mark delivered');
  await expect(button(shop, 'Mark delivered')).toHaveCount(0);
  await press(shop, 'Record payment');
  await radio(shop, 'Mobile money').click();
  await press(dialog(shop), 'Record payment');

  await expect(buyer.getByText(/^Mobile money · /)).toBeVisible();
  expect((await supplier.must('GET', `/parts/${pads.id}`)).stock).toBe(1);
  await buyer.goto('/app/cart');
  await expect(buyer.getByText('Your cart is empty')).toBeVisible();
});

test('a supplier lists a part, and is told when its stock moved', async ({ server, openAs }) => {
  const supplier = await newSupplier(server);
  const page = await openAs(supplier, '/supplier/parts');
  await press(page, 'Add part');
  await page.getByLabel('Name', { exact: true }).fill('Oil filter');
  await page.getByLabel('Price').fill('15000');
  await page.getByLabel('Stock').fill('5');
  await radio(page, 'Filters').click();
  await checkbox(page, 'Toyota').click();
  await page.getByLabel('Other makes').fill('Hino');
  await pickPhoto(page, await drawPart('filters'));
  await press(page, 'Save');
  const card = button(page, /Oil filter.*Toyota, Hino.*TSh 15,000/);
  await expect(card.locator('img')).toBeVisible();

  await card.click();
  await expect(button(page, 'Remove part')).toBeVisible();
  await page.getByLabel('Stock').fill('10');
  const [part] = (await supplier.must('GET', '/parts')).items;
  const { id } = await (await server.signUp()).create('/orders', orderOf([part, 2]));
  await supplier.must('PATCH', `/orders/${id}`, { status: 'confirmed' });
  await press(page, 'Save');
  await expect(page.getByText(/The stock changed to 3/)).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Stock').fill('8');
  await press(page, 'Save');
  await expect(card).toHaveText(/8 in stock/);
});
