import { randomUUID } from 'node:crypto';
import { conflict, notFound } from '../../../domain/refusal.js';
import { finalSteps, SERVING_PARTIES } from '../../../domain/undo.js';
import { countRows, lockRow } from '../../database/portable.js';
import { findRepeatedCreate } from '../../database/repeatedCreate.js';
import { refuseChangedCreate } from '../../database/repeats.js';
import { findVehicleFor, requireVehicle } from '../records/access.js';
import { loadVehicleEntry } from '../records/queries.js';
import { lockLivingUser } from '../sessions/users.js';
import { aboutLastStep, tellParties } from './notices.js';
import { peopleOf, requireParties } from './parties.js';

export const MAX_OPEN = 20;
// A job can go back and forth, so only its latest steps are kept.
const MAX_STEPS = 100;

/** All run under the provider's lock, so a check of its bays, spaces, stock or hires holds. */
export function jobWrites(app, kind) {
  const { type, table, role, providerColumn, statuses, maxOpen = MAX_OPEN } = kind;

  const concerned = async (tx, job) =>
    Object.values((await peopleOf(tx, kind, job)).userIds).flat();
  const tell = (tx, job, notices) => tellParties(app, tx, kind, job, notices);

  async function announce(tx, job, before) {
    await kind.saved?.(tx, job, before);
    const userIds = [...(await concerned(tx, job)), ...(before ? await concerned(tx, before) : [])];
    app.events.publish(tx, userIds, `${type}.updated`, { id: job.id, status: job.status });
    return job;
  }

  async function afterMove(tx, job, before, by) {
    await kind.moved?.(tx, job, before, by);
    const about = aboutLastStep(job);
    const notices = await kind.noticesOfMove(job, { tx, before, by });
    await tell(
      tx,
      job,
      notices.map((notice) => ({ ...notice, about })),
    );
    return announce(tx, job, before);
  }

  async function loadVehicle(tx, userId, vehicleId) {
    const act = kind.driversMayAsk ? undefined : 'keep';
    const row = await requireVehicle(tx, { userId, now: app.clock.now() }, vehicleId, act);
    const vehicle = await loadVehicleEntry(tx, row.id);
    return { ...vehicle, access: row.access };
  }

  /** What a manager asks for a vehicle is its owner's job, so that it stays when the manager goes. */
  async function lockOwnerOfNew(tx, userId, vehicleId) {
    const viewer = { userId, now: app.clock.now() };
    const vehicle = kind.managersAct && vehicleId && (await findVehicleFor(tx, viewer, vehicleId));
    const ownerId = vehicle?.access?.role === 'manager' ? vehicle.ownerId : userId;
    await lockLivingUser(tx, userId);
    if (ownerId !== userId) await lockRow(tx, 'users', ownerId);
    return ownerId;
  }

  async function assertRoomForMore(tx, ownerId) {
    if ((await countRows(tx, table, { ownerId, endedAt: null })) >= maxOpen) {
      throw conflict('too_many_open_jobs', { params: { limit: maxOpen } });
    }
  }

  const progress = (earlier, status, by, replaced) => {
    const at = app.clock.now();
    const steps = JSON.stringify([
      ...finalSteps(earlier.slice(1 - MAX_STEPS)),
      { status, at, by, replaced },
    ]);
    return { status, steps, updatedAt: at, endedAt: statuses.isOpen(status) ? null : at };
  };

  /**
   * Takes `id`, `vehicleId` and the provider's id from the request's whole `body`, each optional, and
   * gives the row, or the first one for a repeat.
   * `build` checks the feature's rules and gives `status` and its columns.
   */
  async function create(tx, userId, body, build) {
    const ownerId = await lockOwnerOfNew(tx, userId, body.vehicleId);
    await refuseChangedCreate(tx, userId, table, body);
    const repeated = await findRepeatedCreate(tx, table, body.id, ['ownerId', ownerId]);
    if (repeated) return repeated;

    const providerId = body[providerColumn];
    const provider = providerId && (await lockRow(tx, 'providers', providerId));
    const isListed = provider?.role === role && provider.verification === 'approved';
    if (providerId && !isListed) throw notFound();
    const vehicle = body.vehicleId && (await loadVehicle(tx, userId, body.vehicleId));
    await assertRoomForMore(tx, ownerId);

    const id = body.id ?? randomUUID();
    const columns = await build({ id, provider, vehicle });
    const { plate, make, model } = vehicle || {};
    const named = { id, ownerId, [providerColumn]: providerId, vehicleId: body.vehicleId };
    const asker = ownerId !== userId && { managerId: userId };
    return insert(tx, { ...named, ...asker, plate, make, model, ...columns }, 'owner');
  }

  /** Stores a new job whose first step is `by` this party. The caller has locked and checked. */
  async function insert(tx, columns, by) {
    const job = await tx
      .insertInto(table)
      .values({ createdAt: app.clock.now(), ...columns, ...progress([], columns.status, by) })
      .returningAll()
      .executeTakeFirst();
    return afterMove(tx, job, undefined, by);
  }

  /** `{ job, provider }`, both locked, for timed work; undefined if there is no such job. */
  async function lockAsSystem(tx, id) {
    const named = tx.selectFrom(table).select(['ownerId', providerColumn]).where('id', '=', id);
    const row = await named.executeTakeFirst();
    if (!row) return undefined;
    // Owner, provider, job: in any other order than `create`'s, PostgreSQL would meet deadlocks.
    await lockRow(tx, 'users', row.ownerId);
    const lockProviderOf = async (job) =>
      job[providerColumn] ? lockRow(tx, 'providers', job[providerColumn]) : undefined;
    const first = await lockProviderOf(row);
    const job = await lockRow(tx, table, id);
    const provider =
      job[providerColumn] === row[providerColumn] ? first : await lockProviderOf(job);
    return { job, provider, parties: ['system'] };
  }

  /** `{ job, provider, parties }` for someone that the job concerns. */
  async function lock(tx, userId, id) {
    const found = await lockAsSystem(tx, id);
    if (!found) throw notFound();
    return { ...found, parties: await requireParties(tx, kind, found, userId) };
  }

  const save = (tx, { id }, columns) =>
    tx.updateTable(table).set(columns).where('id', '=', id).returningAll().executeTakeFirst();

  /** Changes columns other than the status, and tells those concerned. */
  async function update(tx, job, columns) {
    const steps = JSON.parse(job.steps);
    // Taking the last step back would now overwrite a later change.
    const isFinal = Object.keys(steps.at(-1).replaced ?? {}).some((name) => name in columns);
    const final = isFinal && { steps: JSON.stringify(finalSteps(steps)) };
    return announce(
      tx,
      await save(tx, job, { ...final, ...columns, updatedAt: app.clock.now() }),
      job,
    );
  }

  /** A change of status that the table need not list. `by` goes into the step and to `moved`. */
  async function force(tx, before, status, columns = {}, by = 'system', replaced) {
    const steps = JSON.parse(before.steps);
    const job = await save(tx, before, { ...columns, ...progress(steps, status, by, replaced) });
    return afterMove(tx, job, before, by);
  }

  /**
   * A move of the status table, given what `lock` returned. `columns` may be an async function, which
   * runs the feature's own checks. Repeating one's last move, after a lost reply, changes nothing.
   */
  async function move(tx, { job, parties }, status, columns = {}) {
    const last = JSON.parse(job.steps).at(-1);
    if (job.status === status && parties.includes(last.by)) return job;
    const by = statuses.assertMove(job.status, status, parties);
    const changes = typeof columns === 'function' ? await columns() : columns;
    // A step that hands the job on is no longer its provider's to take back.
    const mayUndo = SERVING_PARTIES.includes(by) && !(providerColumn in changes);
    const replaced = Object.fromEntries(Object.keys(changes).map((name) => [name, job[name]]));
    return force(tx, job, status, changes, by, mayUndo ? replaced : undefined);
  }

  return { create, insert, loadVehicle, lock, lockAsSystem, update, move, force, tell };
}
