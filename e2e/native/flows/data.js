import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHookAsync, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { DataProvider } from '../../../context/DataProvider';
import { useAccountValue } from '../../../hooks/useAccountValue';
import { useFileTransfers } from '../../../hooks/useFileTransfers';
import { useFileUri } from '../../../hooks/useFileUri';
import { sendRealtime } from '../../../hooks/useRealtimeEvent';
import { useRecordEdits, useUnsentEdits } from '../../../hooks/useRecordEdits';
import { useServerCreate } from '../../../hooks/useServerMutation';
import { useServerList } from '../../../hooks/useServerQuery';
import { useVehicleRecords } from '../../../hooks/useVehicleRecords';
import { useConnection } from '../../../store/connection';
import { signIn, signOut, useSession } from '../../../store/session';
import { device, phone, server, VEHICLE } from '../support/app';
import { readFile, writeToCache } from '../support/device';

const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

const start = (useHooks, realtime) =>
  renderHookAsync(useHooks, {
    wrapper: ({ children }) => <DataProvider realtime={realtime}>{children}</DataProvider>,
  });

async function signedInWithVehicle() {
  const account = await server.signUp();
  const vehicle = await account.create('/vehicles', VEHICLE);
  await signIn(account);
  return { account, vehicle };
}

function useFirstPaper() {
  const [record] = useVehicleRecords();
  const paper = record?.documents[0];
  const file = useFileUri(paper?.fileUrl);
  return {
    record,
    paper,
    file,
    unsent: useUnsentEdits(),
    ...useRecordEdits(),
    ...useFileTransfers(),
  };
}

test('a photo saved offline outlives a restart and a sign-out, and then reaches the server', async () => {
  const { account, vehicle } = await signedInWithVehicle();
  let app = await start(useFirstPaper);
  await waitFor(() => expect(app.result.current.record).toBeDefined());
  await phone.setOnline(false);
  const file = { uri: writeToCache('bima.png', PNG), name: 'Bima – Ñ (2).png', type: 'image/png' };
  const fields = { vehicleId: vehicle.id, type: 'insurance' };
  await act(() =>
    app.result.current.save([{ resource: 'documents', action: 'create', fields, file }]),
  );
  await app.unmountAsync();
  new File(file.uri).delete();

  app = await start(useFirstPaper);
  await waitFor(() => expect(app.result.current.file.status).toBe('ready'));
  expect(readFile(app.result.current.file.uri)).toEqual(PNG);
  await app.result.current.shareFile(app.result.current.paper, '../Bima [50%]');
  expect(device.shared).toMatchObject([{ bytes: PNG, mimeType: 'image/png' }]);
  expect(decodeURIComponent(device.shared[0].uri)).toMatch(/\/exports\/Bima 50 ?\.png$/);

  await act(() => signOut());
  expect(app.result.current.unsent).toEqual([]);
  const ofAccounts = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('account/'));
  expect(ofAccounts).toEqual([expect.stringContaining('/queue/')]);
  await phone.setOnline(true);
  await waitFor(() => expect(device.secrets.get('revocations')).toBe('[]'));
  expect((await account.get('/me')).status).toBe(401);

  const again = await server.signIn(account);
  await act(() => signIn(again));
  await waitFor(() => expect(app.result.current.paper?.fileUrl).toMatch(/^\/files\//));
  expect((await again.get(app.result.current.paper.fileUrl)).status).toBe(200);
  await act(() => signOut());
  expect(new Directory(Paths.document, 'files', account.user.id).list()).toEqual([]);
});

test('the socket brings changes, renews its token, and closes in the background', async () => {
  const { account, vehicle } = await signedInWithVehicle();
  const { result } = await start(useFirstPaper);
  const socketIsOpen = () => useConnection.getState().socketOpen;
  await waitFor(() => expect(socketIsOpen()).toBe(true));
  await phone.setAppState('background');
  expect(socketIsOpen()).toBe(false);
  await server.clock.advance(24 * 60 * 60 * 1000);
  await phone.setAppState('active');
  await waitFor(() => expect(socketIsOpen()).toBe(true));

  await account.patch(`/vehicles/${vehicle.id}`, { model: 'Vitz' });
  await waitFor(() => expect(result.current.record?.vehicle.model).toBe('Vitz'));
  await account.create('/auth/sign-out-everywhere');
  await waitFor(() => expect(useSession.getState().status).toBe('signedOut'));
  expect(result.current.record).toBeUndefined();
});

test('a list follows scripted events, polls while the socket is down, and opens offline', async () => {
  const { account } = await signedInWithVehicle();
  const intervals = jest.spyOn(globalThis, 'setInterval');
  const socket = { send: jest.fn(), close() {} };
  const scripted = (handlers) => Object.assign(socket, handlers);
  const useList = () => useServerList('/vehicles', { refreshOn: ['scripted'], keepOffline: true });
  let app = await start(useList, scripted);
  const showsItems = (count) => waitFor(() => expect(app.result.current.items).toHaveLength(count));
  await showsItems(1);

  expect(sendRealtime('location.ping', {})).toBe(false);
  await account.create('/vehicles', { ...VEHICLE, plate: 'T200BBB' });
  const [poll] = intervals.mock.calls.find(([, delay]) => delay === 15_000);
  intervals.mockRestore();
  await act(async () => poll());
  await showsItems(2);

  await account.create('/vehicles', { ...VEHICLE, plate: 'T300CCC' });
  await act(async () => socket.onEvent({ type: 'scripted' }));
  await showsItems(3);

  await phone.setOnline(false);
  await app.unmountAsync();
  app = await start(useList, scripted);
  await showsItems(3);
  expect(app.result.current.error).toBeNull();
});

test('a create fails at once offline, and a double tap makes one record', async () => {
  const { account, vehicle } = await signedInWithVehicle();
  const { result } = await start(() => useServerCreate('/service-records'));
  const body = { vehicleId: vehicle.id, date: '2026-12-01', description: 'Oil change' };
  await phone.setOnline(false);
  await expect(result.current.mutateAsync(body)).rejects.toMatchObject({ reason: 'offline' });

  await phone.setOnline(true);
  await Promise.all([result.current.mutateAsync(body), result.current.mutateAsync(body)]);
  await result.current.mutateAsync(body);
  await result.current.mutateAsync({ ...body, description: 'Tyres' });
  expect((await account.get(`/service-records?vehicleId=${vehicle.id}`)).body.items).toHaveLength(
    2,
  );
});

test('an account’s value outlives a restart, and the next account does not see it', async () => {
  await signedInWithVehicle();
  const useCount = () => useAccountValue('count', 0);
  let app = await start(useCount);
  const [, setCount] = app.result.current;
  await act(() => Promise.all([setCount((count) => count + 1), setCount((count) => count + 1)]));
  await app.unmountAsync();
  app = await start(useCount);
  await waitFor(() => expect(app.result.current[0]).toBe(2));

  await act(() => signOut());
  await act(async () => signIn(await server.signUp()));
  await waitFor(() => expect(app.result.current).toEqual([0, expect.any(Function), true]));
});
