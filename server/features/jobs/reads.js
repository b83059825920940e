import { mayServeJobs } from '../../../domain/providers/profile.js';
import { notFound } from '../../../domain/refusal.js';
import { finalSteps, undoOf } from '../../../domain/undo.js';
import { pageQueryOf, readPage } from '../../database/paging.js';
import { inChunks } from '../../database/portable.js';
import { ownerIdsManagedBy } from '../managers/queries.js';
import { paymentsFor } from '../payments/payments.js';
import { findOwnProvider, requireServingProvider } from '../providers/queries.js';
import { publicProvider } from '../providers/views.js';
import { hasRole } from '../sessions/users.js';
import { partiesOf, requireParties } from './parties.js';
import { MAX_OPEN } from './writes.js';

// A job is over a kilobyte of JSON, so a page is short; it still holds all that an owner has open.
export const jobPageQuery = pageQueryOf(MAX_OPEN);

async function rowsById(query, ids) {
  const wanted = [...new Set(ids)].filter(Boolean);
  const rows = wanted.length > 0 ? await query.where('id', 'in', wanted).execute() : [];
  return new Map(rows.map((row) => [row.id, row]));
}

const isOpen = (job) => !job.endedAt;

/** A provider deals with the manager who asked, while that person manages and has a number. */
const isToBeCalled = async (db, manager, job) =>
  manager?.phone && isOpen(job) && (await ownerIdsManagedBy(db, manager.id)).includes(job.ownerId);

export function jobReads(app, kind) {
  const { type, table, role, providerColumn, statuses, staff, mayCall = isOpen } = kind;
  const jobs = (db) => db.selectFrom(table).selectAll();
  const find = (db, id) => jobs(db).where('id', '=', id).executeTakeFirst();

  /** Each job with `owner`, `provider`, the viewer's `parties` and the `moves` open to them. */
  async function describeJobs(db, rows, userId, findParties = partiesOf) {
    const column = (name) => rows.map((row) => row[name]);
    const people = db.selectFrom('users').select(['id', 'displayName', 'phone']);
    const askers = await rowsById(people, [...column('ownerId'), ...column('managerId')]);
    const providers = await rowsById(
      db.selectFrom('providers').selectAll(),
      column(providerColumn),
    );
    const payments = kind.bill && (await paymentsFor(db, type, column('id')));

    const views = [];
    for (const { managerId, ...job } of rows) {
      const provider = providers.get(job[providerColumn]);
      const parties = await findParties(db, kind, { job, provider }, userId);
      const manager = parties.includes('owner') ? undefined : askers.get(managerId);
      const asker = (await isToBeCalled(db, manager, job)) ? manager : askers.get(job.ownerId);
      const { displayName = null, phone = null } = asker ?? {};
      const canCall = mayCall(job);
      const steps = JSON.parse(job.steps);
      views.push({
        ...job,
        steps: finalSteps(steps),
        undo: undoOf(steps, parties, app.clock.now()),
        owner: { displayName, phone: canCall ? phone : null },
        provider: provider
          ? { ...publicProvider(provider), ...(canCall && { phone: provider.phone }) }
          : null,
        parties,
        moves: statuses.movesFor(job.status, parties),
        ...(payments && {
          payment: payments.get(job.id) ?? null,
          isPayable: kind.bill(job).payable,
        }),
      });
    }
    return kind.finishViews ? kind.finishViews(db, views, userId) : views;
  }

  /** A condition for each side that the viewer may be on. */
  async function sidesOf(db, userId, party, { withManaged } = {}) {
    const mayManage = withManaged && kind.managersAct && (!party || party === 'owner');
    const asOwner = [userId, ...(mayManage ? await ownerIdsManagedBy(db, userId) : [])].map(
      (ownerId) => (eb) => eb('ownerId', '=', ownerId),
    );
    const asProvider =
      ({ id }) =>
      (eb) =>
        eb(providerColumn, '=', id);
    if (party === 'owner') return asOwner;
    if (party === role) return [asProvider(await requireServingProvider(db, userId, role))];
    if (party) return [await staff.where(db, userId)];
    const provider = await findOwnProvider(db, userId, role);
    const isStaff = staff && (await hasRole(db, userId, staff.party));
    return [
      ...asOwner,
      ...(mayServeJobs(provider) ? [asProvider(provider)] : []),
      ...(isStaff ? [await staff.where(db, userId)] : []),
    ];
  }

  const ORDERS = {
    open: { by: kind.openOrder ?? 'createdAt', direction: 'asc' },
    ended: { by: 'endedAt' },
    unpaid: { by: 'endedAt' },
  };

  function isUnpaid(eb) {
    const paid = eb.selectFrom('payments').select('id').where('subjectType', '=', type);
    const billedAt = statuses.statuses.filter((status) => kind.bill({ status }).payable);
    return eb('status', 'in', billedAt).and(
      eb.not(eb.exists(paid.whereRef('subjectId', '=', `${table}.id`))),
    );
  }

  return {
    find,
    describe: describeJobs,
    async load(db, userId, id) {
      const job = await find(db, id);
      if (!job) throw notFound();
      return (await describeJobs(db, [job], userId, requireParties))[0];
    },
    async list(db, userId, params) {
      const { as: party, state } = params;
      let query = jobs(db);
      if (state) query = query.where('endedAt', state === 'open' ? 'is' : 'is not', null);
      if (state === 'unpaid') query = query.where(isUnpaid);
      query = query.where((eb) => kind.listFilter?.where(eb, params) ?? eb.and([]));
      const sides = (await sidesOf(db, userId, party, { withManaged: true })).map((side) =>
        query.where(side),
      );
      const { items, nextCursor } = await readPage(sides, params, ORDERS[state]);
      return { items: await describeJobs(db, items, userId), nextCursor };
    },
    async collect(db, userId) {
      const sides = await sidesOf(db, userId);
      const rows = await jobs(db)
        .where((eb) => eb.or(sides.map((side) => side(eb))))
        .execute();
      const views = [];
      for (const chunk of inChunks(rows)) views.push(...(await describeJobs(db, chunk, userId)));
      return views;
    },
  };
}
