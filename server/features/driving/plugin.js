// Those who drive an owner's vehicles. Their entries are kinds of the record; here is what follows from them.
import fp from 'fastify-plugin';
import { z } from 'zod';
import { pageOf, string, stringOrNull } from '../../answers.js';
import { currentGrants } from '../records/access.js';
import { settleLicences } from './licences.js';
import { followRepairs } from './repairs.js';
import { isReport, tellOfReport } from './reports.js';

const ownersSchema = {
  summary: 'The owners of the vehicles that I drive, and the numbers to call them on',
  response: { 200: pageOf(z.object({ id: string, name: stringOrNull, phone: stringOrNull })) },
};

async function follow(writer, ownerId, rows) {
  // A deleted or restored vehicle can move a driver's reminder.
  if (rows.some(({ resource }) => resource === 'assignments' || resource === 'vehicles')) {
    await settleLicences(writer, ownerId);
  }
  const services = rows.filter(({ resource }) => resource === 'service-records');
  if (services.length > 0) await followRepairs(writer, ownerId, services);
  for (const row of rows.filter(isReport)) await tellOfReport(writer, ownerId, row);
}

async function driving(app) {
  app.recordFollowers.push(follow);

  app.get('/me/owners', { schema: ownersSchema }, async ({ userId }) => ({
    items: await currentGrants(app.db, app.clock.now())
      .innerJoin('users', 'users.id', 'vehicles.ownerId')
      .select(['users.id', 'displayName as name', 'phone'])
      .distinct()
      .where('userId', '=', userId)
      .execute(),
    nextCursor: null,
  }));
}

export default fp(driving, { name: 'driving', dependencies: ['records', 'notices'] });
