// See attest.js for writing attestations, and queries.js for reading them.
import fp from 'fastify-plugin';
import { findOwnProvider } from '../providers/queries.js';
import { attestationsOfGarage, attestationsOfVehicle } from './queries.js';
import attestationRoutes from './routes.js';

async function attestations(app) {
  await app.register(attestationRoutes);

  // Nothing to erase: a vehicle takes its joins with it, and owners keep what a garage attested.
  app.accountData.register('attestations', {
    async collect(db, userId) {
      const garage = await findOwnProvider(db, userId, 'garage');
      const vehicles = db.selectFrom('vehicles').select('id').where('ownerId', '=', userId);
      const lists = garage ? [await attestationsOfGarage(db, garage.id)] : [];
      for (const { id: vehicleId } of await vehicles.execute()) {
        const held = await attestationsOfVehicle(db, vehicleId);
        lists.push(held.map((attestation) => ({ ...attestation, vehicleId })));
      }
      return lists.flat();
    },
  });
}

export default fp(attestations, { name: 'attestations', dependencies: ['bookings'] });
