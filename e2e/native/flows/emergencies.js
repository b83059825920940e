import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { device, phone, renderApp, server } from '../support/app';
import { press } from '../support/user';

const { importServer } = globalThis.outside;

test('with location denied, the request warns and goes with a landmark', async () => {
  device.permissions.location = false;
  const owner = await server.signUp();
  await renderApp({ account: owner, path: '/emergency' });
  await press('Ask for help');
  await screen.findByText('What happened?');
  await server.clock.advance(5000);
  await screen.findByText('This app may not use your location.');
  fireEvent.changeText(screen.getByLabelText('Landmark'), 'Bus stand in Morogoro');
  await press(/^Morogoro/);
  await press('Send request');
  await screen.findByText('No responder is available');
  await screen.findByText('Your location is not being shared');
  expect((await owner.must('GET', '/emergencies')).items).toMatchObject([
    { type: 'other', landmark: 'Bus stand in Morogoro', placeName: 'Morogoro' },
  ]);
});

test("a responder's location stops in the background, and the console says so", async () => {
  const { addResponder } = await importServer('samples/emergencies.js');
  const responder = await addResponder(server);
  const lastLat = async () => (await responder.must('GET', '/providers')).items[0].lastLat;
  responder.user = await responder.must('GET', '/me');
  await renderApp({ account: responder, path: '/responder' });
  fireEvent.press(await screen.findByRole('switch', { name: 'On duty' }));
  await screen.findByText('Waiting for a request');
  const start = device.position.latitude;

  await phone.setAppState('background');
  await phone.moveTo({ latitude: -6.9, longitude: 39.2 });
  expect(await lastLat()).toBe(start);
  await phone.setAppState('active');
  await screen.findByText(/^Location stopped at 10:0\d, while the app was in the background/);
  await waitFor(async () => expect(await lastLat()).toBe(-6.9));
});
