import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { addVehicle, samplePhoto } from '../server/samples/vehicles.js';
import {
  button,
  field,
  heading,
  pickFile,
  pickPhoto,
  press,
  radio,
  shown,
} from './support/page.js';
import { expect, expectAccessible, test } from './support/test.js';

const SMS =
  'Ndugu mteja, bima ndogo ya chombo MC 456 DEF imesajiliwa. Stika namba 26014-11873-40021. Inaanza 05/12/2026 na itaisha tarehe 04/06/2027.';

async function coverNote(plate) {
  const pdf = new PDFDocument({ size: 'A4' }).fontSize(10).lineGap(8);
  pdf.text(`MOTOR COVER NOTE
Sticker No: 26001-20455-71802
Insurer Name: Sample Insurance Limited
Cover Period From 04-Sep-2026 To 03-Sep-2027
Vehicle Registration No: ${plate}
Make/Model: Toyota Vitz
Year of Manufacture: 2009
Chassis No: KSP900000001`);
  pdf.end();
  return { name: `${plate}.pdf`, mimeType: 'application/pdf', buffer: await buffer(pdf) };
}

const itemsOf = async (owner, path) => (await owner.get(path)).body.items;

test('a newcomer has a vehicle and its insurance in three taps, and a second copy adds nothing', async ({
  server,
  openAs,
}) => {
  const owner = await server.signUp();
  const page = await openAs(owner);
  let uploads = 0;
  page.on('request', (request) => (uploads += request.url().endsWith('/files')));
  await press(page, 'Add your insurance');
  await pickFile(page, 'Choose a PDF', await coverNote('T123ABC'));
  await expect(heading(page, 'Is this right?')).toBeVisible();
  await expect(shown(page, 'You will be reminded on 20 Aug 2027.')).toBeVisible();
  await expect(shown(page, 'New vehicle: Toyota Vitz 2009')).toBeVisible();
  await expectAccessible(page);
  expect(await itemsOf(owner, '/vehicles')).toEqual([]);
  await press(page, 'Save');

  await expect(shown(page, 'Expires 3 Sep 2027')).toBeVisible();
  await expect
    .poll(() => itemsOf(owner, '/documents'))
    .toMatchObject([{ issueDate: '2026-09-04' }]);
  expect(await itemsOf(owner, '/vehicles')).toMatchObject([
    { plate: 'T123ABC', year: 2009, chassisNumber: 'KSP900000001', fuel: null },
  ]);
  expect(uploads).toBe(1);

  await press(page, 'Add document');
  await pickFile(page, 'PDF', await coverNote('T123ABC'));
  await expect(shown(page, 'Already here')).toBeVisible();
  await press(page, 'Save');
  await expect(shown(page, 'Expires 3 Sep 2027')).toBeVisible();
  expect(await itemsOf(owner, '/documents')).toHaveLength(1);
});

test('an SMS is read offline, its other plate is pointed out, and anything can be changed', async ({
  server,
  openAs,
}) => {
  const owner = await server.signUp();
  const { id } = await addVehicle(owner);
  const page = await openAs(owner, `/vehicles/${id}`);
  await press(page, 'Add document');
  await page.context().setOffline(true);
  await press(page, 'Paste an SMS instead');
  await field(page, 'Or paste the SMS here').fill(SMS);
  await expect(shown(page, 'This paper is for MC 456 DEF, not T 123 ABC.')).toBeVisible();
  await press(page, 'Change');
  await field(page, 'Expiry date').fill('5/6/2027');
  await field(page, 'Year').fill('20');
  await press(page, 'Save');
  await expect(field(page, 'Year')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Year').fill('');
  await press(page, 'Save');
  await expect(heading(page, 'MC 456 DEF')).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => itemsOf(owner, '/documents'))
    .toMatchObject([{ expiryDate: '2027-06-05', number: '26014-11873-40021' }]);
});

test('a reading leaves what was typed, and a file saved offline has its date offered later', async ({
  server,
  openAs,
}) => {
  const owner = await server.signUp();
  const { id } = await addVehicle(owner);
  const page = await openAs(owner, `/vehicles/${id}`);
  await press(page, 'Add document');
  await pickPhoto(page, await samplePhoto());
  await expect(shown(page, 'No writing could be read in it.')).toBeVisible();
  await press(page, 'Remove file 1');
  await field(page, 'Expiry date').fill('1/9/2027');
  await pickFile(page, 'PDF', await coverNote('T123ABC'));
  await press(page, 'Fill these in');
  await expect(shown(page, 'The paper says that it expires 3 Sep 2027.')).toBeVisible();
  await expect(field(page, 'Expiry date')).toHaveValue('1/9/2027');
  await expect(field(page, 'Number')).toHaveValue('26001-20455-71802');

  await page.goto(`/app/documents/check`);
  await button(page, 'Choose a PDF').waitFor();
  await page.context().setOffline(true);
  await pickFile(page, 'Choose a PDF', await coverNote('T123ABC'));
  await expect(shown(page, /^No connection. Save it now/)).toBeVisible();
  await radio(page, 'Insurance').click();
  await press(page, 'Save');
  await expect(button(page, 'Add the expiry date')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, /runs from 4 Sep 2026 to 3 Sep 2027/)).toBeVisible();
  expect(await itemsOf(owner, '/documents')).toMatchObject([{ expiryDate: null }]);
  await press(page, 'That is right');
  await expect
    .poll(() => itemsOf(owner, '/documents'))
    .toMatchObject([{ expiryDate: '2027-09-03' }]);
});

test('a stack for many vehicles is one list, saved in one tap', async ({ server, openAs }) => {
  const owner = await server.signUp();
  await addVehicle(owner);
  const page = await openAs(owner);
  const notes = await Promise.all(['T123ABC', 'T456DEF', 'T456DEF'].map(coverNote));
  const damaged = { ...notes[0], name: 'cut.pdf', buffer: Buffer.from('%PDF-1.7 cut short') };
  await press(page, 'Add papers');
  await pickFile(page, 'Choose a PDF', [...notes, damaged]);
  await expect(shown(page, 'This PDF is damaged, so it cannot be read.')).toBeVisible();
  await expect(shown(page, 'Already here')).toHaveCount(1);
  await expectAccessible(page);
  await press(page, 'Save 2 papers');
  await expect.poll(() => itemsOf(owner, '/documents')).toHaveLength(2);
  expect(await itemsOf(owner, '/vehicles')).toHaveLength(2);

  await press(page, /^cut.pdf/);
  await radio(page, 'Inspection').click();
  await field(page, 'Expiry date').fill('1/5/2027');
  await radio(page, 'T 456 DEF · Toyota Vitz').click();
  await press(page, 'Save');
  await expect(button(page, 'Close')).toBeVisible();
  await press(page, 'Close');
  await expect(button(page, 'Add papers')).toBeVisible();
  await expect.poll(() => itemsOf(owner, '/documents')).toHaveLength(3);
});
