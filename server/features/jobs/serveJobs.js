// A job is what an owner asks of a provider: a booking, hire, reservation, order or emergency.
//
//   const jobs = serveJobs(app, {           // plugin dependencies: 'providers', 'reviews', 'payments'
//     type: 'booking',                      // the subject type, and the event `booking.updated`
//     table: 'bookings',                    // see migrations/frozen/jobTable.js; also the path
//     role: 'garage',
//     providerColumn: 'garageId',
//     statuses,                             // a statusTable of the parties owner, provider and system
//     fields: { notes: stringOrNull },      // what its parties see, besides answers.js
//     abandonedStatus: (job, party) => …,   // where an open job goes when 'owner' or 'provider' is gone; undefined stays
//     noticesOfMove: async (job, { tx, before, by }) => […],   // see notices.js
//
//     // Optional:
//     paths: { provider: 'garage/bookings' },              // where a party's notice leads; default: the table
//     noticeParams: (job) => ({ plate }),   // given to each of its notices
//     managersAct: true,                    // it is the job of the vehicle's owner, whose managers act as the owner
//     maxOpen: 20,                          // for one owner
//     openOrder: 'slotStart',               // open jobs are listed by this column, earliest first
//     personalColumns: ['notes'],           // nullable; cleared when the owner's account is deleted
//     reviewedAt: 'completed',              // the status that allows a review
//     bill: (job) => ({ amountTzs, payable }),             // adds `payment`, and lets POST /payments record it
//     mayCall: (job) => …,                  // whether the two see each other's phones; default: while open
//     moved: async (tx, job, before, party) => …,          // after each change of status, whoever made it
//     saved: async (tx, job, before) => …,                 // after each write, a change of status or not
//     undo: async (tx, { job, restored, provider, now }) => columns,   // see undo.js; may refuse
//     texts: 'parking',                     // where the locales hold `status.<status>`; default: the table
//     finishViews: async (db, views, userId) => views,     // adds or removes fields, a page at a time
//     listFilter: { shape, where: (eb, params) => … },     // more of the list's query; `where` may give undefined
//     staff: { party: 'mechanic', where: async (db, userId) => (eb) => …, userIds: async (db, job) => […] },
//     outlivesApproval: (job) => …,         // its provider may finish it even when no longer approved
//     isOwnBusiness: async (db, job) => …,                 // the owner works for the provider
//   });
//
// It serves GET /<table> and /<table>/:id and POST /<table>/:id/undo, and gives writes.js with a
// shell for the other routes:
//
//   jobs.serveCreate(schema, (tx, { userId, body }) =>
//     jobs.create(tx, userId, body, async ({ provider, vehicle }) => ({ status: 'requested', notes })));
//   jobs.serveChange(schema, (tx, found, { body }) => jobs.move(tx, found, body.status, { reason }));
import { z } from 'zod';
import { choice, id, optional, text } from '../../../domain/fields.js';
import { keepDeclared, pageOf } from '../../answers.js';
import { inChunks, lockRow } from '../../database/portable.js';
import { refuseChangedCreate, refuseChangedMove } from '../../database/repeats.js';
import { jobAnswer } from './answers.js';
import { jobPageQuery, jobReads } from './reads.js';
import { undoSchema, undoStep } from './undo.js';
import { jobWrites } from './writes.js';

/** The query of a create that takes the place of an open job, with the `reason` for cancelling that. */
export const replacingQuery = z.object({ replaces: id.optional(), reason: optional(text(500)) });

