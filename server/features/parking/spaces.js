import { randomUUID } from 'node:crypto';
import { OPEN_STATUSES } from '../../../domain/parking/reservations.js';
import { labelKeyOf, MAX_SPACES } from '../../../domain/parking/spaces.js';
import { conflict, notFound } from '../../../domain/refusal.js';
import { readPage } from '../../database/paging.js';
import { countRows } from '../../database/portable.js';
import { findRepeatedCreate } from '../../database/repeatedCreate.js';
import { isSpaceReserved } from './availability.js';

export const describeSpace = ({ id, yardId, label, hourlyRateTzs, active, plate }) => ({
  id,
  yardId,
  label,
  hourlyRateTzs,
  active: Boolean(active),
  plate,
});

export const findSpace = (db, id) =>
  db.selectFrom('parkingSpaces').selectAll().where('id', '=', id).executeTakeFirst();

/** Each with the `plate` of the vehicle that is in it. */
export const spacesOf = (db, yardId) =>
  db
    .selectFrom('parkingSpaces')
    .leftJoin('reservations', (join) =>
      join.onRef('spaceId', '=', 'parkingSpaces.id').on('status', '=', 'checked_in'),
    )
    .selectAll('parkingSpaces')
    .select('plate')
    .where('parkingSpaces.yardId', '=', yardId);

async function listOf(spaces, page) {
  const order = { by: 'labelKey', id: 'parkingSpaces.id', direction: 'asc' };
  const { items, nextCursor } = await readPage(spaces, page, order);
  return { items: items.map(describeSpace), nextCursor };
}

export const listSpaces = (db, yardId, page) => listOf(spacesOf(db, yardId), page);

/** For anyone but the yard: the spaces in use, and no plates. */
export const listPublicSpaces = (db, yardId, page) =>
  listOf(
    db
      .selectFrom('parkingSpaces')
      .selectAll()
      .where((eb) => eb.and({ yardId, active: 1 })),
    page,
  );

export async function loadSpace(db, yardId, id) {
  const space = await spacesOf(db, yardId).where('parkingSpaces.id', '=', id).executeTakeFirst();
  if (!space) throw notFound();
  return describeSpace(space);
}

async function columnsFor(tx, { id, yardId, label, hourlyRateTzs, active = true }) {
  const labelKey = labelKeyOf(label);
  const namesake = await tx
    .selectFrom('parkingSpaces')
    .select('id')
    .where((eb) => eb.and({ yardId, labelKey }))
    .executeTakeFirst();
  if (namesake && namesake.id !== id) {
    throw conflict('space_label_taken', { fields: { label: 'space_label_taken' } });
  }
  return { id, yardId, label, labelKey, hourlyRateTzs, active: Number(active) };
}

async function assertNotReserved(tx, { id }) {
  if (await isSpaceReserved(tx, id)) throw conflict('space_reserved');
}

export async function addSpace(tx, yardId, { id = randomUUID(), ...fields }) {
  if ((fields.yardId ?? yardId) !== yardId) throw notFound();
  if (!(await findRepeatedCreate(tx, 'parkingSpaces', id, ['yardId', yardId]))) {
    if ((await countRows(tx, 'parkingSpaces', { yardId })) >= MAX_SPACES) {
      throw conflict('too_many_spaces', { params: { max: MAX_SPACES } });
    }
    const columns = await columnsFor(tx, { ...fields, id, yardId });
    await tx.insertInto('parkingSpaces').values(columns).execute();
  }
  return loadSpace(tx, yardId, id);
}

/** Open reservations follow a new label, and keep the rate that they were made at. */
export async function changeSpace(tx, yardId, id, changes) {
  const space = { ...(await loadSpace(tx, yardId, id)), ...changes };
  if (!space.active) await assertNotReserved(tx, space);
  const columns = await columnsFor(tx, space);
  await tx.updateTable('parkingSpaces').set(columns).where('id', '=', id).execute();
  const relabelled = await tx
    .updateTable('reservations')
    .set({ spaceLabel: space.label })
    .where('spaceId', '=', id)
    .where('status', 'in', OPEN_STATUSES)
    .where('spaceLabel', '<>', space.label)
    .returning(['id', 'ownerId'])
    .execute();
  return { space, relabelled };
}

/** Past reservations hold their own copy of its label and rate. */
export async function removeSpace(tx, yardId, id) {
  await assertNotReserved(tx, await loadSpace(tx, yardId, id));
  await tx.deleteFrom('parkingSpaces').where('id', '=', id).execute();
}

export const eraseSpaces = (tx, yardId) =>
  tx.deleteFrom('parkingSpaces').where('yardId', '=', yardId).execute();
