import fp from 'fastify-plugin';
import { RESOURCE_NAMES } from '../../../domain/records/resources.js';
import { seesFile } from './access.js';
import { passOnPreviews } from './filePreviews.js';
import knownRoute from './knownRoute.js';
import { livingRecords } from './queries.js';
import restRoutes from './restRoutes.js';
import { BODY, recordIn } from './rows.js';
import syncRoute from './syncRoute.js';
import { purgingVehicles } from './vehicleRows.js';

async function collect(db, userId) {
  const rows = livingRecords(db).select(BODY).where('ownerId', '=', userId);
  const records = Object.fromEntries(RESOURCE_NAMES.map((resource) => [resource, []]));
  for (const row of await rows.execute()) records[row.resource].push(recordIn(row));
  return records;
}

async function erase(tx, userId) {
  for (const table of ['records', 'vehicles', 'managers']) {
    await tx.deleteFrom(table).where('ownerId', '=', userId).execute();
  }
  for (const table of ['vehicleGrants', 'managers', 'editResults']) {
    await tx.deleteFrom(table).where('userId', '=', userId).execute();
  }
}

async function records(app) {
  for (const resource of RESOURCE_NAMES) await app.register(restRoutes, { resource });
  await app.register(syncRoute);
  await app.register(knownRoute);

  app.files.heldBy({
    table: 'records',
    column: 'fileId',
    mayRead: (userId, fileId) => seesFile(app.db, { userId, now: app.clock.now() }, fileId),
    onPreviews: (tx, file) => passOnPreviews(app, tx, file),
  });
  app.accountData.register('records', { collect, erase });
  app.timedWork.addForRows('purging vehicles', purgingVehicles(app));
}

export default fp(records, { name: 'records', dependencies: ['files'] });
