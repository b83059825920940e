import { screen, waitFor } from '@testing-library/react-native';
import { useConnection } from '../../../store/connection';
import { device, phone, renderApp, server } from '../support/app';

const socketIsOpen = () => useConnection.getState().socketOpen;

test('a signed-in app keeps its tokens in the secure store and follows the network', async () => {
  const account = await server.signUp();
  await renderApp({ account, path: '/activity' });
  expect(await screen.findByRole('tab', { name: 'Activity', selected: true })).toBeOnTheScreen();
  expect(device.secrets.get('session')).toContain(account.refreshToken);
  await waitFor(() => expect(socketIsOpen()).toBe(true));

  await phone.setOnline(false);
  await waitFor(() => expect(socketIsOpen()).toBe(false));
  await phone.setOnline(true);
  await waitFor(() => expect(socketIsOpen()).toBe(true));
});
