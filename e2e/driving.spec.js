import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { createBookingWorld, moveBooking } from '../server/samples/bookings.js';
import { shareVehicle } from '../server/samples/sharing.js';
import { addVehicle, uploadPhoto } from '../server/samples/vehicles.js';
import { waitUntilStoredOffline } from './support/offline.js';
import {
  button,
  field,
  pickFile,
  pickPhoto,
  picture,
  press,
  radio,
  shown,
} from './support/page.js';
import { expect, expectAccessible, test } from './support/test.js';

const photo = () =>
  sharp({ create: { width: 300, height: 200, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

async function withDriver(server) {
  const world = await createBookingWorld(server, { ownerFields: { phone: '+255713000111' } });
  const { owner, vehicle } = world;
  const driver = await server.signUp({ displayName: 'Juma', phone: '+255754123456' });
  await shareVehicle(owner, driver, vehicle);
  const addPaper = async (fields) =>
    owner.create('/documents', {
      vehicleId: vehicle.id,
      fileUrl: await uploadPhoto(owner),
      expiryDate: '2027-01-15',
      ...fields,
    });
  return { ...world, driver, addPaper };
}

test('a licence kept on a vehicle goes to its driver', async ({ server, openAs }) => {
  const { owner, driver, addPaper } = await withDriver(server);
  const licence = await addPaper({ type: 'licence', preset: 'driving_licence' });
  const page = await openAs(owner, `/documents/${licence.id}`);
  await press(page, 'This is a driver’s licence');
  await radio(page, 'Juma').click();
  await press(page, 'Save');
  await expect(page.getByText(/^Kept as Juma’s licence/)).toBeVisible();

  const phone = await openAs(driver, '/home');
  await expect(shown(phone, 'Juma: driving licence expires')).toBeVisible();
  await expectAccessible(phone);
  await press(phone, 'Show papers');
  await expect(picture(phone, /^My licence/)).toHaveJSProperty('naturalWidth', 300);
  expect(await owner.must('GET', `/documents/${licence.id}`)).toMatchObject({
    fileUrl: licence.fileUrl,
    expiryDate: licence.expiryDate,
    handedOn: true,
  });
  const reminders = (await owner.must('GET', '/reminders')).items;
  expect(reminders.filter(({ notifyOn }) => notifyOn)).toMatchObject([{ title: 'Juma' }]);

  const second = await addVehicle(owner, { plate: 'T456DEF' });
  await page.goto(`/app/sharing/${second.id}`);
  await press(page, 'Add a driver');
  await radio(page, 'Juma').click();
  await press(page, 'Save');
  await press(page, /^Juma/);
  await press(page, 'Edit details');
  const pdf = new PDFDocument().text(
    'DRIVING LICENCE\nDate of issue 04/01/2027\nDate of expiry 03/01/2032',
  );
  pdf.end();
  await pickFile(page, 'PDF', {
    name: 'licence.pdf',
    mimeType: 'application/pdf',
    buffer: await buffer(pdf),
  });
  await press(page, 'Use this date');
  await press(page, 'Save');
  await expect(shown(phone, /3 Jan 2032/)).toBeVisible();
});

test('a fault and a paper sent offline are booked and accepted', async ({ server, openAs }) => {
  const { owner, operator, driver, garage, vehicle, addPaper } = await withDriver(server);
  await addPaper({ type: 'insurance' });
  const service = { date: '2026-12-01', description: 'Oil', kinds: ['service'] };
  await owner.create('/service-records', {
    ...service,
    vehicleId: vehicle.id,
    garageId: garage.id,
  });
  const phone = await openAs(driver, '/home', { serviceWorkers: 'allow' });
  await expect(button(phone, 'Call the owner')).toBeVisible();
  await waitUntilStoredOffline(phone, { files: 1 });
  await phone.context().setOffline(true);
  await phone.reload();
  await expect(button(phone, 'Call the owner')).toBeVisible();
  await press(phone, 'Report a fault');
  await pickPhoto(phone, await photo());
  await field(phone, 'What is wrong?').fill('Brakes squeal');
  await press(phone, 'Send to the owner');
  await press(phone, 'Send a renewed paper');
  await pickPhoto(phone, await photo());
  await radio(phone, 'Insurance').click();
  await field(phone, 'Expires').fill('15/1/2028');
  await press(phone, 'Send to the owner');
  await expect(button(phone, /^Renewed paper/)).toBeVisible();
  await phone.context().setOffline(false);

  const page = await openAs(owner, '/home');
  await press(page, /^Renewed paper/);
  await press(page, 'Accept');
  await expect(shown(phone, 'Accepted')).toBeVisible();
  const [renewal] = (await owner.must('GET', '/documents')).items;
  expect(renewal).toMatchObject({
    type: 'insurance',
    issueDate: '2027-01-16',
    expiryDate: '2028-01-15',
  });

  await page.goBack();
  await press(page, /^Brakes squeal/);
  await press(page, 'Book a garage');
  await expect(page.getByLabel('Notes (optional)')).toHaveValue('Brakes squeal');
  await radio(page, 'Thursday 7 January').click();
  await radio(page, '08:00').click();
  await press(page, 'Request booking');
  const bookingId = async () => (await owner.must('GET', '/faults')).items[0].bookingId;
  await expect.poll(bookingId).toBeTruthy();
  await moveBooking(operator, { id: await bookingId() }, 'accepted', 'in_progress', 'completed');
  await expect(shown(phone, 'Repaired')).toBeVisible();

  const fault = { vehicleId: vehicle.id, date: '2027-01-05', description: 'Horn' };
  await page.goto(`/app/faults/${(await driver.create('/faults', fault)).id}`);
  await press(page, 'Record the repair');
  await press(page, 'Save');
  await expect(shown(phone, 'Repaired')).toHaveCount(2);
});
