import { roundPosition } from '../../../domain/geo.js';
import { hasPremises } from '../../../domain/providers/profile.js';
import { fileUrlOf } from '../files/files.js';
import { changeIn } from './pendingChange.js';

/** The columns that `publicProvider` reads. */
export const PUBLIC_COLUMNS = [
  'id',
  'role',
  'businessName',
  'address',
  'phone',
  'lat',
  'lng',
  'starsTotal',
  'ratingCount',
].map((name) => `providers.${name}`);

export const licenceClassesOf = ({ licenceClasses }) => licenceClasses?.split(' ') ?? [];

export const averageRating = ({ starsTotal, ratingCount }) =>
  ratingCount && Math.round((100 * starsTotal) / ratingCount) / 100;

/** A provider as any signed-in person may see it. Only a business with premises shows its phone. */
export const publicProvider = (row) => ({
  id: row.id,
  role: row.role,
  businessName: row.businessName,
  address: row.address,
  phone: hasPremises(row.role) ? row.phone : undefined,
  lat: row.lat,
  lng: row.lng,
  ratingAvg: averageRating(row),
  ratingCount: row.ratingCount,
  distanceKm: row.distanceKm,
});

/** The whole profile, for its holder. */
export const ownProvider = (row) => ({
  ...applicationOf(row),
  onDuty: Boolean(row.onDuty),
  lastLat: row.lastLat,
  lastLng: row.lastLng,
  lastSeenAt: row.lastSeenAt,
});

const checkedFields = (row) => ({
  businessName: row.businessName,
  licencePhotoUrl: fileUrlOf(row.licenceFileId),
  licenceClasses: licenceClassesOf(row),
  licenceExpiryDate: row.licenceExpiryDate,
});

/** What an admin needs to decide: everything but a responder's whereabouts. */
export const applicationOf = (row) => ({
  ...publicProvider(row),
  userId: row.userId,
  phone: row.phone,
  ...checkedFields(row),
  pendingChange: changeIn(row) && checkedFields(changeIn(row)),
  verification: row.verification,
  decision: row.decision,
  rejectReason: row.rejectReason,
  revision: row.revision,
  appliedAt: row.appliedAt,
});

/** A person's position is kept only to about a kilometre, since it may be their home. */
export const positionToKeep = (role, position) =>
  roundPosition(position, hasPremises(role) ? 6 : 2);
