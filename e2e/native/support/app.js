import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';
import App from '../../../App';
import appConfig from '../../../app.config';
import { signIn, useSession } from '../../../store/session';
import { reloadIfPickerLeftOpen } from '../../../utils/openPicker.js';
import { device, publish } from './device';
import { server } from './server';

export { device, server };

export const VEHICLE = {
  plate: 'T123ABC',
  make: 'Toyota',
  model: 'IST',
  year: 2012,
  fuel: 'petrol',
};

const { line } = globalThis.outside;

/** Starts the real app, signed in if there is an `account`, as if opened by a link to `path`. */
export async function renderApp({ account, path, ...props } = {}) {
  if (account) await signIn(account);
  Linking.getInitialURL.mockResolvedValue(path ? `${appConfig.scheme}:/${path}` : null);
  await renderAsync(<App {...props} />);
  await waitFor(() => expect(useSession.getState().status).not.toBe('loading'));
  return screen;
}

const happens = (event) => act(async () => void event());

/** What a person, or the world, does to the phone. */
export const phone = {
  setOnline(online) {
    device.online = online;
    if (online) line.connect(server.url);
    else line.cut();
    return happens(() => publish('network'));
  },
  setAppState(state) {
    AppState.currentState = state;
    return happens(() => publish('app:change', state));
  },
  moveTo(position) {
    device.position = position;
    return happens(() => publish('position'));
  },
  /** Shares texts, or files as `{ name, type, bytes }`, from another app into the running one. */
  async share(...items) {
    device.incoming = items;
    await phone.setAppState('active');
  },
  /** Android makes the window anew. The JavaScript lives on, and the pickers are left broken. */
  async replaceWindow() {
    await screen.unmountAsync();
    device.picker.isRegistered = false;
    await renderApp();
  },
  /** The app starts again with its native modules new. Unlike on a phone, its own modules stay. */
  async restartApp() {
    await screen.unmountAsync();
    // This empties the app's list of open pickers, as a real start does.
    const { reloads } = device;
    await reloadIfPickerLeftOpen();
    Object.assign(device, { reloads, picker: { isOpen: false, isRegistered: true } });
    await renderApp();
  },
  tapNotification: (request) => happens(() => publish('notificationTap', request)),
  /** Android's back button; iOS ignores it. */
  pressBack: () => happens(() => DeviceEventEmitter.emit('hardwareBackPress')),
};
