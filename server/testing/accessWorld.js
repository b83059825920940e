import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { inviteAndAccept } from '../samples/invitations.js';
import { addVehicle, uploadPhoto } from '../samples/vehicles.js';

/** Put this in each private text: no reply to an outsider may hold it. */
export const SECRET = 'private-7f3a';
/** The same for what a manager must not see either. */
export const PERSONAL = `${SECRET}-personal`;

async function sell(seller, buyer, fields) {
  const { id } = await addVehicle(seller, fields);
  await inviteAndAccept(seller, buyer, { kind: 'sale', subjectId: id });
}

/** An owner's vehicle with a paper, and the people who try to reach it. */
export async function createAccessWorld(server) {
  const [owner, stranger, driver, formerDriver, manager, formerManager] = await Promise.all(
    Array.from({ length: 6 }, () => server.signUp()),
  );
  // The owner bought this vehicle from `seller`, and has sold another to `buyer`.
  const [seller, buyer] = [await server.signUp(), await server.signUp()];
  const vehicle = await addVehicle(owner, { odometerKm: 1000 });
  await sell(seller, owner, { plate: vehicle.plate });
  await sell(owner, buyer, { plate: 'T404OLD' });
  const document = await owner.create('/documents', {
    vehicleId: vehicle.id,
    type: 'insurance',
    expiryDate: '2027-06-01',
    fileUrl: await uploadPhoto(owner),
  });
  const grant = ({ user }, until) => ({
    id: randomUUID(),
    vehicleId: vehicle.id,
    userId: user.id,
    until,
  });
  await server.app.db
    .insertInto('vehicleGrants')
    .values([grant(driver, null), grant(formerDriver, server.clock.now())])
    .execute();
  const deed = { type: 'other', title: PERSONAL, number: PERSONAL, expiryDate: '2027-02-01' };
  await owner.create('/documents', { vehicleId: vehicle.id, ...deed });
  for (const one of [manager, formerManager])
    await inviteAndAccept(owner, one, { kind: 'manager' });
  await owner.must('DELETE', `/managers/${owner.user.id}/${formerManager.user.id}`);
  const people = { owner, stranger, driver, formerDriver, manager, formerManager };
  return { server, ...people, seller, buyer, vehicle, document };
}

const FEATURES = new URL('../features/', import.meta.url);
const SHARED_ROWS = [
  ...['/', '/app', '/app/*', '/health', '/openapi.json'].map((url) => ({
    route: `GET ${url}`,
    public: true,
  })),
  { route: 'POST /app/share', public: true },
  { route: 'GET /ws', stranger: 401 },
];

/** The rows of every feature's accessCases.js. */
export async function loadAccessRows(world) {
  const files = await readdir(FEATURES, { recursive: true });
  const rows = [...SHARED_ROWS];
  for (const file of files.filter((name) => name.endsWith('accessCases.js')).sort()) {
    rows.push(...(await (await import(new URL(file, FEATURES))).default(world)));
  }
  return rows;
}
