import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { makeManager } from '../../server/samples/sharing.js';
import { samplePhoto } from '../../server/samples/vehicles.js';
import { startTestServer } from '../../server/testing/server.js';
import { onServer, picked, startDevice } from './device.js';

export const photo = picked(await samplePhoto());

/** One server for a test file; each `household()` is a new account with two phones. */
export async function shareOneServer(options) {
  const server = await startTestServer({ listen: true, ...options });
  after(server.close);

  async function household() {
    const account = await server.signUp();
    const phone = await startDevice(server, account);
    const other = await startDevice(server, await server.signIn(account));
    return { account, phone, other, held: () => onServer(server, account) };
  }

  /** The same, with a vehicle that both phones have. */
  async function withVehicle() {
    const home = await household();
    const vehicle = await home.phone.addVehicle();
    await home.phone.sync();
    await home.other.sync();
    return { ...home, vehicle };
  }

  async function grant({ id: vehicleId }, { user }, until) {
    const row = { id: randomUUID(), vehicleId, userId: user.id, until };
    await server.app.db.insertInto('vehicleGrants').values(row).execute();
    return () => server.app.db.deleteFrom('vehicleGrants').where('id', '=', row.id).execute();
  }

  /** A phone of a new account with this role on the vehicle, and the way to end that. */
  async function join(vehicle, role) {
    const account = await server.signUp();
    const end = await (role === 'manager'
      ? makeManager(server.app, vehicle.ownerId, account)
      : grant(vehicle, account));
    const phone = await startDevice(server, account);
    await phone.sync();
    return { account, phone, end, held: () => onServer(server, account) };
  }

  return { server, household, withVehicle, grant, join };
}
