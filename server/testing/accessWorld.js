import { randomUUID } from 'node:crypto';
import { addVehicle, uploadPhoto } from './samples.js';

/** Put this in each private text: no reply to an outsider may hold it. */
export const SECRET = 'private-7f3a';

/** An owner's vehicle with a paper, and the people who try to reach it. */
export async function createAccessWorld(server) {
  const [owner, stranger, driver, formerDriver] = await Promise.all(
    Array.from({ length: 4 }, () => server.signUp()),
  );
  const vehicle = await addVehicle(owner, { odometerKm: 1000 });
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
  return { server, owner, stranger, driver, formerDriver, vehicle, document };
}
