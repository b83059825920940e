import { conflict } from '../../../domain/refusal.js';
import { eraseOffers } from '../claims/offers.js';
import { replaceLinks } from './bills.js';
import { setOnJobs } from './follow.js';

const UNLISTED = { customerId: null, dueBackOn: null };

/**
 * Takes a customer out of the garage's jobs, which keep their plates, bills and payments. Call under
 * the garage's lock. Gives the ids of the photos that nothing of theirs names any more.
 */
export async function eraseCustomer(app, tx, garage, { id, ownerId }) {
  // An owner's declined and cancelled bookings are not on the list, but name them too.
  const theirs = ownerId ? { garageId: garage.id, ownerId } : { customerId: id };
  const jobIds = tx
    .selectFrom('bookings')
    .select('id')
    .where((eb) => eb.and(theirs));
  if (await jobIds.where('endedAt', 'is', null).limit(1).executeTakeFirst()) {
    throw conflict('customer_has_open_job');
  }

  await eraseOffers(app, tx, (eb) => eb('bookingId', 'in', jobIds));
  await replaceLinks(tx, jobIds);
  const photos = tx.deleteFrom('arrivalPhotos').where('bookingId', 'in', jobIds);
  const fileIds = (await photos.returning('fileId').execute()).map(({ fileId }) => fileId);
  if (ownerId) {
    const told = { userId: garage.userId, fromUserId: ownerId };
    await tx
      .deleteFrom('notices')
      .where((eb) => eb.and(told))
      .where('key', 'like', 'booking:%')
      .execute();
  }
  const unnamed = { customerName: null, customerPhone: null, customerErased: 1 };
  await setOnJobs(tx, theirs, { ...UNLISTED, ...unnamed });
  await tx.deleteFrom('customers').where('id', '=', id).execute();
  app.events.publish(tx, [garage.userId], 'booking.updated');
  return fileIds;
}

/** For a deleted account: an owner leaves every garage's list, and a garage's list goes. */
export async function unlist(tx, column, value) {
  const ids = tx.selectFrom('customers').select('id').where(column, '=', value);
  await tx.updateTable('bookings').set(UNLISTED).where('customerId', 'in', ids).execute();
  await tx.deleteFrom('customers').where(column, '=', value).execute();
}
