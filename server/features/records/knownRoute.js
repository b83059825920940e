import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import { MAX_IDS_PER_QUESTION } from '../../../domain/records/lostEntries.js';
import { string } from '../../answers.js';
import { streamsFor } from './streams.js';

const schema = {
  summary:
    'Which of these entries the server knows of: one that no pull brings was deleted or hidden',
  body: z.object({ ids: z.array(id).min(1).max(MAX_IDS_PER_QUESTION) }),
  response: { 200: z.object({ items: z.array(z.object({ resource: string, id: string })) }) },
};

/** After a restore, a phone tells by this what the server has lost from what someone deleted. */
export default async function knownRoute(app) {
  app.post('/me/sync/known', { schema }, async ({ userId, body: { ids } }) => {
    const streams = await streamsFor(app, { userId, now: app.clock.now() });
    const rows = await app.db
      .selectFrom('records')
      .select(['resource', 'id', 'ownerId', 'vehicleId'])
      .where('id', 'in', ids)
      .execute();
    const isFollowed = (row) =>
      streams.some(
        ({ ownerId, vehicleIds }) =>
          ownerId === row.ownerId && (vehicleIds?.includes(row.vehicleId) ?? true),
      );
    return {
      items: rows.filter(isFollowed).map((row) => ({ resource: row.resource, id: row.id })),
    };
  });
}
