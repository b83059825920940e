import { randomUUID } from 'node:crypto';
import { millisOf } from '../../domain/time.js';
import { SAMPLE_VEHICLE } from '../../server/samples/vehicles.js';
import { ApiError } from '../../utils/ApiError.js';
import { createApiClient } from '../../utils/createApiClient.js';
import { createLocks } from '../../utils/createLocks.js';
import { createRecordStore } from '../records/createRecordStore.js';
import { createTransport } from '../records/createTransport.js';
import { findFormerAccounts } from '../records/formerAccounts.js';
import { createMemoryDisk } from './memoryDisk.js';

/** The app's API client, signed in as `account` unless `secrets` already hold its session. */
export async function connect(server, account, { secrets, withLock = createLocks() }) {
  const client = createApiClient({ baseURL: server.url, secrets, withLock });
  client.api.defaults.proxy = false;
  const { user, accessToken, refreshToken } = account;
  if ((await client.credentials.load())?.userId !== user.id) {
    await client.credentials.save({ userId: user.id, accessToken, refreshToken });
  }
  return client;
}

export const lostConnection = () => new ApiError({ reason: 'offline' });

/**
 * The app's real record store and API client on a disk in memory. `calls` lists the answered
 * requests, and `intercept(call, send)` stands between the device and the server.
 */
export async function startDevice(server, account, options = {}) {
  const { disk = createMemoryDisk(), now = () => millisOf(server.clock.now()) } = options;
  const accountId = account.user.id;
  const device = { disk, calls: [], intercept: null, isMetered: false };

  const wrap = (kind, request) => (body) => {
    async function send() {
      const answer = await request(body);
      device.calls.push({ kind, body, answer });
      return answer;
    }
    return device.intercept ? device.intercept({ kind, body }, send) : send();
  };

  async function launch() {
    const { storage, files, secrets, cutPowerAfter } = disk.mount(accountId);
    const withLock = options.withLock ?? createLocks();
    const { api } = await connect(server, account, { secrets, withLock });
    const requests = Object.entries(createTransport(api, accountId));
    const transport = Object.fromEntries(requests.map(([kind, one]) => [kind, wrap(kind, one)]));
    const tabs = { withLock, announce() {}, listen: () => () => {} };
    const platform = { accountId, storage, files, transport, tabs, newId: randomUUID, now };
    const store = createRecordStore({
      ...platform,
      onState: options.onState,
      whenIdle: options.whenIdle && (() => options.whenIdle(store)),
      isMetered: async () => device.isMetered,
      openFiles: (id) => disk.mount(id).files,
      formerAccounts: () => findFormerAccounts(storage, account.user),
    });
    Object.assign(device, store, { cutPowerAfter });
    await store.opened;
  }

  Object.assign(device, {
    /** Kills the app with no chance to write, and opens it again. */
    restart() {
      device.cutPowerAfter(-1);
      return launch();
    },
    records: () => device.getState().records,
    edits: () => device.getState().edits,
    states: () => device.edits().map(({ state }) => state),
    callsOf: (kind) => device.calls.filter((call) => call.kind === kind),
    async create(resource, fields, file) {
      return (await device.save([{ resource, action: 'create', fields, file }]))[0];
    },
    update: (resource, { id }, fields, more) =>
      device.save([{ resource, action: 'update', recordId: id, fields, ...more }]),
    remove: (resource, { id }) => device.save([{ resource, action: 'delete', recordId: id }]),
    addVehicle: (fields) => device.create('vehicles', { ...SAMPLE_VEHICLE, ...fields }),
    addPaper: ({ id }, fields, file) =>
      device.create(
        'documents',
        { vehicleId: id, type: 'insurance', expiryDate: '2027-09-01', ...fields },
        file,
      ),
    addService: ({ id }, fields) =>
      device.create('service-records', {
        vehicleId: id,
        date: '2026-12-01',
        description: 'Oil change',
        ...fields,
      }),
    /** The next request of this kind reaches the server, and its answer never comes back. */
    loseNextReply(kind = 'sync') {
      device.intercept = async (call, send) => {
        const answer = await send();
        if (call.kind !== kind) return answer;
        device.intercept = null;
        throw lostConnection();
      };
    },
  });
  await launch();
  return device;
}

export const picked = (bytes, type = 'image/jpeg') => ({
  bytes,
  type,
  name: 'Bima ya gari – Ñ (2).jpg',
});

const byId = (a, b) => (a.id < b.id ? -1 : 1);

/** VehicleRecords with their lists in one order, to compare. */
export const sorted = (vehicleRecords) =>
  vehicleRecords.map(({ vehicle, access: _access, ...lists }) => ({
    vehicle,
    ...Object.fromEntries(Object.entries(lists).map(([name, list]) => [name, list.toSorted(byId)])),
  }));

/** What the server holds, as a new phone would pull it. */
export async function onServer(server, account) {
  const device = await startDevice(server, await server.signIn(account));
  if (!(await device.sync())) throw device.getState().problem;
  return sorted(device.records());
}
