import { notFound } from '../../../domain/refusal.js';
import { dateInTanzania } from '../../../domain/time.js';
import { readPage } from '../../database/paging.js';
import { nearestProviders } from '../providers/nearest.js';
import { licenceClassesOf, publicProvider } from '../providers/views.js';

const PROFILE = ['area', 'languages', 'experienceYears', 'dailyRateTzs'];

const withProfile = (providers) =>
  providers
    .innerJoin('drivers', 'drivers.driverId', 'providers.id')
    .select([...PROFILE, 'licenceClasses']);

/** Of approved drivers, those who have published a profile and whose licence still holds. */
const forHire = (query, now) =>
  query.where('dailyRateTzs', 'is not', null).where('licenceExpiryDate', '>=', dateInTanzania(now));

const drivers = (db) =>
  withProfile(db.selectFrom('providers').selectAll('providers')).where('role', '=', 'driver');

const listed = (db, now) => forHire(drivers(db), now).where('verification', '=', 'approved');

export const describeDriver = (row) => ({
  ...publicProvider(row),
  licenceClasses: licenceClassesOf(row),
  area: row.area,
  languages: row.languages?.split(' ') ?? [],
  experienceYears: row.experienceYears,
  dailyRateTzs: row.dailyRateTzs,
});

export const findOwnDriver = (db, userId) =>
  drivers(db).where('userId', '=', userId).executeTakeFirst();

export async function findListedDriver(db, id, now) {
  const row = await listed(db, now).where('providers.id', '=', id).executeTakeFirst();
  if (!row) throw notFound();
  return row;
}

export async function listDrivers(db, page, now) {
  const refine = (nearest) => forHire(withProfile(nearest), now);
  const { items, nextCursor } =
    page.lat === undefined
      ? await readPage(listed(db, now), page, { by: 'appliedAt' })
      : await nearestProviders(db, 'driver', page, { refine });
  return { items: items.map(describeDriver), nextCursor };
}

export const updateDriver = (tx, driverId, columns) =>
  tx.updateTable('drivers').set(columns).where('driverId', '=', driverId).execute();

export const eraseDriver = (tx, driverId) =>
  updateDriver(tx, driverId, Object.fromEntries(PROFILE.map((name) => [name, null])));
