// Trying a contact at sign-in makes an account, which must not keep that contact from the real one.
import { conflict } from '../../../domain/refusal.js';
import { lockRow } from '../../database/portable.js';
import { eraseAccount } from './deletion.js';

// Whatever else an account can hold hangs on one of these.
const HOLDINGS = {
  ownerId: [
    'vehicles',
    'files',
    'bookings',
    'hires',
    'reservations',
    'orders',
    'emergencies',
    'managers',
  ],
  userId: ['vehicleGrants', 'providers', 'userRoles', 'managers'],
  inviterId: ['invitations'],
};

export async function isEmpty(tx, user) {
  if (user.formerPhone || user.suspendedAt || (user.phone && user.email)) return false;
  for (const [column, tables] of Object.entries(HOLDINGS)) {
    for (const table of tables) {
      const held = tx.selectFrom(table).select(column).where(column, '=', user.id).limit(1);
      if (await held.executeTakeFirst()) return false;
    }
  }
  return true;
}

/** Deletes the account that has `contact`, or refuses if it holds more than that and a name. */
export async function takeFromEmptyAccount(app, tx, holderId, contact) {
  const holder = await lockRow(tx, 'users', holderId);
  if (holder[contact.kind] !== contact.value || !(await isEmpty(tx, holder))) {
    throw conflict('contact_taken');
  }
  // Taken off first, so that the invitations which wait for it are not erased with the account.
  await tx
    .updateTable('users')
    .set({ [contact.kind]: null })
    .where('id', '=', holderId)
    .execute();
  await eraseAccount(app, tx, holderId);
}
