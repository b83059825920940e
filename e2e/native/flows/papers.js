import { screen, waitFor } from '@testing-library/react-native';
import { device, phone, renderApp, server, VEHICLE } from '../support/app';
import { press, type } from '../support/user';

const { sharp } = globalThis.outside;

const listOf = async (owner, path) => (await owner.get(path)).body.items;

const sidewaysPhoto = () =>
  sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'white' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'S' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

test('a new owner adds a vehicle', async () => {
  const owner = await server.signUp();
  await renderApp({ account: owner, path: '/' });
  await screen.findByText('Add your first vehicle');
  await press('Add vehicle');
  await type('Plate', 't 123 abc');
  await press('Toyota');
  await press('IST');
  await type('Year', '2012');
  await type('Odometer', '128400');
  await press('Save');
  await screen.findByText('2012 · 128,400 km');
  await waitFor(async () =>
    expect(await listOf(owner, '/vehicles')).toMatchObject([{ ...VEHICLE, fuel: null }]),
  );
  await press('Back');
  await screen.findByRole('button', { name: 'Show papers' });
  expect(screen.queryByText('Add your first vehicle')).toBeNull();
});

test('a photo and a PDF are saved offline, shown at once, shared, and sent later', async () => {
  const owner = await server.signUp();
  await owner.create('/vehicles', VEHICLE);
  await renderApp({ account: owner, path: '/' });
  await press('Show papers');
  await phone.setOnline(false);
  await press('Add document');
  await press('Insurance', 'radio');

  device.permissions.camera = false;
  await press('Camera');
  await screen.findByText(/The camera is not allowed/);
  device.picks.push({ name: 'IMG_1.jpg', type: 'image/jpeg', bytes: await sidewaysPhoto() });
  await press('Gallery');
  await screen.findByRole('button', { name: 'View file 1' });
  device.picks.push({
    name: 'notes.pdf',
    type: 'application/pdf',
    bytes: Buffer.from('Plain text'),
  });
  await press('PDF');
  await screen.findByText('Use a JPEG or PNG photo, or a PDF.');
  const pdf = Buffer.from('%PDF-1.7 cut short');
  device.picks.push({ name: 'Bima ya gari – Ñ (2).pdf', type: 'application/pdf', bytes: pdf });
  await press('PDF');
  await screen.findByRole('button', { name: 'View file 2' });
  await type('Expiry date', '15/1/2027');
  await press('Save');

  await screen.findByLabelText('Insurance, page 1 of 2');
  expect(screen.getByText('9 days')).toBeOnTheScreen();
  await press('Next page');
  await press('Open the PDF');
  await waitFor(() => expect(device.shared).toHaveLength(1));
  expect(Buffer.from(device.shared[0].bytes)).toEqual(pdf);

  await phone.setOnline(true);
  await screen.findByText('This PDF is damaged. It is kept as it is.');
  await waitFor(async () => expect(await listOf(owner, '/documents')).toHaveLength(1));
  const [{ fileUrl, expiryDate }] = await listOf(owner, '/documents');
  const { width, height, exif } = await sharp((await owner.get(fileUrl)).bytes).metadata();
  expect([expiryDate, width, height, exif]).toEqual(['2027-01-15', 1796, 2394, undefined]);
});
