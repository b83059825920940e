// A proof is a link that opens a vehicle's page for a buyer.
import { randomUUID } from 'node:crypto';
import { LINK_DAYS } from '../../../domain/history/trail.js';
import { conflict, notFound } from '../../../domain/refusal.js';
import { DAY, later } from '../../../domain/time.js';
import { newPageToken, pagePath } from '../../pages/servePages.js';
import { recordIn } from '../records/rows.js';

export const PAGE_NAME = 'history';
const MOST_LINKS = 20;

export const describeLink = ({ token, costs, ...link }) => ({
  ...link,
  costs: Boolean(costs),
  url: pagePath(PAGE_NAME, token),
});

const liveLinks = (db, now) => db.selectFrom('proofs').where('expiresAt', '>', now);

/** Newest first. */
export async function linksOf(db, vehicleId, now) {
  const links = liveLinks(db, now).selectAll().where('vehicleId', '=', vehicleId);
  return (await links.orderBy('createdAt', 'desc').orderBy('id').execute()).map(describeLink);
}

/** The link with its owner's language, or a 404 that does not say whether it ever was one. */
export async function requireLink(db, token, now) {
  const link = await liveLinks(db, now)
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .innerJoin('users', 'users.id', 'vehicles.ownerId')
    .select(['vehicleId', 'token', 'costs', 'expiresAt', 'language'])
    .where('token', '=', token)
    .executeTakeFirst();
  if (!link) throw notFound();
  return link;
}

/** Call under the owner's lock. An `id` that is there already gives that link. */
export async function addLink(tx, { id = randomUUID(), vehicleId, costs }, now) {
  const lapsed = tx.deleteFrom('proofs').where('expiresAt', '<=', now);
  await lapsed.where('vehicleId', '=', vehicleId).execute();
  const links = await linksOf(tx, vehicleId, now);
  const first = links.find((link) => link.id === id);
  if (first) return first;
  if (links.length >= MOST_LINKS) throw conflict('too_many_links');
  const expiresAt = later(now, LINK_DAYS * DAY);
  const added = await tx
    .insertInto('proofs')
    .values({ id, vehicleId, token: newPageToken(), costs: +costs, createdAt: now, expiresAt })
    .onConflict((clash) => clash.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!added) throw conflict('id_taken');
  return describeLink(added);
}

/** Withdraws every link to a vehicle's buyer's page, for good. */
export const endLinks = (tx, vehicleId) =>
  tx.deleteFrom('proofs').where('vehicleId', '=', vehicleId).execute();

/** A follower of the record. Restoring the vehicle does not bring its links back. */
export async function endLinksOfDeleted({ tx }, ownerId, rows) {
  for (const row of rows) {
    if (row.resource === 'vehicles' && recordIn(row)?.deletedAt) await endLinks(tx, row.id);
  }
}
