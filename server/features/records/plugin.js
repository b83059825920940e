import fp from 'fastify-plugin';
import { RESOURCE_NAMES } from '../../../domain/records/resources.js';
import { seesFile } from './access.js';
import { nameFile, streams } from './download.js';
import { passOnPreviews } from './filePreviews.js';
import { fillColumns } from './fillColumns.js';
import knownRoute from './knownRoute.js';
import { erase } from './removal.js';
import restRoutes from './restRoutes.js';
import syncRoute from './syncRoute.js';
import { purgingTombstones } from './tombstones.js';
import { purgingVehicles } from './vehicleRows.js';

async function records(app) {
  // Each is `(writer, ownerId, rows)`, and runs in the transaction that wrote those rows.
  // A row of a vehicle or a reading has the one that it `replaced`: see rowWriter.js.
  app.decorate('recordFollowers', []);
  await fillColumns(app);
  for (const resource of RESOURCE_NAMES) await app.register(restRoutes, { resource });
  await app.register(syncRoute);
  await app.register(knownRoute);

  app.files.heldBy({
    table: 'records',
    column: 'fileId',
    mayRead: (userId, fileId) => seesFile(app.db, { userId, now: app.clock.now() }, fileId),
    onPreviews: (tx, file) => passOnPreviews(app, tx, file),
  });
  app.accountData.register('records', { streams, nameFile, erase });
  app.timedWork.addForRows('purging vehicles', purgingVehicles(app));
  app.timedWork.addForRows('purging deletions', purgingTombstones(app));
}

export default fp(records, { name: 'records', dependencies: ['files'] });
