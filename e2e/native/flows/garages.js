import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { device, renderApp, server } from '../support/app';
import { press, type } from '../support/user';

const { sharp } = globalThis.outside;
// The test build has no Maps key, which only Android needs.
const hasMap = Platform.OS === 'ios';

test('a garage applies with its position, moved by a pin where there is a map', async () => {
  const applicant = await server.signUp();
  await renderApp({ account: applicant, path: '/applications/garage' });
  await type('Business name', 'Sample Garage');
  await type('Phone', '0754123456');
  await type('Address', 'Kariakoo, Dar es Salaam');
  await press('Use my location');
  await screen.findByText('Location set');
  expect(screen.queryAllByTestId('map')).toHaveLength(hasMap ? 1 : 0);
  const coordinate = { latitude: -6.82, longitude: 39.27 };
  if (hasMap) fireEvent(screen.getByTestId('map'), 'press', { nativeEvent: { coordinate } });

  const blank = { create: { width: 300, height: 400, channels: 3, background: 'white' } };
  device.picks.push({
    name: 'a.jpg',
    type: 'image/jpeg',
    bytes: await sharp(blank).jpeg().toBuffer(),
  });
  await press('Gallery');
  await screen.findByRole('button', { name: /^Remove/ });
  fireEvent.press(screen.getByRole('checkbox', { name: 'Tyres' }));
  await press('Send for approval');
  await screen.findByText('Waiting for approval');
  const { latitude, longitude } = hasMap ? coordinate : device.position;
  expect((await applicant.must('GET', '/providers')).items).toMatchObject([
    { lat: latitude, lng: longitude },
  ]);
});

test('with location refused, the search takes a typed place', async () => {
  device.permissions.location = false;
  await renderApp({ account: await server.signUp(), path: '/garages' });
  await screen.findByText('This app may not use your location.');
  await press('Open phone settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await type('Town, ward or area', 'mwanza');
  fireEvent.press((await screen.findAllByText('Mwanza'))[0]);
  await screen.findByText('No garages found');
  expect(screen.queryAllByRole('button', { name: 'Show map' })).toHaveLength(hasMap ? 1 : 0);
});