export function serveJobs(app, kind) {
  const { type, table, role, providerColumn, staff, listFilter, reviewedAt } = kind;
  const reads = jobReads(app, kind);
  const writes = jobWrites(app, kind);
  const answer = jobAnswer(kind);
  const load = (userId, jobId) => reads.load(app.db, userId, jobId);

  const listSchema = {
    summary: `My ${table}, in any of my roles`,
    querystring: jobPageQuery.extend({
      as: choice(['owner', role, ...(staff ? [staff.party] : [])]).optional(),
      state: choice(['open', 'ended', ...(kind.bill ? ['unpaid'] : [])]).optional(),
      ...listFilter?.shape,
    }),
    response: { 200: pageOf(answer) },
  };
  const oneSchema = {
    summary: `One of my ${table}`,
    params: z.object({ id }),
    response: { 200: answer },
  };
  app.get(`/${table}`, { schema: listSchema }, ({ userId, query }) =>
    reads.list(app.db, userId, query),
  );
  app.get(`/${table}/:id`, { schema: oneSchema }, ({ userId, params }) => load(userId, params.id));

  // By base path, each `PATCH /:id`, which holds the feature's rules for cancelling.
  const changes = new Map();
  const plainMove = (tx, found, { body }) => writes.move(tx, found, body.status);

  /** In the create's transaction, so that a refusal of either leaves the replaced job as it was. */
  async function cancelReplaced(tx, userId, { replaces, reason }, base) {
    const found = replaces && (await writes.lock(tx, userId, replaces));
    if (!found || found.job.endedAt) return;
    const change = changes.get(base) ?? plainMove;
    await change(tx, found, { userId, body: { status: 'cancelled', reason } });
  }

  function serveCreate(declared, create, { base = `/${table}` } = {}) {
    const schema = { ...declared, querystring: replacingQuery, response: { 201: answer } };
    app.post(base, { schema }, async (request, reply) => {
      const job = await app.transaction(async (tx) => {
        await cancelReplaced(tx, request.userId, request.query, base);
        return create(tx, request);
      });
      return reply.code(201).send(await load(request.userId, job.id));
    });
  }

  /** `change(tx, found, request)` runs on the locked job, and the reply is the job as it then is. */
  function serveChange(schema, change, options = {}) {
    const { method = 'PATCH', base = `/${table}`, path = '', status = 200 } = options;
    if (method === 'PATCH' && !path) changes.set(base, change);
    app.route({
      method,
      url: `${base}/:id${path}`,
      schema: { params: oneSchema.params, ...schema, response: { [status]: answer } },
      async handler(request, reply) {
        const { userId, params, body } = request;
        await app.transaction(async (tx) => {
          const found = await writes.lock(tx, userId, params.id);
          if (method === 'POST' && body)
            await refuseChangedCreate(tx, userId, params.id + path, body);
          if (!path && body?.status) await refuseChangedMove(tx, userId, found.job, body);
          await change(tx, found, request);
        });
        return reply.code(status).send(await load(userId, params.id));
      },
    });
  }

  serveChange(
    undoSchema(kind),
    (tx, found, { body }) => undoStep({ app, kind, writes }, tx, found, body.status),
    { method: 'POST', path: '/undo' },
  );

  /** Timed work: `handle(tx, found, now)` for each job that `due(jobs, now)` picks. */
  const whenDue = (name, { due, handle, ...options }) =>
    app.timedWork.addForRows(name, {
      ...options,
      due: (now) => due(app.db.selectFrom(table).select('id'), now),
      handle: async (tx, job, now) => handle(tx, await writes.lockAsSystem(tx, job.id), now),
    });

  if (kind.bill) {
    app.payments.subject(type, async (tx, jobId) => {
      const { job } = (await writes.lockAsSystem(tx, jobId)) ?? {};
      return job && { ownerId: job.ownerId, providerId: job[providerColumn], ...kind.bill(job) };
    });
  }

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

  /** A job's reason is in the words of whoever ended it. */
  async function eraseOwnReasons(tx, ownerId) {
    const theirs = tx.selectFrom(table).select(['id', 'steps']).where('ownerId', '=', ownerId);
    const ids = (await theirs.where('reason', 'is not', null).execute())
      .filter(({ steps }) => JSON.parse(steps).at(-1).by === 'owner')
      .map((job) => job.id);
    for (const chunk of inChunks(ids)) {
      await tx.updateTable(table).set({ reason: null }).where('id', 'in', chunk).execute();
    }
  }

  app.accountData.register(table, {
    collect: async (db, userId) => keepDeclared(z.array(answer), await reads.collect(db, userId)),
    async erase(tx, userId) {
      await abandon(tx, 'owner', 'ownerId', userId);
      await eraseOwnReasons(tx, userId);
      const cleared = ['vehicleId', ...(kind.personalColumns ?? [])].map((name) => [name, null]);
      const theirs = tx.updateTable(table).where('ownerId', '=', userId);
      await theirs.set(Object.fromEntries(cleared)).execute();
    },
  });

  const { list, describe } = reads;
  return {
    ...writes,
    answer,
    load,
    list,
    describe,
    cancelReplaced,
    serveCreate,
    serveChange,
    whenDue,
  };
}
