// The page that an owner shows to a buyer: its links, and the trail of late changes that it tells of.
import fp from 'fastify-plugin';
import { endLinksOfDeleted, linksOf } from './links.js';
import pageRoutes from './pageRoutes.js';
import proofRoutes from './routes.js';
import { noteTrail, trailOf } from './trail.js';

async function proofs(app) {
  app.recordFollowers.push(noteTrail, endLinksOfDeleted);
  await app.register(proofRoutes);
  await pageRoutes(app);

  // Nothing to erase: a vehicle takes its links and trail with it.
  app.accountData.register('buyersPages', {
    async collect(db, userId) {
      const vehicles = db.selectFrom('vehicles').select('id').where('ownerId', '=', userId);
      const held = [];
      for (const { id: vehicleId } of await vehicles.execute()) {
        const links = await linksOf(db, vehicleId, app.clock.now());
        const changes = await trailOf(db, vehicleId);
        if (links.length + changes.length > 0) held.push({ vehicleId, links, changes });
      }
      return held;
    },
  });
}

export default fp(proofs, { name: 'proofs', dependencies: ['records'] });
