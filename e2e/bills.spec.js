import { createBookingWorld } from '../server/samples/bookings.js';
import { button, dialog, download, field, press, shown, tab } from './support/page.js';
import { expect, expectAccessible, test } from './support/test.js';

test('a walk-in approves by link, pays in parts, and sees the corrected bill', async ({
  server,
  openAs,
  browser,
}) => {
  const { operator, walkIn } = await createBookingWorld(server);
  const customer = { customerName: 'Sample customer', customerPhone: '+255700000901' };
  const card = await walkIn({ ...customer, odometerKm: 90_000 }, 'in_progress');
  const items = [
    { description: 'Wheel bearing', amountTzs: 80_000 },
    { description: 'Labour', amountTzs: 20_000 },
  ];
  await operator.create(`/bookings/${card.id}/quotes`, { items });

  const link = await browser.newPage({
    javaScriptEnabled: false,
    viewport: { width: 360, height: 740 },
  });
  await link.goto(server.url + card.pageUrl);
  await link.getByRole('button', { name: 'Approve' }).click();
  await expect(link.getByText('Approved')).toBeVisible();

  const desk = await openAs(operator, `/garage/bookings/${card.id}`);
  await press(desk, 'Complete');
  await field(desk, 'Next service at').fill('95000');
  await press(desk, 'Finish and record');
  await press(desk, 'Record payment');
  await field(desk, 'Amount paid').fill('150000');
  await press(dialog(desk), 'Save');
  await expect(desk.getByText('At most TSh 100,000')).toBeVisible();
  await field(desk, 'Amount paid').fill('40000');
  await button(dialog(desk), 'Save').dblclick();
  await expect(shown(desk, 'TSh 60,000')).toBeVisible();

  await press(desk, 'Correct the bill');
  await field(desk, 'Discount').fill('10000');
  await expect(shown(desk, 'TSh 90,000')).toBeVisible();
  await press(desk, 'Save');
  await expect(shown(desk, 'TSh 50,000')).toBeVisible();
  await expectAccessible(desk);
  await press(desk, 'Share the bill');
  expect((await download(desk, 'PDF')).name).toBe('Bill 0001.pdf');
  await desk.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await press(desk, 'Share as text');
  await expect
    .poll(() => desk.evaluate(() => navigator.clipboard.readText()))
    .toContain('Left to pay: TSh');

  await link.getByRole('link', { name: 'Kiswahili' }).click();
  await expect(link.getByRole('row', { name: /Salio la kulipa.*50,000/ })).toBeVisible();
  await link.close();

  await desk.goto(`${server.url}/app/garage`);
  await tab(desk, 'Done').click();
  await expect(shown(desk, /TSh.50,000 left to pay/)).toBeVisible();
  await press(desk, /Taken today: TSh.40,000/);
  await expect(button(desk, 'Call Sample customer')).toBeVisible();
  await tab(desk, 'Takings').click();
  await expect(desk.getByRole('group', { name: 'Takings for the day' })).toContainText('40,000');
  await press(desk, 'Export to Excel');
  const [book] = await Promise.all([
    desk.waitForEvent('download'),
    press(dialog(desk), 'Export to Excel'),
  ]);
  expect(book.suggestedFilename()).toMatch(/^Money .*\.xlsx$/);
});
