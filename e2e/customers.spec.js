import { createBookingWorld, SAMPLE_WORK } from '../server/samples/bookings.js';
import { catchPrintedCodes } from '../server/testing/codes.js';
import { waitUntilStoredOffline } from './support/offline.js';
import { button, dialog, field, press, shown, tab } from './support/page.js';
import { expect, test } from './support/test.js';

const phone = '+255754111222';
const DONE = ['in_progress', 'completed'];

test("a job's page leads a newcomer through sign-in to a record", async ({ server, openAs }) => {
  const { walkIn } = await createBookingWorld(server);
  const job = await walkIn({}, ...DONE);
  const codes = catchPrintedCodes();
  const page = await openAs(null, '/');
  await page.goto(`${job.pageUrl}?language=en`);
  await page.getByRole('link', { name: 'Keep this in my vehicle’s record' }).click();
  await field(page, 'Phone number').fill('0754 111 222');
  await press(page, 'Send code');
  await field(page, 'Six-digit code').waitFor();
  await field(page, 'Six-digit code').fill(codes.last(phone));
  codes.stop();
  await field(page, 'Your name').fill('Sample Neema');
  await press(page, 'Continue');
  await expect(shown(page, /^T 907 CBA is added to your vehicles/)).toBeVisible();
  await press(page, 'Keep in my vehicle’s record');
  await expect(page).toHaveURL(/service-records/);
  await expect(shown(page, /Confirmed by/)).toBeVisible();
});

test('an offer on Home is kept by its plate, or declined', async ({ server, openAs }) => {
  const { walkIn } = await createBookingWorld(server);
  const customer = await server.signUp({ phone });
  await walkIn({ customerPhone: phone }, ...DONE);
  await walkIn({ customerPhone: phone }, ...DONE);
  await server.app.timedWork.runDue();
  const page = await openAs(customer, '/');
  await button(page, /job for your record/).waitFor();
  await press(page, /job for your record/);
  await press(page, 'No, thanks');
  await expect(page).toHaveURL(/home/);
  await press(page, /job for your record/);
  await field(page, 'Your vehicle’s plate').fill('T907CBB');
  await press(page, 'Keep in my vehicle’s record');
  await expect(shown(page, 'That is not the plate on this job.')).toBeVisible();
  await field(page, 'Your vehicle’s plate').fill('T907CBA');
  await press(page, 'Keep in my vehicle’s record');
  await expect(shown(page, /Confirmed by/)).toBeVisible();
});

test('a garage searches offline, reminds and erases a customer', async ({ server, openAs }) => {
  const { operator, walkIn } = await createBookingWorld(server);
  await walkIn({ plate: 'T400AAA', customerName: 'Sample Juma' });
  const { id } = await walkIn({ customerName: 'Sample Neema', customerPhone: phone }, DONE[0]);
  const finish = { status: 'completed', ...SAMPLE_WORK, nextServiceDate: '2027-01-15' };
  await operator.must('PATCH', `/job-cards/${id}`, finish);
  const page = await openAs(operator, '/garage/customers', { serviceWorkers: 'allow' });
  await expect(shown(page, 'Sample Juma')).toBeVisible();
  await waitUntilStoredOffline(page, { files: 0 });
  await page.context().setOffline(true);
  await page.reload();
  await page.getByRole('searchbox').fill('0754 111');
  await expect(button(page, 'Call Sample Neema')).toBeVisible();
  await expect(shown(page, 'Sample Juma')).toBeHidden();
  await page.context().setOffline(false);

  await tab(page, /Due back/).click();
  await press(page, 'Message');
  await expect(dialog(page)).toContainText('T 907 CBA is due for a service on 15 Jan 2027');
  await page.keyboard.press('Escape');
  await press(page, /^Sample Neema/);
  await button(page, 'Erase this customer').waitFor();
  await press(page, 'Erase this customer');
  await press(dialog(page), 'Erase');
  await expect(shown(page, 'Nobody is due back')).toBeVisible();
});
