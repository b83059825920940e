// A job is what an owner asks of a provider: a booking, hire, reservation, order or emergency.
//
//   const jobs = serveJobs(app, {           // plugin dependencies: 'providers', 'reviews'
//     type: 'booking',                      // the subject type, and the event `booking.updated`
//     table: 'bookings',                    // made by createJobTable; also the path
//     role: 'garage',
//     providerColumn: 'garageId',
//     statuses,                             // a statusTable of the parties owner, provider and system
//     abandonedStatus: (job, party) => …,   // where an open job goes when 'owner' or 'provider' is gone; undefined stays
//
//     // Optional:
//     maxOpen: 20,                          // for one owner
//     openOrder: 'slotStart',               // open jobs are listed by this column, earliest first
//     personalColumns: ['notes'],           // nullable; cleared when the owner's account is deleted
//     reviewedAt: 'completed',              // the status that allows a review
//     isPaid: true,                         // adds `payment`
//     mayCall: (job) => …,                  // whether the two see each other's phones; default: while open
//     moved: async (tx, job, before, party) => …,          // after each change of status, whoever made it
//     describe: async (db, views, userId) => views,        // adds or removes fields, a page at a time
//     listFilter: { shape, where: (eb, params) => … },     // more of the list's query; `where` may give undefined
//     staff: { party: 'mechanic', where: async (db, userId) => (eb) => …, userIds: async (db, job) => […] },
//     outlivesApproval: (job) => …,         // its provider may finish it even when no longer approved
//     isOwnBusiness: async (db, job) => …,                 // the owner works for the provider
//   });
//
// It serves GET /<table> and /<table>/:id. The feature's own POST and PATCH call writes.js:
//
//   const job = await app.transaction((tx) =>
//     jobs.create(tx, userId, body, async ({ provider, vehicle }) => ({ status: 'requested', notes })));
//   await app.transaction(async (tx) => jobs.move(tx, await jobs.lock(tx, userId, id), status, { reason }));
//   return jobs.load(userId, id);
import { z } from 'zod';
import { choice, id } from '../../../domain/fields.js';
import { pageQuery } from '../../database/paging.js';
import { lockRow } from '../../database/portable.js';
import { jobReads } from './reads.js';
import { jobWrites } from './writes.js';

export function serveJobs(app, kind) {
  const { type, table, role, providerColumn, staff, listFilter, reviewedAt } = kind;
  const reads = jobReads(kind);
  const writes = jobWrites(app, kind);
  const load = (userId, jobId) => reads.load(app.db, userId, jobId);

  const listSchema = {
    summary: `My ${table}, as owner or provider`,
    querystring: pageQuery.extend({
      as: choice(['owner', role, ...(staff ? [staff.party] : [])]).optional(),
      state: choice(['open', 'ended']).optional(),
      ...listFilter?.shape,
    }),
  };
  const oneSchema = { summary: `One of my ${table}`, params: z.object({ id }) };
  app.get(`/${table}`, { schema: listSchema }, ({ userId, query }) =>
    reads.list(app.db, userId, query),
  );
  app.get(`/${table}/:id`, { schema: oneSchema }, ({ userId, params }) => load(userId, params.id));

  if (reviewedAt) {
    app.reviews.subject(type, async (tx, jobId) => {
      const job = await reads.find(tx, jobId);
      return (
        job && {
          ownerId: job.ownerId,
          providerId: job[providerColumn],
          completed: job.status === reviewedAt,
          ownBusiness: await kind.isOwnBusiness?.(tx, job),
        }
      );
    });
  }

  async function abandon(tx, party, column, value) {
    const open = tx.selectFrom(table).select('id').where(column, '=', value);
    for (const row of await open.where('endedAt', 'is', null).execute()) {
      const job = await lockRow(tx, table, row.id);
      const status = job.endedAt ? undefined : kind.abandonedStatus(job, party);
      if (status) await writes.force(tx, job, status, {}, `${party}_gone`);
    }
  }

  // A profile that only waits for approval again keeps its jobs.
  app.providers.onChange(async (tx, provider) => {
    if (provider.role !== role || provider.verification !== 'rejected') return;
    await abandon(tx, 'provider', providerColumn, provider.id);
  });

  app.accountData.register(table, {
    collect: reads.collect,
    async erase(tx, userId) {
      await abandon(tx, 'owner', 'ownerId', userId);
      const cleared = ['vehicleId', ...(kind.personalColumns ?? [])].map((name) => [name, null]);
      const theirs = tx.updateTable(table).where('ownerId', '=', userId);
      await theirs.set(Object.fromEntries(cleared)).execute();
    },
  });

  return { ...writes, load };
}
