// Photos of a vehicle as it arrived.
import { randomUUID } from 'node:crypto';
import { invalid } from '../../../domain/refusal.js';
import { fileUrlOf, findOwnFile } from '../files/files.js';

export async function replacePhotos(tx, bookingId, userId, urls) {
  await tx.deleteFrom('arrivalPhotos').where('bookingId', '=', bookingId).execute();
  for (const [position, url] of [...new Set(urls)].entries()) {
    const file = await findOwnFile(tx, userId, url);
    if (!file.type.startsWith('image/')) throw invalid({ photoUrls: 'photo_required' });
    const row = { id: randomUUID(), bookingId, fileId: file.id, position };
    await tx.insertInto('arrivalPhotos').values(row).execute();
  }
}

/** A function that gives the urls of any of these bookings' photos. */
export async function photosOf(db, bookings) {
  const ids = bookings.map(({ id }) => id);
  const photos = db.selectFrom('arrivalPhotos').select(['bookingId', 'fileId']).orderBy('position');
  const rows = ids.length > 0 ? await photos.where('bookingId', 'in', ids).execute() : [];
  return ({ id }) => rows.filter((row) => row.bookingId === id).map((row) => fileUrlOf(row.fileId));
}

export const bookingsWithPhoto = (db, fileId) =>
  db
    .selectFrom('arrivalPhotos')
    .innerJoin('bookings', 'bookings.id', 'arrivalPhotos.bookingId')
    .selectAll('bookings')
    .where('fileId', '=', fileId)
    .execute();
